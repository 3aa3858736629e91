import type { Selectable } from 'kysely';
import type { WriteContext } from '../../context.ts';
import type { Database } from '../../database/connect.ts';
import type { DB } from '../../database/tables.ts';
import { notFound } from '../../http/refusals.ts';
import { announce } from '../../live/announce.ts';
import { staffAssignedTo } from '../clients/assigned.ts';

export function lockOwnNote({ tx, actor }: WriteContext, id: string): Promise<Selectable<DB['notes']>> {
  return tx
    .selectFrom('notes')
    .selectAll()
    .where('id', '=', id)
    .where('authorId', '=', actor.id)
    .where('deletedAt', 'is', null)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(notFound);
}

export function lockOwnPrivateNote(
  { tx, actor }: WriteContext,
  id: string,
): Promise<Selectable<DB['privateNotes']>> {
  return tx
    .selectFrom('privateNotes')
    .selectAll()
    .where('id', '=', id)
    .where('authorId', '=', actor.id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(notFound);
}

export async function announceNotes(db: Database, clientId: string): Promise<void> {
  const userIds = await staffAssignedTo(db, clientId);
  await announce(
    db,
    { topic: 'notes', about: { clientId } },
    { roles: ['operations', 'management'], userIds },
  );
}

export function announcePrivateNotes({ tx, actor }: WriteContext): Promise<void> {
  return announce(tx, { topic: 'privateNotes' }, { userIds: [actor.id] });
}
