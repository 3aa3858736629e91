import {
  addDays,
  addTime,
  dayOf,
  inZone,
  minutesBetween,
  toInstant,
  type Day,
  type Instant,
} from '../time/calendar.ts';
import { instantAt, type TimeOfDay } from '../time/timeOfDay.ts';

const EARLY_ARRIVAL_MINUTES = 120;
export const CHECK_IN_OPENS_HOURS_BEFORE = 8;

export interface ShiftHours {
  shiftStart: TimeOfDay;
  shiftEnd: TimeOfDay;
}

/** One day's shift. One that runs past midnight is dated by its start. */
export interface Shift {
  day: Day;
  shiftStartsAt: Instant;
  shiftEndsAt: Instant;
}

export function shiftOn(day: Day, { shiftStart, shiftEnd }: ShiftHours, timeZone: string): Shift {
  const endDay = shiftEnd > shiftStart ? day : addDays(day, 1);

  return {
    day,
    shiftStartsAt: instantAt(day, shiftStart, timeZone),
    shiftEndsAt: instantAt(endDay, shiftEnd, timeZone),
  };
}

/** The shift that someone who arrives now has come for. */
export function shiftAt(now: Instant, hours: ShiftHours, timeZone: string): Shift {
  const today = dayOf(now, timeZone);

  const yesterdays = shiftOn(addDays(today, -1), hours, timeZone);
  if (now < yesterdays.shiftEndsAt) return yesterdays;

  const tomorrows = shiftOn(addDays(today, 1), hours, timeZone);
  if (minutesBetween(now, tomorrows.shiftStartsAt) <= EARLY_ARRIVAL_MINUTES) return tomorrows;

  return shiftOn(today, hours, timeZone);
}

/** Without this limit, someone leaving a night shift could check in for the next one. */
export function earliestArrival({ shiftStartsAt }: Shift): Instant {
  return addTime(shiftStartsAt, { hours: -CHECK_IN_OPENS_HOURS_BEFORE });
}

export function cutToMinute(instant: Instant): Instant {
  return toInstant(inZone(instant, 'utc').startOf('minute'));
}

export function shiftMinutes({ shiftStartsAt, shiftEndsAt }: Shift): number {
  return minutesBetween(shiftStartsAt, shiftEndsAt);
}

/** At most the whole shift, so that coming late never costs more than staying away. */
export function minutesLate(arrival: Instant, shift: Shift): number {
  const minutes = Math.floor(minutesBetween(shift.shiftStartsAt, arrival));
  return Math.min(Math.max(minutes, 0), shiftMinutes(shift));
}

/** The first moment, from `earliest` on, at which the clock shows that time. */
export function nextTimeAt(time: TimeOfDay, earliest: Instant, timeZone: string): Instant {
  const day = dayOf(earliest, timeZone);
  const sameDay = instantAt(day, time, timeZone);
  return sameDay >= earliest ? sameDay : instantAt(addDays(day, 1), time, timeZone);
}
