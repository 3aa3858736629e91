import { z } from 'zod';
import type { Language } from '../language/language.ts';
import { inZone, toInstant, type Day, type Instant } from './calendar.ts';
import { formatClock } from './format.ts';

/** A time on the company's clock, such as 17:30. Two of them compare with `<` and `>`. */
export const timeOfDay = z.iso.time({ precision: z.TimePrecision.Minute });
export type TimeOfDay = z.infer<typeof timeOfDay>;

export function instantAt(day: Day, time: TimeOfDay, timeZone: string): Instant {
  return toInstant(inZone(`${day}T${time}`, timeZone));
}

export function timeOfDayOf(instant: Instant, timeZone: string): TimeOfDay {
  return inZone(instant, timeZone).toFormat('HH:mm');
}

/** "5:30 PM" */
export function formatTimeOfDay(time: TimeOfDay, language: Language): string {
  const [hour = 0, minute = 0] = time.split(':').map(Number);
  return formatClock({ hour, minute }, language);
}
