import { randomUUID } from 'node:crypto';
import { listNotifications } from '@studio/domain/notifications/endpoints';
import { expect } from 'vitest';
import { addDirectChat, inboxOf, openChat, textsIn } from '../../../test/builders/chats.ts';
import { addClient } from '../../../test/builders/clients.ts';
import { test } from '../../../test/companyTest.ts';
import type { Company, Person } from '../../../test/startCompany.ts';
import { systemContext } from '../../context.ts';
import { callerWithToken } from '../auth/callers.ts';
import { sendMessages } from './sendMessages.ts';

/** As when the messages reach the server during another's transaction. */
async function sendTogether(company: Company, conversationId: string, lines: [Person, string, string?][]) {
  const context = await systemContext(company.runtime);

  const sendings = await Promise.all(
    lines.map(async ([person, body, id = randomUUID()]) => ({
      sender: { ...context, actor: await callerWithToken(company.db, person.accessToken, context.now) },
      input: { id, conversationId, type: 'text', body },
    })),
  );
  await company.db.transaction().execute((tx) => sendMessages(tx, conversationId, sendings, {}));
}

async function bellOf(person: Person) {
  const { items } = await person.call(listNotifications, { feed: 'bell' });
  return items.map((notification) => notification.body);
}

test('messages that share a transaction keep their order', async ({ company }) => {
  const { huda, omar, conversationId } = await addDirectChat(company);

  await sendTogether(company, conversationId, [
    [huda, 'One'],
    [omar, 'Two'],
    [huda, 'Three'],
  ]);

  expect(await textsIn(omar, conversationId)).toEqual(['One', 'Two', 'Three']);
});

test("of messages that share a transaction, each person is told of the other's last", async ({ company }) => {
  const { huda, omar, conversationId } = await addDirectChat(company);

  await sendTogether(company, conversationId, [
    [huda, 'One'],
    [omar, 'Two'],
    [huda, 'Three'],
  ]);

  expect(await bellOf(huda)).toEqual([expect.stringContaining('Two')]);
  expect(await bellOf(omar)).toEqual([expect.stringContaining('Three')]);
});

test('someone who first writes in a shared transaction is told of the reply in it', async ({ company }) => {
  const { id, login } = await addClient(company);
  await company.hire('operations');
  const manager = await company.hire('management');

  await sendTogether(company, await openChat(manager, 'client', id), [
    [manager, 'Welcome'],
    [login, 'Thank you'],
  ]);

  expect(await bellOf(manager)).toEqual(['Thank you']);
});

test("a message stays unread when the reader's own follows it in the same transaction", async ({
  company,
}) => {
  const { huda, omar, conversationId } = await addDirectChat(company);

  await sendTogether(company, conversationId, [
    [omar, 'One'],
    [huda, 'Two'],
  ]);

  expect(await inboxOf(huda)).toMatchObject([{ unreadCount: 1 }]);
});

test('a message that shares a transaction with its own retry is stored once', async ({ company }) => {
  const { huda, omar, conversationId } = await addDirectChat(company);
  const id = randomUUID();

  await sendTogether(company, conversationId, [
    [huda, 'Hello', id],
    [huda, 'Hello', id],
  ]);

  expect(await textsIn(omar, conversationId)).toEqual(['Hello']);
});
