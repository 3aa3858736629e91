import { randomUUID } from 'node:crypto';
import { createGroup, getConversation, leaveGroup, updateGroup } from '@studio/domain/chat/endpoints';
import { updateEpisode } from '@studio/domain/episodes/endpoints';
import { expect } from 'vitest';
import { addDirectChat, inboxOf, openChat, say, textsIn } from '../../../test/builders/chats.ts';
import { addClient } from '../../../test/builders/clients.ts';
import { addEpisode } from '../../../test/builders/episodes.ts';
import { test } from '../../../test/companyTest.ts';
import type { Company } from '../../../test/startCompany.ts';

const NOT_FOUND = { code: 'not_found' };

test.for([
  { kind: 'client', readers: ['client', 'operations', 'management'] },
  { kind: 'publisher', readers: ['client', 'operations', 'management', 'publisher'] },
  { kind: 'preparation', readers: ['client', 'operations', 'management', 'publisher', 'editor'] },
] as const)('a $kind chat is read by $readers', async ({ kind, readers }, { company }) => {
  const { episodeId, client, publisher, editor } = await addEpisode(company);
  const conversationId = await openChat(client.login, kind, kind === 'preparation' ? episodeId : client.id);
  const people = {
    client: client.login,
    operations: await company.hire('operations'),
    management: await company.hire('management'),
    publisher,
    editor,
    anotherPublisher: await company.hire('publisher'),
    anotherClient: (await addClient(company)).login,
    marketing: await company.hire('marketing'),
    sales: await company.hire('sales'),
  };

  const attempts = await Promise.allSettled(
    Object.values(people).map((person) => textsIn(person, conversationId)),
  );

  expect(Object.keys(people).filter((_name, index) => attempts[index]?.status === 'fulfilled')).toEqual(
    readers,
  );
});

test("a client cannot open another client's chat", async ({ company }) => {
  const [client, other] = [await addClient(company), await addClient(company)];

  await expect(openChat(client.login, 'client', other.id)).rejects.toMatchObject(NOT_FOUND);
});

test('a client cannot start a direct chat', async ({ company }) => {
  const { client, editor } = await addEpisode(company);

  await expect(openChat(client.login, 'direct', editor.id)).rejects.toMatchObject({
    code: 'not_a_colleague',
  });
});

test('two colleagues share one direct chat, whoever opens it', async ({ company }) => {
  const { huda, omar, conversationId } = await addDirectChat(company);

  expect(await openChat(omar, 'direct', huda.id)).toBe(conversationId);
});

test('management can neither read nor write in a staff chat that it is not in', async ({ company }) => {
  const { huda, conversationId } = await addDirectChat(company);
  const manager = await company.hire('management');
  await say(huda, conversationId, 'Between us');

  expect(await inboxOf(manager, { filter: 'readable' })).toEqual([]);
  await expect(textsIn(manager, conversationId)).rejects.toMatchObject(NOT_FOUND);
  await expect(say(manager, conversationId, 'Hello')).rejects.toMatchObject(NOT_FOUND);
});

test('a preparation chat moves to the new preparer', async ({ company }) => {
  const { episodeId, preparer } = await addEpisode(company);
  const [successor, operations] = [await company.hire('preparer'), await company.hire('operations')];
  await say(preparer, await openChat(preparer, 'preparation', episodeId), 'First draft');

  await operations.call(updateEpisode, { episodeId, team: { preparer: successor.id } });

  expect(await inboxOf(preparer)).toEqual([]);
  expect(await inboxOf(successor)).toMatchObject([{ kind: 'preparation', unreadCount: 1 }]);
});

async function addGroup(company: Company) {
  const [founder, member] = [await company.hire('operations'), await company.hire('editor')];
  const { id } = await founder.call(createGroup, { id: randomUUID(), title: 'Crew', memberIds: [member.id] });
  return { founder, member, conversationId: id };
}

test("a new group is in its members' inboxes", async ({ company }) => {
  const { member } = await addGroup(company);

  expect(await inboxOf(member)).toMatchObject([{ name: 'Crew', lastMessage: null }]);
});

test('a person taken out of a group can no longer read it', async ({ company }) => {
  const { founder, member, conversationId } = await addGroup(company);
  const newcomer = await company.hire('guard');

  await founder.call(updateGroup, { conversationId, title: 'Crew', memberIds: [newcomer.id] });

  await expect(textsIn(member, conversationId)).rejects.toMatchObject(NOT_FOUND);
});

test('a person who leaves a group is no longer among its members', async ({ company }) => {
  const { founder, member, conversationId } = await addGroup(company);

  await member.call(leaveGroup, { conversationId });

  expect((await founder.call(getConversation, { conversationId })).members).toMatchObject([
    { id: founder.id },
  ]);
});

test('a client cannot be added to a group', async ({ company }) => {
  const { founder, conversationId } = await addGroup(company);
  const { login } = await addClient(company);

  const attempt = founder.call(updateGroup, { conversationId, title: 'Crew', memberIds: [login.id] });

  await expect(attempt).rejects.toMatchObject({ code: 'not_a_colleague' });
});

test('a third person cannot be added to a direct chat', async ({ company }) => {
  const { huda, conversationId } = await addDirectChat(company);
  const third = await company.hire('guard');

  const attempt = huda.call(updateGroup, { conversationId, title: 'Three', memberIds: [third.id] });

  await expect(attempt).rejects.toMatchObject(NOT_FOUND);
});
