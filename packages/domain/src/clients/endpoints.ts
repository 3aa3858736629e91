import { z } from 'zod';
import { endpoint } from '../api/endpoint.ts';
import { created, id, named, noOutput, searchText, shortText } from '../api/fields.ts';
import { pageOf, pageRequest } from '../api/paging.ts';
import { deletion, deletionCheck } from '../trash/endpoints.ts';
import { phoneNumber } from './phoneNumber.ts';

const READERS = ['client', 'operations', 'sales', 'accounts', 'management'] as const;
const WRITERS = ['operations', 'sales', 'management'] as const;

const client = named.extend({
  phone: z.string(),
  email: z.string().nullable(),
  salesperson: named.nullable(),
});
export type Client = z.infer<typeof client>;

const oneClient = z.object({ clientId: id });

const clientFields = {
  name: shortText,
  phone: phoneNumber,
  email: z.string().trim().toLowerCase().max(254).pipe(z.email()).nullable().default(null),
  salespersonId: id.nullable().default(null),
};

export const listClients = endpoint({
  method: 'GET',
  path: '/clients',
  summary: 'List clients by name. The search also matches phone numbers',
  roles: READERS,
  topics: ['clients'],
  input: pageRequest.extend({ search: searchText }),
  output: pageOf(client),
});

export const getClient = endpoint({
  method: 'GET',
  path: '/clients/:clientId',
  summary: 'Read one client',
  roles: READERS,
  topics: ['clients'],
  input: oneClient,
  output: client,
});

export const createClient = endpoint({
  method: 'POST',
  path: '/clients',
  summary: 'Add a client',
  roles: WRITERS,
  topics: ['clients'],
  input: z.object({ id, ...clientFields }),
  output: created,
});

export const updateClient = endpoint({
  method: 'PUT',
  path: '/clients/:clientId',
  summary: "Change a client's details",
  roles: WRITERS,
  topics: ['clients', 'episodes'],
  input: oneClient.extend(clientFields),
  output: noOutput,
});

/** The one obstacle to deleting a client that never goes away. */
export const HAS_MONEY_HISTORY = 'has_money_history';

export const checkClientDeletion = deletionCheck({
  path: '/clients/:id/deletion-check',
  summary: 'Read what keeps a client from being deleted, if anything',
  roles: WRITERS,
  topics: ['clientMoney', 'episodes', 'designTasks', 'appointments', 'people'],
});

export const trashClient = endpoint({
  method: 'POST',
  path: '/clients/:id/trash',
  summary: "Move a client with no money history to management's trash",
  roles: WRITERS,
  topics: ['clients', 'people', 'trash'],
  input: deletion,
  output: noOutput,
});
