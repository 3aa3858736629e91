import { buffer } from 'node:stream/consumers';
import { VOICE_FILE } from '@studio/domain/attachments/voice';
import { IMAGE_FILES } from '@studio/domain/media/endpoints';
import type { Context } from '../../context.ts';
import type { Attachment, OutgoingMessage } from '../../services/MessageChannel.ts';
import type { MessageRow } from '../chat/writeMessage.ts';

const MOST_REFERENCES = 20;

async function attachmentsOf({ services }: Context, { type, mediaId }: MessageRow): Promise<Attachment[]> {
  if (!mediaId) return [];

  const fileName = type === 'image' ? IMAGE_FILES.full : VOICE_FILE;
  return [{ fileName, content: await buffer(await services.media.read(`${mediaId}/${fileName}`)) }];
}

export async function composeReply(
  context: Context,
  reply: MessageRow,
): Promise<Omit<OutgoingMessage, 'messageId' | 'to'>> {
  const { db } = context;

  const { sender, company } = await db
    .selectFrom(['users', 'company'])
    .select(['users.name as sender', 'company.name as company'])
    .where('users.id', '=', reply.senderId)
    .executeTakeFirstOrThrow();

  const newestFirst = await db
    .selectFrom('emails')
    .innerJoin('messages', 'messages.id', 'emails.messageId')
    .select(['emails.headerId', 'emails.subject'])
    .where('messages.conversationId', '=', reply.conversationId)
    .where('messages.position', '<', reply.position)
    .orderBy('messages.position', 'desc')
    .limit(MOST_REFERENCES)
    .execute();
  const answeredSubject = newestFirst[0]?.subject;

  return {
    senderName: company ? `${sender} (${company})` : sender,
    subject: answeredSubject ? answeredSubject.replace(/^(re:\s*)*/i, 'Re: ') : (company ?? sender),
    text: reply.body,
    attachments: await attachmentsOf(context, reply),
    references: newestFirst.map((email) => email.headerId).toReversed(),
    isAutomatic: false,
  };
}
