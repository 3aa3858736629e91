import { conversion, convert, roundedRatio, roundedSum, type DollarRate } from '../money/arithmetic.ts';
import type { Currency, Money } from '../money/money.ts';
import type { Month } from '../time/calendar.ts';
import type { Collection, Salary } from './facts.ts';

export const WARNINGS_PER_MONTH = 3;

const BASIS_POINTS_IN_WHOLE = 10_000;

interface Minutes {
  minutes: number;
  shiftMinutes: number;
}

/** Takes the salaries in date order. */
export function salaryIn(salaries: Salary[], month: Month): Salary | undefined {
  return salaries.findLast((salary) => salary.fromMonth <= month);
}

/** base × days ÷ working days */
export function payForDays(base: number, days: number, workingDays: number): number {
  return days === 0 ? 0 : roundedRatio([base, days], [workingDays]);
}

/** minutes × base ÷ (working days × shift minutes) × percent, each day by its own shift. */
export function payForMinutes(base: number, days: Minutes[], workingDays: number, percent = 100): number {
  // A month that is all holidays has no minute rate.
  if (workingDays === 0) return 0;

  return roundedSum(
    days.map(({ minutes, shiftMinutes }) => ({
      factors: [minutes, base, percent],
      divisors: [workingDays, shiftMinutes, 100],
    })),
  );
}

/** Takes one month's late arrivals in date order. The first three are warnings. */
export function lateDeduction(base: number, lateArrivals: Minutes[], workingDays: number): number {
  return payForMinutes(base, lateArrivals.slice(WARNINGS_PER_MONTH), workingDays);
}

/** Each collection converts at the rate that its receipt or payment stored. */
export function commissionOn(collections: Collection[], basisPoints: number, currency: Currency): number {
  return roundedSum(
    collections.map((collection) => {
      const { factors, divisors } = conversion(collection, currency, collection.rate);
      return { factors: [...factors, basisPoints], divisors: [...divisors, BASIS_POINTS_IN_WHOLE] };
    }),
  );
}

/** A payslip that is all in dinars has no need of a rate. Any other is held until it has one. */
export function amountIn(currency: Currency, money: Money, rate: DollarRate | null): number {
  if (money.currency === currency) return money.amount;
  if (rate === null) throw new Error('Dollars cannot be converted without a rate.');

  return convert(money, currency, rate).amount;
}
