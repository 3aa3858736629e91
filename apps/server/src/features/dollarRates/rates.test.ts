import { randomUUID } from 'node:crypto';
import { createDepartment } from '@studio/domain/company/endpoints';
import { addRate, chooseSalesDepartment, getTodaysRates } from '@studio/domain/dollarRates/endpoints';
import { expect } from 'vitest';
import { addSubscriber, dinars, openOffice } from '../../../test/builders/clientMoney.ts';
import { test } from '../../../test/companyTest.ts';
import type { Company } from '../../../test/startCompany.ts';

/** The rate has been 1,480 since 1 January, and today is the 10th. */
async function todaysRateAfterAdding(company: Company, rate: number, details: object = {}) {
  const { accounts, departmentId } = await openOffice(company);
  await accounts.call(addRate, { id: randomUUID(), departmentId, rate, fromDay: '2027-01-10', ...details });
  return (await accounts.call(getTodaysRates))[0].rate;
}

test('a rate from tomorrow does not apply today', async ({ company }) => {
  expect(await todaysRateAfterAdding(company, 1500_00, { fromDay: '2027-01-11' })).toBe(1480_00);
});

test('a second rate from the same day corrects the first', async ({ company }) => {
  expect(await todaysRateAfterAdding(company, 1462_50, { fromDay: '2027-01-01' })).toBe(1462_50);
});

test('a change of exactly 10% is not questioned', async ({ company }) => {
  expect(await todaysRateAfterAdding(company, 1628_00)).toBe(1628_00);
});

test('a change above 10% asks again', async ({ company }) => {
  await expect(todaysRateAfterAdding(company, 1628_01)).rejects.toMatchObject({ code: 'large_rate_change' });
});

test('the price of $100 is refused as a rate, even when confirmed', async ({ company }) => {
  await expect(todaysRateAfterAdding(company, 148_000_00, { isConfirmed: true })).rejects.toMatchObject({
    fields: { rate: expect.stringContaining('one dollar') },
  });
});

test("receipts use the chosen sales department's rate and no other's", async ({ company }) => {
  const { accounts, takeCash } = await addSubscriber(company);
  const manager = await company.hire('management');
  const { id: departmentId } = await manager.call(createDepartment, {
    id: randomUUID(),
    name: 'Front office',
  });

  await accounts.call(chooseSalesDepartment, { departmentId });

  await expect(takeCash(dinars(1000))).rejects.toMatchObject({
    code: 'no_dollar_rate',
    message: expect.stringContaining('Front office'),
  });
});
