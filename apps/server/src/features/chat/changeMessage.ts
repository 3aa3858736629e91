import type { InputOf } from '@studio/domain/api/endpoint';
import { isEditable } from '@studio/domain/chat/message';
import type * as endpoints from '@studio/domain/chat/messageEndpoints';
import type { Updateable } from 'kysely';
import type { WriteContext } from '../../context.ts';
import type { Tx } from '../../database/connect.ts';
import type { DB } from '../../database/tables.ts';
import { rewordNotices } from '../notifications/rewordNotices.ts';
import { idsOf, lockConversation, requireVisibleConversation, type LockedConversation } from './access.ts';
import { noticeBodyOf } from './noticeBody.ts';
import { findMessage } from './readMessages.ts';
import { refusal } from './refusals.ts';
import { reviseMessage, type MessageRow } from './writeMessage.ts';

interface Appearance {
  conversation: LockedConversation;
  message: MessageRow;
}

/** A quick question and its replies each appear in two conversations. Any other message appears in one. */
async function lockOwnMessage({ tx, actor }: WriteContext, messageId: string): Promise<Appearance[]> {
  const { conversationId, senderId, originalId } = await findMessage(tx, messageId);
  await requireVisibleConversation(tx, actor, conversationId);
  if (senderId !== actor.id) throw refusal('not_the_sender');

  const firstId = originalId ?? messageId;
  const places = await tx
    .selectFrom('messages')
    .innerJoin('conversations', 'conversations.id', 'messages.conversationId')
    .select(['messages.id', 'messages.conversationId'])
    .where((where) => where('messages.id', '=', firstId).or('messages.originalId', '=', firstId))
    // The question before the client chat, which is the order in which a reply locks them.
    .orderBy('conversations.kind')
    .execute();

  const appearances: Appearance[] = [];
  for (const place of places) {
    const conversation = await lockConversation(tx, place.conversationId);
    appearances.push({ conversation, message: await findMessage(tx, place.id) });
  }
  return appearances;
}

async function change(
  tx: Tx,
  { conversation, message }: Appearance,
  changes: Updateable<DB['messages']>,
): Promise<void> {
  const changed = await reviseMessage(tx, conversation, message.id, changes);

  const told = { refId: conversation.id, at: message.createdAt, body: noticeBodyOf(message) };
  await rewordNotices(tx, idsOf(conversation.readers), told, noticeBodyOf(changed));
}

export async function editMessage(
  context: WriteContext,
  { messageId, body }: InputOf<typeof endpoints.editMessage>,
): Promise<void> {
  for (const appearance of await lockOwnMessage(context, messageId)) {
    if (!isEditable(appearance.message)) throw refusal('not_editable');
    if (appearance.message.body !== body)
      await change(context.tx, appearance, { body, editedAt: context.now });
  }
}

export async function deleteMessage(
  context: WriteContext,
  { messageId }: InputOf<typeof endpoints.deleteMessage>,
): Promise<void> {
  const emptied = { body: '', quote: null, mediaId: null, voiceSeconds: null, emailState: null };

  for (const appearance of await lockOwnMessage(context, messageId)) {
    if (appearance.message.deletedAt) return;
    await change(context.tx, appearance, { ...emptied, deletedAt: context.now });
  }
}
