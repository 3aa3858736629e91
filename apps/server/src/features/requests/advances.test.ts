import { randomUUID } from 'node:crypto';
import {
  cancelRequest,
  decideRequest,
  getRequest,
  listRequests,
  payOutAdvance,
  requestAdvance,
} from '@studio/domain/requests/endpoints';
import { expect } from 'vitest';
import { dinars, dollars } from '../../../test/builders/clientMoney.ts';
import { JANUARY, openStudio } from '../../../test/builders/staff.ts';
import { test } from '../../../test/companyTest.ts';
import { noticeKindsOf } from '../../../test/notifications.ts';
import type { Person } from '../../../test/startCompany.ts';

async function approveOwnAdvance(manager: Person) {
  const { id: requestId } = await manager.call(requestAdvance, { id: randomUUID(), advance: dinars(1000) });
  await manager.call(decideRequest, { requestId, verdict: 'approved' });
  return manager.call(getRequest, { requestId });
}

test.for([
  [270_000, 'auto_approved'],
  [270_001, 'referred'],
] as const)('on a base of 900,000 an advance of %d is %s', async ([amount, verdict], { company }) => {
  const { askAdvance } = await openStudio(company);

  expect(await askAdvance(dinars(amount))).toMatchObject({ verdict });
});

test('an advance is open until a paid payslip has recovered it', async ({ company }) => {
  const { setClock, takeAdvance, askAdvance, pay } = await openStudio(company);
  setClock('2027-01-12');
  await takeAdvance(dinars(100_000));

  setClock('2027-02-02');
  expect(await askAdvance(dinars(1000))).toMatchObject({
    verdict: 'referred',
    reason: 'An earlier advance is still open.',
  });

  await pay(JANUARY);
  setClock('2027-02-04');
  expect(await askAdvance(dinars(1000))).toMatchObject({ verdict: 'auto_approved' });
});

test('of two advances asked at once, one is approved', async ({ company }) => {
  const { askAdvance } = await openStudio(company);

  const requests = await Promise.all([askAdvance(dinars(1000)), askAdvance(dinars(1000))]);

  expect(requests.map(({ verdict }) => verdict).sort()).toEqual(['auto_approved', 'referred']);
});

test('accounts is told to pay out an approved advance', async ({ company }) => {
  const { accounts, askAdvance } = await openStudio(company);

  await askAdvance(dinars(180_000));

  expect(await noticeKindsOf(accounts, 'assistant')).toEqual(['advance_to_pay']);
});

test('an advance is not deducted before it is paid out', async ({ company }) => {
  const { askAdvance, payslip } = await openStudio(company);

  await askAdvance(dinars(180_000));

  expect(await payslip(JANUARY)).toMatchObject({ advances: 0 });
});

test('a referred advance cannot be paid out', async ({ company }) => {
  const { accounts, askAdvance } = await openStudio(company);
  const { id: requestId } = await askAdvance(dinars(500_000));

  await expect(accounts.call(payOutAdvance, { requestId })).rejects.toMatchObject({
    code: 'nothing_to_pay_out',
  });
});

test('a person cannot cancel an advance that they were handed', async ({ company }) => {
  const { worker, takeAdvance } = await openStudio(company);
  const requestId = await takeAdvance(dinars(100_000));

  await expect(worker.call(cancelRequest, { requestId, reason: 'Never mind' })).rejects.toMatchObject({
    code: 'cannot_cancel',
  });
});

test('accounts undoes a pay-out that was recorded by mistake', async ({ company }) => {
  const { accounts, takeAdvance, payslip } = await openStudio(company);
  const requestId = await takeAdvance(dinars(100_000));

  await accounts.call(cancelRequest, { requestId, reason: 'Never handed over' });

  expect(await payslip(JANUARY)).toMatchObject({ net: 900_000 });
});

test("an advance is in the salary's currency", async ({ company }) => {
  const { askAdvance } = await openStudio(company);

  await expect(askAdvance(dollars(100))).rejects.toMatchObject({ code: 'wrong_currency' });
});

test('HR sees an advance without any figure or text', async ({ company }) => {
  const { hr, takeAdvance } = await openStudio(company);
  await takeAdvance(dinars(180_000));

  const { items } = await hr.call(listRequests);

  expect(items).toMatchObject([
    { kind: 'advance', advance: null, outstanding: null, reason: null, note: null },
  ]);
});

test("a colleague cannot see someone's request", async ({ company }) => {
  const { sales, askAdvance } = await openStudio(company);
  const { id: requestId } = await askAdvance(dinars(1000));

  expect((await sales.call(listRequests)).items).toEqual([]);
  await expect(sales.call(getRequest, { requestId })).rejects.toMatchObject({ code: 'not_found' });
});

test('a referral goes to the executive director alone', async ({ company }) => {
  const { manager, askAdvance } = await openStudio(company);
  const director = await company.hire('management');
  await company.db.updateTable('company').set({ directorId: director.id }).execute();

  await askAdvance(dinars(500_000));

  expect(await noticeKindsOf(director, 'assistant')).toEqual(['referral']);
  expect(await noticeKindsOf(manager, 'assistant')).toEqual([]);
});

test('a sole manager decides their own request', async ({ company }) => {
  const manager = await company.hire('management');

  expect(await approveOwnAdvance(manager)).toMatchObject({
    verdict: 'approved',
    decidedBy: { name: manager.name },
  });
});

test('one of two managers cannot decide their own request', async ({ company }) => {
  await company.hire('management');

  await expect(approveOwnAdvance(await company.hire('management'))).rejects.toMatchObject({
    code: 'own_record',
  });
});

test('a request is decided once', async ({ company }) => {
  const { manager, askAdvance } = await openStudio(company);
  const { id: requestId } = await askAdvance(dinars(500_000));
  await manager.call(decideRequest, { requestId, verdict: 'rejected' });

  await expect(manager.call(decideRequest, { requestId, verdict: 'approved' })).rejects.toMatchObject({
    code: 'already_decided',
  });
});
