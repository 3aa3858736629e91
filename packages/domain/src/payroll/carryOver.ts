import type { Currency, Money } from '../money/money.ts';
import { totalOf } from '../money/sum.ts';
import { monthOf, type Month } from '../time/calendar.ts';
import type { PaidOutAdvance, PayMonth } from './facts.ts';
import type { CorrectableKind, PayLine } from './lines.ts';
import { amountIn } from './rules.ts';

/** Another month's payslip, beside what that month earned by the facts as they stand now. */
export interface OtherPayslip {
  month: Month;
  currency: Currency;
  lines: PayLine[];
  earned: PayLine[];
}

interface Difference {
  month: Month;
  of: CorrectableKind;
  original: Money;
}

/** For each month and kind of line: what it earned − what its payslip said − what was corrected since. */
function differences(others: OtherPayslip[]): Difference[] {
  const owed = new Map<string, Difference>();

  function add(month: Month, of: CorrectableKind, amount: number, currency: Currency): void {
    const key = `${month} ${of}`;
    const soFar = owed.get(key)?.original.amount ?? 0;
    owed.set(key, { month, of, original: { amount: soFar + amount, currency } });
  }

  function count(sign: 1 | -1, line: PayLine, { month, currency }: OtherPayslip): void {
    if (line.kind === 'correction')
      add(line.month, line.of, sign * line.original.amount, line.original.currency);
    else if (line.kind !== 'advance') add(month, line.kind, sign * line.amount, currency);
  }

  for (const payslip of others) {
    for (const line of payslip.earned) count(1, line, payslip);
    for (const line of payslip.lines) count(-1, line, payslip);
  }
  return [...owed.values()].filter(({ original }) => original.amount !== 0);
}

export function correctionLines(others: OtherPayslip[], { base, rate }: PayMonth): PayLine[] {
  return differences(others).map((difference) => ({
    ...difference,
    kind: 'correction',
    amount: amountIn(base.currency, difference.original, rate),
  }));
}

function outstandingOf(advance: PaidOutAdvance, others: OtherPayslip[]): Money {
  const recoveries = others
    .flatMap((payslip) => payslip.lines)
    .flatMap((line) => (line.kind === 'advance' && line.requestId === advance.id ? [line.original] : []));

  return { amount: advance.amount - totalOf(recoveries), currency: advance.currency };
}

/** Recovers the oldest advance first, and never takes more than the payslip has left. */
export function advanceLines(
  advances: PaidOutAdvance[],
  others: OtherPayslip[],
  { month, base, rate }: PayMonth,
  netBeforeAdvances: number,
): PayLine[] {
  const lines: PayLine[] = [];

  for (const advance of advances.filter(({ paidOutOn }) => monthOf(paidOutOn) <= month)) {
    const { id: requestId, paidOutOn, currency } = advance;
    const outstanding = outstandingOf(advance, others);

    const owed = amountIn(base.currency, outstanding, rate);
    const taken = Math.min(owed, netBeforeAdvances + totalOf(lines));
    const recovered =
      taken === owed ? outstanding.amount : amountIn(currency, { ...base, amount: taken }, rate);
    if (recovered === 0) continue;

    const left = { amount: outstanding.amount - recovered, currency };
    lines.push({
      kind: 'advance',
      amount: -taken,
      requestId,
      paidOutOn,
      original: { amount: recovered, currency },
      left,
    });
  }
  return lines;
}
