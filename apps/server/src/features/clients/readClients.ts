import type { InputOf } from '@studio/domain/api/endpoint';
import type { Page } from '@studio/domain/api/paging';
import type * as endpoints from '@studio/domain/clients/endpoints';
import type { SelectQueryBuilder } from 'kysely';
import type { RequestContext } from '../../context.ts';
import { matchesSearch } from '../../database/expressions.ts';
import { fetchPage } from '../../database/paging.ts';
import type { DB } from '../../database/tables.ts';
import { notFound } from '../../http/refusals.ts';
import { holderOfRole } from '../people/directory.ts';
import { visibleClients } from './access.ts';
import { asPhoneSearch } from './search.ts';

function clients({ db, actor }: RequestContext): SelectQueryBuilder<DB, 'clients', endpoints.Client> {
  return visibleClients(db, actor).select([
    'id',
    'name',
    'phone',
    'email',
    holderOfRole('clients.salespersonId', 'sales').as('salesperson'),
  ]);
}

export function listClients(
  context: RequestContext,
  input: InputOf<typeof endpoints.listClients>,
): Promise<Page<endpoints.Client>> {
  const { search = '' } = input;
  const query = clients(context).where((where) =>
    where.or([matchesSearch('searchText', search), matchesSearch('phone', asPhoneSearch(search))]),
  );
  return fetchPage(query, input, ['searchText', 'id']);
}

export function getClient(
  context: RequestContext,
  { clientId }: { clientId: string },
): Promise<endpoints.Client> {
  return clients(context).where('id', '=', clientId).executeTakeFirstOrThrow(notFound);
}
