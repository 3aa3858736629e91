import type { InputOf } from '@studio/domain/api/endpoint';
import type { ConversationSummary } from '@studio/domain/chat/conversation';
import type { Message } from '@studio/domain/chat/message';
import type * as endpoints from '@studio/domain/chat/messageEndpoints';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { RequestContext, WriteContext } from '../../context.ts';
import type { Database } from '../../database/connect.ts';
import { notFound } from '../../http/refusals.ts';
import { linkToMedia } from '../../media/links.ts';
import { visibleConversation } from './access.ts';
import type { MessageRow } from './writeMessage.ts';

// A little more than a preview shows.
const LAST_MESSAGE_LENGTH = 200;

const senderName = sql<string>`coalesce(
  messages.outside_sender, (select name from users where users.id = messages.sender_id)
)`;

/** Between staff the other side is anyone else. Otherwise it is the client for staff, and staff for the client. */
const seenPosition = sql<number>`(
  select coalesce(max(theirs.read_position), 0)
  from participants as theirs join users as other on other.id = theirs.user_id
  where theirs.conversation_id = conversations.id and other.id <> reader.id
    and (conversations.kind in ('direct', 'group') or other.client_id is distinct from reader.client_id)
)`;

export const lastMessageOfConversation = sql<ConversationSummary['lastMessage']>`(
  select json_build_object(
    'senderId', messages.sender_id, 'senderName', ${senderName}, 'type', messages.type,
    'body', left(messages.body, ${LAST_MESSAGE_LENGTH}),
    'emailState', messages.email_state, 'deletedAt', messages.deleted_at
  )
  from messages
  where messages.conversation_id = conversations.id and messages.position = conversations.last_position
)`;

export function withMediaLink(
  context: RequestContext | WriteContext,
  row: Omit<Message, 'media'> & { mediaId: string | null },
): Message {
  return { ...row, media: row.mediaId ? linkToMedia(context, row.mediaId) : null };
}

export function findMessage(db: Database, messageId: string): Promise<MessageRow> {
  return db.selectFrom('messages').selectAll().where('id', '=', messageId).executeTakeFirstOrThrow(notFound);
}

/** One statement, so the messages and the revision come from the same moment. */
export async function listMessages(
  context: RequestContext,
  { conversationId, limit, before, changedAfter }: InputOf<typeof endpoints.listMessages>,
): Promise<endpoints.MessagePage> {
  const { db, actor } = context;

  let wanted = db
    .selectFrom('messages')
    .select(['id', 'position', 'senderId', senderName.as('senderName'), 'type', 'body', 'quote'])
    .select(['mediaId', 'voiceSeconds', 'emailState', 'createdAt', 'editedAt', 'deletedAt'])
    .where('conversationId', '=', conversationId)
    .orderBy(changedAfter === undefined ? 'position' : 'revision', 'desc')
    .limit(sql.lit(limit + 1));
  if (before !== undefined) wanted = wanted.where('position', '<', before);
  if (changedAfter !== undefined) wanted = wanted.where('revision', '>', changedAfter);

  const { rows, readPosition, ...marks } = await visibleConversation(db, actor, conversationId)
    .select(['conversations.revision', 'participants.readPosition', seenPosition.as('seenPosition')])
    .select(jsonArrayFrom(wanted).as('rows'))
    .executeTakeFirstOrThrow(notFound);

  return {
    ...marks,
    readPosition: readPosition ?? 0,
    items: rows.slice(0, limit).map((row) => withMediaLink(context, row)),
    hasMore: rows.length > limit,
  };
}
