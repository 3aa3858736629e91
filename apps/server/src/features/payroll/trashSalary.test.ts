import { getSalaries, setSalary, trashSalary } from '@studio/domain/payroll/salaryEndpoints';
import { listTrash, restoreFromTrash } from '@studio/domain/trash/endpoints';
import { expect } from 'vitest';
import { dinars, dollars } from '../../../test/builders/clientMoney.ts';
import { FEBRUARY, JANUARY, MARCH, openStudio } from '../../../test/builders/staff.ts';
import { test } from '../../../test/companyTest.ts';
import type { Person } from '../../../test/startCompany.ts';

async function deleteSalary(accountant: Person, userId: string, fromMonth: string) {
  const { salaries } = await accountant.call(getSalaries, { userId });
  const { id } = salaries.find((salary) => salary.fromMonth === fromMonth);

  await accountant.call(trashSalary, { id, reason: 'Wrong month' });
  return { id };
}

test('deleting a salary lets the one before it carry on', async ({ company }) => {
  const { accounts, userId, changeSalary, issue, payslip } = await openStudio(company);
  await changeSalary({ fromMonth: FEBRUARY, base: dinars(1_000_000) });
  await issue(FEBRUARY);

  await deleteSalary(accounts, userId, FEBRUARY);

  expect(await payslip(FEBRUARY)).toMatchObject({ net: 900_000 });
});

test('a raise that is deleted after it was paid comes off the next payslip', async ({ company }) => {
  const { accounts, userId, changeSalary, pay, payslip } = await openStudio(company);
  await changeSalary({ fromMonth: FEBRUARY, base: dinars(1_000_000) });
  await pay(JANUARY);
  await pay(FEBRUARY);

  await deleteSalary(accounts, userId, FEBRUARY);

  expect(await payslip(MARCH)).toMatchObject({ net: 800_000 });
});

test('an issued payslip is held when its only salary is deleted', async ({ company }) => {
  const { accounts, userId, issue, payslip } = await openStudio(company);
  await issue(JANUARY);

  await deleteSalary(accounts, userId, JANUARY);

  expect(await payslip(JANUARY)).toMatchObject({ status: 'held' });
});

test('the only salary of a paid month cannot be deleted', async ({ company }) => {
  const { accounts, userId, pay } = await openStudio(company);
  await pay(JANUARY);

  await expect(deleteSalary(accounts, userId, JANUARY)).rejects.toMatchObject({
    code: 'salary_needed',
  });
});

test('accounts cannot delete their own salary', async ({ company }) => {
  const { accounts, manager } = await openStudio(company);
  await manager.call(setSalary, {
    userId: accounts.id,
    fromMonth: JANUARY,
    base: dinars(800_000),
    commissionBasisPoints: 0,
  });

  await expect(deleteSalary(accounts, accounts.id, JANUARY)).rejects.toMatchObject({
    code: 'own_record',
  });
});

test("a deleted salary is in accounts' trash, with the reason", async ({ company }) => {
  const { accounts, userId } = await openStudio(company);

  await deleteSalary(accounts, userId, JANUARY);

  expect((await accounts.call(listTrash)).items).toMatchObject([
    { kindName: 'Salary', reason: 'Wrong month' },
  ]);
});

test('a restored salary counts again', async ({ company }) => {
  const { accounts, userId, payslip } = await openStudio(company);
  const deleted = await deleteSalary(accounts, userId, JANUARY);

  await accounts.call(restoreFromTrash, deleted);

  expect(await payslip(JANUARY)).toMatchObject({ base: 900_000 });
});

test('a salary cannot be restored beside another from the same month', async ({ company }) => {
  const { accounts, userId, changeSalary } = await openStudio(company);
  const deleted = await deleteSalary(accounts, userId, JANUARY);
  await changeSalary({ base: dinars(950_000) });

  await expect(accounts.call(restoreFromTrash, deleted)).rejects.toMatchObject({ code: 'salary_replaced' });
});

test('a dollar salary cannot be restored over a month that was paid in dinars', async ({ company }) => {
  const { accounts, userId, changeSalary, pay } = await openStudio(company);
  await changeSalary({ fromMonth: FEBRUARY, base: dollars(600) });
  const deleted = await deleteSalary(accounts, userId, FEBRUARY);
  await pay(FEBRUARY);

  await expect(accounts.call(restoreFromTrash, deleted)).rejects.toMatchObject({ code: 'currency_fixed' });
});
