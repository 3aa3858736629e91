import { z } from 'zod';
import { endpoint } from '../api/endpoint.ts';
import { explained, id, instant, named, noOutput, searchText, shortText } from '../api/fields.ts';
import { pageOf, pageRequest } from '../api/paging.ts';
import { accountType, typedUsername } from '../auth/endpoints.ts';
import { ALL_ROLES, STAFF_ROLES } from './roles.ts';

const role = z.enum(ALL_ROLES);

const newUsername = typedUsername.min(2).refine(
  (username) => /^[a-z0-9._\u0621-\u064a-]*$/.test(username),
  explained({
    en: 'Use letters, digits, dots and dashes, without spaces.',
    ar: 'استخدم الحروف والأرقام والنقاط والشرطات، دون مسافات.',
  }),
);

const login = z.object({
  id,
  name: z.string(),
  username: z.string(),
  role,
  active: z.boolean(),
  hasOwnPassword: z.boolean(),
  department: named.nullable(),
  client: named.nullable(),
  isClientInTrash: z.boolean(),
});
export type Login = z.infer<typeof login>;

const issuedPassword = z.object({ id, username: z.string(), password: z.string(), expiresAt: instant });
export type IssuedPassword = z.infer<typeof issuedPassword>;

const oneLogin = z.object({ userId: id });

/** What creating a login and changing one both take. */
export const loginDetails = z
  .object({
    name: shortText,
    username: newUsername,
    role,
    departmentId: id.nullable().default(null),
    clientId: id.nullable().default(null),
  })
  .refine(
    (details) => details.role !== 'client' || details.clientId !== null,
    explained(
      { en: 'Choose the client that this login belongs to.', ar: 'اختر العميل صاحب هذا الحساب.' },
      'clientId',
    ),
  );
export type LoginDetails = z.input<typeof loginDetails>;

export const listStaff = endpoint({
  method: 'GET',
  path: '/staff',
  summary: 'List active staff by name',
  roles: STAFF_ROLES,
  topics: ['people'],
  input: pageRequest.extend({ search: searchText, role: z.enum(STAFF_ROLES).optional() }),
  output: pageOf(named.extend({ role })),
});

export const listLogins = endpoint({
  method: 'GET',
  path: '/logins',
  summary: 'List staff or client logins by name',
  roles: ['management'],
  topics: ['people'],
  input: pageRequest.extend({ search: searchText, accountType: accountType.optional() }),
  output: pageOf(login),
});

export const getLogin = endpoint({
  method: 'GET',
  path: '/logins/:userId',
  summary: 'Read one login',
  roles: ['management'],
  topics: ['people'],
  input: oneLogin,
  output: login,
});

export const createLogin = endpoint({
  method: 'POST',
  path: '/logins',
  summary: 'Create a staff or client login, with a one-use password',
  roles: ['management'],
  topics: ['people'],
  input: loginDetails.safeExtend({ id }),
  output: issuedPassword,
});

export const updateLogin = endpoint({
  method: 'PUT',
  path: '/logins/:userId',
  summary: "Change a login's name, username, role, department or client. Another client ends its sign-ins",
  roles: ['management'],
  topics: ['people', 'episodes'],
  input: loginDetails.safeExtend(oneLogin.shape),
  output: noOutput,
});

export const resetPassword = endpoint({
  method: 'POST',
  path: '/logins/:userId/reset-password',
  summary: "End a person's sign-ins and issue a one-use password",
  roles: ['management'],
  topics: ['people'],
  input: oneLogin,
  output: issuedPassword,
});

export const setLoginActive = endpoint({
  method: 'PUT',
  path: '/logins/:userId/active',
  summary: 'Deactivate a login at once, or bring it back',
  roles: ['management'],
  topics: ['people', 'episodes'],
  input: oneLogin.extend({ active: z.boolean() }),
  output: noOutput,
});
