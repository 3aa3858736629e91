import { expect, test } from 'vitest';
import type { Currency } from '../money/money.ts';
import { changesBetween, rangesOf } from './prices.ts';

function row(name: string, amount: number, currency: Currency = 'IQD') {
  return { name, price: { amount, currency } };
}

test('each currency has its own range, with the mean rounded half up', () => {
  expect(rangesOf([row('Reel', 100), row('Story', 101), row('Film', 5000, 'USD')])).toEqual([
    { currency: 'IQD', count: 2, lowest: 100, highest: 101, mean: 101 },
    { currency: 'USD', count: 1, lowest: 5000, highest: 5000, mean: 5000 },
  ]);
});

test('the changes are the prices that differ, the new items and those that are gone', () => {
  const before = [row('Reel', 100), row('Story', 50), row('Film', 900)];
  const after = [row('Reel', 120), row('Film', 900), row('Podcast', 300)];

  expect(changesBetween(before, after)).toMatchObject([
    { name: 'Reel', from: { amount: 100 }, to: { amount: 120 } },
    { name: 'Podcast', from: null },
    { name: 'Story', to: null },
  ]);
});

test('the same figure in the other currency is a change', () => {
  expect(changesBetween([row('Reel', 100)], [row('Reel', 100, 'USD')])).toHaveLength(1);
});

test('another spelling of a name is the same item', () => {
  expect(changesBetween([row('حلقة إعلانية', 100)], [row('حلقه اعلانيه', 100)])).toEqual([]);
});

test('a repeated name is compared in its turn', () => {
  const changes = changesBetween([row('Reel', 100), row('Reel', 200)], [row('Reel', 100), row('Reel', 250)]);

  expect(changes).toMatchObject([{ from: { amount: 200 }, to: { amount: 250 } }]);
});
