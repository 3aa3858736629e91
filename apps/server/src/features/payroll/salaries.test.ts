import { removeSalary } from '@studio/domain/payroll/salaryEndpoints';
import { expect } from 'vitest';
import { dinars } from '../../../test/builders/clientMoney.ts';
import { FEBRUARY, JANUARY, MARCH, openStudio } from '../../../test/builders/staff.ts';
import { test } from '../../../test/companyTest.ts';

test('removing a salary lets the one before it carry on', async ({ company }) => {
  const { accounts, userId, changeSalary, issue, payslip } = await openStudio(company);
  await changeSalary({ fromMonth: FEBRUARY, base: dinars(1_000_000) });
  await issue(FEBRUARY);

  await accounts.call(removeSalary, { userId, fromMonth: FEBRUARY });

  expect(await payslip(FEBRUARY)).toMatchObject({ net: 900_000 });
});

test('a raise that is removed after it was paid comes off the next payslip', async ({ company }) => {
  const { accounts, userId, changeSalary, pay, payslip } = await openStudio(company);
  await changeSalary({ fromMonth: FEBRUARY, base: dinars(1_000_000) });
  await pay(JANUARY);
  await pay(FEBRUARY);

  await accounts.call(removeSalary, { userId, fromMonth: FEBRUARY });

  expect(await payslip(MARCH)).toMatchObject({ net: 800_000 });
});

test('an issued payslip is held when its only salary is removed', async ({ company }) => {
  const { accounts, userId, issue, payslip } = await openStudio(company);
  await issue(JANUARY);

  await accounts.call(removeSalary, { userId, fromMonth: JANUARY });

  expect(await payslip(JANUARY)).toMatchObject({ status: 'held' });
});

test('the only salary of a paid month cannot be removed', async ({ company }) => {
  const { accounts, userId, pay } = await openStudio(company);
  await pay(JANUARY);

  await expect(accounts.call(removeSalary, { userId, fromMonth: JANUARY })).rejects.toMatchObject({
    code: 'salary_needed',
  });
});

test('accounts cannot remove their own salary', async ({ company }) => {
  const { accounts } = await openStudio(company);

  await expect(
    accounts.call(removeSalary, { userId: accounts.id, fromMonth: JANUARY }),
  ).rejects.toMatchObject({
    code: 'own_record',
  });
});
