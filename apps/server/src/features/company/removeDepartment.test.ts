import { randomUUID } from 'node:crypto';
import { createDepartment, listDepartments, removeDepartment } from '@studio/domain/company/endpoints';
import { addRate, chooseSalesDepartment } from '@studio/domain/dollarRates/endpoints';
import { addExpense } from '@studio/domain/expenses/endpoints';
import { expect } from 'vitest';
import { dinars } from '../../../test/builders/clientMoney.ts';
import { test } from '../../../test/companyTest.ts';
import type { Company } from '../../../test/startCompany.ts';

const TODAY = '2027-01-10';

async function withDepartment(company: Company) {
  const manager = await company.hire('management');
  const { id: departmentId } = await manager.call(createDepartment, { id: randomUUID(), name: 'Editing' });
  return { manager, departmentId, remove: () => manager.call(removeDepartment, { departmentId }) };
}

test('a department that nothing uses can be removed', async ({ company }) => {
  const { manager, remove } = await withDepartment(company);

  await remove();

  expect((await manager.call(listDepartments, {})).items).toEqual([]);
});

test('a department with staff stays, even when they have left', async ({ company }) => {
  const { departmentId, remove } = await withDepartment(company);
  await company.hire('editor', { departmentId, active: false });

  await expect(remove()).rejects.toMatchObject({ code: 'department_has_staff' });
});

test('the sales department stays', async ({ company }) => {
  const { manager, departmentId, remove } = await withDepartment(company);
  await manager.call(chooseSalesDepartment, { departmentId });

  await expect(remove()).rejects.toMatchObject({ code: 'department_is_sales' });
});

test('a department with a dollar rate stays', async ({ company }) => {
  const { manager, departmentId, remove } = await withDepartment(company);
  await manager.call(addRate, { id: randomUUID(), departmentId, rate: 1500_00, fromDay: TODAY });

  await expect(remove()).rejects.toMatchObject({ code: 'department_has_records' });
});

test('a department with an expense stays', async ({ company }) => {
  const { manager, departmentId, remove } = await withDepartment(company);
  await manager.call(addExpense, {
    id: randomUUID(),
    departmentId,
    spentOn: TODAY,
    spent: dinars(50_000),
    note: 'Cables',
  });

  await expect(remove()).rejects.toMatchObject({ code: 'department_has_records' });
});
