import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatNumber, parseTypedNumber } from './typing.ts';

test.each(['250000', '250,000', '250 000', '٢٥٠٬٠٠٠', '۲۵۰۰۰۰', '\u200f250,000 '])(
  'reads %j as 250,000',
  (typed) => {
    expect(parseTypedNumber(typed)).toBe(250_000);
  },
);

test.each(['12.5', '12.50', '١٢٫٥'])('reads %j as 1,250 hundredths', (typed) => {
  expect(parseTypedNumber(typed, 2)).toBe(1250);
});

test.each(['', 'ten', '-5', '12,5', '1e3', '250.000'])('does not guess what %j means', (typed) => {
  expect(parseTypedNumber(typed, 2)).toBeNaN();
});

test('a formatted number reads back as itself', async () => {
  const readsBack = fc.property(fc.maxSafeNat(), fc.constantFrom(0, 2), (units, decimals) => {
    expect(parseTypedNumber(formatNumber(units, decimals), decimals)).toBe(units);
  });

  await fc.assert(readsBack, { seed: 1 });
});
