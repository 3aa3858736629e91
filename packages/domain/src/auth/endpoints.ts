import { z } from 'zod';
import { endpoint } from '../api/endpoint.ts';
import { id, instant, noInput, noOutput } from '../api/fields.ts';
import { LANGUAGES } from '../language/language.ts';
import { normalizeTyped } from '../language/typing.ts';
import { ALL_ROLES } from '../people/roles.ts';

const MIN_PASSWORD_LENGTH = 8;

export const accountType = z.enum(['client', 'staff']);
export type AccountType = z.infer<typeof accountType>;

export const typedUsername = z.string().overwrite(normalizeTyped).toLowerCase().min(1).max(40);

/** The same password, whichever keyboard typed its digits and whatever a paste added around it. */
const password = z.string().overwrite(normalizeTyped).normalize('NFKC').min(1).max(200);
const language = z.enum(LANGUAGES);

const tokens = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type Tokens = z.infer<typeof tokens>;

const profile = z.object({
  id,
  name: z.string(),
  username: z.string(),
  role: z.enum(ALL_ROLES),
  clientId: id.nullable(),
  mustChoosePassword: z.boolean(),
  timeZone: z.string(),
  serverTime: instant,
});
export type Profile = z.infer<typeof profile>;

export const signIn = endpoint({
  method: 'POST',
  path: '/auth/login',
  summary: 'Sign in',
  roles: 'public',
  topics: [],
  input: z.object({ username: typedUsername, password, accountType, language: language.optional() }),
  output: tokens.extend({ user: profile }),
});

export const refresh = endpoint({
  method: 'POST',
  path: '/auth/refresh',
  summary: 'Exchange a refresh token for a new pair of tokens',
  roles: 'public',
  topics: [],
  input: z.object({ refreshToken: z.string().min(1).max(200) }),
  output: tokens,
});

export const signOut = endpoint({
  method: 'POST',
  path: '/auth/logout',
  summary: 'End the sign-in that a refresh token belongs to',
  roles: 'public',
  topics: [],
  input: refresh.input,
  output: noOutput,
});

export const getProfile = endpoint({
  method: 'GET',
  path: '/me',
  summary: "Read the caller's profile and the server's time",
  roles: ALL_ROLES,
  topics: ['people', 'company'],
  input: noInput,
  output: profile,
});

export const choosePassword = endpoint({
  method: 'PUT',
  path: '/me/password',
  summary: 'Set a new password and end all other sign-ins. Replacing a one-use password needs no current one',
  roles: ALL_ROLES,
  topics: ['people'],
  input: z.object({ currentPassword: password.optional(), newPassword: password.min(MIN_PASSWORD_LENGTH) }),
  output: noOutput,
});

export const chooseLanguage = endpoint({
  method: 'PUT',
  path: '/me/language',
  summary: 'Set the language of pushes and emails',
  roles: ALL_ROLES,
  topics: [],
  input: z.object({ language }),
  output: noOutput,
});
