import { z } from 'zod';
import { day, named } from '../api/fields.ts';
import type { Bilingual } from '../language/language.ts';
import { roundedRatio } from '../money/arithmetic.ts';
import { money, type Money } from '../money/money.ts';
import { PLATFORM_NAMES, PLATFORMS } from '../platformAccounts/platforms.ts';
import type { Day } from '../time/calendar.ts';

export const CAMPAIGN_PLATFORMS = [...PLATFORMS, 'other'] as const;

export const CAMPAIGN_PLATFORM_NAMES: Record<Campaign['platform'], Bilingual> = {
  ...PLATFORM_NAMES,
  other: { en: 'Other', ar: 'أخرى' },
};

export const campaign = named.extend({
  platform: z.enum(CAMPAIGN_PLATFORMS),
  startsOn: day,
  endsOn: day,
  budget: money,
  spend: money,
  leadCount: z.int(),
  /** How many of those leads became clients. */
  clientCount: z.int(),
});
export type Campaign = z.infer<typeof campaign>;

export type CampaignStatus = 'planned' | 'live' | 'ended';

export function campaignStatus(
  { startsOn, endsOn }: Pick<Campaign, 'startsOn' | 'endsOn'>,
  today: Day,
): CampaignStatus {
  if (today < startsOn) return 'planned';
  return today > endsOn ? 'ended' : 'live';
}

/** What one lead or one client cost. Null while there is none. */
export function costOfEach(spend: Money, count: number): Money | null {
  return count > 0 ? { ...spend, amount: roundedRatio([spend.amount], [count]) } : null;
}
