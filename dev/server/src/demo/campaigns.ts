import { randomUUID } from 'node:crypto';
import { dayOf } from '@studio/domain/time/calendar';
import { setLeadCampaign } from '@studio/server/features/campaigns/leadCampaign';
import { createCampaign } from '@studio/server/features/campaigns/saveCampaign';
import type { Demo } from './demo.ts';

const STORIES = [
  {
    name: 'Reels for your business',
    platform: 'instagram',
    from: -12,
    to: 18,
    budget: 600_00,
    spend: 245_00,
    leads: 3,
  },
  { name: 'من خلف الكواليس', platform: 'tiktok', from: -6, to: 8, budget: 200_00, spend: 164_00, leads: 1 },
  { name: 'Podcast launch', platform: 'youtube', from: 10, to: 24, budget: 350_00, spend: 0, leads: 0 },
  {
    name: 'Open studio day',
    platform: 'facebook',
    from: -50,
    to: -36,
    budget: 100_00,
    spend: 112_00,
    leads: 0,
  },
] as const;

/** It shares out the leads that are already there. */
export async function seedCampaigns(demo: Demo): Promise<void> {
  const selling = demo.as(demo.people.sales);
  const leads = await selling.tx
    .selectFrom('leads')
    .select('id')
    .where('source', '=', 'by_hand')
    .orderBy('createdAt')
    .execute();

  for (const story of STORIES) {
    const { id: campaignId } = await createCampaign(demo.as(demo.people.marketing, demo.at(-55, 10)), {
      id: randomUUID(),
      name: story.name,
      platform: story.platform,
      startsOn: dayOf(demo.at(story.from, 12), selling.timeZone),
      endsOn: dayOf(demo.at(story.to, 12), selling.timeZone),
      budget: { amount: story.budget, currency: 'USD' },
      spend: { amount: story.spend, currency: 'USD' },
    });

    for (const { id: leadId } of leads.splice(0, story.leads))
      await setLeadCampaign(selling, { leadId, campaignId });
  }
}
