import type { InputOf } from '@studio/domain/api/endpoint';
import type { Named } from '@studio/domain/api/fields';
import type { Page } from '@studio/domain/api/paging';
import type * as endpoints from '@studio/domain/clients/names';
import type { SelectQueryBuilder } from 'kysely';
import type { Actor, RequestContext } from '../../context.ts';
import type { Database } from '../../database/connect.ts';
import { matchesSearch } from '../../database/expressions.ts';
import { fetchPage } from '../../database/paging.ts';
import type { DB } from '../../database/tables.ts';
import { visibleEpisodes } from '../episodes/access.ts';
import { clientsWorkedFor } from './assigned.ts';

/** `clientsWorkedFor`, except that marketing reads every episode, and so knows the clients who have one. */
export function clientsKnownTo(
  db: Database,
  actor: Actor,
): SelectQueryBuilder<DB, 'clients', { id: string }> {
  if (actor.role !== 'marketing') return clientsWorkedFor(db, actor);

  const withEpisodes = visibleEpisodes(db, actor).select('episodes.clientId');
  return db.selectFrom('clients').select('clients.id').where('clients.id', 'in', withEpisodes);
}

export function listClientNames(
  { db, actor }: RequestContext,
  input: InputOf<typeof endpoints.listClientNames>,
): Promise<Page<Named>> {
  const query = clientsKnownTo(db, actor).select('name').where(matchesSearch('searchText', input.search));
  return fetchPage(query, input, ['searchText', 'id']);
}

export async function nameOfClient(db: Database, clientId: string): Promise<string> {
  const client = await db
    .selectFrom('clients')
    .select('name')
    .where('id', '=', clientId)
    .executeTakeFirstOrThrow();
  return client.name;
}
