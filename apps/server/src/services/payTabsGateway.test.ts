import { randomUUID } from 'node:crypto';
import { getPayment, recheckPayment, startPayment, trashPayment } from '@studio/domain/payments/endpoints';
import { expect } from 'vitest';
import { addSubscriber } from '../../test/builders/clientMoney.ts';
import { test } from '../../test/companyTest.ts';
import { signedCallback, startMockPayTabs, transaction } from '../../test/mockPayTabs.ts';
import type { Company } from '../../test/startCompany.ts';
import { CALLBACK_PATH, RETURN_PATH } from './PaymentGateway.ts';
import { payTabsGateway } from './payTabsGateway.ts';

/** A client who owes 1,000,000 dinars has opened PayTabs' page to pay it. */
async function atCardPage(company: Company, currency?: 'USD') {
  const payTabs = await startMockPayTabs();
  company.services.paymentGateway = payTabsGateway({
    ...payTabs.settings,
    publicUrl: 'https://studio.example/',
  });
  const { payer, accounts, contract } = await addSubscriber(company);
  const { id, ...page } = await payer.call(startPayment, { purpose: 'remaining', currency });

  return {
    id,
    page,
    payTabs,
    accounts,
    callBack: (message: object, key?: string) =>
      company.stranger.send({ method: 'POST', path: CALLBACK_PATH, ...signedCallback(message, key) }),
    recheck: () => payer.call(recheckPayment, { paymentId: id }),
    payment: () => payer.call(getPayment, { paymentId: id }),
    remaining: async () => (await contract()).remaining,
  };
}

test('the page is asked for in major units, with where to report back', async ({ company }) => {
  const { id, payTabs } = await atCardPage(company, 'USD');

  expect(payTabs.pageRequests).toMatchObject([
    {
      tran_type: 'sale',
      tran_class: 'ecom',
      cart_id: id,
      cart_currency: 'USD',
      cart_amount: 675.68,
      callback: 'https://studio.example/gateway/callback',
    },
  ]);
});

test("the payer is given PayTabs' page and reference", async ({ company }) => {
  const { page } = await atCardPage(company);

  expect(page).toEqual({ redirectUrl: 'https://cards.example/page', ref: 'TST2701000000001' });
});

test.for(['1000000', '1000000.00', '1000000.000'])(
  'a signed sale of "%s" dinars is paid',
  async (total, { company }) => {
    const { id, callBack, remaining } = await atCardPage(company);

    await callBack(transaction(id, 'A', { tran_total: total }));

    expect(await remaining()).toBe(0);
  },
);

test('a callback and a recheck at once credit the payment once', async ({ company }) => {
  const { id, payTabs, callBack, recheck, remaining } = await atCardPage(company);
  payTabs.transactions.push(transaction(id));

  const [response] = await Promise.all([callBack(transaction(id)), recheck()]);

  expect(response.status).toBe(200);
  expect(await remaining()).toBe(0);
});

test.for(['AD', 'DA', 'DAA'])(
  'the statuses %s, in that order, end paid once',
  async (statuses, { company }) => {
    const { id, callBack, payment, remaining } = await atCardPage(company);

    for (const status of statuses) await callBack(transaction(id, status));

    expect([(await payment()).status, await remaining()]).toEqual(['paid', 0]);
  },
);

test('a declined card fails the payment', async ({ company }) => {
  const { id, callBack, payment } = await atCardPage(company);

  await callBack(transaction(id, 'D'));

  expect((await payment()).status).toBe('failed');
});

test('a callback with a bad signature is refused and credits nothing', async ({ company }) => {
  const { id, callBack, remaining } = await atCardPage(company);

  const response = await callBack(transaction(id), 'another-key');

  expect([response.status, await remaining()]).toEqual([403, 1_000_000]);
});

test.for([
  { tran_total: '999999' },
  { tran_total: '1000000.500' },
  { tran_total: '10000.00', tran_currency: 'USD' },
  { tran_type: 'Refund' },
  { profile_id: 1 },
  { cart_id: 'another-shop-17' },
  { cart_id: randomUUID() },
])(
  'a genuine callback that does not match (%#) is accepted and credits nothing',
  async (difference, { company }) => {
    const { id, callBack, remaining } = await atCardPage(company);

    const response = await callBack(transaction(id, 'A', difference));

    expect([response.status, await remaining()]).toEqual([200, 1_000_000]);
  },
);

test('a charge of another amount is left for accounts to review', async ({ company }) => {
  const { id, callBack, payment } = await atCardPage(company);

  await callBack(transaction(id, 'A', { tran_total: '990000' }));

  expect(await payment()).toMatchObject({ status: 'pending', needsReview: true });
});

test('a held payment that is later captured is paid', async ({ company }) => {
  const { id, payTabs, recheck, payment } = await atCardPage(company);
  payTabs.transactions.push(transaction(id, 'H', { tran_type: 'Auth' }));
  await recheck();

  payTabs.transactions.push(transaction(id, 'A', { tran_type: 'Capture', tran_ref: 'TST2701000000002' }));
  await recheck();

  expect(await payment()).toMatchObject({ status: 'paid', needsReview: false });
});

test('a held card stays pending although an earlier card was declined', async ({ company }) => {
  const { id, payTabs, recheck, payment } = await atCardPage(company);
  payTabs.transactions.push(transaction(id, 'D'), transaction(id, 'H', { tran_type: 'Auth' }));

  await recheck();

  expect(await payment()).toMatchObject({ status: 'pending', needsReview: true });
});

test('a hold that the merchant voids fails the payment', async ({ company }) => {
  const { id, payTabs, recheck, payment } = await atCardPage(company);
  payTabs.transactions.push(
    transaction(id, 'H', { tran_type: 'Auth' }),
    transaction(id, 'A', { tran_type: 'Void' }),
  );

  await recheck();

  expect((await payment()).status).toBe('failed');
});

test('a repeated callback does not bring a trashed payment back', async ({ company }) => {
  const { id, accounts, callBack, remaining } = await atCardPage(company);
  await callBack(transaction(id));
  await accounts.call(trashPayment, { id, reason: 'Refunded' });

  await callBack(transaction(id));

  expect(await remaining()).toBe(1_000_000);
});

test('a page that is still open stays pending', async ({ company }) => {
  const { recheck, payment } = await atCardPage(company);

  await recheck();

  expect((await payment()).status).toBe('pending');
});

test('while PayTabs is down, even an old payment stays pending', async ({ company }) => {
  const { payTabs, recheck, payment } = await atCardPage(company);
  payTabs.isDown = true;
  company.clock.advance({ days: 1 });

  await expect(recheck()).rejects.toMatchObject({ code: 'gateway_unavailable' });
  expect((await payment()).status).toBe('pending');
});

function returnFromCardPage(company: Company, paymentId: string) {
  return company.stranger.send({
    method: 'POST',
    path: RETURN_PATH,
    headers: { 'content-type': 'application/x-www-form-urlencoded' },
    body: `cartId=${paymentId}&respStatus=A`,
  });
}

test("the browser's return leads back to the app", async ({ company }) => {
  const { id } = await atCardPage(company);

  const response = await returnFromCardPage(company, id);

  expect(await response.text()).toContain('href="studio://payment"');
});

test("the browser's return pays nothing", async ({ company }) => {
  const { id, payment } = await atCardPage(company);

  await returnFromCardPage(company, id);

  expect((await payment()).status).toBe('pending');
});
