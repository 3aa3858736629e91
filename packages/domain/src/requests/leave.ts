import { sum } from '../money/sum.ts';
import type { Day } from '../time/calendar.ts';
import { isInSpan, yearOf, type Span } from '../time/spans.ts';

const MONTHS_PER_YEAR = 12;

/** One person's approved leave, and the days that HR added to their balance or took from it. */
export interface LeaveRecord {
  joinedOn: Day;
  leaveTaken: Span[];
  leaveAdjustments: { year: number; days: number }[];
}

/** The month of joining counts as one of the months left. */
function yearlyShare(yearlyDays: number, joinedOn: Day, year: number): number {
  if (yearOf(joinedOn) < year) return yearlyDays;
  if (yearOf(joinedOn) > year) return 0;

  const monthsGone = Number(joinedOn.split('-')[1]) - 1;
  return Math.floor((yearlyDays * (MONTHS_PER_YEAR - monthsGone)) / MONTHS_PER_YEAR);
}

export function leaveAllowance(record: LeaveRecord, yearlyDays: number, year: number): number {
  const adjustments = record.leaveAdjustments.filter((adjustment) => adjustment.year === year);
  return Math.max(
    yearlyShare(yearlyDays, record.joinedOn, year) + sum(adjustments.map(({ days }) => days)),
    0,
  );
}

export function daysOnLeave(leave: Span[], workingDays: Day[]): Day[] {
  return workingDays.filter((day) => leave.some((span) => isInSpan(day, span)));
}

/** Where more is approved than the year allows, the last days are unpaid. */
export function unpaidLeaveDays(leave: Span[], workingDaysOfYear: Day[], allowance: number): Day[] {
  return daysOnLeave(leave, workingDaysOfYear).slice(allowance);
}
