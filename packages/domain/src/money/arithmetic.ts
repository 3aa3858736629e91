import { z } from 'zod';
import { formatNumber } from '../language/typing.ts';
import { CURRENCIES, type Currency, type Money } from './money.ts';
import { sum } from './sum.ts';

export const RATE_DECIMALS = 2;

const CENTS_PER_DOLLAR = 100;
const RATE_UNITS_PER_DINAR = 100;

/** Dinars for one dollar, counted in hundredths: 1,462.50 is 146250. */
export const dollarRate = z.int().positive();
export type DollarRate = z.infer<typeof dollarRate>;

function product(numbers: number[]): bigint {
  return numbers.reduce((total, number) => total * BigInt(number), 1n);
}

/** Whole numbers to multiply, over positive whole numbers to divide by. */
interface Ratio {
  factors: number[];
  divisors: number[];
}

/** Adds exactly, then rounds once. A half rounds away from zero, so a line and its reversal cancel out. */
export function roundedSum(ratios: Ratio[]): number {
  let dividend = 0n;
  let divisor = 1n;

  for (const { factors, divisors } of ratios) {
    dividend = dividend * product(divisors) + product(factors) * divisor;
    divisor *= product(divisors);
  }

  const half = dividend < 0n ? -divisor : divisor;
  return Number((2n * dividend + half) / (2n * divisor));
}

export function roundedRatio(factors: number[], divisors: number[]): number {
  return roundedSum([{ factors, divisors }]);
}

/** What the money is worth in that currency, before any rounding. */
export function conversion({ amount, currency }: Money, target: Currency, rate: DollarRate): Ratio {
  if (currency === target) return { factors: [amount], divisors: [] };
  if (target === 'IQD')
    return { factors: [amount, rate], divisors: [CENTS_PER_DOLLAR, RATE_UNITS_PER_DINAR] };
  return { factors: [amount, CENTS_PER_DOLLAR, RATE_UNITS_PER_DINAR], divisors: [rate] };
}

export function convert(money: Money, currency: Currency, rate: DollarRate): Money {
  if (money.currency === currency) return money;

  return { amount: roundedSum([conversion(money, currency, rate)]), currency };
}

/** One total for each currency that has any, since dinars are never added to dollars. */
export function totalsByCurrency(amounts: Money[]): Money[] {
  return CURRENCIES.map((currency) => ({
    amount: sum(amounts.filter((money) => money.currency === currency).map((money) => money.amount)),
    currency,
  })).filter((total) => total.amount !== 0);
}

/** "1,480" or "1,462.50" */
export function formatRate(rate: DollarRate): string {
  return formatNumber(rate, RATE_DECIMALS).replace(/\.00$/, '');
}
