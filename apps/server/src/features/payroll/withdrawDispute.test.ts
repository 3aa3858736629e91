import { randomUUID } from 'node:crypto';
import { answerDispute, listDisputes, raiseDispute, withdrawDispute } from '@studio/domain/payroll/endpoints';
import { expect } from 'vitest';
import { JANUARY, openStudio } from '../../../test/builders/staff.ts';
import { test } from '../../../test/companyTest.ts';
import { noticeKindsOf } from '../../../test/notifications.ts';
import type { Company } from '../../../test/startCompany.ts';

async function withDispute(company: Company) {
  const { worker, accounts } = await openStudio(company);
  const { id } = await worker.call(raiseDispute, { id: randomUUID(), month: JANUARY, text: 'Too little' });
  return { worker, accounts, disputeId: id };
}

test('a withdrawn dispute no longer waits for accounts', async ({ company }) => {
  const { worker, accounts, disputeId } = await withDispute(company);

  await worker.call(withdrawDispute, { disputeId });

  expect((await accounts.call(listDisputes, { open: true })).items).toEqual([]);
});

test('withdrawing a dispute takes back its notification', async ({ company }) => {
  const { worker, accounts, disputeId } = await withDispute(company);
  expect(await noticeKindsOf(accounts, 'assistant')).toContain('dispute');

  await worker.call(withdrawDispute, { disputeId });

  expect(await noticeKindsOf(accounts, 'assistant')).not.toContain('dispute');
});

test('an answered dispute cannot be withdrawn', async ({ company }) => {
  const { worker, accounts, disputeId } = await withDispute(company);
  await accounts.call(answerDispute, { disputeId, outcome: 'rejected', answer: 'It is right' });

  await expect(worker.call(withdrawDispute, { disputeId })).rejects.toMatchObject({
    code: 'already_answered',
  });
});

test("nobody withdraws someone else's dispute", async ({ company }) => {
  const { accounts, disputeId } = await withDispute(company);

  await expect(accounts.call(withdrawDispute, { disputeId })).rejects.toMatchObject({ code: 'not_found' });
});
