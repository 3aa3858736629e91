import { randomUUID } from 'node:crypto';
import {
  createLead,
  getLead,
  listLeads,
  setLeadDismissed,
  setLeadReminder,
} from '@studio/domain/salesInbox/endpoints';
import { getResponseTimes, updateSalesInboxSettings } from '@studio/domain/salesInbox/monitoring';
import { expect } from 'vitest';
import { say } from '../../../test/builders/chats.ts';
import { addLead, receiveEmail } from '../../../test/builders/leads.ts';
import { test } from '../../../test/companyTest.ts';
import { noticeKindsOf } from '../../../test/notifications.ts';
import type { Company, Person } from '../../../test/startCompany.ts';
import { remindSales } from './remindSales.ts';

function setTime(company: Company, time: string) {
  company.clock.set(`2027-01-10T${time}+03:00`);
}

async function remindersBy(company: Company, time: string, person: Person) {
  setTime(company, time);
  await company.runJob(remindSales.name);
  return (await noticeKindsOf(person)).filter((kind) => kind !== 'message');
}

async function leadWritesTwice(company: Company) {
  setTime(company, '11:50');
  const lead = await addLead(company);
  setTime(company, '12:10');
  await receiveEmail(company);
  return lead;
}

test('a lead who writes at 11:50 and 12:10 causes one reminder, at 12:20', async ({ company }) => {
  const { seller } = await leadWritesTwice(company);

  expect(await remindersBy(company, '12:19', seller)).toEqual([]);
  expect(await remindersBy(company, '12:20', seller)).toEqual(['sales_reminder']);
  expect(await remindersBy(company, '12:45', seller)).toEqual(['sales_reminder']);
});

test('the response time runs from the first unanswered message', async ({ company }) => {
  const { seller, leadId } = await leadWritesTwice(company);
  const manager = await company.hire('management');

  setTime(company, '12:35');
  await say(seller, leadId, 'Eight reels are $1,200');
  await company.runQueuedJobs();

  const figures = { replies: 1, medianMinutes: 45, slowestMinutes: 45, waitingNow: 0 };
  expect(await manager.call(getResponseTimes, { days: 1 })).toMatchObject({
    everyone: figures,
    people: [{ name: 'Noor', ...figures }],
  });
});

test('a lead answered in time causes no reminder', async ({ company }) => {
  const { seller, leadId } = await addLead(company);

  await say(seller, leadId, 'Hello');
  await company.runQueuedJobs();

  expect(await remindersBy(company, '11:00', seller)).toEqual([]);
});

test("the reminder follows management's setting", async ({ company }) => {
  const { seller } = await addLead(company);
  const manager = await company.hire('management');

  await manager.call(updateSalesInboxSettings, { reminderMinutes: 5 });

  expect(await remindersBy(company, '10:05', seller)).toEqual(['sales_reminder']);
});

test('an unanswered lead that was added by hand reminds only its owner', async ({ company }) => {
  const [owner, colleague] = [await company.hire('sales'), await company.hire('sales')];

  await owner.call(createLead, { id: randomUUID(), name: 'Walk-in', phone: '07701234567' });

  expect(await remindersBy(company, '10:30', owner)).toEqual(['sales_reminder']);
  expect(await noticeKindsOf(colleague)).toEqual([]);
});

test('with nobody left in sales the reminder goes to management', async ({ company }) => {
  const manager = await company.hire('management');

  await receiveEmail(company);

  expect(await remindersBy(company, '10:30', manager)).toEqual(['sales_reminder']);
});

test('a reminder set by hand comes once, at its time', async ({ company }) => {
  const { seller, leadId } = await addLead(company);

  await seller.call(setLeadReminder, { leadId, remindAt: '2027-01-10T10:10:00+03:00' });

  expect(await remindersBy(company, '10:09', seller)).toEqual([]);
  expect(await remindersBy(company, '10:10', seller)).toEqual(['follow_up']);
  expect(await remindersBy(company, '10:11', seller)).toEqual(['follow_up']);
});

test('a reminder in the past is refused', async ({ company }) => {
  const { seller, leadId } = await addLead(company);

  const attempt = seller.call(setLeadReminder, { leadId, remindAt: '2027-01-10T09:00:00+03:00' });

  await expect(attempt).rejects.toMatchObject({ code: 'date_in_past' });
});

test('a lead that was set aside causes no reminder', async ({ company }) => {
  const { seller, leadId } = await addLead(company);

  await seller.call(setLeadDismissed, { leadId, isDismissed: true });

  expect(await remindersBy(company, '11:00', seller)).toEqual([]);
});

test('a lead that was set aside comes back by writing again', async ({ company }) => {
  const { seller, leadId } = await addLead(company);
  await seller.call(setLeadDismissed, { leadId, isDismissed: true });

  await receiveEmail(company);

  expect((await seller.call(listLeads, { filter: 'unanswered' })).items).toMatchObject([{ id: leadId }]);
});

test('an out-of-office answer to our reply does not make the lead unanswered', async ({ company }) => {
  const { seller, leadId } = await addLead(company);
  await say(seller, leadId, 'Hello');
  await company.runQueuedJobs();

  await receiveEmail(company, { text: 'I am away until Sunday.', isAutomatic: true });

  expect(await seller.call(getLead, { leadId })).toMatchObject({ waitingSince: null });
});
