import type { Instant } from '@studio/domain/time/calendar';
import { Refusal } from './refusals.ts';

const CHOOSE_ANOTHER = { en: 'Choose a time in the future.', ar: 'اختر وقتاً في المستقبل.' };

/** `field` is the input field that a form shows the refusal under. */
export function requireFuture(time: Instant, now: Instant, field?: string): void {
  if (time <= now) throw new Refusal('date_in_past', { ...CHOOSE_ANOTHER, field }, {});
}
