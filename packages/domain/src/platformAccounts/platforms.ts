import { z } from 'zod';
import { explained } from '../api/fields.ts';
import type { Bilingual } from '../language/language.ts';
import { normalizeTyped } from '../language/typing.ts';

export const PLATFORMS = ['instagram', 'tiktok', 'facebook', 'youtube'] as const;
export type Platform = (typeof PLATFORMS)[number];

export const PLATFORM_NAMES: Record<Platform, Bilingual> = {
  instagram: { en: 'Instagram', ar: 'إنستغرام' },
  tiktok: { en: 'TikTok', ar: 'تيك توك' },
  facebook: { en: 'Facebook', ar: 'فيسبوك' },
  youtube: { en: 'YouTube', ar: 'يوتيوب' },
};

const PROFILE_PREFIXES: Record<Platform, string> = {
  instagram: 'https://www.instagram.com/',
  tiktok: 'https://www.tiktok.com/@',
  facebook: 'https://www.facebook.com/',
  youtube: 'https://www.youtube.com/@',
};

/** Stored without its @. */
export const handle = z
  .string()
  .overwrite((typed) => normalizeTyped(typed).replace(/^@/, ''))
  .min(1)
  .max(100)
  .refine(
    (name) => /^[\p{L}\p{N}._-]*$/u.test(name),
    explained({
      en: 'Enter the account name alone, such as dijla.cafe, and not a link.',
      ar: 'أدخل اسم الحساب فقط من دون رابط، مثل dijla.cafe',
    }),
  );

export function profileUrl(account: { platform: Platform; handle: string }): string {
  return PROFILE_PREFIXES[account.platform] + encodeURIComponent(account.handle);
}
