import { z } from 'zod';
import { day, id, month } from '../api/fields.ts';
import { dollarRate } from '../money/arithmetic.ts';
import { money } from '../money/money.ts';
import { totalOf } from '../money/sum.ts';

const HEAVY_DEDUCTIONS_PERCENT = 20;

/** In the salary's currency. What is taken away is negative. */
const line = z.object({ amount: z.int() });
const timedDays = z.array(z.object({ day, minutes: z.int(), shiftMinutes: z.int() }));

export const adjustmentKind = z.enum(['bonus', 'deduction']);
export type AdjustmentKind = z.infer<typeof adjustmentKind>;

const correctableKind = z.enum([
  'base',
  'commission',
  'bonus',
  'overtime',
  'deduction',
  'absence',
  'unpaid_leave',
  'lateness',
  'shortfall',
]);
export type CorrectableKind = z.infer<typeof correctableKind>;

/** Each line holds the facts that explain it. `original` is the amount in the currency in which it arose. */
export const payLine = z.discriminatedUnion('kind', [
  line.extend({ kind: z.literal('base'), daysEmployed: z.int() }),
  line.extend({ kind: z.literal('commission'), collected: z.array(money), basisPoints: z.int() }),
  line.extend({ kind: adjustmentKind, adjustmentId: id, reason: z.string(), authorName: z.string() }),
  line.extend({ kind: z.literal('overtime'), days: timedDays, percent: z.int() }),
  line.extend({ kind: z.literal('lateness'), days: timedDays }),
  line.extend({ kind: z.enum(['absence', 'unpaid_leave']), days: z.array(day) }),
  line.extend({ kind: z.literal('correction'), month, of: correctableKind, original: money }),
  // Lifts a negative net to 0. The next payslip takes it back, as a correction.
  line.extend({ kind: z.literal('shortfall') }),
  line.extend({ kind: z.literal('advance'), requestId: id, paidOutOn: day, original: money, left: money }),
]);
export type PayLine = z.infer<typeof payLine>;

export const figures = z.object({
  /** The full monthly salary. */
  base: money,
  workingDays: z.int(),
  rate: dollarRate.nullable(),
  lines: z.array(payLine),
  net: money,
  /** What is handed over. */
  netDinars: z.int(),
});
export type Figures = z.infer<typeof figures>;

const HEADINGS = {
  base: 'base',
  commission: 'bonuses',
  bonus: 'bonuses',
  overtime: 'overtime',
  deduction: 'deductions',
  absence: 'deductions',
  unpaid_leave: 'deductions',
  lateness: 'lateDeduction',
  advance: 'advances',
  shortfall: 'carriedForward',
} as const;
export type Heading = (typeof HEADINGS)[keyof typeof HEADINGS];

function headingOf({ kind, amount }: PayLine): Heading {
  if (kind !== 'correction') return HEADINGS[kind];
  return amount > 0 ? 'bonuses' : 'deductions';
}

/** Never negative: net = base + bonuses + overtime − deductions − advances − lateDeduction + carriedForward. */
export function totalUnder(heading: Heading, lines: PayLine[]): number {
  return Math.abs(totalOf(lines.filter((entry) => headingOf(entry) === heading)));
}

export function hasHeavyDeductions({ base, lines }: Figures): boolean {
  const deducted = totalUnder('deductions', lines) + totalUnder('lateDeduction', lines);
  return deducted * 100 > base.amount * HEAVY_DEDUCTIONS_PERCENT;
}
