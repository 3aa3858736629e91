import { randomUUID } from 'node:crypto';
import { getClient } from '@studio/domain/clients/endpoints';
import {
  createLead,
  getLead,
  makeClient,
  openSalesThread,
  updateLead,
} from '@studio/domain/salesInbox/endpoints';
import { expect } from 'vitest';
import { addDirectChat, inboxOf, say, textsIn } from '../../../test/builders/chats.ts';
import { addClient } from '../../../test/builders/clients.ts';
import { addLead, RANA } from '../../../test/builders/leads.ts';
import { test } from '../../../test/companyTest.ts';
import { noticeKindsOf } from '../../../test/notifications.ts';

const BAKERY = { name: 'Rana Bakery', phone: '07701234567' };

test('the first to reply owns the lead', async ({ company }) => {
  const { seller, leadId } = await addLead(company);
  const colleague = await company.hire('sales');

  await say(seller, leadId, 'Hello');

  expect(await colleague.call(getLead, { leadId })).toMatchObject({ owner: { id: seller.id } });
});

test("a lead that gets an owner leaves the others' inboxes", async ({ company }) => {
  const { seller, leadId } = await addLead(company);
  const colleague = await company.hire('sales');
  expect(await inboxOf(colleague)).toMatchObject([{ name: RANA.name, isUnanswered: true }]);

  await say(seller, leadId, 'Hello');

  expect(await inboxOf(colleague)).toEqual([]);
});

test('a person who is handed a lead is told', async ({ company }) => {
  const { seller, leadId } = await addLead(company);
  const colleague = await company.hire('sales');

  await seller.call(updateLead, { leadId, ...BAKERY, ownerId: colleague.id });

  expect(await noticeKindsOf(colleague)).toEqual(['lead_assigned']);
});

test('a second lead with the same address is refused', async ({ company }) => {
  const { seller } = await addLead(company);

  const attempt = seller.call(createLead, { id: randomUUID(), name: 'Rana', email: 'RANA@bakery.example' });

  await expect(attempt).rejects.toMatchObject({ code: 'address_taken' });
});

test('a lead needs a way to be reached', async ({ company }) => {
  const seller = await company.hire('sales');

  const attempt = seller.call(createLead, { id: randomUUID(), name: 'Rana' });

  await expect(attempt).rejects.toMatchObject({
    fields: { phone: 'Enter a phone number or an email address.' },
  });
});

test("a new client belongs to the lead's owner, whoever made it", async ({ company }) => {
  const { seller, leadId } = await addLead(company);
  const manager = await company.hire('management');
  await say(seller, leadId, 'Hello');

  const { id } = await manager.call(makeClient, { leadId, id: randomUUID(), ...BAKERY });

  expect(await manager.call(getClient, { clientId: id })).toMatchObject({ salesperson: { id: seller.id } });
});

test("the lead's thread becomes the new client's sales thread", async ({ company }) => {
  const { seller, leadId } = await addLead(company);

  const { id } = await seller.call(makeClient, { leadId, id: randomUUID(), ...BAKERY });

  expect(await seller.call(openSalesThread, { clientId: id })).toEqual({ id: leadId });
});

test('a lead becomes a client only once', async ({ company }) => {
  const { seller, leadId } = await addLead(company);
  await seller.call(makeClient, { leadId, id: randomUUID(), ...BAKERY });

  const attempt = seller.call(makeClient, { leadId, id: randomUUID(), ...BAKERY });

  await expect(attempt).rejects.toMatchObject({ code: 'already_a_client' });
});

test('neither operations nor another client can read a sales thread', async ({ company }) => {
  const { leadId } = await addLead(company);
  const [operations, client] = [await company.hire('operations'), await addClient(company)];

  await expect(textsIn(operations, leadId)).rejects.toMatchObject({ code: 'not_found' });
  await expect(textsIn(client.login, leadId)).rejects.toMatchObject({ code: 'not_found' });
});

test('a staff chat cannot be read as a lead', async ({ company }) => {
  const { conversationId } = await addDirectChat(company);
  const manager = await company.hire('management');

  await expect(manager.call(getLead, { leadId: conversationId })).rejects.toMatchObject({
    code: 'not_found',
  });
});

test('with no mail settings a client is answered in the app', async ({ company }) => {
  company.services.messageChannel = undefined;
  const [client, seller] = [await addClient(company, { email: RANA.address }), await company.hire('sales')];
  const { id: leadId } = await client.login.call(openSalesThread, { clientId: client.id });
  await say(client.login, leadId, 'Can I renew?');

  await say(seller, leadId, 'Of course');

  expect(await seller.call(getLead, { leadId })).toMatchObject({ replyRoute: 'app', waitingSince: null });
});
