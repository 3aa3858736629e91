import { DateTime, type DurationLike } from 'luxon';

const MS_PER_MINUTE = 60_000;
const MS_PER_DAY = 24 * 60 * MS_PER_MINUTE;

/** UTC with milliseconds, as `toISOString` writes it. Instants therefore compare with `<` and `>`. */
export type Instant = string;
/** A day in the company's time zone, such as 2027-01-31. */
export type Day = string;
/** A month in the company's time zone, such as 2027-01. */
export type Month = string;

/** Includes `from` and stops just before `until`. */
export interface Period {
  from: Instant;
  until: Instant;
}

export function toInstant(time: DateTime): Instant {
  return time.toJSDate().toISOString();
}

export function inZone(instantOrDay: Instant | Day, timeZone: string): DateTime {
  return DateTime.fromISO(instantOrDay, { zone: timeZone, locale: 'en-US' });
}

export function addTime(instant: Instant, duration: DurationLike): Instant {
  return toInstant(inZone(instant, 'utc').plus(duration));
}

export function minutesBetween(from: Instant, until: Instant): number {
  return (Date.parse(until) - Date.parse(from)) / MS_PER_MINUTE;
}

export function dayOf(instant: Instant, timeZone: string): Day {
  return inZone(instant, timeZone).toFormat('yyyy-MM-dd');
}

export function monthOf(day: Day): Month {
  return day.slice(0, 'yyyy-MM'.length);
}

export function addDays(day: Day, days: number): Day {
  const midnight = Date.parse(day) + days * MS_PER_DAY;
  return DateTime.fromMillis(midnight, { zone: 'utc', locale: 'en-US' }).toFormat('yyyy-MM-dd');
}

export function addMonths(month: Month, months: number): Month {
  return inZone(month, 'utc').plus({ months }).toFormat('yyyy-MM');
}

/** Monday is 1 and Sunday is 7. */
export function weekdayOf(day: Day): number {
  return inZone(day, 'utc').weekday;
}

export function dayPeriod(day: Day, timeZone: string): Period {
  return { from: toInstant(inZone(day, timeZone)), until: toInstant(inZone(addDays(day, 1), timeZone)) };
}

export function monthPeriod(month: Month, timeZone: string): Period {
  return {
    from: toInstant(inZone(month, timeZone)),
    until: toInstant(inZone(addMonths(month, 1), timeZone)),
  };
}
