import { randomUUID } from 'node:crypto';
import { foldForSearch } from '@studio/domain/language/search';
import type { Insertable } from 'kysely';
import type { DB } from '../../src/database/tables.ts';
import type { Company } from '../startCompany.ts';

/** A client, with a login that is signed in. */
export async function addClient(company: Company, details: Partial<Insertable<DB['clients']>> = {}) {
  const client = { id: randomUUID(), name: 'Dijla Café', phone: '+9647701234567', ...details };

  await company.db
    .insertInto('clients')
    .values({ ...client, searchText: foldForSearch(client.name), createdAt: company.clock.now() })
    .execute();

  return { ...client, login: await company.hire('client', { clientId: client.id }) };
}

export type TestClient = Awaited<ReturnType<typeof addClient>>;
