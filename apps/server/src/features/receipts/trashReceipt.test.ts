import { getReceipt, listReplaceableReceipts, trashReceipt } from '@studio/domain/receipts/endpoints';
import { listTrash, restoreFromTrash } from '@studio/domain/trash/endpoints';
import { expect } from 'vitest';
import { addSubscriber, dinars, dollars } from '../../../test/builders/clientMoney.ts';
import { test } from '../../../test/companyTest.ts';
import type { Company } from '../../../test/startCompany.ts';

const reason = 'Wrong amount';

async function withTrashedReceipt(company: Company) {
  const subscriber = await addSubscriber(company);
  const id = await subscriber.takeCash(dinars(600_000));
  await subscriber.accounts.call(trashReceipt, { id, reason });
  return { ...subscriber, id };
}

test('a reason needs five characters after trimming', async ({ company }) => {
  const { accounts, takeCash } = await addSubscriber(company);
  const id = await takeCash(dinars(1000));

  await expect(accounts.call(trashReceipt, { id, reason: '  typo  ' })).rejects.toMatchObject({
    fields: { reason: 'Use at least 5 characters.' },
  });
});

test('a deleted receipt is listed in the trash with its reason', async ({ company }) => {
  const { accounts } = await withTrashedReceipt(company);

  expect((await accounts.call(listTrash)).items).toMatchObject([
    { title: 'R-2027-0001 · Dijla Café · 600,000\u00a0IQD', reason, deletedByName: accounts.name },
  ]);
});

test('trashing a renewal undoes its term and its posts', async ({ company }) => {
  const { accounts, takeCash, contract } = await addSubscriber(company);
  const id = await takeCash(dinars(1_000_000), { purpose: 'renewal' });

  await accounts.call(trashReceipt, { id, reason });

  expect(await contract()).toMatchObject({ endsOn: '2027-02-09', postsRequired: 8, remaining: 1_000_000 });
});

test('a restored receipt counts again', async ({ company }) => {
  const { accounts, id, contract } = await withTrashedReceipt(company);

  await accounts.call(restoreFromTrash, { id });

  expect((await contract()).remaining).toBe(400_000);
});

test('a receipt that settled the balance keeps its worth when it is restored first', async ({ company }) => {
  const { accounts, takeCash, contract } = await addSubscriber(company, { price: dinars(1_500_000) });
  const depositId = await takeCash(dinars(500_000));
  const settlementId = await takeCash(dollars(675.68));
  for (const id of [depositId, settlementId]) await accounts.call(trashReceipt, { id, reason });

  for (const id of [settlementId, depositId]) await accounts.call(restoreFromTrash, { id });

  expect((await contract()).remaining).toBe(0);
});

test('a restored receipt that now pays the quoted balance settles it to 0', async ({ company }) => {
  const { accounts, takeCash, contract } = await addSubscriber(company, { price: dinars(1_500_000) });
  const id = await takeCash(dollars(675.68));
  await accounts.call(trashReceipt, { id, reason });
  await takeCash(dinars(500_000));

  await accounts.call(restoreFromTrash, { id });

  expect((await contract()).remaining).toBe(0);
});

test('a restored receipt leaves the trash', async ({ company }) => {
  const { accounts, id } = await withTrashedReceipt(company);

  await accounts.call(restoreFromTrash, { id });

  expect((await accounts.call(listTrash)).items).toEqual([]);
});

test("the audit log keeps a deletion's reason after a restore", async ({ company }) => {
  const { accounts, id } = await withTrashedReceipt(company);

  await accounts.call(restoreFromTrash, { id });

  const log = await company.db
    .selectFrom('auditLog')
    .select(['action', 'details'])
    .where('refId', '=', id)
    .execute();
  expect(log).toContainEqual({ action: 'receipt_trashed', details: { reason } });
});

test('a receipt is not restored past the balance', async ({ company }) => {
  const { accounts, id, takeCash } = await withTrashedReceipt(company);
  await takeCash(dinars(500_000));

  await expect(accounts.call(restoreFromTrash, { id })).rejects.toMatchObject({ code: 'more_than_owed' });
});

test("a replacement keeps the day of payment, and that day's rate", async ({ company }) => {
  const { sales, id, takeCash, setRate } = await withTrashedReceipt(company);
  await setRate(1500_00, '2027-02-01');
  company.clock.set('2027-02-02T09:00Z');

  const receiptId = await takeCash(dinars(60_000), { replacesId: id });

  expect(await sales.call(getReceipt, { receiptId })).toMatchObject({ paidOn: '2027-01-10', rate: 1480_00 });
});

test('a receipt that has been replaced is not restored', async ({ company }) => {
  const { accounts, id, takeCash } = await withTrashedReceipt(company);
  await takeCash(dinars(60_000), { replacesId: id });

  await expect(accounts.call(restoreFromTrash, { id })).rejects.toMatchObject({ code: 'already_receipted' });
});

test('a receipt is offered for replacement only until it has one', async ({ company }) => {
  const { sales, id, takeCash } = await withTrashedReceipt(company);
  expect((await sales.call(listReplaceableReceipts)).items).toMatchObject([{ id }]);

  await takeCash(dinars(60_000), { replacesId: id });

  expect((await sales.call(listReplaceableReceipts)).items).toEqual([]);
});
