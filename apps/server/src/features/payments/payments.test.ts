import { randomUUID } from 'node:crypto';
import { PURPOSES } from '@studio/domain/contracts/pricing';
import { getPayment, recheckPayment, startPayment, trashPayment } from '@studio/domain/payments/endpoints';
import { describe, expect } from 'vitest';
import { addSubscriber, dinars, dollars } from '../../../test/builders/clientMoney.ts';
import { addClient } from '../../../test/builders/clients.ts';
import { test } from '../../../test/companyTest.ts';
import { noticeKindsOf } from '../../../test/notifications.ts';
import type { Company } from '../../../test/startCompany.ts';
import { recheckPendingPayments } from './recheckPayments.ts';

async function withPendingPayment(company: Company) {
  const subscriber = await addSubscriber(company);
  const { id: paymentId } = await subscriber.payer.call(startPayment, { purpose: 'remaining' });
  const status = async () => (await subscriber.payer.call(getPayment, { paymentId })).status;
  return { ...subscriber, paymentId, status };
}

async function withLapsedHold(company: Company) {
  const payment = await withPendingPayment(company);
  await payment.hearFromGateway(payment.paymentId, 'held');
  company.clock.advance({ days: 31 });
  await company.runJob(recheckPendingPayments.name);
  return payment;
}

describe('starting a payment', () => {
  test('1,000,000 dinars is quoted as $675.68, which settles it', async ({ company }) => {
    const { payer, payByCard, contract } = await addSubscriber(company);

    const paymentId = await payByCard({ purpose: 'remaining', currency: 'USD' });

    expect(await payer.call(getPayment, { paymentId })).toMatchObject(dollars(675.68));
    expect((await contract()).remaining).toBe(0);
  });

  test.for(['remaining', 'renewal'] as const)(
    'another amount is refused for %s',
    async (purpose, { company }) => {
      const { payer } = await addSubscriber(company);

      await expect(payer.call(startPayment, { purpose, amount: 1000 })).rejects.toMatchObject({
        code: 'not_the_price',
      });
    },
  );

  test.for(PURPOSES)('a purpose and an amount are enough for %s', async (purpose, { company }) => {
    const { payer } = await addSubscriber(company);

    const { id } = await payer.call(startPayment, { purpose, amount: 1_000_000 });

    expect(company.services.paymentGateway.orders.get(id).price).toEqual(dinars(1_000_000));
  });

  test('promotion needs a typed amount', async ({ company }) => {
    const { payer } = await addSubscriber(company);

    await expect(payer.call(startPayment, { purpose: 'promotion' })).rejects.toMatchObject({
      code: 'amount_needed',
    });
  });

  test("another client's contract cannot be named", async ({ company }) => {
    const { office, payer } = await addSubscriber(company);
    const { contractId } = await addSubscriber(company, { office });

    await expect(payer.call(startPayment, { purpose: 'remaining', contractId })).rejects.toMatchObject({
      code: 'not_found',
    });
  });

  test('a double tap gives one card page', async ({ company }) => {
    const { payer } = await addSubscriber(company);
    const tap = () => payer.call(startPayment, { purpose: 'remaining' });

    const [first, second] = await Promise.all([tap(), tap()]);

    expect(second).toEqual(first);
  });

  test('a request repeated after it was paid buys nothing more', async ({ company }) => {
    const { payByCard, contract } = await addSubscriber(company);
    const request = { id: randomUUID(), purpose: 'renewal' } as const;

    await payByCard(request);
    await payByCard(request);

    expect((await contract()).endsOn).toBe('2027-03-09');
  });

  test('without a gateway, card payment says that it is not set up', async ({ company }) => {
    const { payer } = await addSubscriber(company);
    company.services.paymentGateway = undefined;

    await expect(payer.call(startPayment, { purpose: 'remaining' })).rejects.toMatchObject({
      code: 'card_payment_not_set_up',
    });
  });
});

describe('its result', () => {
  test('the payer, their salesperson and accounts are told of a payment', async ({ company }) => {
    const { payer, sales, accounts, payByCard } = await addSubscriber(company);

    await payByCard({ purpose: 'remaining' });

    for (const person of [payer, sales, accounts])
      expect(await noticeKindsOf(person)).toContain('payment_paid');
  });

  test('an excess that the gateway confirmed shows as credit', async ({ company }) => {
    const { paymentId, takeCash, hearFromGateway, contract } = await withPendingPayment(company);
    await takeCash(dinars(300_000));

    await hearFromGateway(paymentId, 'paid');

    expect((await contract()).remaining).toBe(-300_000);
  });

  test('checking a lapsed hold again does not reopen its review', async ({ company }) => {
    const { payer, accounts, paymentId } = await withLapsedHold(company);

    await payer.call(recheckPayment, { paymentId });

    expect(await noticeKindsOf(accounts)).toEqual(['payment_needs_review']);
  });

  test('a refunded payment that is trashed is owed again', async ({ company }) => {
    const { accounts, payByCard, contract } = await addSubscriber(company);
    const id = await payByCard({ purpose: 'remaining' });

    await accounts.call(trashPayment, { id, reason: 'Refunded' });

    expect((await contract()).remaining).toBe(1_000_000);
  });

  test.for([getPayment, recheckPayment])(
    'another client cannot call $path',
    async (endpoint, { company }) => {
      const { paymentId } = await withPendingPayment(company);
      const { login } = await addClient(company);

      await expect(login.call(endpoint, { paymentId })).rejects.toMatchObject({ code: 'not_found' });
    },
  );
});

describe('the recheck job', () => {
  test('finds a payment whose callback was lost', async ({ company }) => {
    const { paymentId, status } = await withPendingPayment(company);
    company.services.paymentGateway.finish(paymentId, 'paid');

    await company.runJob(recheckPendingPayments.name);

    expect(await status()).toBe('paid');
  });

  test.for([
    { minutes: 60, expected: 'pending' },
    { minutes: 61, expected: 'failed' },
  ])('a page left alone for $minutes minutes is $expected', async ({ minutes, expected }, { company }) => {
    const { status } = await withPendingPayment(company);
    company.clock.advance({ minutes });

    await company.runJob(recheckPendingPayments.name);

    expect(await status()).toBe(expected);
  });

  test('keeps waiting for a held payment', async ({ company }) => {
    const { paymentId, hearFromGateway, status } = await withPendingPayment(company);
    await hearFromGateway(paymentId, 'held');
    company.clock.advance({ days: 5 });

    await company.runJob(recheckPendingPayments.name);

    expect(await status()).toBe('pending');
  });

  test('does not tell accounts of a held payment again', async ({ company }) => {
    const { accounts, paymentId, hearFromGateway } = await withPendingPayment(company);
    await hearFromGateway(paymentId, 'held');
    company.clock.advance({ days: 5 });

    await company.runJob(recheckPendingPayments.name);

    expect(await noticeKindsOf(accounts)).toEqual(['payment_needs_review']);
  });

  test('gives up on a held payment after 30 days', async ({ company }) => {
    const { status } = await withLapsedHold(company);

    expect(await status()).toBe('failed');
  });
});
