import { addDays, addMonths, type Day, type Month } from './calendar.ts';

/** Includes both days. */
export interface Span {
  firstDay: Day;
  lastDay: Day;
}

export function yearOf(dayOrMonth: Day | Month): number {
  return Number(dayOrMonth.slice(0, 'yyyy'.length));
}

export function monthSpan(month: Month): Span {
  return { firstDay: `${month}-01`, lastDay: addDays(`${addMonths(month, 1)}-01`, -1) };
}

export function yearSpan(year: number): Span {
  return { firstDay: `${year}-01-01`, lastDay: `${year}-12-31` };
}

export function isInSpan(day: Day, { firstDay, lastDay }: Span): boolean {
  return firstDay <= day && day <= lastDay;
}

export function daysIn({ firstDay, lastDay }: Span): Day[] {
  const days: Day[] = [];
  for (let day = firstDay; day <= lastDay; day = addDays(day, 1)) days.push(day);
  return days;
}

export function monthsFrom(first: Month, last: Month): Month[] {
  const months: Month[] = [];

  for (let year = yearOf(first); year <= yearOf(last); year += 1) {
    for (let number = 1; number <= 12; number += 1) months.push(`${year}-${String(number).padStart(2, '0')}`);
  }
  return months.filter((month) => first <= month && month <= last);
}
