import {
  checkOut,
  enterTimes,
  getAttendanceMonth,
  getAttendanceToday,
  listAttendanceOfDay,
  listAttendanceTotals,
  listDaysToSettle,
  setOvertime,
} from '@studio/domain/attendance/endpoints';
import { findPersonMonth } from '@studio/domain/employment/endpoints';
import { addHoliday, removeHoliday } from '@studio/domain/holidays/endpoints';
import { listNotifications } from '@studio/domain/notifications/endpoints';
import { expect } from 'vitest';
import { JANUARY, openStudio } from '../../../test/builders/staff.ts';
import { test } from '../../../test/companyTest.ts';
import type { Company } from '../../../test/startCompany.ts';

test('excusing a late arrival turns the fourth back into a warning', async ({ company }) => {
  const { arriveLate, rule, payslip } = await openStudio(company);
  await arriveLate(JANUARY, { 3: 5, 4: 40, 5: 20, 7: 12 });

  await rule('2027-01-04', 'excused');

  expect(await payslip(JANUARY)).toMatchObject({ lateDeduction: 0 });
});

test('a missing day costs nothing by itself', async ({ company }) => {
  const { setClock, payslip } = await openStudio(company);

  setClock('2027-01-10');

  expect(await payslip(JANUARY)).toMatchObject({ deductions: 0 });
});

test("a confirmed absence costs a day's pay", async ({ company }) => {
  const { setClock, rule, payslip } = await openStudio(company);
  setClock('2027-01-10');

  await rule('2027-01-04', 'absent');

  expect(await payslip(JANUARY)).toMatchObject({ deductions: 36_000 });
});

test('a check-in that HR adds lifts the absence', async ({ company }) => {
  const { hr, userId, setClock, rule, dayOfWork } = await openStudio(company);
  setClock('2027-01-10');
  await rule('2027-01-04', 'absent');

  await hr.call(enterTimes, {
    userId,
    day: '2027-01-04',
    arrival: '09:20',
    departure: null,
    reason: 'Flat battery',
  });

  expect(await dayOfWork('2027-01-04')).toMatchObject({
    status: 'late',
    lateMinutes: 20,
    reason: 'Flat battery',
  });
});

test.for([
  ['2027-01-08', 'not_expected_at_work'],
  ['2027-01-10', 'shift_not_over'],
  ['2027-01-11', 'day_not_reached'],
  ['2026-12-30', 'not_employed'],
] as const)('an absence on %s is refused as %s', async ([day, code], { company }) => {
  const { setClock, rule } = await openStudio(company);
  setClock('2027-01-10');

  await expect(rule(day, 'absent')).rejects.toMatchObject({ code });
});

async function stayNinetyMinutesLonger(company: Company) {
  const studio = await openStudio(company);
  await studio.arrive('2027-01-10');
  studio.setClock('2027-01-10', '18:30');
  await studio.worker.call(checkOut);
  return studio;
}

test("time past the shift's end is offered to HR", async ({ company }) => {
  const { hr } = await stayNinetyMinutesLonger(company);

  expect((await hr.call(listDaysToSettle, { matter: 'overtime' })).items).toMatchObject([
    { extraMinutes: 90 },
  ]);
});

test("time past the shift's end is not paid by itself", async ({ company }) => {
  const { payslip } = await stayNinetyMinutesLonger(company);

  expect(await payslip(JANUARY)).toMatchObject({ overtime: 0 });
});

test('a holiday added later lifts an absence', async ({ company }) => {
  const { hr, setClock, rule, payslip } = await openStudio(company);
  setClock('2027-01-10');
  await rule('2027-01-04', 'absent');

  await hr.call(addHoliday, { firstDay: '2027-01-04', lastDay: '2027-01-04', name: 'Rain' });

  expect(await payslip(JANUARY)).toMatchObject({ deductions: 0 });
});

test('removing a holiday brings its absence back', async ({ company }) => {
  const { hr, setClock, rule, payslip } = await openStudio(company);
  setClock('2027-01-10');
  await rule('2027-01-04', 'absent');

  await hr.call(addHoliday, { firstDay: '2027-01-04', lastDay: '2027-01-04', name: 'Rain' });
  await hr.call(removeHoliday, { day: '2027-01-04' });

  expect(await payslip(JANUARY)).toMatchObject({ deductions: 36_000 });
});

test("HR's counts cover today, and the past days that are missing", async ({ company }) => {
  const { hr, arrive } = await openStudio(company);
  await arrive('2027-01-02');

  await arrive('2027-01-03', 10);

  expect(await hr.call(getAttendanceToday)).toMatchObject({
    totals: { late: 1, missing: 5 },
    toSettle: { missing: 5 },
  });
});

test('someone on leave is not missing', async ({ company }) => {
  const { hr, askLeave } = await openStudio(company);

  await askLeave('2027-01-02');

  const { items } = await hr.call(listAttendanceOfDay, { day: '2027-01-02', status: 'leave' });
  expect(items).toMatchObject([{ name: 'Rania Adel' }]);
});

test("a month's totals stop at today", async ({ company }) => {
  const { hr, arriveLate } = await openStudio(company);

  await arriveLate(JANUARY, { 3: 0, 4: 15 });

  const { items } = await hr.call(listAttendanceTotals, { month: JANUARY, search: 'rania' });
  expect(items).toMatchObject([{ present: 1, late: 1, missing: 1 }]);
});

test('HR cannot give itself overtime', async ({ company }) => {
  const { hr } = await openStudio(company);

  const attempt = hr.call(setOvertime, { userId: hr.id, day: '2027-01-02', minutes: 60 });

  await expect(attempt).rejects.toMatchObject({ code: 'own_record' });
});

test("a colleague cannot read someone's month", async ({ company }) => {
  const { sales, userId } = await openStudio(company);

  await expect(sales.call(getAttendanceMonth, { userId, month: JANUARY })).rejects.toMatchObject({
    code: 'not_found',
  });
});

test('a late warning leads its person to its month', async ({ company }) => {
  const { worker, userId, arrive } = await openStudio(company);
  await arrive('2027-01-10', 5);

  const [{ refId }] = (await worker.call(listNotifications, { feed: 'assistant' })).items;

  expect(await worker.call(findPersonMonth, { refId })).toEqual({ userId, month: JANUARY });
});

test("a colleague cannot look up the month of another's late warning", async ({ company }) => {
  const { worker, sales, arrive } = await openStudio(company);
  await arrive('2027-01-10', 5);

  const [{ refId }] = (await worker.call(listNotifications, { feed: 'assistant' })).items;

  await expect(sales.call(findPersonMonth, { refId })).rejects.toMatchObject({ code: 'not_found' });
});
