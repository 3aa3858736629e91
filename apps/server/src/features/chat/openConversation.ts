import type { InputOf } from '@studio/domain/api/endpoint';
import type * as endpoints from '@studio/domain/chat/endpoints';
import type { Insertable } from 'kysely';
import type { WriteContext } from '../../context.ts';
import type { Tx } from '../../database/connect.ts';
import type { DB } from '../../database/tables.ts';
import { notFound } from '../../http/refusals.ts';
import { requireVisibleConversation } from './access.ts';
import { addMembers, requireColleagues } from './members.ts';
import { refusal } from './refusals.ts';

type Wanted = InputOf<typeof endpoints.openConversation>;

/** Gives the id of the new conversation, or of the one that already has this kind and subject. */
export async function startConversation(
  tx: Tx,
  conversation: Insertable<DB['conversations']>,
): Promise<string> {
  const { id } = await tx
    .insertInto('conversations')
    .values(conversation)
    // Unlike doing nothing, an update that changes nothing returns the row that is there.
    .onConflict((conflict) => conflict.columns(['kind', 'subject']).doUpdateSet({ title: null }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export function conversationOfClient(
  tx: Tx,
  kind: 'client' | 'publisher' | 'sales',
  clientId: string,
): Promise<string> {
  return startConversation(tx, { kind, subject: clientId, clientId });
}

export async function giveConversationToClient(
  tx: Tx,
  conversationId: string,
  clientId: string,
): Promise<void> {
  await tx
    .updateTable('conversations')
    .set({ subject: clientId, clientId })
    .where('id', '=', conversationId)
    .execute();
}

async function directChat({ tx, actor }: WriteContext, colleagueId: string): Promise<string> {
  if (colleagueId === actor.id) throw refusal('not_a_colleague');

  const pair = [actor.id, colleagueId].toSorted();
  await requireColleagues(tx, pair);

  const conversationId = await startConversation(tx, { kind: 'direct', subject: pair.join(' ') });
  await addMembers(tx, conversationId, pair);
  return conversationId;
}

async function findOrStart(context: WriteContext, { kind, subjectId }: Wanted): Promise<string> {
  const { tx } = context;
  if (kind === 'direct') return directChat(context, subjectId);

  if (kind === 'preparation') {
    const { clientId } = await tx
      .selectFrom('episodes')
      .select('clientId')
      .where('id', '=', subjectId)
      .executeTakeFirstOrThrow(notFound);
    return startConversation(tx, { kind, subject: subjectId, episodeId: subjectId, clientId });
  }

  await tx.selectFrom('clients').select('id').where('id', '=', subjectId).executeTakeFirstOrThrow(notFound);
  return conversationOfClient(tx, kind, subjectId);
}

export async function openConversation(context: WriteContext, wanted: Wanted): Promise<{ id: string }> {
  const id = await findOrStart(context, wanted);

  // A refusal here also takes back a conversation that was only just started.
  await requireVisibleConversation(context.tx, context.actor, id);
  return { id };
}
