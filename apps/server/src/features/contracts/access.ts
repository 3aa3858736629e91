import type { ContractSummary } from '@studio/domain/contracts/contract';
import type { Selectable, SelectQueryBuilder } from 'kysely';
import type { Actor } from '../../context.ts';
import type { Database, Tx } from '../../database/connect.ts';
import type { DB } from '../../database/tables.ts';
import { notFound } from '../../http/refusals.ts';
import { announce } from '../../live/announce.ts';
import { audienceOfClient, visibleClients, type ClientRow } from '../clients/access.ts';
import { staffAssignedTo } from '../clients/assigned.ts';
import { contractSummaries } from './figures.ts';

export type CreditRow = Selectable<DB['credits']>;

export function visibleContracts(
  db: Database,
  actor: Actor,
): SelectQueryBuilder<DB, 'contracts', ContractSummary> {
  return contractSummaries(db).where(
    'contracts.clientId',
    'in',
    visibleClients(db, actor).select('clients.id'),
  );
}

export function visibleCredits(db: Database, actor: Actor): SelectQueryBuilder<DB, 'credits', object> {
  return db
    .selectFrom('credits')
    .where('credits.deletedAt', 'is', null)
    .where('credits.clientId', 'in', visibleClients(db, actor).select('clients.id'));
}

/**
 * Every change to a client's money holds the client's row, so that changes take turns and each is checked
 * against the true balance. `lockVisibleClient` takes the same lock.
 */
export function lockMoneyOf(tx: Tx, clientId: string): Promise<ClientRow> {
  return tx
    .selectFrom('clients')
    .selectAll()
    .where('id', '=', clientId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
}

/** Locks the client's money, and reads the credit as it then stands, in the trash or not. */
export async function lockCredit(
  tx: Tx,
  source: CreditRow['source'],
  id: string,
): Promise<CreditRow & { clientName: string }> {
  const credit = tx.selectFrom('credits').selectAll().where('id', '=', id).where('source', '=', source);

  const { clientId } = await credit.executeTakeFirstOrThrow(notFound);
  const client = await lockMoneyOf(tx, clientId);
  return { ...(await credit.executeTakeFirstOrThrow()), clientName: client.name };
}

export async function announceMoney(db: Database, clientId: string): Promise<void> {
  const audience = { ...audienceOfClient(clientId), userIds: await staffAssignedTo(db, clientId) };
  await announce(db, { topic: 'clientMoney', about: { clientId } }, audience);

  // Marketing's reports total this money.
  await announce(db, { topic: 'clientMoney' }, { roles: ['marketing'] });
}
