import { getPromotionMoney, getSubscription, listSubscribers } from '@studio/domain/subscribers/endpoints';
import { describe, expect } from 'vitest';
import {
  addProspect,
  addSubscriber,
  dinars,
  dollars,
  openOffice,
} from '../../../test/builders/clientMoney.ts';
import { addClient } from '../../../test/builders/clients.ts';
import { addEpisode } from '../../../test/builders/episodes.ts';
import { test } from '../../../test/companyTest.ts';
import { noticeKindsOf } from '../../../test/notifications.ts';
import type { Company, Person } from '../../../test/startCompany.ts';
import { remindOfEndingSubscriptions } from './remindOfEndingSubscriptions.ts';

describe('the subscribers list', () => {
  const IN_ORDER = { paidBefore: 1_000_000, postsBefore: 8 };

  test.for([
    { filter: 'expiring', deal: { startDay: '2026-12-18' } },
    { filter: 'expired', deal: { startDay: '2026-12-10' } },
    { filter: 'in_debt', deal: { paidBefore: 999_999 } },
    { filter: 'behind', deal: { startDay: '2026-12-25', postsBefore: 3 } },
  ] as const)('finds who is $filter', async ({ filter, deal }, { company }) => {
    const { office } = await addSubscriber(company, { ...IN_ORDER, startDay: '2026-12-19', postsBefore: 5 });
    const { clientId } = await addSubscriber(company, { office, ...IN_ORDER, ...deal });

    expect((await office.sales.call(listSubscribers, { filter })).items).toMatchObject([{ id: clientId }]);
  });

  test('finds who has no contract', async ({ company }) => {
    const { office } = await addSubscriber(company);
    const { clientId } = await addProspect(company, office);

    expect((await office.sales.call(listSubscribers, { filter: 'no_contract' })).items).toMatchObject([
      { id: clientId },
    ]);
  });

  test('pages the expiring by their end, soonest first', async ({ company }) => {
    const office = await openOffice(company);
    for (const startDay of ['2026-12-15', '2026-12-12']) await addSubscriber(company, { office, startDay });

    const first = await office.sales.call(listSubscribers, { filter: 'expiring', limit: 1 });
    const second = await office.sales.call(listSubscribers, { filter: 'expiring', cursor: first.nextCursor });

    expect([...first.items, ...second.items].map(({ endsOn }) => endsOn)).toEqual([
      '2027-01-11',
      '2027-01-14',
    ]);
  });

  test('keeps debts in dinars and in dollars apart', async ({ company }) => {
    const { sales, sign } = await addSubscriber(company);
    await sign({ price: dollars(500) });

    expect((await sales.call(listSubscribers)).items[0].debts).toEqual([dinars(1_000_000), dollars(500)]);
  });
});

test("a client cannot read another client's subscription", async ({ company }) => {
  const { clientId } = await addSubscriber(company);
  const { login } = await addClient(company);

  await expect(login.call(getSubscription, { clientId })).rejects.toMatchObject({ code: 'not_found' });
});

describe('reminders of a subscription that ends on 9 February', () => {
  async function remindersBy(company: Company, time: string, person: Person) {
    company.clock.set(`${time}+03:00`);
    await company.runJob(remindOfEndingSubscriptions.name);
    return (await noticeKindsOf(person)).filter((kind) => kind === 'subscription_ending').length;
  }

  test('go out seven days and one day before', async ({ company }) => {
    const { payer } = await addSubscriber(company);

    const counts = [];
    for (const day of ['01', '02', '07', '08', '09', '10'])
      counts.push(await remindersBy(company, `2027-02-${day}T09:00`, payer));

    expect(counts).toEqual([0, 1, 1, 2, 2, 2]);
  });

  test('wait for the morning', async ({ company }) => {
    const { payer } = await addSubscriber(company);

    expect(await remindersBy(company, '2027-02-02T00:00', payer)).toBe(0);
  });

  test('start again for the new end after a renewal', async ({ company }) => {
    const { sales, payByCard } = await addSubscriber(company);
    await remindersBy(company, '2027-02-02T09:00', sales);
    await payByCard({ purpose: 'renewal' });

    expect(await remindersBy(company, '2027-02-08T09:00', sales)).toBe(1);
    expect(await remindersBy(company, '2027-03-02T09:00', sales)).toBe(2);
  });
});

describe('promotion money', () => {
  test("this month is the company's month, apart from the total and the budgets", async ({ company }) => {
    const { client, payByCard } = await addSubscriber(company);
    const { publisher } = await addEpisode(company, { client, promoAmount: 75_00, promoCurrency: 'USD' });
    company.clock.set('2027-01-12T09:00Z');
    await payByCard({ purpose: 'promotion', ...dollars(200) });
    company.clock.set('2027-01-31T21:30Z');
    await payByCard({ purpose: 'promotion', ...dollars(150) });

    expect(await publisher.call(getPromotionMoney)).toEqual({
      thisMonth: [dollars(150)],
      total: [dollars(350)],
      budgeted: [dollars(75)],
    });
  });

  test("a publisher sees none of another publisher's clients", async ({ company }) => {
    const { clientId, takeCash } = await addSubscriber(company);
    const { publisher } = await addEpisode(company);
    await takeCash(dollars(200), { purpose: 'promotion' });

    expect((await publisher.call(getPromotionMoney)).total).toEqual([]);
    await expect(publisher.call(getPromotionMoney, { clientId })).rejects.toMatchObject({
      code: 'not_found',
    });
  });
});
