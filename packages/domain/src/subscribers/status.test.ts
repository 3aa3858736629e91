import { expect, test } from 'vitest';
import { subscriberStatus } from './status.ts';

test.each([
  ['2027-02-01', 'active'],
  ['2027-02-02', 'expiring'],
  ['2027-02-09', 'expiring'],
  ['2027-02-10', 'expired'],
])('on %s a subscription that ends on 9 February is %s', (today, status) => {
  expect(subscriberStatus('2027-02-09', today)).toBe(status);
});
