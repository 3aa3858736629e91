import { z } from 'zod';
import { foldForSearch } from '../language/search.ts';
import { roundedRatio } from '../money/arithmetic.ts';
import { CURRENCIES, currency, money, type Money } from '../money/money.ts';
import { sum } from '../money/sum.ts';

export const MAX_PRICE_FILE_MEGABYTES = 10;
export const MAX_PRICE_FILE_BYTES = MAX_PRICE_FILE_MEGABYTES * 1024 * 1024;
export const MAX_PRICE_ROWS = 100_000;

export const priceRow = z.object({ name: z.string(), price: money });
export type PriceRow = z.infer<typeof priceRow>;

export const priceProblem = z.object({
  /** As a spreadsheet numbers it. */
  row: z.int(),
  cause: z.enum([
    'no_name',
    'long_name',
    'total',
    'split_cells',
    'no_price',
    'not_a_number',
    'ambiguous_number',
    'rounded_number',
    'too_precise',
    'out_of_range',
    'other_currency',
    'two_currencies',
  ]),
  /** The cause as a sentence, with what to do about it. */
  message: z.string(),
  /** The start of what the name's cell and the price's cell hold. */
  name: z.string(),
  value: z.string(),
});
export type PriceProblem = z.infer<typeof priceProblem>;
export type ProblemCause = PriceProblem['cause'];

export const priceRanges = z.array(
  z.object({ currency, count: z.int(), lowest: z.int(), highest: z.int(), mean: z.int() }),
);
export type PriceRanges = z.infer<typeof priceRanges>;

/** `from` is null for a new item, and `to` for one that is gone. */
export const priceChange = z.object({ name: z.string(), from: money.nullable(), to: money.nullable() });
export type PriceChange = z.infer<typeof priceChange>;

/** One range for each currency that has a price. */
export function rangesOf(rows: PriceRow[]): PriceRanges {
  return CURRENCIES.flatMap((currency) => {
    const amounts = rows.filter(({ price }) => price.currency === currency).map(({ price }) => price.amount);
    if (amounts.length === 0) return [];

    return {
      currency,
      count: amounts.length,
      lowest: amounts.reduce((lowest, amount) => Math.min(lowest, amount)),
      highest: amounts.reduce((highest, amount) => Math.max(highest, amount)),
      mean: roundedRatio([sum(amounts)], [amounts.length]),
    };
  });
}

/** A name that repeats is told apart by its turn, so the second "Reel" meets the other file's second. */
function byNameAndTurn(rows: PriceRow[]): Map<string, PriceRow> {
  const turns = new Map<string, number>();
  const keyed = new Map<string, PriceRow>();

  for (const row of rows) {
    const name = foldForSearch(row.name);
    const turn = (turns.get(name) ?? 0) + 1;
    turns.set(name, turn);
    keyed.set(`${turn} ${name}`, row);
  }
  return keyed;
}

function isSamePrice(from: Money | null, to: Money): boolean {
  return from?.amount === to.amount && from.currency === to.currency;
}

export function changesBetween(before: PriceRow[], after: PriceRow[]): PriceChange[] {
  const earlier = byNameAndTurn(before);
  const later = byNameAndTurn(after);

  const newOrChanged = [...later]
    .map(([key, { name, price }]) => ({ name, from: earlier.get(key)?.price ?? null, to: price }))
    .filter(({ from, to }) => !isSamePrice(from, to));
  const gone = [...earlier]
    .filter(([key]) => !later.has(key))
    .map(([, { name, price }]) => ({ name, from: price, to: null }));

  return [...newOrChanged, ...gone];
}
