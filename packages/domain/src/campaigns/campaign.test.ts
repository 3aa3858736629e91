import { expect, test } from 'vitest';
import { campaignStatus, costOfEach } from './campaign.ts';

test('the cost of a lead is rounded once, in the currency that was spent', () => {
  expect(costOfEach({ amount: 200_00, currency: 'USD' }, 3)).toEqual({ amount: 66_67, currency: 'USD' });
});

test('without a lead there is no cost per lead', () => {
  expect(costOfEach({ amount: 200_00, currency: 'USD' }, 0)).toBeNull();
});

test.each([
  ['2027-01-09', 'planned'],
  ['2027-01-10', 'live'],
  ['2027-01-20', 'live'],
  ['2027-01-21', 'ended'],
])('on %s a campaign from 10 to 20 January is %s', (today, status) => {
  expect(campaignStatus({ startsOn: '2027-01-10', endsOn: '2027-01-20' }, today)).toBe(status);
});
