import { randomUUID } from 'node:crypto';
import { countUnreadConversations, listOnlineConversations } from '@studio/domain/chat/endpoints';
import { listMessages, markConversationRead } from '@studio/domain/chat/messageEndpoints';
import { countUnread, listNotifications } from '@studio/domain/notifications/endpoints';
import { expect } from 'vitest';
import { addDirectChat, inboxOf, openChat, say } from '../../../test/builders/chats.ts';
import { addClient } from '../../../test/builders/clients.ts';
import { addEpisode } from '../../../test/builders/episodes.ts';
import { test } from '../../../test/companyTest.ts';
import { openSocket } from '../../../test/liveSocket.ts';
import { noticeKindsOf } from '../../../test/notifications.ts';

test('the inbox shows the other person, the last message and what is unread', async ({ company }) => {
  const { huda, omar, conversationId } = await addDirectChat(company);

  await say(huda, conversationId, 'One');
  await say(huda, conversationId, 'Two');

  expect(await inboxOf(omar)).toMatchObject([{ name: 'Huda', lastMessage: { body: 'Two' }, unreadCount: 2 }]);
  expect(await inboxOf(huda)).toMatchObject([{ name: 'Omar', unreadCount: 0 }]);
});

test('a chat in which nothing was said is in no inbox', async ({ company }) => {
  const { omar } = await addDirectChat(company);

  expect(await inboxOf(omar)).toEqual([]);
});

test('the search ignores the variants of alef', async ({ company }) => {
  const { huda, conversationId } = await addDirectChat(company);
  const ahmed = await company.hire('guard', { name: 'أحمد' });
  await say(huda, conversationId, 'Hello');
  await say(huda, await openChat(huda, 'direct', ahmed.id), 'Hello');

  expect(await inboxOf(huda, { search: 'احمد' })).toMatchObject([{ name: 'أحمد' }]);
});

test("a chat's messages share one notification", async ({ company }) => {
  const { huda, omar, conversationId } = await addDirectChat(company);

  await say(huda, conversationId, 'One');
  await say(huda, conversationId, 'Two');

  expect((await omar.call(listNotifications)).items).toMatchObject([{ title: 'Huda', body: 'Two' }]);
});

test("reading a chat clears the inbox's badge", async ({ company }) => {
  const { huda, omar, conversationId } = await addDirectChat(company);
  const { position } = await say(huda, conversationId, 'Hello');
  expect(await omar.call(countUnreadConversations)).toEqual({ count: 1 });

  await omar.call(markConversationRead, { conversationId, position });

  expect(await omar.call(countUnreadConversations)).toEqual({ count: 0 });
});

test('reading a chat clears its notification', async ({ company }) => {
  const { huda, omar, conversationId } = await addDirectChat(company);
  const { position } = await say(huda, conversationId, 'Hello');
  expect(await omar.call(countUnread)).toMatchObject({ bell: 1 });

  await omar.call(markConversationRead, { conversationId, position });

  expect(await omar.call(countUnread)).toMatchObject({ bell: 0 });
});

test('a late read mark does not undo a newer one', async ({ company }) => {
  const { huda, omar, conversationId } = await addDirectChat(company);
  await say(huda, conversationId, 'One');
  await say(huda, conversationId, 'Two');

  await omar.call(markConversationRead, { conversationId, position: 2 });
  await omar.call(markConversationRead, { conversationId, position: 1 });

  expect(await huda.call(listMessages, { conversationId })).toMatchObject({ seenPosition: 2 });
});

test('sending does not mark as read what the sender has not seen', async ({ company }) => {
  const { huda, omar, conversationId } = await addDirectChat(company);
  await say(huda, conversationId, 'The shoot is off');

  await say(omar, conversationId, 'Queued an hour ago');

  expect(await inboxOf(omar)).toMatchObject([{ unreadCount: 1 }]);
});

test('a message to a client is not marked seen when a colleague reads it', async ({ company }) => {
  const { client, publisher } = await addEpisode(company);
  const operations = await company.hire('operations');
  const conversationId = await openChat(publisher, 'publisher', client.id);
  const { position } = await say(publisher, conversationId, 'Posting at six');

  await operations.call(markConversationRead, { conversationId, position });

  expect(await publisher.call(listMessages, { conversationId })).toMatchObject({ seenPosition: 0 });
});

test('a newcomer does not start with years of unread chats', async ({ company }) => {
  const client = await addClient(company);
  await say(client.login, await openChat(client.login, 'client', client.id), 'Hello');
  company.clock.advance({ days: 1 });

  const newcomer = await company.hire('operations');

  expect(await inboxOf(newcomer)).toMatchObject([{ unreadCount: 0 }]);
});

test('a preparation message tells the preparer, and not the rest of the team', async ({ company }) => {
  const { episodeId, client, preparer, editor } = await addEpisode(company);

  await say(client.login, await openChat(client.login, 'preparation', episodeId), 'Is the script ready?');

  expect(await noticeKindsOf(preparer)).toEqual(['message']);
  expect(await noticeKindsOf(editor)).toEqual([]);
});

test('a message to the publisher reaches operations while the client has none', async ({ company }) => {
  const client = await addClient(company);
  const operations = await company.hire('operations');

  await say(client.login, await openChat(client.login, 'publisher', client.id), 'Anyone there?');

  expect(await inboxOf(operations)).toMatchObject([{ kind: 'publisher', unreadCount: 1 }]);
});

test('a colleague is online for as long as their socket is open', async ({ company }) => {
  const { huda, omar, conversationId } = await addDirectChat(company);

  const socket = await openSocket(company, omar);
  await expect.poll(() => huda.call(listOnlineConversations)).toEqual({ conversationIds: [conversationId] });

  socket.close();
  await expect.poll(() => huda.call(listOnlineConversations)).toEqual({ conversationIds: [] });
});

test('a phone hears when a contact comes online', async ({ company }) => {
  const { huda, omar } = await addDirectChat(company);
  const socket = await openSocket(company, huda);

  await openSocket(company, omar);

  await expect.poll(() => socket.messages).toContainEqual({ type: 'changed', topic: 'presence' });
});

test('someone on a server process that died stops showing as online', async ({ company }) => {
  const { huda, omar, conversationId } = await addDirectChat(company);
  const connection = { id: randomUUID(), userId: omar.id, confirmedAt: company.clock.now() };
  await company.db.insertInto('liveConnections').values(connection).execute();
  expect(await huda.call(listOnlineConversations)).toEqual({ conversationIds: [conversationId] });

  company.clock.advance({ minutes: 2 });

  expect(await huda.call(listOnlineConversations)).toEqual({ conversationIds: [] });
});

test('a login that has moved to another client stops showing as online in its former chat', async ({
  company,
}) => {
  const { id, login } = await addClient(company);
  const operations = await company.hire('operations');
  const conversationId = await openChat(login, 'client', id);
  await say(login, conversationId, 'Hello');
  await say(operations, conversationId, 'Welcome');
  await openSocket(company, login);
  await expect
    .poll(() => operations.call(listOnlineConversations))
    .toEqual({ conversationIds: [conversationId] });

  const other = await addClient(company);
  await company.db.updateTable('users').set({ clientId: other.id }).where('id', '=', login.id).execute();

  expect(await operations.call(listOnlineConversations)).toEqual({ conversationIds: [] });
});
