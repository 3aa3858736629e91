import { randomUUID } from 'node:crypto';
import type { Bilingual } from '@studio/domain/language/language';
import type { ChangeContext } from '../../context.ts';
import { enqueue, type Job } from '../../jobs/job.ts';
import { MessageRejected } from '../../services/MessageChannel.ts';

interface EmailNotice {
  subject: Bilingual;
  /** Plain text. */
  body: Bilingual;
}

interface QueuedNotice {
  id: string;
  to: string;
  subject: string;
  text: string;
}

export const sendEmailNotice: Job<QueuedNotice> = {
  name: 'send-email-notice',

  async run({ db, services: { messageChannel }, log }, { id, ...notice }) {
    const company = await db.selectFrom('company').select('name').executeTakeFirstOrThrow();

    try {
      await messageChannel?.send({
        ...notice,
        messageId: messageChannel.messageIdFor(id),
        senderName: company.name ?? '',
        attachments: [],
        references: [],
        isAutomatic: true,
      });
    } catch (error) {
      if (!(error instanceof MessageRejected)) throw error;
      log.warn({ err: error }, 'email notice rejected');
    }
  },
};

/**
 * Mails the client once the transaction commits, in the language of their login, or in Arabic when they have
 * none. Does nothing for a client without an address, or on a server without mail settings.
 */
export async function emailClient(
  context: ChangeContext,
  clientId: string,
  { subject, body }: EmailNotice,
): Promise<void> {
  if (!context.services.messageChannel) return;

  const client = await context.tx
    .selectFrom('clients')
    .leftJoin('users', (join) =>
      join.onRef('users.clientId', '=', 'clients.id').on('users.active', 'is', true),
    )
    .select(['clients.email', 'users.language'])
    .where('clients.id', '=', clientId)
    .orderBy('users.createdAt')
    .executeTakeFirstOrThrow();
  if (!client.email) return;

  const language = client.language ?? 'ar';
  await enqueue(context, sendEmailNotice, {
    id: randomUUID(),
    to: client.email,
    subject: subject[language],
    text: body[language],
  });
}
