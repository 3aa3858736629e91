import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { CURRENCIES, type Currency } from '../money/money.ts';
import { sum, totalOf } from '../money/sum.ts';
import { weekdayOf } from '../time/calendar.ts';
import { daysIn, monthsFrom, yearSpan } from '../time/spans.ts';
import type { PayFacts } from './facts.ts';
import { totalUnder, type Figures, type Heading } from './lines.ts';
import { workOutPay } from './workOutPay.ts';

const SEEDED = { seed: 2027, numRuns: 200 };
const MONTHS = monthsFrom('2027-01', '2027-05');
const WORKING_DAYS = daysIn(yearSpan(2027)).filter((day) => weekdayOf(day) !== 5);
const TERMS = { rate: 1462_50, overtimePercent: 150, leaveDays: 21 };

const amount = fc.integer({ min: 1, max: 2_000_000 });
const anyMonth = fc.record({
  base: amount,
  currency: fc.constantFrom(...CURRENCIES),
  advances: fc.array(amount, { maxLength: 2 }),
  days: fc.array(
    fc.record({
      lateMinutes: fc.nat(480),
      overtimeMinutes: fc.nat(200),
      ruling: fc.constantFrom(null, 'absent', 'excused'),
    }),
    { maxLength: 20 },
  ),
  // Some belong to January, which is paid by the time they are entered.
  adjustments: fc.array(
    fc.record({ amount, kind: fc.constantFrom('bonus', 'deduction'), isForJanuary: fc.boolean() }),
    { maxLength: 3 },
  ),
});
const anyCareer = fc.array(anyMonth, { minLength: 1, maxLength: MONTHS.length });

type Career = typeof anyCareer extends fc.Arbitrary<infer Value> ? Value : never;

/** Lives through the months, paying each at its end. */
function payEachMonth(career: Career, onlyCurrency?: Currency) {
  const facts: PayFacts = {
    joinedOn: '2027-01-01',
    countsFrom: '2027-01-01',
    leftOn: null,
    leaveTaken: [],
    leaveAdjustments: [],
    salaries: [],
    attendance: [],
    adjustments: [],
    collections: [],
    advances: [],
    issued: [],
    todaysTerms: TERMS,
    workingDaysOfYear: () => WORKING_DAYS,
  };

  const payslips = career.map((events, position) => {
    const month = MONTHS[position] as string;
    const currency = onlyCurrency ?? events.currency;

    facts.salaries.push({
      fromMonth: month,
      base: { amount: events.base, currency },
      commissionBasisPoints: 0,
    });
    for (const [index, day] of events.days.entries())
      facts.attendance.push({
        ...day,
        day: `${month}-${String(index + 1).padStart(2, '0')}`,
        shiftMinutes: 480,
      });
    for (const advance of events.advances)
      facts.advances.push({ id: crypto.randomUUID(), paidOutOn: `${month}-10`, amount: advance, currency });
    for (const { isForJanuary, ...adjustment } of events.adjustments)
      facts.adjustments.push({
        ...adjustment,
        currency,
        month: isForJanuary ? '2027-01' : month,
        id: '',
        reason: '',
        authorName: '',
      });

    const figures = workOutPay(facts, month) as Figures;
    facts.issued.push({ month, terms: TERMS, figures });
    return figures;
  });

  return { facts, payslips };
}

test("a payslip's headings add up to its net", async () => {
  const property = fc.property(anyCareer, (career) => {
    for (const { lines, net } of payEachMonth(career).payslips) {
      const total = (...headings: Heading[]) => sum(headings.map((heading) => totalUnder(heading, lines)));
      const added = total('base', 'bonuses', 'overtime', 'carriedForward');
      const taken = total('deductions', 'advances', 'lateDeduction');

      expect(added - taken).toBe(net.amount);
    }
  });

  await fc.assert(property, SEEDED);
});

test('a net is never negative', async () => {
  const property = fc.property(anyCareer, (career) => {
    for (const { net } of payEachMonth(career).payslips) expect(net.amount).toBeGreaterThanOrEqual(0);
  });

  await fc.assert(property, SEEDED);
});

test('advances paid out equal those recovered plus those outstanding', async () => {
  const property = fc.property(anyCareer, (career) => {
    const { facts, payslips } = payEachMonth(career);
    const recoveries = payslips.flatMap(({ lines }) => lines).filter((line) => line.kind === 'advance');

    for (const advance of facts.advances) {
      const own = recoveries.filter(({ requestId }) => requestId === advance.id);
      const outstanding = own.at(-1)?.left.amount ?? advance.amount;

      expect(totalOf(own.map(({ original }) => original)) + outstanding).toBe(advance.amount);
      expect(outstanding).toBeGreaterThanOrEqual(0);
    }
  });

  await fc.assert(property, SEEDED);
});

test('late corrections pay what would have been paid had all been known in time', async () => {
  const earnedOver = (payslips: Figures[]) =>
    sum(payslips.map(({ net, lines }) => net.amount + totalUnder('advances', lines))) -
    totalUnder('carriedForward', payslips.at(-1)?.lines ?? []);

  const property = fc.property(anyCareer, (career) => {
    const { facts, payslips } = payEachMonth(career, 'IQD');
    const withHindsight = facts.issued.map(
      ({ month }) => workOutPay({ ...facts, issued: [] }, month) as Figures,
    );

    expect(earnedOver(payslips)).toBe(earnedOver(withHindsight));
  });

  await fc.assert(property, SEEDED);
});
