import { inTransaction, type ChangeContext, type Context, type WriteContext } from '../../context.ts';
import { enqueue, type Job } from '../../jobs/job.ts';
import { MessageRejected, type OutgoingMessage } from '../../services/MessageChannel.ts';
import { lockConversation, lockVisibleConversation, type LockedConversation } from '../chat/access.ts';
import { findMessage } from '../chat/readMessages.ts';
import { reviseMessage, type MessageRow } from '../chat/writeMessage.ts';
import { notify } from '../notifications/notify.ts';
import { composeReply } from './composeReply.ts';
import { leadNotice } from './notices.ts';
import { findLead } from './readLeads.ts';
import { recordReplyWentOut } from './waits.ts';

async function send(context: Context, reply: MessageRow): Promise<OutgoingMessage> {
  const channel = context.services.messageChannel;
  const { email } = await findLead(context.db, context, reply.conversationId);
  if (!channel || !email) throw new MessageRejected('This lead can no longer be emailed.');

  const outgoing = {
    ...(await composeReply(context, reply)),
    messageId: channel.messageIdFor(reply.id),
    to: email,
  };
  await channel.send(outgoing);
  return outgoing;
}

async function markSent(context: ChangeContext, reply: MessageRow, sent: OutgoingMessage): Promise<void> {
  const { tx } = context;
  const thread = await lockConversation(tx, reply.conversationId);

  await tx
    .insertInto('emails')
    .values({ messageId: reply.id, headerId: sent.messageId, subject: sent.subject })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await reviseMessage(tx, thread, reply.id, { emailState: 'sent' });
  await recordReplyWentOut(context, reply);
}

async function markFailed(context: ChangeContext, { id, conversationId }: MessageRow): Promise<void> {
  const { tx } = context;
  const thread = await lockConversation(tx, conversationId);
  const { emailState, senderId } = await findMessage(tx, id);
  if (emailState !== 'queued' || !senderId) return;

  await reviseMessage(tx, thread, id, { emailState: 'failed' });
  await notify(context, [senderId], leadNotice('reply_failed', await findLead(tx, context, conversationId)));
}

export const emailReply: Job<{ messageId: string }> = {
  name: 'email-sales-reply',
  // Few, so that the salesperson hears of a failure within about a minute.
  retryLimit: 3,

  async run(context, { messageId }, { isLast }) {
    const reply = await findMessage(context.db, messageId);
    if (reply.emailState !== 'queued') return;

    const sent = await send(context, reply).catch((error: unknown) => {
      if (!isLast && !(error instanceof MessageRejected)) throw error;
      context.log.warn({ err: error, messageId }, 'sales reply not emailed');
    });

    await inTransaction(context, (writing) =>
      sent ? markSent(writing, reply, sent) : markFailed(writing, reply),
    );
  },
};

export async function queueEmail(
  context: ChangeContext,
  thread: LockedConversation,
  messageId: string,
): Promise<void> {
  await reviseMessage(context.tx, thread, messageId, { emailState: 'queued' });
  await enqueue(context, emailReply, { messageId });
}

export async function retryEmail(context: WriteContext, { messageId }: { messageId: string }): Promise<void> {
  const { tx } = context;
  const { conversationId } = await findMessage(tx, messageId);
  const thread = await lockVisibleConversation(context, conversationId);

  // Read again under the lock, so that a double tap queues one email.
  const { emailState } = await findMessage(tx, messageId);
  if (emailState === 'failed') await queueEmail(context, thread, messageId);
}
