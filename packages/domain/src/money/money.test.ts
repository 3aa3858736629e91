import { expect, test } from 'vitest';
import { formatMoney } from './money.ts';

test('dinars have no decimals', () => {
  expect(formatMoney({ amount: 1_250_000, currency: 'IQD' }, 'en')).toBe('1,250,000\u00a0IQD');
});

test('dollars show their cents', () => {
  expect(formatMoney({ amount: 5, currency: 'USD' }, 'en')).toBe('$0.05');
});

test('in Arabic the minus sign stays with its figure', () => {
  expect(formatMoney({ amount: -900, currency: 'IQD' }, 'ar')).toBe('\u2066−900\u2069\u00a0د.ع');
});

test.for(['en', 'ar'] as const)('a line cannot break between dinars and their currency (%s)', (language) => {
  expect(formatMoney({ amount: 250_000, currency: 'IQD' }, language)).not.toContain(' ');
});
