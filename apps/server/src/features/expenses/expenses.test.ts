import { randomUUID } from 'node:crypto';
import { addExpense, editExpense, getExpenseTotals, trashExpense } from '@studio/domain/expenses/endpoints';
import type { Money } from '@studio/domain/money/money';
import { restoreFromTrash } from '@studio/domain/trash/endpoints';
import { expect } from 'vitest';
import { dinars, dollars, openOffice } from '../../../test/builders/clientMoney.ts';
import { FEBRUARY, JANUARY, openStudio } from '../../../test/builders/staff.ts';
import { test } from '../../../test/companyTest.ts';
import type { Company } from '../../../test/startCompany.ts';

async function openBooks(company: Company) {
  const { accounts, departmentId, setRate } = await openOffice(company);

  async function spend(spent: Money, spentOn = '2027-01-04') {
    const expense = { id: randomUUID(), departmentId, note: 'Props', spent, spentOn };
    await accounts.call(addExpense, expense);
    return expense;
  }

  return { accounts, setRate, spend, totals: () => accounts.call(getExpenseTotals, { month: JANUARY }) };
}

test("the total takes each expense at its day's rate", async ({ company }) => {
  const { setRate, spend, totals } = await openBooks(company);
  await setRate(1462_50, '2027-01-07');

  await spend(dollars(120.5));
  await spend(dollars(99.99), '2027-01-07');
  await spend(dinars(75_000));

  expect(await totals()).toMatchObject({
    expenses: 399_575,
    departments: [{ name: 'Sales', dinars: 399_575 }],
  });
});

test('an expense in the trash is left out of the total', async ({ company }) => {
  const { accounts, spend, totals } = await openBooks(company);
  await spend(dinars(75_000));
  const { id } = await spend(dinars(40_000));

  await accounts.call(trashExpense, { id, reason: 'Entered twice' });

  expect(await totals()).toMatchObject({ expenses: 75_000, departments: [{ dinars: 75_000 }] });
});

test('a restored expense counts again', async ({ company }) => {
  const { accounts, spend, totals } = await openBooks(company);
  await spend(dinars(75_000));
  const { id } = await spend(dinars(40_000));
  await accounts.call(trashExpense, { id, reason: 'Entered twice' });

  await accounts.call(restoreFromTrash, { id });

  expect(await totals()).toMatchObject({ expenses: 115_000 });
});

test('an expense keeps its rate until it is edited', async ({ company }) => {
  const { accounts, setRate, spend, totals } = await openBooks(company);
  const expense = await spend(dollars(100));
  await setRate(1500_00, '2027-01-01');
  expect(await totals()).toMatchObject({ expenses: 148_000 });

  await accounts.call(editExpense, expense);

  expect(await totals()).toMatchObject({ expenses: 150_000 });
});

test('an expense that is sent again counts once', async ({ company }) => {
  const { accounts, spend, totals } = await openBooks(company);

  await accounts.call(addExpense, await spend(dinars(5000)));

  expect(await totals()).toMatchObject({ expenses: 5000 });
});

test.for([
  ['2026-12-31', 'no_dollar_rate'],
  ['2027-01-11', 'spent_in_future'],
] as const)('dollars spent on %s are refused as %s', async ([day, code], { company }) => {
  const { spend } = await openBooks(company);

  await expect(spend(dollars(10), day)).rejects.toMatchObject({ code });
});

test('deleting needs a reason of five characters', async ({ company }) => {
  const { accounts, spend } = await openBooks(company);
  const { id } = await spend(dinars(5000));

  const attempt = accounts.call(trashExpense, { id, reason: ' oops  ' });

  await expect(attempt).rejects.toMatchObject({ fields: { reason: 'Use at least 5 characters.' } });
});

test('an expense in the trash cannot be edited', async ({ company }) => {
  const { accounts, spend } = await openBooks(company);
  const expense = await spend(dinars(5000));
  await accounts.call(trashExpense, { id: expense.id, reason: 'Entered twice' });

  await expect(accounts.call(editExpense, expense)).rejects.toMatchObject({ code: 'not_found' });
});

test('payroll is its own line in the month of payment, advances included', async ({ company }) => {
  const { accounts, takeAdvance, pay } = await openStudio(company);
  await takeAdvance(dinars(100_000));

  await pay(JANUARY);

  expect(await accounts.call(getExpenseTotals, { month: FEBRUARY })).toMatchObject({
    expenses: 0,
    payroll: 900_000,
  });
});
