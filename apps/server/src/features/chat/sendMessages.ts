import type { InputOf } from '@studio/domain/api/endpoint';
import type { ConversationKind } from '@studio/domain/chat/conversation';
import { CHAT_UPLOADS, type Message } from '@studio/domain/chat/message';
import type * as endpoints from '@studio/domain/chat/messageEndpoints';
import type { WriteContext } from '../../context.ts';
import type { Tx } from '../../database/connect.ts';
import { refusal } from '../../http/refusals.ts';
import { requireOwnUpload } from '../../media/ownMedia.ts';
import { lockConversation, requireReader, type LockedConversation } from './access.ts';
import { withMediaLink } from './readMessages.ts';
import { tellRecipients } from './tellRecipients.ts';
import { addMessage, type MessageRow } from './writeMessage.ts';

/** What else a new message sets off in some kinds of conversation, inside the transaction that adds it. */
export type AfterMessage = Partial<
  Record<
    ConversationKind,
    (context: WriteContext, conversation: LockedConversation, message: MessageRow) => Promise<void>
  >
>;

export interface Sending {
  sender: Omit<WriteContext, 'tx'>;
  input: InputOf<typeof endpoints.sendMessage>;
}

function findEarlierSend(
  { tx, actor }: WriteContext,
  conversationId: string,
  id: string,
): Promise<MessageRow> {
  return tx
    .selectFrom('messages')
    .selectAll()
    .where('id', '=', id)
    .where('conversationId', '=', conversationId)
    .where('senderId', '=', actor.id)
    .executeTakeFirstOrThrow(() => refusal('already_saved'));
}

/** Gives undefined when the id is taken. */
async function checkAndAdd(
  context: WriteContext,
  conversation: LockedConversation,
  input: Sending['input'],
): Promise<MessageRow | undefined> {
  requireReader(conversation, context.actor);

  if (input.type !== 'text' && input.mediaId) {
    await requireOwnUpload(context, input.mediaId, CHAT_UPLOADS[input.type], conversation.id);
  }
  return addMessage(context, conversation, { ...input, senderId: context.actor.id });
}

/** Adds messages to one conversation, in order. */
export async function sendMessages(
  tx: Tx,
  conversationId: string,
  sendings: readonly Sending[],
  afterMessage: AfterMessage,
): Promise<Message[]> {
  const conversation = await lockConversation(tx, conversationId);
  const messages: Message[] = [];
  const lastBySender = new Map<string, { context: WriteContext; added: MessageRow }>();

  for (const { sender, input } of sendings) {
    const context = { ...sender, tx };
    const added = await checkAndAdd(context, conversation, input);

    if (added) {
      await afterMessage[conversation.kind]?.(context, conversation, added);
      lastBySender.set(sender.actor.id, { context, added });
    }

    const message = added ?? (await findEarlierSend(context, conversationId, input.id));
    messages.push(withMediaLink(context, { ...message, senderName: sender.actor.name }));
  }

  // A chat's notification replaces the one before, so nobody would see those of a sender's earlier messages.
  const toTell = [...lastBySender.values()].sort(
    (first, second) => first.added.position - second.added.position,
  );
  for (const { context, added } of toTell) await tellRecipients(context, conversation, added);

  return messages;
}
