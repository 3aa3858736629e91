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

interface Addition {
  context: WriteContext;
  added: MessageRow;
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

/** A chat's notification replaces the one before, so nobody would see those of a sender's earlier messages. */
async function tellOfLastMessages(conversation: LockedConversation, additions: Addition[]): Promise<void> {
  const lastBySender = new Map(additions.map(({ added }) => [added.senderId, added]));
  // Writing has made each sender a member since the readers were read.
  const readers = conversation.readers.map((reader) => ({
    ...reader,
    isMember: reader.isMember || lastBySender.has(reader.id),
  }));

  for (const { context, added } of additions) {
    if (added === lastBySender.get(added.senderId)) {
      await tellRecipients(context, { ...conversation, readers }, added);
    }
  }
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
  const additions: Addition[] = [];

  for (const { sender, input } of sendings) {
    const context = { ...sender, tx };
    const added = await checkAndAdd(context, conversation, input);

    if (added) {
      await afterMessage[conversation.kind]?.(context, conversation, added);
      additions.push({ context, added });
    }

    const message = added ?? (await findEarlierSend(context, conversationId, input.id));
    messages.push(withMediaLink(context, { ...message, senderName: sender.actor.name }));
  }

  await tellOfLastMessages(conversation, additions);
  return messages;
}
