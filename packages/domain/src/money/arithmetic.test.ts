import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { convert, formatRate, roundedRatio, totalsByCurrency } from './arithmetic.ts';

test('a half rounds up', () => {
  expect(roundedRatio([5], [2])).toBe(3);
});

test('less than a half rounds down', () => {
  expect(roundedRatio([249], [100])).toBe(2);
});

test('a reversal rounds to the opposite of its line', () => {
  expect(roundedRatio([-5], [2])).toBe(-3);
});

test('a product too large for a floating-point number stays exact', () => {
  expect(roundedRatio([Number.MAX_SAFE_INTEGER, 146_251], [146_251])).toBe(Number.MAX_SAFE_INTEGER);
});

test('$673.55 at 1,462.50 is 985,067 dinars', () => {
  expect(convert({ amount: 673_55, currency: 'USD' }, 'IQD', 1462_50).amount).toBe(985_067);
});

test('500,000 dinars at 1,480 is $337.84', () => {
  expect(convert({ amount: 500_000, currency: 'IQD' }, 'USD', 1480_00).amount).toBe(337_84);
});

test('dollars come back from dinars unchanged', async () => {
  const survives = fc.property(fc.nat(), fc.integer({ min: 100_00, max: 20_000_00 }), (amount, rate) => {
    const inDinars = convert({ amount, currency: 'USD' }, 'IQD', rate);
    expect(convert(inDinars, 'USD', rate).amount).toBe(amount);
  });

  await fc.assert(survives, { seed: 1, numRuns: 2000 });
});

test('dinars and dollars are totalled apart', () => {
  const totals = totalsByCurrency([
    { amount: 100, currency: 'USD' },
    { amount: 250, currency: 'IQD' },
    { amount: 50, currency: 'USD' },
  ]);

  expect(totals).toEqual([
    { amount: 250, currency: 'IQD' },
    { amount: 150, currency: 'USD' },
  ]);
});

test('a rate shows decimals only when it has them', () => {
  expect([1480_00, 1462_50].map(formatRate)).toEqual(['1,480', '1,462.50']);
});
