import { formatMoney } from '@studio/domain/money/money';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { dinars, dollars } from '../../../../test/builders/clientMoney.ts';
import { readPrice } from './readPrice.ts';

test.each([
  '1250000',
  '1,250,000',
  '1.250.000',
  '1 250 000 IQD',
  '1\u202f250\u202f000',
  "1'250'000",
  '١٬٢٥٠٬٠٠٠ د.ع',
  'د.ع.1,250,000',
  '1,250,000.00',
  '１２５００００',
  '1250000 دينار عراقي',
])('%s is 1,250,000 dinars', (text) => {
  expect(readPrice(text)).toEqual(dinars(1_250_000));
});

test.each([
  ['$1,250.50', ''],
  ['1.250,50', 'usd'],
  ['US$ 1250.5', 'USD'],
  ['١٢٥٠٫٥٠', 'دولار أمريكي'],
])('%s with the currency "%s" is $1,250.50', (text, currency) => {
  expect(readPrice(text, currency)).toEqual(dollars(1250.5));
});

test('a price may start at its decimal point', () => {
  expect(readPrice('$.50')).toEqual(dollars(0.5));
});

test.each([
  ['', '', 'no_price'],
  ['call us', '', 'not_a_number'],
  ['#N/A', '', 'not_a_number'],
  ['250k', '', 'not_a_number'],
  ['250 ألف', '', 'not_a_number'],
  ['100-200', '', 'not_a_number'],
  ['15%', '', 'not_a_number'],
  ['1,25,000', '', 'not_a_number'],
  ['$1.250', '', 'ambiguous_number'],
  ['1.25E+06', '', 'rounded_number'],
  ['12.50', '', 'too_precise'],
  ['-500', '', 'out_of_range'],
  ['(500)', '', 'out_of_range'],
  ['99999999999999999999', '', 'out_of_range'],
  ['€100', '', 'other_currency'],
  ['100 EGP', '', 'other_currency'],
  ['C$100', '', 'other_currency'],
  ['100 دينار أردني', '', 'other_currency'],
  ['100', 'zloty', 'other_currency'],
  ['$100', 'IQD', 'two_currencies'],
])('"%s" with the currency "%s" is not read: %s', (text, currency, cause) => {
  expect(readPrice(text, currency)).toBe(cause);
});

test("the noise in a formula's result is ignored", () => {
  expect(readPrice({ number: 100_000 * 1.1, unit: '' })).toEqual(dinars(110_000));
});

test('every amount reads back as the app writes it, in either language', async () => {
  const money = fc.record({ amount: fc.nat(), currency: fc.constantFrom('IQD', 'USD') });

  await fc.assert(
    fc.asyncProperty(money, fc.constantFrom('en', 'ar'), async (price, language) => {
      expect(readPrice(formatMoney(price, language))).toEqual(price);
    }),
    { seed: 8 },
  );
});
