import { seatOf } from '@studio/domain/episodes/stages';
import type { SelectQueryBuilder } from 'kysely';
import type { Actor } from '../../context.ts';
import type { Database } from '../../database/connect.ts';
import type { DB } from '../../database/tables.ts';
import { visibleClients } from './access.ts';

/** The ids of `visibleClients`, or for a member of a team, of the clients on whose episodes they have a seat. */
export function clientsWorkedFor(
  db: Database,
  actor: Actor,
): SelectQueryBuilder<DB, 'clients', { id: string }> {
  const seat = seatOf(actor.role);
  if (!seat) return visibleClients(db, actor).select('clients.id');

  const assigned = db
    .selectFrom('episodes')
    .select('episodes.clientId')
    .where(`episodes.${seat}Id`, '=', actor.id)
    .where('episodes.deletedAt', 'is', null);

  return db
    .selectFrom('clients')
    .select('clients.id')
    .where('clients.deletedAt', 'is', null)
    .where('clients.id', 'in', assigned);
}

/** Everyone who has a seat on one of the client's episodes. */
export async function staffAssignedTo(db: Database, clientId: string): Promise<string[]> {
  const teams = await db
    .selectFrom('episodes')
    .select(['preparerId', 'photographerId', 'editorId', 'publisherId'])
    .distinct()
    .where('clientId', '=', clientId)
    .where('deletedAt', 'is', null)
    .execute();

  return [...new Set(teams.flatMap((team) => Object.values(team)))].filter((userId) => userId !== null);
}
