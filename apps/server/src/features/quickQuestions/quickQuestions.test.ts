import { randomUUID } from 'node:crypto';
import { deleteMessage, editMessage, listMessages } from '@studio/domain/chat/messageEndpoints';
import {
  askQuestion,
  listOpenQuestions,
  listQuestionTemplates,
  removeQuestionTemplate,
  saveQuestionTemplate,
  type QuestionDepartment,
} from '@studio/domain/quickQuestions/endpoints';
import { expect } from 'vitest';
import { inboxOf, say, textsIn } from '../../../test/builders/chats.ts';
import { addClient } from '../../../test/builders/clients.ts';
import { addEpisode } from '../../../test/builders/episodes.ts';
import { test } from '../../../test/companyTest.ts';
import { noticeKindsOf } from '../../../test/notifications.ts';
import type { Company } from '../../../test/startCompany.ts';

/** An episode in editing, and a question for that stage that its client is about to ask. */
async function prepare(company: Company, department: QuestionDepartment = 'editor') {
  const episode = await addEpisode(company, { stage: 'editing' });
  const operations = await company.hire('operations');
  const template = {
    id: randomUUID(),
    stage: 'editing',
    department,
    textEn: 'When?',
    textAr: 'متى؟',
  } as const;
  await operations.call(saveQuestionTemplate, template);

  const question = { id: randomUUID(), episodeId: episode.episodeId, templateId: template.id };
  const ask = () => episode.client.login.call(askQuestion, question);
  return { ...episode, operations, template, question, ask };
}

test("a question reaches the episode's own editor, and no other", async ({ company }) => {
  const { ask, editor } = await prepare(company);
  const otherEditor = await company.hire('editor');

  await ask();

  expect(await inboxOf(editor)).toMatchObject([{ kind: 'question', isUnanswered: true, unreadCount: 1 }]);
  expect(await inboxOf(otherEditor, { filter: 'readable' })).toEqual([]);
});

test('a question whose assignee has left reaches their department', async ({ company }) => {
  const { ask, editor } = await prepare(company);
  const otherEditor = await company.hire('editor');
  await company.db.updateTable('users').set({ active: false }).where('id', '=', editor.id).execute();

  await ask();

  expect(await noticeKindsOf(otherEditor)).toEqual(['quick_question']);
});

test('a question for a department with nobody in it reaches operations', async ({ company }) => {
  const { ask, operations } = await prepare(company, 'designer');

  await ask();

  expect(await noticeKindsOf(operations)).toEqual(['quick_question']);
});

test('the reply appears in the client chat, under the question that it answers', async ({ company }) => {
  const { ask, question, editor, client } = await prepare(company);
  const { clientChatId } = await ask();

  await say(editor, question.id, 'Tomorrow');

  const { items } = await client.login.call(listMessages, { conversationId: clientChatId });
  expect(items).toMatchObject([
    { body: 'Tomorrow', quote: 'When?', senderName: editor.name },
    { body: 'When?' },
  ]);
});

test('the first reply answers the question', async ({ company }) => {
  const { ask, question, editor, operations } = await prepare(company);
  await ask();
  expect((await operations.call(listOpenQuestions)).items).toMatchObject([{ text: 'When?' }]);

  await say(editor, question.id, 'Tomorrow');

  expect((await operations.call(listOpenQuestions)).items).toEqual([]);
});

test.for([
  { department: 'operations', stillOpen: 0 },
  { department: 'editor', stillOpen: 1 },
] as const)(
  'operations writing in the client chat leaves $stillOpen question for $department open',
  async ({ department, stillOpen }, { company }) => {
    const { ask, operations } = await prepare(company, department);

    await say(operations, (await ask()).clientChatId, 'On Sunday');

    expect((await operations.call(listOpenQuestions)).items).toHaveLength(stillOpen);
  },
);

test('whoever is asked sees nothing else of the client chat', async ({ company }) => {
  const { ask, editor } = await prepare(company);

  const { clientChatId } = await ask();

  await expect(textsIn(editor, clientChatId)).rejects.toMatchObject({ code: 'not_found' });
});

test('an edited reply changes in the client chat too', async ({ company }) => {
  const { ask, question, editor, client } = await prepare(company);
  const { clientChatId } = await ask();
  const reply = await say(editor, question.id, 'Tomorrow');

  await editor.call(editMessage, { messageId: reply.id, body: 'Today' });

  expect(await textsIn(client.login, clientChatId)).toEqual(['When?', 'Today']);
});

test('the client finds a question in the client chat alone', async ({ company }) => {
  const { ask, client } = await prepare(company);

  await ask();

  expect(await inboxOf(client.login)).toMatchObject([{ kind: 'client' }]);
});

test('a question deleted in the client chat is withdrawn', async ({ company }) => {
  const { ask, editor, client } = await prepare(company);
  const { items } = await client.login.call(listMessages, { conversationId: (await ask()).clientChatId });

  await client.login.call(deleteMessage, { messageId: `${items[0]?.id}` });

  expect(await inboxOf(editor)).toMatchObject([{ isUnanswered: false, lastMessage: { body: '' } }]);
});

test('a retry asks once', async ({ company }) => {
  const { ask, client } = await prepare(company);
  await ask();

  const { clientChatId } = await ask();

  expect(await textsIn(client.login, clientChatId)).toEqual(['When?']);
});

test('a question that is still open cannot be asked again', async ({ company }) => {
  const { ask, question, client } = await prepare(company);
  await ask();

  const attempt = client.login.call(askQuestion, { ...question, id: randomUUID() });

  await expect(attempt).rejects.toMatchObject({ code: 'already_asked' });
});

test("another stage's question is refused", async ({ company }) => {
  const { ask, template, operations } = await prepare(company);

  await operations.call(saveQuestionTemplate, { ...template, stage: 'results' });

  await expect(ask()).rejects.toMatchObject({ code: 'question_not_offered' });
});

test("a client cannot ask about another client's episode", async ({ company }) => {
  const { question } = await prepare(company);
  const other = await addClient(company);

  await expect(other.login.call(askQuestion, question)).rejects.toMatchObject({ code: 'not_found' });
});

test('a removed question is no longer offered', async ({ company }) => {
  const { template, operations, client } = await prepare(company);

  await operations.call(removeQuestionTemplate, template);

  const { items } = await client.login.call(listQuestionTemplates, { stage: 'editing' });
  expect(items).not.toContainEqual(template);
});
