import { randomUUID } from 'node:crypto';
import { updateClient } from '@studio/domain/clients/endpoints';
import { getReceipt, listCredits } from '@studio/domain/receipts/endpoints';
import { getIncome } from '@studio/domain/subscribers/endpoints';
import { expect } from 'vitest';
import { addProspect, addSubscriber, dinars, dollars } from '../../../test/builders/clientMoney.ts';
import { addClient } from '../../../test/builders/clients.ts';
import { test } from '../../../test/companyTest.ts';

test.for(['clientSignature', 'issuerSignature'])(
  'a receipt is refused without its %s',
  async (field, { company }) => {
    const { takeCash } = await addSubscriber(company);

    await expect(takeCash(dinars(1000), { [field]: '' })).rejects.toMatchObject({
      code: 'invalid_input',
      fields: { [field]: expect.stringContaining('must sign') },
    });
  },
);

test('a receipt needs a contract', async ({ company }) => {
  const { takeCash } = await addProspect(company);

  await expect(takeCash(dinars(1000))).rejects.toMatchObject({ code: 'no_contract' });
});

test('a receipt needs a dollar rate for its day', async ({ company }) => {
  const { takeCash } = await addSubscriber(company);
  company.clock.set('2026-12-31T12:00Z');

  await expect(takeCash(dinars(1000))).rejects.toMatchObject({ code: 'no_dollar_rate' });
});

test.for([dinars(1_000_001), dollars(675.69)])(
  '$amount $currency is more than is owed',
  async (paid, { company }) => {
    const { takeCash } = await addSubscriber(company);

    await expect(takeCash(paid)).rejects.toMatchObject({ code: 'more_than_owed' });
  },
);

test('paying the quote in the other currency leaves exactly nothing', async ({ company }) => {
  const { takeCash, contract } = await addSubscriber(company);

  await takeCash(dollars(675.68));

  expect((await contract()).remaining).toBe(0);
});

test('money goes to the oldest contract in debt', async ({ company }) => {
  const { sign, takeCash, contract } = await addSubscriber(company);
  const olderId = await sign({ startDay: '2026-12-10' });

  await takeCash(dinars(300_000));

  expect((await contract(olderId)).remaining).toBe(700_000);
});

test('two receipts at once cannot together pass the balance', async ({ company }) => {
  const { takeCash, contract } = await addSubscriber(company);

  await Promise.allSettled([takeCash(dinars(600_000)), takeCash(dinars(600_000))]);

  expect((await contract()).remaining).toBe(400_000);
});

test('twenty receipts issued at once get twenty consecutive numbers', async ({ company }) => {
  const first = await addSubscriber(company);
  const second = await addSubscriber(company, { office: first.office });
  const counts = Array.from({ length: 20 }, (_receipt, index) => index + 1);

  await Promise.all(counts.map((count) => (count % 2 ? first : second).takeCash(dinars(1000))));

  const { items } = await first.sales.call(listCredits);
  expect(items.map(({ number }) => number).sort()).toEqual(
    counts.map((count) => `R-2027-${String(count).padStart(4, '0')}`),
  );
});

test('a receipt that is sent again is the same receipt, credited once', async ({ company }) => {
  const { takeCash, contract } = await addSubscriber(company);
  const id = await takeCash(dinars(1_000_000), { id: randomUUID() });

  expect(await takeCash(dinars(1_000_000), { id })).toBe(id);
  expect((await contract()).remaining).toBe(0);
});

test.for([
  { day: '2027-02-05', endsOn: '2027-03-09' },
  { day: '2027-02-20', endsOn: '2027-03-19' },
])(
  'a month from 10 January that is renewed on $day ends on $endsOn',
  async ({ day, endsOn }, { company }) => {
    const { takeCash, contract } = await addSubscriber(company, { postsBefore: 6 });
    company.clock.set(`${day}T09:00Z`);

    await takeCash(dinars(1_000_000), { purpose: 'renewal' });

    expect(await contract()).toMatchObject({ endsOn, postsDone: 6, postsRequired: 16 });
  },
);

test('a renewal cannot be bought for less', async ({ company }) => {
  const { takeCash } = await addSubscriber(company);

  await expect(takeCash(dinars(999_999), { purpose: 'renewal' })).rejects.toMatchObject({
    code: 'not_the_renewal_price',
  });
});

test('only the latest contract can be renewed', async ({ company }) => {
  const { sign, takeCash, contractId } = await addSubscriber(company);
  await sign({ startDay: '2027-02-10' });

  await expect(takeCash(dinars(1_000_000), { purpose: 'renewal', contractId })).rejects.toMatchObject({
    code: 'not_latest_contract',
  });
});

test('promotion money leaves the balance alone', async ({ company }) => {
  const { takeCash, contract } = await addSubscriber(company);

  await takeCash(dollars(200), { purpose: 'promotion' });

  expect((await contract()).remaining).toBe(1_000_000);
});

test('money stays with the salesperson whose client paid it', async ({ company }) => {
  const { operations, sales, client, clientId, takeCash } = await addSubscriber(company);
  const successor = await company.hire('sales');
  await takeCash(dinars(300_000));

  await operations.call(updateClient, {
    clientId,
    name: client.name,
    phone: client.phone,
    salespersonId: successor.id,
  });
  await takeCash(dinars(50_000));

  expect((await sales.call(getIncome)).collected).toEqual([dinars(300_000)]);
});

test("a client's list holds their own receipts and card payments", async ({ company }) => {
  const { office, payer, takeCash, payByCard } = await addSubscriber(company);
  await (await addSubscriber(company, { office })).takeCash(dinars(5000));
  const ids = [await takeCash(dinars(1000)), await payByCard({ purpose: 'remaining' })];

  const { items } = await payer.call(listCredits);

  expect(items.map((credit) => credit.id)).toEqual(ids.reverse());
});

test("a client cannot open another client's receipt", async ({ company }) => {
  const receiptId = await (await addSubscriber(company)).takeCash(dinars(1000));
  const { login } = await addClient(company);

  await expect(login.call(getReceipt, { receiptId })).rejects.toMatchObject({ code: 'not_found' });
});
