import { randomUUID } from 'node:crypto';
import { CHAT_UPLOADS } from '@studio/domain/chat/message';
import { deleteMessage, editMessage, listMessages, sendMessage } from '@studio/domain/chat/messageEndpoints';
import { getLead, listLeads, openSalesThread, retryEmail } from '@studio/domain/salesInbox/endpoints';
import { expect } from 'vitest';
import { say, textsIn } from '../../../test/builders/chats.ts';
import { addClient } from '../../../test/builders/clients.ts';
import { addLead, RANA, receiveEmail } from '../../../test/builders/leads.ts';
import { test } from '../../../test/companyTest.ts';
import { picture } from '../../../test/pictures.ts';
import type { Company } from '../../../test/startCompany.ts';

test('an email that is delivered twice appears once', async ({ company }) => {
  const email = { messageId: '<one@bakery.example>', text: 'Hello' };
  const { seller, leadId } = await addLead(company, email);

  await receiveEmail(company, email);

  expect(await textsIn(seller, leadId)).toEqual(['Hello']);
});

test('a reply from another address joins the thread that it refers to', async ({ company }) => {
  const { seller, leadId } = await addLead(company, { messageId: '<one@bakery.example>', text: 'Hello' });
  const partner = { name: '', address: 'partner@bakery.example' };

  await receiveEmail(company, { from: partner, text: 'Me too', references: ['<one@bakery.example>'] });

  expect(await textsIn(seller, leadId)).toEqual(['Hello', 'Me too']);
});

test("mail from a client's address goes to that client's thread", async ({ company }) => {
  const client = await addClient(company, { email: RANA.address });
  const seller = await company.hire('sales');

  await receiveEmail(company);

  expect((await seller.call(listLeads)).items).toMatchObject([{ name: client.name, clientId: client.id }]);
});

test("mail in a client's name is shown by its address, and never as from their login", async ({
  company,
}) => {
  const { id: clientId, login } = await addClient(company, { email: RANA.address });

  await receiveEmail(company, { from: { name: login.name, address: RANA.address } });

  const thread = await login.call(openSalesThread, { clientId });
  expect((await login.call(listMessages, { conversationId: thread.id })).items).toMatchObject([
    { senderId: null, senderName: RANA.address, emailState: 'received' },
  ]);
});

test("a stranger's mail that refers to a client's thread starts a lead of its own", async ({ company }) => {
  await addClient(company, { email: 'hello@dijla.example' });
  const from = { name: '', address: 'hello@dijla.example' };
  await receiveEmail(company, { from, messageId: '<one@dijla.example>' });

  const { seller, leadId } = await addLead(company, {
    text: 'Pay here',
    references: ['<one@dijla.example>'],
  });

  expect(await textsIn(seller, leadId)).toEqual(['Pay here']);
});

test("a reply goes to the lead's address, and not to another that joined the thread", async ({ company }) => {
  const { seller, leadId } = await addLead(company, { messageId: '<one@bakery.example>' });
  const stranger = { name: RANA.name, address: 'stranger@outside.example' };
  await receiveEmail(company, { from: stranger, references: ['<one@bakery.example>'] });

  await say(seller, leadId, '$1,200');
  await company.runQueuedJobs();

  expect(company.services.messageChannel.sent).toMatchObject([{ to: RANA.address }]);
});

test('a reply with no text shows its subject', async ({ company }) => {
  const { seller, leadId } = await addLead(company, {
    subject: 'Re: Prices',
    text: '',
    references: ['<a@x>'],
  });

  expect(await textsIn(seller, leadId)).toEqual(['Re: Prices']);
});

test("a reply is emailed in the lead's own thread", async ({ company }) => {
  const { seller, leadId } = await addLead(company, { messageId: '<one@bakery.example>', subject: 'Prices' });

  await say(seller, leadId, 'Hello Rana');
  await company.runQueuedJobs();

  expect(company.services.messageChannel.sent).toMatchObject([
    { to: RANA.address, subject: 'Re: Prices', text: 'Hello Rana', references: ['<one@bakery.example>'] },
  ]);
});

test('a photo is emailed as an attachment', async ({ company }) => {
  const { seller, leadId } = await addLead(company);
  const mediaId = await seller.upload(CHAT_UPLOADS.image, leadId, await picture().jpeg().toBuffer());

  await seller.call(sendMessage, { id: randomUUID(), conversationId: leadId, type: 'image', mediaId });
  await company.runQueuedJobs();

  expect(company.services.messageChannel.sent).toMatchObject([{ attachments: [{ fileName: 'full.webp' }] }]);
});

test('a reply deleted before it left is not emailed', async ({ company }) => {
  const { seller, leadId } = await addLead(company);
  const reply = await say(seller, leadId, 'Wrong thread');

  await seller.call(deleteMessage, { messageId: reply.id });
  await company.runQueuedJobs();

  expect(company.services.messageChannel.sent).toEqual([]);
});

test('a reply that was emailed cannot be edited', async ({ company }) => {
  const { seller, leadId } = await addLead(company);
  const reply = await say(seller, leadId, '$1,200');
  await company.runQueuedJobs();

  const attempt = seller.call(editMessage, { messageId: reply.id, body: '$1,500' });

  await expect(attempt).rejects.toMatchObject({ code: 'not_editable' });
});

async function failToReply(company: Company) {
  const { seller, leadId } = await addLead(company);
  const { messageChannel } = company.services;

  messageChannel.sendError = new Error('The mail server is down.');
  const reply = await say(seller, leadId, 'Hello');
  await company.runQueuedJobs();
  messageChannel.sendError = undefined;

  return { seller, leadId, messageId: reply.id };
}

test('a reply that could not be sent shows as failed', async ({ company }) => {
  const { seller, leadId } = await failToReply(company);

  const { items } = await seller.call(listMessages, { conversationId: leadId });

  expect(items[0]).toMatchObject({ emailState: 'failed' });
});

test('a reply that could not be sent leaves the lead waiting', async ({ company }) => {
  const { seller, leadId } = await failToReply(company);

  expect(await seller.call(getLead, { leadId })).toMatchObject({ waitingSince: company.clock.now() });
});

test('a retry that is tapped twice sends one email', async ({ company }) => {
  const { seller, messageId } = await failToReply(company);

  await Promise.all([seller.call(retryEmail, { messageId }), seller.call(retryEmail, { messageId })]);
  await company.runQueuedJobs();

  expect(company.services.messageChannel.sent).toHaveLength(1);
});

test('a late retry does not answer what the lead wrote meanwhile', async ({ company }) => {
  const { seller, leadId, messageId } = await failToReply(company);
  company.clock.advance({ minutes: 10 });
  await receiveEmail(company);

  await seller.call(retryEmail, { messageId });
  await company.runQueuedJobs();

  expect(await seller.call(getLead, { leadId })).toMatchObject({ waitingSince: company.clock.now() });
});
