import type { LiveEvent } from '@studio/domain/api/topics';
import { sql, type Insertable, type Selectable, type Updateable } from 'kysely';
import type { ChangeContext } from '../../context.ts';
import { compileOnce, type Given } from '../../database/compileOnce.ts';
import type { Tx } from '../../database/connect.ts';
import type { DB } from '../../database/tables.ts';
import { announce, announcementOf, broadcasting } from '../../live/announce.ts';
import { idsOf, type LockedConversation } from './access.ts';

export type MessageRow = Selectable<DB['messages']>;

type NewMessage = Omit<
  Insertable<DB['messages']>,
  'conversationId' | 'position' | 'revision' | 'createdAt' | 'editedAt' | 'deletedAt'
>;

interface Addition extends NewMessage, Pick<MessageRow, 'conversationId' | 'createdAt'> {
  announcement: string[];
}

function changeIn({ id }: LockedConversation): LiveEvent {
  return { topic: 'messages', about: { conversationId: id } };
}

// A message that was queued offline must not mark as read what its sender has not seen yet.
const add = compileOnce(
  (_tx, given: Given<Addition>) => sql<MessageRow>`
    with so_far as (select revision, last_position from conversations where id = ${given('conversationId')}),
    added as (
      insert into messages (
        id, conversation_id, position, revision, created_at, sender_id, outside_sender, type, body, quote,
        media_id, voice_seconds, email_state, original_id
      )
      select ${given('id')}, ${given('conversationId')}, revision + 1, revision + 1,
        ${given('createdAt')}, ${given('senderId')}, ${given('outsideSender')},
        ${given('type')}, ${given('body')}, ${given('quote')},
        ${given('mediaId')}, ${given('voiceSeconds')}, ${given('emailState')}, ${given('originalId')}
      from so_far
      on conflict (id) do nothing returning *
    ),
    moved_on as (
      update conversations set revision = added.position, last_position = added.position, active_at = added.created_at
      from added where conversations.id = added.conversation_id
    ),
    joined as (
      insert into participants (conversation_id, user_id, is_member)
      select conversation_id, sender_id, true from added where sender_id is not null
      on conflict (conversation_id, user_id) do update set
        is_member = true,
        read_position = case participants.read_position
          when (select last_position from so_far) then (select position from added)
          else participants.read_position
        end
    )
    select added.*, ${broadcasting(given('announcement'))} from added
  `,
);

/**
 * Adds and announces the message, moves its conversation on and makes its sender a member, in one statement.
 * Gives undefined, and changes nothing, when the id is taken.
 */
export async function addMessage(
  { tx, now }: ChangeContext,
  conversation: LockedConversation,
  message: NewMessage,
): Promise<MessageRow | undefined> {
  const [added] = await add(tx, {
    ...message,
    conversationId: conversation.id,
    createdAt: now,
    announcement: announcementOf(changeIn(conversation), { userIds: idsOf(conversation.readers) }),
  });
  return added;
}

/** Gives the message the conversation's next revision, by which open phones find the change. */
export async function reviseMessage(
  tx: Tx,
  conversation: LockedConversation,
  messageId: string,
  changes: Updateable<DB['messages']>,
): Promise<MessageRow> {
  const { revision } = await tx
    .updateTable('conversations')
    .set((row) => ({ revision: row('revision', '+', 1) }))
    .where('id', '=', conversation.id)
    .returning('revision')
    .executeTakeFirstOrThrow();

  const revised = await tx
    .updateTable('messages')
    .set({ ...changes, revision })
    .where('id', '=', messageId)
    .returningAll()
    .executeTakeFirstOrThrow();

  await announce(tx, changeIn(conversation), { userIds: idsOf(conversation.readers) });
  return revised;
}
