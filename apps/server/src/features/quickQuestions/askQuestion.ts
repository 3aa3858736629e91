import { randomUUID } from 'node:crypto';
import type { InputOf } from '@studio/domain/api/endpoint';
import { seatOf } from '@studio/domain/episodes/stages';
import type * as endpoints from '@studio/domain/quickQuestions/endpoints';
import type { WriteContext } from '../../context.ts';
import type { Tx } from '../../database/connect.ts';
import { isRetry } from '../../database/isRetry.ts';
import { lockConversation } from '../chat/access.ts';
import { addMembers } from '../chat/members.ts';
import { noticeBodyOf } from '../chat/noticeBody.ts';
import { conversationOfClient, startConversation } from '../chat/openConversation.ts';
import { addMessage } from '../chat/writeMessage.ts';
import { lockVisibleEpisode, type EpisodeRow } from '../episodes/access.ts';
import { notify } from '../notifications/notify.ts';
import { operationsOrManagement, staffWithRole } from '../people/directory.ts';
import { isOpenQuestion } from './listOpenQuestions.ts';
import { refusal } from './refusals.ts';

type Department = endpoints.QuestionDepartment;

async function assigneeIn(tx: Tx, department: Department, episode: EpisodeRow): Promise<string | null> {
  const seat = seatOf(department);
  if (seat) return episode[`${seat}Id`];
  if (department !== 'sales') return null;

  const { salespersonId } = await tx
    .selectFrom('clients')
    .select('salespersonId')
    .where('id', '=', episode.clientId)
    .executeTakeFirstOrThrow();
  return salespersonId;
}

async function whoToAsk(tx: Tx, department: Department, episode: EpisodeRow): Promise<string[]> {
  const staff = await staffWithRole(tx, department);
  const assignee = await assigneeIn(tx, department, episode);

  if (assignee && staff.includes(assignee)) return [assignee];
  return staff.length > 0 ? staff : operationsOrManagement(tx);
}

async function refuseIfStillOpen(tx: Tx, episodeId: string, templateId: string): Promise<void> {
  const earlier = await tx
    .selectFrom('quickQuestions')
    .select('id')
    .where('episodeId', '=', episodeId)
    .where('templateId', '=', templateId)
    .where(isOpenQuestion)
    .executeTakeFirst();
  if (earlier) throw refusal('already_asked');
}

export async function askQuestion(
  context: WriteContext,
  input: InputOf<typeof endpoints.askQuestion>,
): Promise<{ clientChatId: string }> {
  const { tx, actor, now, language } = context;
  const { id, episodeId, templateId, details } = input;

  const episode = await lockVisibleEpisode(context, episodeId);
  const { clientId, stage } = episode;
  const clientChatId = await conversationOfClient(tx, 'client', clientId);
  if (await isRetry(context, input)) return { clientChatId };

  const { department, ...wording } = await tx
    .selectFrom('questionTemplates')
    .select(['department', 'textEn as en', 'textAr as ar'])
    .where('id', '=', templateId)
    .where('stage', '=', stage)
    .where('removedAt', 'is', null)
    .executeTakeFirstOrThrow(() => refusal('question_not_offered'));
  await refuseIfStillOpen(tx, episodeId, templateId);

  const text = wording[language];
  const asked = await whoToAsk(tx, department, episode);

  await startConversation(tx, { id, kind: 'question', clientId, episodeId });
  await addMembers(tx, id, asked);
  await tx
    .insertInto('quickQuestions')
    .values({ id, episodeId, templateId, stage, department, text, askedAt: now })
    .execute();

  const body = `${text}\n${details}`.trim();
  const question = { senderId: actor.id, type: 'text', body, quote: episode.title, deletedAt: null } as const;
  await addMessage(context, await lockConversation(tx, id), { ...question, id });
  await addMessage(context, await lockConversation(tx, clientChatId), {
    ...question,
    id: randomUUID(),
    originalId: id,
  });

  await notify(context, asked, {
    kind: 'quick_question',
    refId: id,
    title: { en: 'A client asked a quick question', ar: 'سؤال سريع من عميل' },
    body: noticeBodyOf(question),
  });
  return { clientChatId };
}
