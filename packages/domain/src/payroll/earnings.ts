import { isEmployedOn } from '../employment/employment.ts';
import { totalsByCurrency } from '../money/arithmetic.ts';
import { daysOnLeave, leaveAllowance, unpaidLeaveDays } from '../requests/leave.ts';
import { monthOf, type Day, type Month } from '../time/calendar.ts';
import { yearOf } from '../time/spans.ts';
import type { PayFacts, PayMonth, WorkedDay } from './facts.ts';
import type { AdjustmentKind, PayLine } from './lines.ts';
import { amountIn, commissionOn, lateDeduction, payForDays, payForMinutes } from './rules.ts';

function countsIn(month: Month, facts: PayFacts, day: Day): boolean {
  return monthOf(day) === month && isEmployedOn(facts, day);
}

/** Nobody is late or absent on a day off, or on leave. */
function daysExpectedAtWork(facts: PayFacts, { month, workingDays }: PayMonth): WorkedDay[] {
  const leave = daysOnLeave(facts.leaveTaken, workingDays);
  return facts.attendance.filter(
    ({ day }) => countsIn(month, facts, day) && workingDays.includes(day) && !leave.includes(day),
  );
}

function baseLine(facts: PayFacts, { base, workingDays }: PayMonth): PayLine {
  const daysEmployed = workingDays.filter((day) => isEmployedOn(facts, day)).length;
  return { kind: 'base', daysEmployed, amount: payForDays(base.amount, daysEmployed, workingDays.length) };
}

function commissionLine(facts: PayFacts, { month, base, commissionBasisPoints }: PayMonth): PayLine | null {
  const collections = facts.collections.filter(({ paidOn }) => countsIn(month, facts, paidOn));
  const amount = commissionOn(collections, commissionBasisPoints, base.currency);
  if (amount === 0) return null;

  return {
    kind: 'commission',
    amount,
    basisPoints: commissionBasisPoints,
    collected: totalsByCurrency(collections),
  };
}

function adjustmentLines(kind: AdjustmentKind, facts: PayFacts, { month, base, rate }: PayMonth): PayLine[] {
  const sign = kind === 'bonus' ? 1 : -1;

  return facts.adjustments
    .filter((adjustment) => adjustment.month === month && adjustment.kind === kind)
    .map((adjustment) => ({
      kind,
      amount: sign * amountIn(base.currency, adjustment, rate),
      adjustmentId: adjustment.id,
      reason: adjustment.reason,
      authorName: adjustment.authorName,
    }));
}

function overtimeLine(
  facts: PayFacts,
  { month, base, workingDays, overtimePercent }: PayMonth,
): PayLine | null {
  const days = facts.attendance
    .filter(({ day, overtimeMinutes }) => overtimeMinutes > 0 && countsIn(month, facts, day))
    .map(({ day, overtimeMinutes, shiftMinutes }) => ({ day, minutes: overtimeMinutes, shiftMinutes }));
  if (days.length === 0) return null;

  const amount = payForMinutes(base.amount, days, workingDays.length, overtimePercent);
  return { kind: 'overtime', amount, days, percent: overtimePercent };
}

function absenceLine(facts: PayFacts, payMonth: PayMonth): PayLine | null {
  const days = daysExpectedAtWork(facts, payMonth)
    .filter(({ ruling }) => ruling === 'absent')
    .map(({ day }) => day);
  if (days.length === 0) return null;

  return {
    kind: 'absence',
    days,
    amount: -payForDays(payMonth.base.amount, days.length, payMonth.workingDays.length),
  };
}

function unpaidLeaveLine(facts: PayFacts, { month, base, workingDays, leaveDays }: PayMonth): PayLine | null {
  if (daysOnLeave(facts.leaveTaken, workingDays).length === 0) return null;

  const year = yearOf(month);
  const allowance = leaveAllowance(facts, leaveDays, year);
  const unpaidInYear = unpaidLeaveDays(facts.leaveTaken, facts.workingDaysOfYear(year), allowance);

  const days = unpaidInYear.filter((day) => countsIn(month, facts, day));
  if (days.length === 0) return null;

  return { kind: 'unpaid_leave', days, amount: -payForDays(base.amount, days.length, workingDays.length) };
}

function latenessLine(facts: PayFacts, payMonth: PayMonth): PayLine | null {
  const days = daysExpectedAtWork(facts, payMonth)
    .filter(({ lateMinutes, ruling }) => lateMinutes > 0 && ruling === null)
    .map(({ day, lateMinutes, shiftMinutes }) => ({ day, minutes: lateMinutes, shiftMinutes }));
  if (days.length === 0) return null;

  return {
    kind: 'lateness',
    days,
    amount: -lateDeduction(payMonth.base.amount, days, payMonth.workingDays.length),
  };
}

/** What the month itself earned and cost, by the facts as they stand now. */
export function earnedLines(facts: PayFacts, payMonth: PayMonth): PayLine[] {
  return [
    baseLine(facts, payMonth),
    commissionLine(facts, payMonth),
    ...adjustmentLines('bonus', facts, payMonth),
    overtimeLine(facts, payMonth),
    ...adjustmentLines('deduction', facts, payMonth),
    absenceLine(facts, payMonth),
    unpaidLeaveLine(facts, payMonth),
    latenessLine(facts, payMonth),
  ].filter((line) => line !== null);
}
