import type { InputOf } from '@studio/domain/api/endpoint';
import type { ConversationSummary } from '@studio/domain/chat/conversation';
import type { Message } from '@studio/domain/chat/message';
import type * as endpoints from '@studio/domain/chat/messageEndpoints';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { RequestContext, WriteContext } from '../../context.ts';
import { compileOnce, type Given } from '../../database/compileOnce.ts';
import type { Database } from '../../database/connect.ts';
import { notFound } from '../../http/refusals.ts';
import { linkToMedia } from '../../media/links.ts';
import { visibleConversations } from './access.ts';
import type { MessageRow } from './writeMessage.ts';

// A little more than a preview shows.
const LAST_MESSAGE_LENGTH = 200;

const PAST_EVERY_POSITION = 2 ** 31 - 1;

type StoredMessage = Omit<Message, 'media'> & { mediaId: string | null };

const senderName = sql<string>`coalesce(
  messages.outside_sender, (select name from users where users.id = messages.sender_id)
)`;

/** Between staff the other side is anyone else. Otherwise it is the client for staff, and staff for the client. */
const seenPosition = sql<number>`(
  select coalesce(max(theirs.read_position), 0)
  from participants as theirs join users as other on other.id = theirs.user_id
  where theirs.conversation_id = conversations.id and other.id <> reader.id
    and (conversations.kind in ('direct', 'group') or (other.role = 'client') <> (reader.role = 'client'))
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

export function withMediaLink(context: RequestContext | WriteContext, row: StoredMessage): Message {
  return { ...row, media: row.mediaId ? linkToMedia(context, row.mediaId) : null };
}

export function findMessage(db: Database, messageId: string): Promise<MessageRow> {
  return db.selectFrom('messages').selectAll().where('id', '=', messageId).executeTakeFirstOrThrow(notFound);
}

interface Wanted {
  conversationId: string;
  readerId: string;
  before: number;
  changedAfter: number;
  limit: number;
}

interface Found extends Pick<endpoints.MessagePage, 'revision' | 'seenPosition'> {
  readPosition: number | null;
  rows: StoredMessage[];
}

/** Written as an `Instant` here, so that the reply need not convert each message's time from PostgreSQL's form. */
const createdAt = sql<string>`to_char(messages.created_at, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

/** One statement, so the messages and the revision come from the same moment. */
function newestBy(column: 'position' | 'revision'): (db: Database, wanted: Wanted) => Promise<Found[]> {
  return compileOnce((db, given: Given<Wanted>) => {
    const messages = db
      .selectFrom('messages')
      .select(['id', 'position', 'senderId', senderName.as('senderName'), 'type', 'body', 'quote'])
      .select(['mediaId', 'voiceSeconds', 'emailState', createdAt.as('createdAt'), 'editedAt', 'deletedAt'])
      .where('conversationId', '=', given('conversationId'))
      .where('position', '<', given('before'))
      .$if(column === 'revision', (all) => all.where('revision', '>', given('changedAfter')))
      .orderBy(column, 'desc')
      .limit(given('limit'));

    return visibleConversations(db, { id: given('readerId') })
      .select(['conversations.revision', 'participants.readPosition', seenPosition.as('seenPosition')])
      .select(jsonArrayFrom(messages).as('rows'))
      .where('conversations.id', '=', given('conversationId'));
  });
}

const findHistory = newestBy('position');
const findChanges = newestBy('revision');

export async function listMessages(
  context: RequestContext,
  { conversationId, limit, before, changedAfter }: InputOf<typeof endpoints.listMessages>,
): Promise<endpoints.MessagePage> {
  const { db, actor } = context;
  const find = changedAfter === undefined ? findHistory : findChanges;
  const range = { before: before ?? PAST_EVERY_POSITION, changedAfter: changedAfter ?? 0 };

  const [found] = await find(db, { conversationId, readerId: actor.id, ...range, limit: limit + 1 });
  if (!found) throw notFound();

  const { rows, readPosition, ...marks } = found;
  return {
    ...marks,
    readPosition: readPosition ?? 0,
    items: rows.slice(0, limit).map((row) => withMediaLink(context, row)),
    hasMore: rows.length > limit,
  };
}
