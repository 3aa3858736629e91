import { isEmployedIn } from '../employment/employment.ts';
import type { DollarRate } from '../money/arithmetic.ts';
import { totalOf } from '../money/sum.ts';
import { monthOf, type Month } from '../time/calendar.ts';
import { monthsFrom, yearOf, yearSpan } from '../time/spans.ts';
import { advanceLines, correctionLines, type OtherPayslip } from './carryOver.ts';
import { earnedLines } from './earnings.ts';
import type { PayFacts, PayMonth } from './facts.ts';
import type { Figures, PayLine } from './lines.ts';
import type { HoldReason } from './payslip.ts';
import { amountIn, salaryIn } from './rules.ts';

function payMonthOf(facts: PayFacts, month: Month, rateIfNone: DollarRate | null): PayMonth | undefined {
  const salary = salaryIn(facts.salaries, month);
  if (!salary) return undefined;

  const terms = facts.issued.find((payslip) => payslip.month === month)?.terms ?? facts.todaysTerms;
  const workingDays = facts.workingDaysOfYear(yearOf(month)).filter((day) => day.startsWith(month));
  return { ...salary, ...terms, rate: terms.rate ?? rateIfNone, month, workingDays };
}

/** Only pay that involves dollars needs one. */
function lacksRate(facts: PayFacts, { month, rate }: PayMonth): boolean {
  if (rate !== null) return false;

  const salaries = facts.salaries.filter(({ fromMonth }) => fromMonth <= month).map(({ base }) => base);
  const paid = facts.issued.flatMap(({ figures }) => figures?.net ?? []);

  return [...salaries, ...paid, ...facts.adjustments, ...facts.advances].some(
    ({ currency }) => currency === 'USD',
  );
}

function linesOf(facts: PayFacts, payMonth: PayMonth, others: OtherPayslip[]): PayLine[] {
  const lines = [...earnedLines(facts, payMonth), ...correctionLines(others, payMonth)];
  const net = totalOf(lines);

  if (net < 0) return [...lines, { kind: 'shortfall', amount: -net }];
  return [...lines, ...advanceLines(facts.advances, others, payMonth, net)];
}

function awaitsPayment(facts: PayFacts, month: Month): boolean {
  const issued = facts.issued.find((payslip) => payslip.month === month);
  return issued ? issued.figures === null : isEmployedIn(facts, month);
}

/** Sorts the long lists once, so that each of many months does not search them from the start. */
function factsByMonth(facts: PayFacts): (month: Month) => PayFacts {
  const attendance = Map.groupBy(facts.attendance, ({ day }) => monthOf(day));
  const collections = Map.groupBy(facts.collections, ({ paidOn }) => monthOf(paidOn));

  return (month) => {
    const year = yearSpan(yearOf(month));
    return {
      ...facts,
      attendance: attendance.get(month) ?? [],
      collections: collections.get(month) ?? [],
      leaveTaken: facts.leaveTaken.filter(
        (leave) => leave.firstDay <= year.lastDay && leave.lastDay >= year.firstDay,
      ),
    };
  };
}

/** The paid payslips, and the earlier unpaid ones as they stand, so that nothing is carried over twice. */
function otherPayslips(facts: PayFacts, current: PayMonth): OtherPayslip[] {
  const others: OtherPayslip[] = [];
  const factsOf = factsByMonth(facts);

  function add(month: Month, paidLines?: PayLine[]): void {
    const payMonth = payMonthOf(facts, month, current.rate);
    if (!payMonth) return;

    const lines = paidLines ?? linesOf(facts, payMonth, others);
    const earned = earnedLines(factsOf(month), payMonth);
    others.push({ month, currency: payMonth.base.currency, lines, earned });
  }

  for (const { month, figures } of facts.issued) {
    if (figures) add(month, figures.lines);
  }
  for (const month of monthsFrom(monthOf(facts.countsFrom), current.month)) {
    if (month < current.month && awaitsPayment(facts, month)) add(month);
  }
  return others;
}

/** One person's payslip for one month, or what is missing for it. */
export function workOutPay(facts: PayFacts, month: Month): Figures | HoldReason {
  const paid = facts.issued.find((payslip) => payslip.month === month)?.figures;
  if (paid) return paid;

  const payMonth = payMonthOf(facts, month, facts.todaysTerms.rate);
  if (!payMonth) return 'no_salary';
  if (lacksRate(facts, payMonth)) return 'no_rate';

  const { base, rate, workingDays } = payMonth;
  const lines = linesOf(facts, payMonth, otherPayslips(facts, payMonth));
  const net = { amount: totalOf(lines), currency: base.currency };
  return { base, rate, workingDays: workingDays.length, lines, net, netDinars: amountIn('IQD', net, rate) };
}

/** The bonuses and deductions that were entered for a month after it was paid. A later payslip corrects for them. */
export function linesAddedAfterPayment(facts: PayFacts, month: Month): PayLine[] {
  const paid = facts.issued.find((payslip) => payslip.month === month)?.figures;
  const payMonth = payMonthOf(facts, month, facts.todaysTerms.rate);
  if (!paid || !payMonth || lacksRate(facts, payMonth)) return [];

  const paidIds = paid.lines.flatMap((line) => ('adjustmentId' in line ? [line.adjustmentId] : []));
  return earnedLines(facts, payMonth).filter(
    (line) => 'adjustmentId' in line && !paidIds.includes(line.adjustmentId),
  );
}
