import { setEmployment, updateStaffPolicy } from '@studio/domain/employment/endpoints';
import { getSalaryCard } from '@studio/domain/payroll/endpoints';
import { trashAdjustment } from '@studio/domain/payroll/salaryEndpoints';
import { setLoginActive } from '@studio/domain/people/endpoints';
import { trashReceipt } from '@studio/domain/receipts/endpoints';
import { getRequest } from '@studio/domain/requests/endpoints';
import { weekdayOf } from '@studio/domain/time/calendar';
import { daysIn, monthSpan } from '@studio/domain/time/spans';
import { restoreFromTrash } from '@studio/domain/trash/endpoints';
import { expect } from 'vitest';
import { addSubscriber, dinars, dollars } from '../../../test/builders/clientMoney.ts';
import { eventfulJanuary } from '../../../test/builders/eventfulJanuary.ts';
import { FEBRUARY, JANUARY, MARCH, openStudio } from '../../../test/builders/staff.ts';
import { test } from '../../../test/companyTest.ts';
import type { Company } from '../../../test/startCompany.ts';

test('a payslip holds every kind of line', async ({ company }) => {
  const { payslip } = await eventfulJanuary(company);

  expect(await payslip(JANUARY)).toMatchObject({
    overtime: 45_000,
    deductions: 58_000,
    lateDeduction: 3700,
    net: 993_300,
  });
});

test.for([
  [1480_00, 996_854],
  [1462_50, 985_067],
] as const)(
  'a dollar salary converts once: at %d hundredths to %d',
  async ([rate, netDinars], { company }) => {
    const studio = await openStudio(company, dollars(800));
    await studio.setRate(rate, '2027-02-01');

    await studio.arriveLate(FEBRUARY, { 1: 5, 2: 5, 3: 5, 4: 12 });
    await studio.grantOvertime('2027-02-03', 90);
    await studio.adjustPay(FEBRUARY, 'bonus', dollars(25));
    await studio.takeAdvance(dollars(160));

    expect(await studio.payslip(FEBRUARY)).toMatchObject({
      overtime: 9_38,
      lateDeduction: 83,
      net: 673_55,
      netDinars,
    });
  },
);

test('a joiner gets part of the base', async ({ company }) => {
  const { hr, userId, payslip } = await openStudio(company, dinars(1_000_000));

  await hr.call(setEmployment, { userId, zoneId: null, joinedOn: '2027-01-17', leftOn: null });

  expect(await payslip(JANUARY)).toMatchObject({ base: 520_000 });
});

test("a joiner's lateness is priced by the whole base", async ({ company }) => {
  const { hr, userId, arriveLate, payslip } = await openStudio(company, dinars(1_000_000));
  await hr.call(setEmployment, { userId, zoneId: null, joinedOn: '2027-01-17', leftOn: null });

  await arriveLate(JANUARY, { 17: 5, 18: 5, 19: 5, 20: 12 });

  expect(await payslip(JANUARY)).toMatchObject({ lateDeduction: 1000, net: 519_000 });
});

test("pay and lateness count from the company's start date", async ({ company }) => {
  const { manager, arriveLate, payslip } = await openStudio(company, dinars(1_000_000));
  await arriveLate(JANUARY, { 3: 5, 4: 5, 5: 5, 20: 12 });

  await manager.call(updateStaffPolicy, {
    startDay: '2027-01-17',
    payday: 3,
    overtimePercent: 150,
    leaveDays: 21,
  });

  expect(await payslip(JANUARY)).toMatchObject({ net: 520_000 });
});

test('a leaver is paid up to the day of their deactivation', async ({ company }) => {
  const { manager, userId, setClock, payslip } = await openStudio(company, dinars(1_000_000));
  setClock('2027-01-16');

  await manager.call(setLoginActive, { userId, active: false });

  expect(await payslip(JANUARY)).toMatchObject({ net: 480_000 });
});

/** Absences leave 150,000 of February's pay, against an advance of 180,000. */
async function payLessThanTheAdvance(company: Company) {
  const studio = await openStudio(company, dinars(600_000));
  studio.setClock('2027-02-28');
  const requestId = await studio.takeAdvance(dinars(180_000));
  const workingDays = daysIn(monthSpan(FEBRUARY)).filter((day) => weekdayOf(day) !== 5);
  for (const day of workingDays.slice(0, 18)) await studio.rule(day, 'absent');

  await studio.pay(FEBRUARY);
  return { ...studio, requestId };
}

test('an advance is recovered only down to a net of 0', async ({ company }) => {
  const { payslip } = await payLessThanTheAdvance(company);

  expect(await payslip(FEBRUARY)).toMatchObject({ net: 0 });
});

test('what a payslip could not recover of an advance shows as outstanding', async ({ company }) => {
  const { worker, requestId } = await payLessThanTheAdvance(company);

  expect(await worker.call(getRequest, { requestId })).toMatchObject({ outstanding: dinars(30_000) });
});

test('the next payslip recovers the rest of an advance', async ({ company }) => {
  const { payslip } = await payLessThanTheAdvance(company);

  expect(await payslip(MARCH)).toMatchObject({ net: 570_000 });
});

test('a negative net is a line on the next payslip', async ({ company }) => {
  const { adjustPay, pay, payslip } = await openStudio(company);
  await adjustPay(JANUARY, 'deduction', dinars(1_000_000));

  await pay(JANUARY);

  expect(await payslip(JANUARY)).toMatchObject({ net: 0 });
  expect(await payslip(FEBRUARY)).toMatchObject({ net: 800_000 });
});

test('commission leaves out promotion money', async ({ company }) => {
  const { office, sales, changeSalary, payslip } = await openStudio(company);
  await changeSalary({ userId: sales.id, commissionBasisPoints: 300 });
  const { takeCash } = await addSubscriber(company, { office, price: dinars(3_000_000) });
  await takeCash(dinars(1_500_000));
  await takeCash(dollars(400));

  await takeCash(dinars(300_000), { purpose: 'promotion' });

  expect(await payslip(JANUARY, sales.id)).toMatchObject({ bonuses: 62_760 });
});

test('paid commission is taken back when its receipt is trashed', async ({ company }) => {
  const { office, sales, accounts, changeSalary, pay, payslip } = await openStudio(company);
  await changeSalary({ userId: sales.id, commissionBasisPoints: 300 });
  const { takeCash } = await addSubscriber(company, { office, price: dinars(3_000_000) });
  await takeCash(dinars(1_500_000));
  const receiptId = await takeCash(dollars(400));
  await pay(JANUARY);

  await accounts.call(trashReceipt, { id: receiptId, reason: 'Refunded' });

  expect(await payslip(JANUARY, sales.id)).toMatchObject({ bonuses: 62_760 });
  expect(await payslip(FEBRUARY, sales.id)).toMatchObject({ deductions: 17_760 });
});

test('a raise starts on the 1st of its month', async ({ company }) => {
  const { changeSalary, setClock, payslip } = await openStudio(company);

  await changeSalary({ fromMonth: FEBRUARY, base: dinars(1_000_000) });

  setClock('2027-02-01');
  expect([(await payslip(JANUARY)).net, (await payslip(FEBRUARY)).net]).toEqual([900_000, 1_000_000]);
});

test('a bonus in the trash does not count', async ({ company }) => {
  const { accounts, adjustPay, payslip } = await openStudio(company);
  const { id } = await adjustPay(JANUARY, 'bonus', dinars(50_000));

  await accounts.call(trashAdjustment, { id, reason: 'Wrong person' });

  expect(await payslip(JANUARY)).toMatchObject({ bonuses: 0 });
});

test('a restored bonus counts again', async ({ company }) => {
  const { accounts, adjustPay, payslip } = await openStudio(company);
  const { id } = await adjustPay(JANUARY, 'bonus', dinars(50_000));
  await accounts.call(trashAdjustment, { id, reason: 'Wrong person' });

  await accounts.call(restoreFromTrash, { id });

  expect(await payslip(JANUARY)).toMatchObject({ bonuses: 50_000 });
});

test('an accountant cannot set their own salary', async ({ company }) => {
  const { accounts, changeSalary } = await openStudio(company);

  await expect(changeSalary({ userId: accounts.id })).rejects.toMatchObject({ code: 'own_record' });
});

test("HR cannot read someone's salary card", async ({ company }) => {
  const { hr, userId } = await openStudio(company);

  await expect(hr.call(getSalaryCard, { userId, month: JANUARY })).rejects.toMatchObject({
    code: 'not_found',
  });
});
