import { randomUUID } from 'node:crypto';
import { startPayment } from '@studio/domain/payments/endpoints';
import { logVisitor } from '@studio/domain/visitors/endpoints';
import { expect } from 'vitest';
import { addSubscriber, dinars } from '../../../test/builders/clientMoney.ts';
import { addProtocolTask } from '../../../test/builders/protocolTasks.ts';
import { test } from '../../../test/companyTest.ts';
import { noticeKindsOf } from '../../../test/notifications.ts';
import type { Company, Person } from '../../../test/startCompany.ts';
import { reportOverdueProtocolTasks } from '../protocolTasks/reportOverdueProtocolTasks.ts';

function letGo(company: Company, person: Person) {
  return company.db.updateTable('users').set({ active: false }).where('id', '=', person.id).execute();
}

test('with nobody in accounts, operations hears of a held payment', async ({ company }) => {
  const { accounts, operations, payer, hearFromGateway } = await addSubscriber(company);
  const payment = await payer.call(startPayment, { purpose: 'remaining' });
  await letGo(company, accounts);

  await hearFromGateway(payment.id, 'held');

  expect(await noticeKindsOf(operations)).toEqual(['payment_needs_review']);
});

test('with nobody in accounts, operations hears of a receipt', async ({ company }) => {
  const { accounts, operations, takeCash } = await addSubscriber(company);
  await letGo(company, accounts);

  await takeCash(dinars(100_000));

  expect(await noticeKindsOf(operations)).toEqual(['receipt_issued']);
});

test('standing in for both accounts and sales, operations hears of a payment once', async ({ company }) => {
  const { accounts, sales, operations, payByCard } = await addSubscriber(company);
  await letGo(company, accounts);
  await letGo(company, sales);

  await payByCard({ purpose: 'remaining' });

  expect(await noticeKindsOf(operations)).toEqual(['payment_paid']);
});

test('with nobody in sales or public relations, operations hears of a visitor', async ({ company }) => {
  const guard = await company.hire('guard');
  const operations = await company.hire('operations');

  await guard.call(logVisitor, { id: randomUUID(), name: 'Samer', hasNoCamera: true });

  expect(await noticeKindsOf(operations)).toEqual(['visitor']);
});

test('with nobody in HR, management hears of an overdue protocol task', async ({ company }) => {
  const { hr } = await addProtocolTask(company);
  const manager = await company.hire('management');
  await letGo(company, hr);

  company.clock.advance({ days: 2 });
  await company.runJob(reportOverdueProtocolTasks.name);

  expect(await noticeKindsOf(manager)).toEqual(['protocol_task_overdue']);
});
