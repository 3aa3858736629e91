import { randomUUID } from 'node:crypto';
import { listAuditLog } from '@studio/domain/auditLog/endpoints';
import { addExpense, editExpense } from '@studio/domain/expenses/endpoints';
import { trashProgram } from '@studio/domain/programs/endpoints';
import { restoreFromTrash } from '@studio/domain/trash/endpoints';
import { expect } from 'vitest';
import { addSubscriber, dinars, openOffice } from '../../../test/builders/clientMoney.ts';
import { addProgram } from '../../../test/builders/programs.ts';
import { callerAt } from '../../../test/caller.ts';
import { test } from '../../../test/companyTest.ts';

test("the log keeps a deletion's reason after the record is restored", async ({ company }) => {
  const manager = await company.hire('management');
  const { pr, programId: id } = await addProgram(company);
  await pr.call(trashProgram, { id, reason: 'No longer sold' });
  await manager.call(restoreFromTrash, { id });

  expect((await manager.call(listAuditLog)).items).toMatchObject([
    { title: 'Program restored', subject: 'Morning show', actorName: manager.name },
    { title: 'Program deleted', reason: 'No longer sold', actorName: pr.name },
    { title: 'Program added' },
  ]);
});

test("entries are worded in the reader's language", async ({ company }) => {
  const { accessToken } = await company.hire('management');
  await addProgram(company);

  const { items } = await callerAt(company.url, accessToken, { 'accept-language': 'ar' }).call(listAuditLog);

  expect(items).toMatchObject([{ title: 'إضافة برنامج' }]);
});

test('the money entries name their document and its amount', async ({ company }) => {
  const manager = await company.hire('management');
  await (await addSubscriber(company)).takeCash(dinars(250_000));
  await addProgram(company);

  const { items } = await manager.call(listAuditLog, { area: 'money', limit: 1 });

  expect(items).toMatchObject([{ title: 'Receipt issued', subject: 'R-2027-0001', amount: dinars(250_000) }]);
});

test('a changed expense shows its new amount', async ({ company }) => {
  const manager = await company.hire('management');
  const { departmentId } = await openOffice(company);
  const expense = { id: randomUUID(), departmentId, note: 'Lamps', spentOn: '2027-01-09' };
  await manager.call(addExpense, { ...expense, spent: dinars(75_000) });

  await manager.call(editExpense, { ...expense, spent: dinars(80_000) });

  expect((await manager.call(listAuditLog, { limit: 1 })).items).toMatchObject([
    { subject: 'Lamps', amount: dinars(80_000) },
  ]);
});

test("the log can be narrowed to one person's actions", async ({ company }) => {
  const manager = await company.hire('management');
  const { pr } = await addProgram(company);
  await addProgram(company);

  expect((await manager.call(listAuditLog, { actorId: pr.id })).items).toMatchObject([
    { actorName: pr.name },
  ]);
});

test("the log can be narrowed to one of the company's days", async ({ company }) => {
  const manager = await company.hire('management');
  await addProgram(company);
  company.clock.set('2027-01-10T21:00Z');
  const { pr } = await addProgram(company);

  expect((await manager.call(listAuditLog, { day: '2027-01-11' })).items).toMatchObject([
    { actorName: pr.name },
  ]);
});

test('entries of the same instant are each on one page', async ({ company }) => {
  const manager = await company.hire('management');
  const { pr } = await addProgram(company);
  await addProgram(company);
  const { nextCursor } = await manager.call(listAuditLog, { limit: 1 });

  const second = await manager.call(listAuditLog, { limit: 1, cursor: String(nextCursor) });

  expect(second).toMatchObject({ items: [{ actorName: pr.name }], nextCursor: null });
});
