import type { InputOf, OutputOf } from '@studio/domain/api/endpoint';
import type { Page } from '@studio/domain/api/paging';
import type * as endpoints from '@studio/domain/people/endpoints';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { RequestContext } from '../../context.ts';
import type { Database } from '../../database/connect.ts';
import { matchesSearch, namedBy } from '../../database/expressions.ts';
import { fetchPage } from '../../database/paging.ts';
import type { DB } from '../../database/tables.ts';
import { notFound } from '../../http/refusals.ts';

function logins(db: Database): SelectQueryBuilder<DB, 'users', endpoints.Login> {
  return db
    .selectFrom('users')
    .select([
      'id',
      'name',
      'username',
      'role',
      'active',
      sql<boolean>`password_expires_at is null`.as('hasOwnPassword'),
      namedBy('departments', 'users.departmentId').as('department'),
      namedBy('clients', 'users.clientId').as('client'),
      sql<boolean>`exists (select from clients where id = users.client_id and deleted_at is not null)`.as(
        'isClientInTrash',
      ),
    ]);
}

export function listLogins(
  { db }: RequestContext,
  input: InputOf<typeof endpoints.listLogins>,
): Promise<Page<endpoints.Login>> {
  const { search, accountType } = input;

  let query = logins(db).where((where) =>
    where.or([matchesSearch('searchText', search), matchesSearch('username', search)]),
  );
  if (accountType) query = query.where('role', accountType === 'client' ? '=' : '<>', sql.lit('client'));

  return fetchPage(query, input, ['searchText', 'id']);
}

export function getLogin({ db }: RequestContext, { userId }: { userId: string }): Promise<endpoints.Login> {
  return logins(db).where('id', '=', userId).executeTakeFirstOrThrow(notFound);
}

export function listStaff(
  { db }: RequestContext,
  input: InputOf<typeof endpoints.listStaff>,
): Promise<OutputOf<typeof endpoints.listStaff>> {
  let query = db
    .selectFrom('users')
    .select(['id', 'name', 'role'])
    .where('role', '<>', sql.lit('client'))
    .where('active', 'is', true)
    .where(matchesSearch('searchText', input.search));
  if (input.role) query = query.where('role', '=', input.role);

  return fetchPage(query, input, ['searchText', 'id']);
}
