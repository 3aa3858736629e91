import { randomUUID } from 'node:crypto';
import {
  adjustLeaveBalance,
  cancelRequest,
  decideRequest,
  enterPastLeave,
  getLeaveBalance,
  requestLeave,
} from '@studio/domain/requests/endpoints';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { FEBRUARY, MARCH, openStudio, type Studio } from '../../../test/builders/staff.ts';
import { test } from '../../../test/companyTest.ts';

async function balanceOf({ worker, userId }: Studio, year = 2027) {
  return (await worker.call(getLeaveBalance, { userId, year })).balance;
}

function cutBalanceToThree({ hr, userId }: Studio) {
  return hr.call(adjustLeaveBalance, {
    id: randomUUID(),
    userId,
    year: 2027,
    change: 'remove',
    days: 18,
    reason: 'Taken earlier',
  });
}

test('leave counts only working days', async ({ company }) => {
  const studio = await openStudio(company);

  const request = await studio.askLeave('2027-01-05', '2027-01-09');

  expect(request).toMatchObject({
    verdict: 'auto_approved',
    reason: '3 working days from a 2027 balance of 21 leaves 18.',
  });
  expect(await balanceOf(studio)).toBe(18);
});

test('each day of leave counts in its own year', async ({ company }) => {
  const studio = await openStudio(company);

  await studio.askLeave('2027-12-30', '2028-01-02');

  expect([await balanceOf(studio, 2027), await balanceOf(studio, 2028)]).toEqual([20, 19]);
});

test('leave beyond the balance is referred', async ({ company }) => {
  const studio = await openStudio(company);
  await cutBalanceToThree(studio);

  const { verdict } = await studio.askLeave('2027-02-25', '2027-03-02');

  expect(verdict).toBe('referred');
});

test('when leave beyond the balance is approved, its last days are unpaid', async ({ company }) => {
  const studio = await openStudio(company);
  await cutBalanceToThree(studio);
  const { id: requestId } = await studio.askLeave('2027-02-25', '2027-03-02');

  await studio.manager.call(decideRequest, { requestId, verdict: 'approved' });

  studio.setClock('2027-03-15');
  expect(await studio.payslip(FEBRUARY)).toMatchObject({ deductions: 0 });
  expect(await studio.payslip(MARCH)).toMatchObject({ deductions: 78_261 });
});

test('requests sent at the same moment cannot overdraw the balance', async ({ company }) => {
  const studio = await openStudio(company);
  await cutBalanceToThree(studio);

  const requests = await Promise.all([10, 11, 12, 13].map((day) => studio.askLeave(`2027-01-${day}`)));

  expect(requests.map(({ verdict }) => verdict).sort()).toEqual([
    'auto_approved',
    'auto_approved',
    'auto_approved',
    'referred',
  ]);
});

test('a request that is sent again is one request', async ({ company }) => {
  const { worker } = await openStudio(company);
  const leave = { id: randomUUID(), firstDay: '2027-01-10', lastDay: '2027-01-10' };

  expect(await worker.call(requestLeave, leave)).toEqual(await worker.call(requestLeave, leave));
});

test.for([
  ['2026-12-30', 'leave_in_past'],
  ['2027-01-08', 'no_working_days'],
  ['2027-01-12', 'leave_overlaps'],
] as const)('leave on %s is refused as %s', async ([day, code], { company }) => {
  const { askLeave } = await openStudio(company);
  await askLeave('2027-01-10', '2027-01-12');

  await expect(askLeave(day)).rejects.toMatchObject({ code });
});

test('HR enters past leave', async ({ company }) => {
  const studio = await openStudio(company);
  studio.setClock('2027-01-10');

  await studio.hr.call(enterPastLeave, {
    id: randomUUID(),
    userId: studio.userId,
    firstDay: '2027-01-04',
    lastDay: '2027-01-05',
    note: 'Flu',
  });

  expect(await balanceOf(studio)).toBe(19);
});

test('cancelling future leave gives its days back', async ({ company }) => {
  const studio = await openStudio(company);
  const { id: requestId } = await studio.askLeave('2027-01-10');

  await studio.worker.call(cancelRequest, { requestId, reason: 'Plans changed' });

  expect(await balanceOf(studio)).toBe(21);
});

test('a person cannot cancel leave that has begun', async ({ company }) => {
  const { worker, askLeave } = await openStudio(company);
  const { id: requestId } = await askLeave('2027-01-02', '2027-01-04');

  await expect(worker.call(cancelRequest, { requestId, reason: 'Plans changed' })).rejects.toMatchObject({
    code: 'cannot_cancel',
  });
});

test('a request whose review fails is referred', async ({ company }) => {
  const { askLeave } = await openStudio(company);
  await sql`alter table leave_adjustments rename to out_of_reach`.execute(company.db);

  const request = await askLeave('2027-01-10').finally(() =>
    sql`alter table out_of_reach rename to leave_adjustments`.execute(company.db),
  );

  expect(request).toMatchObject({ verdict: 'referred', reason: 'automatic review unavailable' });
});
