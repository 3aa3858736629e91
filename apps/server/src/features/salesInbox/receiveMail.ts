import { randomUUID } from 'node:crypto';
import { addTime } from '@studio/domain/time/calendar';
import { inTransaction, type ChangeContext } from '../../context.ts';
import type { Tx } from '../../database/connect.ts';
import { EVERY_MINUTE, type Job } from '../../jobs/job.ts';
import type { IncomingMessage } from '../../services/MessageChannel.ts';
import { lockConversation } from '../chat/access.ts';
import { addMessage } from '../chat/writeMessage.ts';
import { clientWithAddress, leadWithAddress, threadOfClient, threadOfNewLead } from './startThread.ts';
import { recordInbound } from './waits.ts';

/** A client reads their thread in the app, so mail from any other address is kept out of it. */
async function threadReferredTo(
  tx: Tx,
  { from, references }: IncomingMessage,
): Promise<{ id: string } | undefined> {
  if (references.length === 0) return undefined;

  return tx
    .selectFrom('emails')
    .innerJoin('messages', 'messages.id', 'emails.messageId')
    .innerJoin('leads', 'leads.id', 'messages.conversationId')
    .leftJoin('clients', 'clients.id', 'leads.clientId')
    .select('leads.id')
    .where('emails.headerId', 'in', references)
    .where((where) => where('leads.clientId', 'is', null).or('clients.email', '=', from.address))
    .where('clients.deletedAt', 'is', null)
    .executeTakeFirst();
}

async function threadFor(context: ChangeContext, incoming: IncomingMessage): Promise<string> {
  const { tx } = context;
  const { from } = incoming;

  const known = (await threadReferredTo(tx, incoming)) ?? (await leadWithAddress(tx, from.address));
  if (known) return known.id;

  const client = await clientWithAddress(tx, from.address);
  if (client) return threadOfClient(context, client);

  const name = from.name || from.address;
  return threadOfNewLead(context, { id: randomUUID(), source: 'email', name, email: from.address });
}

/** A subject shows where it opens a thread or has no text. Files stay in the mailbox, and are only named. */
function bodyOf({ subject, text, attachmentNames, references }: IncomingMessage): string {
  const heading = references.length === 0 || !text ? subject : '';
  const files = attachmentNames.map((name) => `📎 ${name}`).join('\n');
  return [heading, text, files].filter(Boolean).join('\n\n');
}

async function fileMessage(context: ChangeContext, incoming: IncomingMessage): Promise<void> {
  const { tx } = context;
  const { messageId: headerId, subject, from } = incoming;

  const filed = await tx
    .selectFrom('emails')
    .select('messageId')
    .where('headerId', '=', headerId)
    .executeTakeFirst();
  if (filed) return;

  const thread = await lockConversation(tx, await threadFor(context, incoming));
  const message = await addMessage(context, thread, {
    id: randomUUID(),
    outsideSender: from.address,
    type: 'text',
    body: bodyOf(incoming),
    emailState: 'received',
  });
  if (!message) return;

  await tx.insertInto('emails').values({ messageId: message.id, headerId, subject }).execute();
  await recordInbound(context, thread, message);
}

export const receiveMail: Job = {
  name: 'receive-sales-mail',
  cron: EVERY_MINUTE,

  async run(context) {
    const { db, now, services } = context;
    if (!services.messageChannel) return;

    const mailbox = await db.selectFrom('salesInbox').selectAll().executeTakeFirstOrThrow();
    const mailSince = mailbox.mailSince ?? addTime(now, { days: -1 });
    if (!mailbox.mailSince) await db.updateTable('salesInbox').set({ mailSince }).execute();

    for await (const { message, cursor } of services.messageChannel.receive(mailbox.mailCursor, mailSince)) {
      await inTransaction(context, async (writing) => {
        // First, because its lock makes two runs that overlap take turns.
        await writing.tx.updateTable('salesInbox').set({ mailCursor: cursor }).execute();
        if (!message.isAutomatic) await fileMessage(writing, message);
      });
    }
  },
};
