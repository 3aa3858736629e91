import type { Selectable } from 'kysely';
import type { WriteContext } from '../../context.ts';
import type { Database } from '../../database/connect.ts';
import type { DB } from '../../database/tables.ts';
import { notFound } from '../../http/refusals.ts';
import { announce } from '../../live/announce.ts';
import { clientsWorkedFor, staffAssignedTo } from '../clients/assigned.ts';

export function lockVisibleAccount(
  { tx, actor }: WriteContext,
  id: string,
): Promise<Selectable<DB['platformAccounts']>> {
  return tx
    .selectFrom('platformAccounts')
    .selectAll()
    .where('id', '=', id)
    .where('clientId', 'in', clientsWorkedFor(tx, actor))
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(notFound);
}

export async function announceAccounts(db: Database, clientId: string): Promise<void> {
  await announce(
    db,
    { topic: 'platformAccounts', about: { clientId } },
    {
      roles: ['operations', 'marketing', 'management'],
      clientId,
      userIds: await staffAssignedTo(db, clientId),
    },
  );
}
