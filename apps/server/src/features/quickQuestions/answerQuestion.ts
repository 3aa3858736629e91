import { randomUUID } from 'node:crypto';
import type { WriteContext } from '../../context.ts';
import { lockConversation, type LockedConversation } from '../chat/access.ts';
import { noticeBodyOf } from '../chat/noticeBody.ts';
import { conversationOfClient } from '../chat/openConversation.ts';
import { readersWithRole } from '../chat/tellRecipients.ts';
import { addMessage, type MessageRow } from '../chat/writeMessage.ts';
import { notify } from '../notifications/notify.ts';

/** Repeats each reply in the client chat. The first one answers the question. */
export async function answerQuestion(
  context: WriteContext,
  { id }: LockedConversation,
  reply: MessageRow,
): Promise<void> {
  const { tx, now } = context;
  const { clientId, text, answeredAt } = await tx
    .selectFrom('quickQuestions')
    .innerJoin('episodes', 'episodes.id', 'quickQuestions.episodeId')
    .select(['episodes.clientId', 'quickQuestions.text', 'quickQuestions.answeredAt'])
    .where('quickQuestions.id', '=', id)
    .executeTakeFirstOrThrow();

  const clientChat = await lockConversation(tx, await conversationOfClient(tx, 'client', clientId));
  await addMessage(context, clientChat, { ...reply, id: randomUUID(), originalId: reply.id, quote: text });
  if (!answeredAt)
    await tx.updateTable('quickQuestions').set({ answeredAt: now }).where('id', '=', id).execute();

  await notify(context, readersWithRole(clientChat, 'client'), {
    kind: 'question_answered',
    refId: clientChat.id,
    title: { en: 'Your question was answered', ar: 'وصل جواب سؤالك' },
    body: noticeBodyOf(reply),
    isGrouped: true,
  });
}

/** A question shows in the client chat too, so a reply there answers those put to its sender. */
export async function answerFromClientChat(
  { tx, actor, now }: WriteContext,
  { clientId }: LockedConversation,
): Promise<void> {
  if (actor.role !== 'operations' && actor.role !== 'management') return;

  const putToSender = tx
    .selectFrom('conversations')
    .innerJoin('participants', 'participants.conversationId', 'conversations.id')
    .select('conversations.id')
    .where('conversations.clientId', '=', clientId)
    .where('participants.userId', '=', actor.id)
    .where('participants.isMember', 'is', true);

  await tx
    .updateTable('quickQuestions')
    .set({ answeredAt: now })
    .where('answeredAt', 'is', null)
    .where('id', 'in', putToSender)
    .execute();
}
