import { randomUUID } from 'node:crypto';
import { startPromotion, stopPromotion } from '@studio/domain/episodes/steps';
import { addExpense } from '@studio/domain/expenses/endpoints';
import { trashReceipt } from '@studio/domain/receipts/endpoints';
import { exportClientJourney, getClientJourney, REPORTS } from '@studio/domain/reports/endpoints';
import { makeClient, openSalesThread } from '@studio/domain/salesInbox/endpoints';
import { expect } from 'vitest';
import { addCampaign } from '../../../test/builders/campaigns.ts';
import { addSubscriber, dinars, dollars } from '../../../test/builders/clientMoney.ts';
import { addClient } from '../../../test/builders/clients.ts';
import { addEpisode } from '../../../test/builders/episodes.ts';
import { test } from '../../../test/companyTest.ts';
import { readReport } from '../../../test/reports.ts';
import { rowsOf } from '../../../test/spreadsheets.ts';

const WITH_A_BUDGET = { stage: 'promotion', promoAmount: 80_00, promoCurrency: 'USD' } as const;

test('the renewal rate sets renewals against subscriptions that ended', async ({ company }) => {
  const { office, takeCash } = await addSubscriber(company);
  await addSubscriber(company, { office });
  company.clock.set('2027-02-20T09:00Z');
  await takeCash(dinars(1_000_000), { purpose: 'renewal' });

  const { figures } = await readReport(company, 'subscribers', '2027-02');

  expect(figures).toEqual({
    'New contracts': 0,
    Renewals: 1,
    'Ended and not renewed': 1,
    'Renewal rate': 50,
  });
});

test("conversion counts real leads, and not a client's own thread", async ({ company }) => {
  const { seller, bringLead } = await addCampaign(company);
  await bringLead();
  await seller.call(makeClient, {
    leadId: await bringLead(),
    id: randomUUID(),
    name: 'Zawraa',
    phone: '+9647700000205',
  });
  await seller.call(openSalesThread, { clientId: (await addClient(company)).id });

  expect(await readReport(company, 'sales')).toMatchObject({
    figures: { 'Conversion rate': 50 },
    breakdowns: { 'Leads by campaign': { 'Winter reels': 2 } },
  });
});

test('a promotion that is restarted spends its budget once', async ({ company }) => {
  const { episodeId, publisher } = await addEpisode(company, WITH_A_BUDGET);
  await publisher.call(startPromotion, { episodeId });
  await publisher.call(stopPromotion, { episodeId });
  await publisher.call(startPromotion, { episodeId });

  expect((await readReport(company, 'promotion')).figures).toMatchObject({
    'Episodes promoted': 1,
    Spent: 80_00,
  });
});

test('dollars count as income at the rate that their receipt stored', async ({ company }) => {
  const { takeCash, setRate } = await addSubscriber(company);
  await takeCash(dollars(400));

  await setRate(1500_00, '2027-01-10');

  expect((await readReport(company, 'money')).figures.Income).toBe(592_000);
});

test('a trashed receipt is no income', async ({ company }) => {
  const { takeCash, accounts } = await addSubscriber(company);
  await takeCash(dinars(250_000));

  await accounts.call(trashReceipt, { id: await takeCash(dinars(100_000)), reason: 'Wrong client' });

  expect((await readReport(company, 'money')).figures.Income).toBe(250_000);
});

test('what is left is income less expenses and the payroll paid that month', async ({ company }) => {
  const { takeCash, accounts, departmentId } = await addSubscriber(company);
  await takeCash(dinars(1_000_000));
  await accounts.call(addExpense, {
    id: randomUUID(),
    departmentId,
    note: 'Lamps',
    spent: dinars(75_000),
    spentOn: '2027-01-09',
  });
  const paid = { issuedOn: '2027-01-02', paidOn: '2027-01-03', terms: {}, figures: {}, costDinars: 900_000 };
  await company.db
    .insertInto('payslips')
    .values({ userId: accounts.id, month: '2026-12', ...paid })
    .execute();

  expect((await readReport(company, 'money')).figures['Left over']).toBe(25_000);
});

test('lateness that HR excused is not reported', async ({ company }) => {
  const { id: userId } = await company.hire('editor', {
    name: 'Sara',
    createdAt: '2027-01-01T06:00:00.000Z',
  });
  const shift = {
    userId,
    shiftStartsAt: company.clock.now(),
    shiftEndsAt: company.clock.now(),
    checkedInAt: company.clock.now(),
  };
  await company.db.updateTable('staffPolicy').set({ startDay: '2027-01-01' }).execute();
  await company.db
    .insertInto('attendance')
    .values([
      { ...shift, day: '2027-01-03' },
      { ...shift, day: '2027-01-04', lateMinutes: 12 },
      { ...shift, day: '2027-01-05', lateMinutes: 40, ruling: 'excused' },
    ])
    .execute();

  expect(await readReport(company, 'attendance')).toMatchObject({
    figures: { 'Arrivals on time': 50 },
    breakdowns: { 'Lateness by person': { Sara: 12 } },
  });
});

test("an export holds the report's figures as numbers", async ({ company }) => {
  const { takeCash, accounts } = await addSubscriber(company);
  await takeCash(dinars(250_000));

  const rows = await rowsOf(await accounts.call(REPORTS.money.export, { month: '2027-01' }));

  expect(rows).toContainEqual(['January 2027', 'Income', 250_000, 'IQD']);
});

test('a client is followed from contracted posts to promotion and renewal', async ({ company }) => {
  const { operations, client, clientId, contractId, takeCash } = await addSubscriber(company);
  await addEpisode(company, { client, contractId });
  await addEpisode(company, WITH_A_BUDGET);
  const { episodeId } = await addEpisode(company, { client, contractId, ...WITH_A_BUDGET });
  await operations.call(startPromotion, { episodeId });
  await takeCash(dollars(200), { purpose: 'promotion' });
  await takeCash(dinars(1_000_000), { purpose: 'renewal' });

  expect(await operations.call(getClientJourney, { clientId })).toMatchObject({
    steps: { contracted: 16, started: 2, published: 1, promoted: 1, completed: 0 },
    promotionPaid: [dollars(200)],
    promotionSpent: [dollars(80)],
    renewals: 1,
    endsOn: '2027-03-09',
  });
});

test("a client's journey is exported under their name", async ({ company }) => {
  const { operations, client, clientId } = await addSubscriber(company);

  const rows = await rowsOf(await operations.call(exportClientJourney, { clientId }));

  expect(rows).toContainEqual([client.name, 'Posts contracted', 8, null]);
});
