import { expect, test } from 'vitest';
import { latestMonthToIssue, nextPayday } from './payday.ts';

test.each([
  ['2027-02-01', '2026-12'],
  ['2027-02-02', '2027-01'],
  ['2027-02-28', '2027-01'],
])('on %s payslips are due up to %s', (today, month) => {
  expect(latestMonthToIssue(today, 3)).toBe(month);
});

test.each([
  ['2027-02-03', '2027-02-03'],
  ['2027-02-04', '2027-03-03'],
])('on %s the next payday is %s', (today, payday) => {
  expect(nextPayday(today, 3)).toBe(payday);
});
