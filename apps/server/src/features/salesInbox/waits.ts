import type { Instant } from '@studio/domain/time/calendar';
import type { ChangeContext } from '../../context.ts';
import type { Tx } from '../../database/connect.ts';
import type { LockedConversation } from '../chat/access.ts';
import { notifyOfMessage } from '../chat/tellRecipients.ts';
import type { MessageRow } from '../chat/writeMessage.ts';
import { announceLead, changeLead, whoAnswers } from './access.ts';
import { findLead } from './readLeads.ts';

/** A lead that is already waiting keeps the earlier time. */
export async function startWaiting(tx: Tx, leadId: string, since: Instant): Promise<void> {
  await tx
    .insertInto('leadWaits')
    .values({ leadId, since })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function recordInbound(
  context: ChangeContext,
  thread: LockedConversation,
  message: MessageRow,
): Promise<void> {
  const { tx, now } = context;

  await startWaiting(tx, thread.id, now);
  await changeLead(tx, thread.id, { lastWroteByEmail: message.emailState === 'received', dismissedAt: null });

  const lead = await findLead(tx, context, thread.id);
  await notifyOfMessage(context, await whoAnswers(tx, lead), thread, message);
}

/**
 * An email may go out long after it was written. Whatever the lead said meanwhile is still unanswered, and
 * a wait that began meanwhile is not this reply's to end.
 */
export async function recordReplyWentOut({ tx, now }: ChangeContext, reply: MessageRow): Promise<void> {
  const leadId = reply.conversationId;

  const ended = await tx
    .updateTable('leadWaits')
    .set({ answeredAt: now, answeredById: reply.senderId })
    .where('leadId', '=', leadId)
    .where('answeredAt', 'is', null)
    .where('since', '<=', reply.createdAt)
    .returning('id')
    .executeTakeFirst();
  if (!ended) return;

  const saidMeanwhile = await tx
    .selectFrom('messages')
    .leftJoin('users', 'users.id', 'messages.senderId')
    .select('messages.createdAt')
    .where('messages.conversationId', '=', leadId)
    .where('messages.position', '>', reply.position)
    .where((where) => where('messages.senderId', 'is', null).or('users.role', '=', 'client'))
    .orderBy('messages.position')
    .limit(1)
    .executeTakeFirst();
  if (saidMeanwhile) await startWaiting(tx, leadId, saidMeanwhile.createdAt);

  await announceLead(tx, leadId);
}
