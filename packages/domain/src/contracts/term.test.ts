import { expect, test } from 'vitest';
import { endAfterRenewals } from './term.ts';

test.each([
  { renewedOn: [], end: '2027-01-31' },
  { renewedOn: ['2027-01-25'], end: '2027-02-28' },
  { renewedOn: ['2027-01-25', '2027-02-25'], end: '2027-03-31' },
])('a month from 1 January, renewed on $renewedOn, ends on $end', ({ renewedOn, end }) => {
  expect(endAfterRenewals({ startDay: '2027-01-01', months: 1 }, renewedOn)).toBe(end);
});

test('a short month does not shorten the months after it', () => {
  expect(endAfterRenewals({ startDay: '2027-01-31', months: 1 }, ['2027-02-20'])).toBe('2027-03-30');
});

test('a renewal on the last day is in time', () => {
  expect(endAfterRenewals({ startDay: '2027-01-10', months: 1 }, ['2027-02-09'])).toBe('2027-03-09');
});

test('after a lapse, later renewals count from the restart', () => {
  expect(endAfterRenewals({ startDay: '2027-01-10', months: 1 }, ['2027-03-15', '2027-02-20'])).toBe(
    '2027-04-19',
  );
});
