import type { ConversationKind } from '@studio/domain/chat/conversation';
import type { Role } from '@studio/domain/people/roles';
import type { ChangeContext, WriteContext } from '../../context.ts';
import { lineOf, typedText } from '../../language/phrases.ts';
import { notify } from '../notifications/notify.ts';
import { operationsOrManagement } from '../people/directory.ts';
import { idsOf, type LockedConversation } from './access.ts';
import { addMembers } from './members.ts';
import { noticeBodyOf } from './noticeBody.ts';
import type { MessageRow } from './writeMessage.ts';

/** Who answers the client in each kind of conversation. Other staff are told only once they have written. */
const ANSWERED_BY: Partial<Record<ConversationKind, Role>> = {
  client: 'operations',
  publisher: 'publisher',
  preparation: 'preparer',
};

/** Who is told of a message in these is settled by their own features, after the message. */
const TOLD_ELSEWHERE: ConversationKind[] = ['question', 'sales'];

export function notifyOfMessage(
  context: ChangeContext,
  people: string[],
  conversation: LockedConversation,
  message: MessageRow,
): Promise<void> {
  const sender = message.outsideSender ?? context.actor?.name ?? '';
  const title = conversation.title ? lineOf(sender, conversation.title) : typedText(sender);

  return notify(context, people, {
    kind: 'message',
    refId: conversation.id,
    title,
    body: noticeBodyOf(message),
    isGrouped: true,
  });
}

export function readersWithRole({ readers }: LockedConversation, role: Role): string[] {
  return idsOf(readers.filter((reader) => reader.role === role));
}

/** An empty seat falls to operations or else management, who then have the conversation in their inbox. */
async function whoAnswers({ tx }: ChangeContext, conversation: LockedConversation): Promise<string[]> {
  const role = ANSWERED_BY[conversation.kind];
  if (!role) return [];

  const holders = readersWithRole(conversation, role);
  if (holders.length > 0) return holders;

  const deputies = await operationsOrManagement(tx);
  await addMembers(tx, conversation.id, deputies);
  return deputies;
}

export async function tellRecipients(
  context: WriteContext,
  conversation: LockedConversation,
  message: MessageRow,
): Promise<void> {
  if (TOLD_ELSEWHERE.includes(conversation.kind)) return;

  const involved = conversation.readers.filter((reader) => reader.isMember || reader.role === 'client');
  const recipients = [...idsOf(involved), ...(await whoAnswers(context, conversation))];

  await notifyOfMessage(context, recipients, conversation, message);
}
