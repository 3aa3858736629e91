import { updateStaffPolicy } from '@studio/domain/employment/endpoints';
import {
  exportPayroll,
  getPayrollTasks,
  issuePayroll,
  markPaid,
  reissuePayslip,
} from '@studio/domain/payroll/endpoints';
import { setLoginActive } from '@studio/domain/people/endpoints';
import { expect } from 'vitest';
import { dinars, dollars } from '../../../test/builders/clientMoney.ts';
import { FEBRUARY, JANUARY, MARCH, openStudio } from '../../../test/builders/staff.ts';
import { test } from '../../../test/companyTest.ts';
import { noticeKindsOf } from '../../../test/notifications.ts';
import { rowsOf } from '../../../test/spreadsheets.ts';
import type { Company } from '../../../test/startCompany.ts';
import { runPayroll } from './runPayroll.ts';

const USUAL_POLICY = { startDay: null, payday: 3, overtimePercent: 150, leaveDays: 21 };

function runJobOn(company: Company, day: string) {
  company.clock.set(`${day}T00:00+03:00`);
  return company.runJob(runPayroll.name);
}

test.for([
  ['2027-02-01', 'estimate'],
  ['2027-02-02', 'issued'],
] as const)("after the job has run on %s, January's payslip is %s", async ([day, status], { company }) => {
  const { payslip } = await openStudio(company);

  await runJobOn(company, day);

  expect(await payslip(JANUARY)).toMatchObject({ status });
});

test('the job catches up on every month that it missed', async ({ company }) => {
  const { worker } = await openStudio(company);

  await runJobOn(company, '2027-03-20');

  expect(await noticeKindsOf(worker, 'assistant')).toEqual(['payslip_issued', 'payslip_issued']);
});

test('the job and the accountant at once give a person one payslip and one notice', async ({ company }) => {
  const { worker, accounts } = await openStudio(company);

  await Promise.all([runJobOn(company, '2027-02-02'), accounts.call(issuePayroll, { month: JANUARY })]);

  expect(await accounts.call(getPayrollTasks)).toMatchObject({ unpaidPayslips: 1 });
  expect(await noticeKindsOf(worker, 'assistant')).toEqual(['payslip_issued']);
});

test('a month that is not over cannot be issued', async ({ company }) => {
  const { accounts, setClock } = await openStudio(company);
  setClock('2027-01-31');

  await expect(accounts.call(issuePayroll, { month: JANUARY })).rejects.toMatchObject({
    code: 'month_not_over',
  });
});

test('accounts is told once of each held payslip', async ({ company }) => {
  const accounts = await company.hire('accounts');
  await company.hire('guard');

  await runJobOn(company, '2027-02-02');
  await runJobOn(company, '2027-02-03');

  expect(await noticeKindsOf(accounts, 'assistant')).toEqual(['payslip_held']);
});

test('a payslip that lacks a rate is held alone', async ({ company }) => {
  const { sales, changeSalary, payslip } = await openStudio(company);
  await changeSalary({ userId: sales.id, base: dollars(800) });

  await runJobOn(company, '2027-02-02');

  expect(await payslip(JANUARY, sales.id)).toMatchObject({ status: 'held', holdReason: 'no_rate' });
  expect(await payslip(JANUARY)).toMatchObject({ status: 'issued' });
});

test('a held payslip is issued once it is mended', async ({ company }) => {
  const { sales, changeSalary, payslip } = await openStudio(company);
  await changeSalary({ userId: sales.id, base: dollars(800) });
  await runJobOn(company, '2027-02-02');

  await changeSalary({ userId: sales.id, base: dinars(1_000_000) });
  await runJobOn(company, '2027-02-03');

  expect(await payslip(JANUARY, sales.id)).toMatchObject({ status: 'issued' });
});

test.for([
  ['moves later', '2027-02-03', 1_184_000],
  ['is corrected for the day of issue', '2027-02-02', 1_216_000],
] as const)(
  'when the rate %s, from %s, a reissued payslip comes to %d',
  async ([, fromDay, netDinars], { company }) => {
    const { accounts, userId, setClock, setRate, payslip } = await openStudio(company, dollars(800));
    await runJobOn(company, '2027-02-02');
    setClock('2027-02-03');
    await setRate(1520_00, fromDay);
    expect(await payslip(JANUARY)).toMatchObject({ netDinars: 1_184_000 });

    await accounts.call(reissuePayslip, { userId, month: JANUARY });

    expect(await payslip(JANUARY)).toMatchObject({ netDinars });
  },
);

test('accounts pays only the total that it saw', async ({ company }) => {
  const { accounts, issue, grantOvertime } = await openStudio(company);
  await issue(JANUARY);
  await grantOvertime('2027-01-10', 60);

  await expect(accounts.call(markPaid, { month: JANUARY, dinars: 900_000 })).rejects.toMatchObject({
    code: 'figures_changed',
  });
});

test('an accountant cannot pay their own payslip alone', async ({ company }) => {
  const { accounts, issue } = await openStudio(company);
  await issue(JANUARY);

  const attempt = accounts.call(markPaid, { month: JANUARY, userId: accounts.id, dinars: 900_000 });

  await expect(attempt).rejects.toMatchObject({ code: 'own_record' });
});

test('a month is paid once', async ({ company }) => {
  const { pay } = await openStudio(company);
  await pay(JANUARY);

  await expect(pay(JANUARY)).rejects.toMatchObject({ code: 'nothing_to_pay' });
});

test('a new overtime factor brings no correction to a paid month', async ({ company }) => {
  const { manager, grantOvertime, pay, payslip } = await openStudio(company);
  await grantOvertime('2027-01-02', 300);
  await pay(JANUARY);

  await manager.call(updateStaffPolicy, { ...USUAL_POLICY, overtimePercent: 200 });

  expect(await payslip(FEBRUARY)).toMatchObject({ net: 900_000 });
});

test('a paid month keeps its currency', async ({ company }) => {
  const { changeSalary, pay } = await openStudio(company);
  await pay(JANUARY);

  await expect(changeSalary({ base: dollars(600) })).rejects.toMatchObject({ code: 'currency_fixed' });
});

test('the start date is fixed once a payslip is issued', async ({ company }) => {
  const { manager, issue } = await openStudio(company);
  await issue(JANUARY);

  const attempt = manager.call(updateStaffPolicy, { ...USUAL_POLICY, startDay: '2027-02-01' });

  await expect(attempt).rejects.toMatchObject({ code: 'start_day_fixed' });
});

test('a correction that is owed to a leaver gets one payslip of its own', async ({ company }) => {
  const { manager, userId, setClock, adjustPay, pay, payslip } = await openStudio(company);
  setClock('2027-01-31');
  await manager.call(setLoginActive, { userId, active: false });
  await pay(JANUARY);
  await adjustPay(JANUARY, 'bonus', dinars(50_000));

  await runJobOn(company, '2027-03-02');
  await runJobOn(company, '2027-04-02');

  expect(await payslip(FEBRUARY)).toMatchObject({ status: 'issued', net: 50_000 });
  expect((await payslip(MARCH)).status).toBeUndefined();
});

test.for([
  [180_000, []],
  [180_001, ['heavy_deductions']],
] as const)('deductions of %d from 900,000 tell accounts of %o', async ([amount, kinds], { company }) => {
  const { accounts, adjustPay } = await openStudio(company);
  await adjustPay(JANUARY, 'deduction', dinars(amount));

  await runJobOn(company, '2027-01-03');
  await runJobOn(company, '2027-01-04');

  expect(await noticeKindsOf(accounts, 'assistant')).toEqual(kinds);
});

test('no notification names an amount', async ({ company }) => {
  const { adjustPay, takeAdvance, pay } = await openStudio(company);
  await adjustPay(JANUARY, 'bonus', dinars(50_000));
  await takeAdvance(dinars(100_000));
  await pay(JANUARY);

  const texts = await company.db
    .selectFrom('notifications')
    .select(['titleEn', 'titleAr', 'bodyEn', 'bodyAr'])
    .execute();

  expect(texts).not.toEqual([]);
  expect(JSON.stringify(texts)).not.toContain('000');
});

test('the spreadsheet has a row for each person', async ({ company }) => {
  const { accounts, takeAdvance } = await openStudio(company, dollars(800));
  await takeAdvance(dollars(100.5));

  const rows = await rowsOf(await accounts.call(exportPayroll, { month: JANUARY }));

  expect(rows).toContainEqual([
    'Rania Adel',
    'Estimate',
    'USD',
    800,
    0,
    0,
    0,
    100.5,
    0,
    0,
    699.5,
    1480,
    1_035_260,
  ]);
});
