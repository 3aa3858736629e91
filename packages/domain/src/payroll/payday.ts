import { addDays, addMonths, monthOf, type Day, type Month } from '../time/calendar.ts';

/** A month is paid on that day of the next one. */
export function paydayOf(month: Month, payday: number): Day {
  return `${addMonths(month, 1)}-${String(payday).padStart(2, '0')}`;
}

export function nextPayday(today: Day, payday: number): Day {
  const forLastMonth = paydayOf(addMonths(monthOf(today), -1), payday);
  return today <= forLastMonth ? forLastMonth : paydayOf(monthOf(today), payday);
}

/** Payslips are issued the day before payday. */
export function latestMonthToIssue(today: Day, payday: number): Month {
  const lastMonth = addMonths(monthOf(today), -1);
  return addDays(today, 1) >= paydayOf(lastMonth, payday) ? lastMonth : addMonths(lastMonth, -1);
}
