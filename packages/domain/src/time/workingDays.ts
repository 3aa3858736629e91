import { addDays, dayOf, inZone, toInstant, weekdayOf, type Day, type Instant } from './calendar.ts';

export interface WorkCalendar {
  timeZone: string;
  /** Monday is 1 and Sunday is 7. */
  weekdaysOff: readonly number[];
  /** The weekly days off as they were before each change, in date order. */
  formerWeeks: { lastDay: Day; weekdaysOff: number[] }[];
  holidays: ReadonlySet<Day>;
}

export function isWorkingDay(day: Day, calendar: WorkCalendar): boolean {
  const { weekdaysOff } = calendar.formerWeeks.find(({ lastDay }) => day <= lastDay) ?? calendar;
  return !weekdaysOff.includes(weekdayOf(day)) && !calendar.holidays.has(day);
}

/** The same time of day, the given number of working days later. */
export function addWorkingDays(start: Instant, workingDays: number, calendar: WorkCalendar): Instant {
  const firstDay = dayOf(start, calendar.timeZone);

  let days = 0;
  let counted = 0;
  while (counted < workingDays) {
    days += 1;
    if (isWorkingDay(addDays(firstDay, days), calendar)) counted += 1;
  }

  return toInstant(inZone(start, calendar.timeZone).plus({ days }));
}
