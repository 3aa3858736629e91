import { expect, test } from 'vitest';
import { leaveAllowance } from './leave.ts';

test.each([
  ['2026-11-20', 21],
  ['2027-01-31', 21],
  ['2027-07-15', 10],
  ['2027-12-01', 1],
  ['2028-01-01', 0],
])('someone who joins on %s has %d days of leave in 2027', (joinedOn, days) => {
  expect(leaveAllowance({ joinedOn, leaveTaken: [], leaveAdjustments: [] }, 21, 2027)).toBe(days);
});
