import type { Role } from '@studio/domain/people/roles';
import type { Selectable, SelectQueryBuilder } from 'kysely';
import type { Actor, WriteContext } from '../../context.ts';
import type { Database, Tx } from '../../database/connect.ts';
import { NO_ROW } from '../../database/expressions.ts';
import type { DB } from '../../database/tables.ts';
import { notFound } from '../../http/refusals.ts';
import { announce, type Audience } from '../../live/announce.ts';

export type ClientRow = Selectable<DB['clients']>;

const SEE_EVERY_CLIENT: Role[] = ['operations', 'sales', 'accounts', 'management'];

export function visibleClients(db: Database, actor: Actor): SelectQueryBuilder<DB, 'clients', object> {
  const clients = db.selectFrom('clients').where('clients.deletedAt', 'is', null);

  if (SEE_EVERY_CLIENT.includes(actor.role)) return clients;
  if (actor.clientId) return clients.where('clients.id', '=', actor.clientId);
  return clients.where(NO_ROW);
}

export function lockVisibleClient({ tx, actor }: WriteContext, clientId: string): Promise<ClientRow> {
  return visibleClients(tx, actor)
    .selectAll()
    .where('clients.id', '=', clientId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(notFound);
}

/** The lock keeps the client out of the trash until the transaction ends. */
export async function isClientInTrash(tx: Tx, clientId: string): Promise<boolean> {
  const { deletedAt } = await tx
    .selectFrom('clients')
    .select('deletedAt')
    .where('id', '=', clientId)
    .forShare()
    .executeTakeFirstOrThrow(notFound);

  return deletedAt !== null;
}

export function audienceOfClient(clientId: string): Audience {
  return { roles: SEE_EVERY_CLIENT, clientId };
}

export function announceClient(tx: Tx, clientId: string): Promise<void> {
  return announce(tx, { topic: 'clients', about: { clientId } }, audienceOfClient(clientId));
}
