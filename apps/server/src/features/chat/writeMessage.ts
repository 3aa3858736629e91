import { sql, type Insertable, type Selectable, type Updateable } from 'kysely';
import type { ChangeContext } from '../../context.ts';
import type { Tx } from '../../database/connect.ts';
import type { DB } from '../../database/tables.ts';
import { announce } from '../../live/announce.ts';
import { idsOf, type LockedConversation } from './access.ts';

export type MessageRow = Selectable<DB['messages']>;

type NewMessage = Omit<Insertable<DB['messages']>, 'conversationId' | 'position' | 'revision' | 'createdAt'>;

function announceMessages(tx: Tx, { id, readers }: LockedConversation): Promise<void> {
  return announce(tx, { topic: 'messages', about: { conversationId: id } }, { userIds: idsOf(readers) });
}

/**
 * Adds the message, moves its conversation on and makes its sender a member, in one statement. Gives
 * undefined, and changes nothing, when the id is taken. Lock the conversation afresh for each message.
 */
export async function addMessage(
  { tx, now }: ChangeContext,
  conversation: LockedConversation,
  message: NewMessage,
): Promise<MessageRow | undefined> {
  const position = conversation.revision + 1;
  const insertion = tx
    .insertInto('messages')
    .values({ ...message, conversationId: conversation.id, position, revision: position, createdAt: now })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returningAll();

  // A message that was queued offline must not mark as read what its sender has not seen yet.
  const { rows } = await sql<MessageRow>`
    with added as (${insertion}),
    moved_on as (
      update conversations set revision = added.position, last_position = added.position, active_at = ${now}
      from added where conversations.id = added.conversation_id
    ),
    joined as (
      insert into participants (conversation_id, user_id, is_member)
      select conversation_id, sender_id, true from added where sender_id is not null
      on conflict (conversation_id, user_id) do update set
        is_member = true,
        read_position = case participants.read_position
          when ${conversation.lastPosition} then ${position} else participants.read_position
        end
    )
    select * from added
  `.execute(tx);

  const [added] = rows;
  if (added) await announceMessages(tx, conversation);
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

  await announceMessages(tx, conversation);
  return revised;
}
