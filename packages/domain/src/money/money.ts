import { z } from 'zod';
import { leftToRight, type Language } from '../language/language.ts';
import { formatNumber } from '../language/typing.ts';

export const CURRENCIES = ['IQD', 'USD'] as const;
export type Currency = (typeof CURRENCIES)[number];

export const CURRENCY_DECIMALS: Record<Currency, number> = { IQD: 0, USD: 2 };

const MAX_AMOUNT = 100_000_000_000;

export const NO_BREAK_SPACE = '\u00a0';

export const currency = z.enum(CURRENCIES);

/** `amount` counts whole dinars or whole cents. */
export const money = z.object({ amount: z.int(), currency });
export type Money = z.infer<typeof money>;

export const positiveMoney = money.extend({ amount: z.int().positive().max(MAX_AMOUNT) });
export const zeroOrMoreMoney = money.extend({ amount: z.int().nonnegative().max(MAX_AMOUNT) });

/** In dinars or in dollars, as other systems count: 12050 cents is 120.5. Never calculate with it. */
export function inMajorUnits({ amount, currency }: Money): number {
  return amount / 10 ** CURRENCY_DECIMALS[currency];
}

/** "250,000 IQD" or "$1,250.50" */
export function formatMoney({ amount, currency }: Money, language: Language): string {
  const sign = amount < 0 ? '−' : '';
  const figure = formatNumber(Math.abs(amount), CURRENCY_DECIMALS[currency]);

  if (currency === 'USD') {
    const dollars = `${sign}$${figure}`;
    return language === 'en' ? dollars : leftToRight(dollars);
  }
  const words = language === 'en' ? [sign + figure, 'IQD'] : [leftToRight(sign + figure), 'د.ع'];
  return words.join(NO_BREAK_SPACE);
}
