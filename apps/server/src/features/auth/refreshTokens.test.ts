import { getProfile, refresh, signIn, signOut } from '@studio/domain/auth/endpoints';
import { expect } from 'vitest';
import { callerAt } from '../../../test/caller.ts';
import { test } from '../../../test/companyTest.ts';
import type { Company } from '../../../test/startCompany.ts';
import { clearExpiredCredentials } from './clearExpiredCredentials.ts';

async function signInEditor(company: Company) {
  const { username, password } = await company.hire('editor');
  return company.stranger.call(signIn, { username, password, accountType: 'staff' });
}

function exchange(company: Company, { refreshToken }: { refreshToken: string }) {
  return company.stranger.call(refresh, { refreshToken });
}

function profileWith(company: Company, { accessToken }: { accessToken: string }) {
  return callerAt(company.url, accessToken).call(getProfile);
}

test('an access token lasts fifteen minutes', async ({ company }) => {
  const tokens = await signInEditor(company);

  company.clock.advance({ minutes: 15 });

  await expect(profileWith(company, tokens)).rejects.toMatchObject({ code: 'unauthenticated' });
});

test('refreshing gives an access token that works', async ({ company }) => {
  const first = await signInEditor(company);
  company.clock.advance({ days: 30 });

  const second = await exchange(company, first);

  expect(await profileWith(company, second)).toMatchObject({ role: 'editor' });
});

test('a refresh whose reply was lost can be sent again', async ({ company }) => {
  const first = await signInEditor(company);
  await exchange(company, first);
  company.clock.advance({ minutes: 2 });

  const second = await exchange(company, first);

  await expect(exchange(company, second)).resolves.toHaveProperty('accessToken');
});

test('a refresh token sent after its successor was used ends the sign-in', async ({ company }) => {
  const first = await signInEditor(company);
  const third = await exchange(company, await exchange(company, first));

  await expect(exchange(company, first)).rejects.toMatchObject({ code: 'sign_in_ended' });

  await expect(profileWith(company, third)).rejects.toMatchObject({ code: 'unauthenticated' });
});

test('a sign-in that is unused for 180 days ends', async ({ company }) => {
  const tokens = await signInEditor(company);

  company.clock.advance({ days: 180 });

  await expect(exchange(company, tokens)).rejects.toMatchObject({ code: 'sign_in_ended' });
});

test('signing out ends the sign-in', async ({ company }) => {
  const tokens = await signInEditor(company);

  await company.stranger.call(signOut, { refreshToken: tokens.refreshToken });

  await expect(profileWith(company, tokens)).rejects.toMatchObject({ code: 'unauthenticated' });
});

test('clearing expired tokens spares one that is still good', async ({ company }) => {
  const tokens = await signInEditor(company);
  company.clock.advance({ days: 179 });

  await company.runJob(clearExpiredCredentials.name);

  await expect(exchange(company, tokens)).resolves.toHaveProperty('accessToken');
});
