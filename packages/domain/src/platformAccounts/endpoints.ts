import { z } from 'zod';
import { endpoint } from '../api/endpoint.ts';
import { created, id, noOutput } from '../api/fields.ts';
import { SEATS } from '../episodes/stages.ts';
import { handle, PLATFORMS } from './platforms.ts';

const KEEPERS = ['client', 'operations', 'management'] as const;

const platform = z.enum(PLATFORMS);
const password = z.string().min(1).max(200).nullable();
const oneAccount = z.object({ accountId: id });

const platformAccount = z.object({ id, platform, handle: z.string(), hasPassword: z.boolean() });
export type PlatformAccount = z.infer<typeof platformAccount>;

export const listPlatformAccounts = endpoint({
  method: 'GET',
  path: '/clients/:clientId/platform-accounts',
  summary: "List a client's social accounts, without their passwords",
  roles: [...KEEPERS, ...SEATS, 'marketing'],
  topics: ['platformAccounts'],
  input: z.object({ clientId: id }),
  output: z.array(platformAccount),
});

export const addPlatformAccount = endpoint({
  method: 'POST',
  path: '/clients/:clientId/platform-accounts',
  summary: 'Add a social account',
  roles: KEEPERS,
  topics: ['platformAccounts'],
  input: z.object({ id, clientId: id, platform, handle, password: password.default(null) }),
  output: created,
});

export const changePlatformAccount = endpoint({
  method: 'PUT',
  path: '/platform-accounts/:accountId',
  summary: 'Change a social account. A password that is left out stays, and null forgets it',
  roles: KEEPERS,
  topics: ['platformAccounts'],
  input: oneAccount.extend({ platform, handle, password: password.optional() }),
  output: noOutput,
});

export const removePlatformAccount = endpoint({
  method: 'POST',
  path: '/platform-accounts/:accountId/remove',
  summary: 'Remove a social account and erase its password',
  roles: KEEPERS,
  topics: ['platformAccounts'],
  input: oneAccount,
  output: noOutput,
});

// A POST, because it writes to the audit log and because no cache may keep its reply.
export const takePlatformPassword = endpoint({
  method: 'POST',
  path: '/platform-accounts/:accountId/password',
  summary: 'Fetch one password to reveal or to copy. Each fetch is logged',
  roles: [...KEEPERS, 'publisher'],
  topics: [],
  input: oneAccount.extend({ use: z.enum(['reveal', 'copy']) }),
  output: z.object({ password: z.string() }),
});
