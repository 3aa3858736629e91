import { randomUUID } from 'node:crypto';
import { deleteMessage, editMessage, listMessages, sendMessage } from '@studio/domain/chat/messageEndpoints';
import { listNotifications } from '@studio/domain/notifications/endpoints';
import { expect } from 'vitest';
import { addDirectChat, addHistory, inboxOf, say, textsIn } from '../../../test/builders/chats.ts';
import { test } from '../../../test/companyTest.ts';

test('one id sent three times makes one message', async ({ company }) => {
  const { huda, omar, conversationId } = await addDirectChat(company);
  const message = { id: randomUUID(), conversationId, body: 'Hello' };

  await Promise.all([1, 2, 3].map(() => huda.call(sendMessage, message)));

  expect(await textsIn(omar, conversationId)).toEqual(['Hello']);
});

test('the same text under a new id is a new message', async ({ company }) => {
  const { huda, omar, conversationId } = await addDirectChat(company);

  await say(huda, conversationId, 'Hello');
  await say(huda, conversationId, 'Hello');

  expect(await textsIn(omar, conversationId)).toEqual(['Hello', 'Hello']);
});

test("another person's message id is refused", async ({ company }) => {
  const { huda, omar, conversationId } = await addDirectChat(company);
  const { id } = await say(huda, conversationId, 'Hello');

  const attempt = omar.call(sendMessage, { id, conversationId, body: 'Mine now' });

  await expect(attempt).rejects.toMatchObject({ code: 'already_saved' });
});

test('messages sent at once each get a place of their own', async ({ company }) => {
  const { huda, omar, conversationId } = await addDirectChat(company);

  const sent = await Promise.all([huda, omar, huda, omar].map((sender) => say(sender, conversationId, 'Hi')));

  expect(sent.map((message) => message.position).toSorted()).toEqual([1, 2, 3, 4]);
});

test('a message of only spaces is refused', async ({ company }) => {
  const { huda, conversationId } = await addDirectChat(company);

  await expect(say(huda, conversationId, '  ')).rejects.toMatchObject({
    fields: { body: 'Write a message.' },
  });
});

test('history is read back a page at a time', async ({ company }) => {
  const { huda, omar, conversationId } = await addDirectChat(company);
  await addHistory(company, conversationId, huda, 5);

  const page = await omar.call(listMessages, { conversationId, before: 4, limit: 2 });

  expect(page).toMatchObject({ items: [{ body: 'Message 3' }, { body: 'Message 2' }], hasMore: true });
});

test('a phone is given only what was added or changed after the revision that it has', async ({
  company,
}) => {
  const { huda, omar, conversationId } = await addDirectChat(company);
  const first = await say(huda, conversationId, 'At ten');
  await say(huda, conversationId, 'In the studio');
  const { revision } = await omar.call(listMessages, { conversationId });

  await huda.call(editMessage, { messageId: first.id, body: 'At eleven' });
  await say(huda, conversationId, 'Sorry');

  const { items } = await omar.call(listMessages, { conversationId, changedAfter: revision });
  expect(items).toMatchObject([{ body: 'Sorry' }, { body: 'At eleven', editedAt: company.clock.now() }]);
});

test.for([editMessage, deleteMessage])('only the sender may call $path', async (endpoint, { company }) => {
  const { huda, omar, conversationId } = await addDirectChat(company);
  const { id } = await say(huda, conversationId, 'Hello');

  const attempt = omar.call(endpoint, { messageId: id, body: 'Goodbye' });

  await expect(attempt).rejects.toMatchObject({ code: 'not_the_sender' });
});

test("a deleted message's text is gone from the chat, the inbox and the bell", async ({ company }) => {
  const { huda, omar, conversationId } = await addDirectChat(company);
  const { id } = await say(huda, conversationId, 'Meant for someone else');

  await huda.call(deleteMessage, { messageId: id });

  const deleted = { body: '', deletedAt: company.clock.now() };
  expect((await omar.call(listMessages, { conversationId })).items).toMatchObject([deleted]);
  expect(await inboxOf(omar)).toMatchObject([{ lastMessage: deleted, unreadCount: 0 }]);
  expect((await omar.call(listNotifications)).items).toMatchObject([{ body: 'Message deleted' }]);
});

test('a deleted message cannot be edited back', async ({ company }) => {
  const { huda, conversationId } = await addDirectChat(company);
  const { id } = await say(huda, conversationId, 'Hello');
  await huda.call(deleteMessage, { messageId: id });

  const attempt = huda.call(editMessage, { messageId: id, body: 'Hello again' });

  await expect(attempt).rejects.toMatchObject({ code: 'not_editable' });
});
