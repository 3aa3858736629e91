import { choosePassword, getProfile, signIn } from '@studio/domain/auth/endpoints';
import { listStaff, resetPassword } from '@studio/domain/people/endpoints';
import { expect } from 'vitest';
import { callerAt } from '../../../test/caller.ts';
import { test } from '../../../test/companyTest.ts';
import type { Company } from '../../../test/startCompany.ts';

async function signedIn(company: Company, { username, password }: { username: string; password: string }) {
  const { accessToken } = await company.stranger.call(signIn, { username, password, accountType: 'staff' });
  return callerAt(company.url, accessToken);
}

async function issueOneUsePassword(company: Company) {
  const manager = await company.hire('management');
  const editor = await company.hire('editor');
  return manager.call(resetPassword, { userId: editor.id });
}

test('a one-use password opens nothing until the person sets their own', async ({ company }) => {
  const editor = await signedIn(company, await issueOneUsePassword(company));

  await expect(editor.call(listStaff)).rejects.toMatchObject({ code: 'password_change_required' });
});

test('setting their own password opens the app', async ({ company }) => {
  const editor = await signedIn(company, await issueOneUsePassword(company));

  await editor.call(choosePassword, { newPassword: 'my own password' });

  await expect(editor.call(listStaff)).resolves.toHaveProperty('items');
});

test('a one-use password expires after three days', async ({ company }) => {
  const issued = await issueOneUsePassword(company);

  company.clock.advance({ days: 3 });

  await expect(signedIn(company, issued)).rejects.toMatchObject({ code: 'password_expired' });
});

test('a one-use password is dead five minutes after its use', async ({ company }) => {
  const issued = await issueOneUsePassword(company);
  await signedIn(company, issued);

  company.clock.advance({ minutes: 5 });

  await expect(signedIn(company, issued)).rejects.toMatchObject({ code: 'password_expired' });
});

test('a one-use password cannot be kept as their own', async ({ company }) => {
  const issued = await issueOneUsePassword(company);
  const editor = await signedIn(company, issued);

  await expect(editor.call(choosePassword, { newPassword: issued.password })).rejects.toMatchObject({
    code: 'password_unchanged',
  });
});

test('changing a password needs the current one', async ({ company }) => {
  const editor = await company.hire('editor');

  await expect(editor.call(choosePassword, { newPassword: 'my own password' })).rejects.toMatchObject({
    code: 'wrong_password',
  });
});

test("changing a password ends the person's other sign-ins", async ({ company }) => {
  const editor = await company.hire('editor');
  const otherPhone = await signedIn(company, editor);

  await editor.call(choosePassword, { currentPassword: editor.password, newPassword: 'my own password' });

  await expect(otherPhone.call(getProfile)).rejects.toMatchObject({ code: 'unauthenticated' });
});

test('a password set with Arabic digits can be typed with Western ones', async ({ company }) => {
  const editor = await company.hire('editor');

  await editor.call(choosePassword, { currentPassword: editor.password, newPassword: 'baghdad١٢٣' });

  const phone = await signedIn(company, { username: editor.username, password: 'baghdad123' });
  expect(await phone.call(getProfile)).toMatchObject({ id: editor.id });
});

test('a password is stored as an Argon2id hash', async ({ company }) => {
  const { id } = await issueOneUsePassword(company);

  const user = await company.db
    .selectFrom('users')
    .select('passwordHash')
    .where('id', '=', id)
    .executeTakeFirst();

  expect(user?.passwordHash).toMatch(/^\$argon2id\$/);
});
