import { getProfile, signIn } from '@studio/domain/auth/endpoints';
import { expect } from 'vitest';
import { callerAt } from '../../../test/caller.ts';
import { test } from '../../../test/companyTest.ts';
import type { Company } from '../../../test/startCompany.ts';

// These only travel in a header, as a proxy would report them.
const OFFICE = '198.51.100.1';
const ELSEWHERE = '198.51.100.200';

function signInFrom(
  company: Company,
  address: string,
  { username, password }: { username: string; password: string },
) {
  return callerAt(company.url, undefined, { 'x-forwarded-for': address }).call(signIn, {
    username,
    password,
    accountType: 'staff',
  });
}

async function guessWrong(company: Company, address: string, username: string, times: number) {
  for (let guess = 0; guess < times; guess += 1) {
    await expect(signInFrom(company, address, { username, password: 'wrong' })).rejects.toMatchObject({
      status: 400,
    });
  }
}

test('signing in gives a token that identifies the person', async ({ company }) => {
  const editor = await company.hire('editor');

  const { accessToken } = await signInFrom(company, OFFICE, editor);

  expect(await callerAt(company.url, accessToken).call(getProfile)).toMatchObject({
    id: editor.id,
    role: 'editor',
  });
});

test("a username's letter case and stray spaces are ignored", async ({ company }) => {
  const editor = await company.hire('editor', { username: 'mustafa' });

  const { user } = await signInFrom(company, OFFICE, { username: ' MusTafa ', password: editor.password });

  expect(user.id).toBe(editor.id);
});

test('a wrong password gets a 400', async ({ company }) => {
  const { username } = await company.hire('editor');

  const attempt = signInFrom(company, OFFICE, { username, password: 'wrong' });

  await expect(attempt).rejects.toMatchObject({ status: 400, code: 'bad_credentials' });
});

test('an unknown username is answered like a wrong password', async ({ company }) => {
  const attempt = signInFrom(company, OFFICE, { username: 'nobody', password: 'wrong' });

  await expect(attempt).rejects.toMatchObject({ status: 400, code: 'bad_credentials' });
});

test('staff cannot sign in as a client', async ({ company }) => {
  const { username, password } = await company.hire('editor');

  const attempt = company.stranger.call(signIn, { username, password, accountType: 'client' });

  await expect(attempt).rejects.toMatchObject({ code: 'bad_credentials' });
});

test('a deactivated person cannot sign in', async ({ company }) => {
  const leaver = await company.hire('editor', { active: false });

  await expect(signInFrom(company, OFFICE, leaver)).rejects.toMatchObject({ code: 'bad_credentials' });
});

test('tokens are not stored as they were issued', async ({ company }) => {
  const { accessToken, refreshToken } = await signInFrom(company, OFFICE, await company.hire('editor'));

  const stored = JSON.stringify(await company.db.selectFrom('tokens').selectAll().execute());

  expect(stored).not.toMatch(new RegExp(`${accessToken}|${refreshToken}`));
});

test('after ten wrong guesses even the right password must wait', async ({ company }) => {
  const editor = await company.hire('editor');

  await guessWrong(company, OFFICE, editor.username, 10);

  await expect(signInFrom(company, OFFICE, editor)).rejects.toMatchObject({
    status: 429,
    code: 'too_many_guesses',
  });
});

test('the wait is over after fifteen minutes', async ({ company }) => {
  const editor = await company.hire('editor');
  await guessWrong(company, OFFICE, editor.username, 10);

  company.clock.advance({ minutes: 15 });

  await expect(signInFrom(company, OFFICE, editor)).resolves.toHaveProperty('accessToken');
});

test("one person's wrong guesses do not lock out their office", async ({ company }) => {
  const editor = await company.hire('editor');
  const colleague = await company.hire('designer');

  await guessWrong(company, OFFICE, editor.username, 10);

  await expect(signInFrom(company, OFFICE, colleague)).resolves.toHaveProperty('accessToken');
});

async function guessFromFiveAddresses(company: Company, username: string) {
  await Promise.all(
    [11, 12, 13, 14, 15].map((host) => guessWrong(company, `198.51.100.${host}`, username, 10)),
  );
}

test('guesses spread over many addresses are limited too', async ({ company }) => {
  const editor = await company.hire('editor');

  await guessFromFiveAddresses(company, editor.username);

  await expect(signInFrom(company, ELSEWHERE, editor)).rejects.toMatchObject({ code: 'too_many_guesses' });
});

test('guesses from elsewhere do not lock a person out of their usual address', async ({ company }) => {
  const editor = await company.hire('editor');
  await signInFrom(company, OFFICE, editor);

  await guessFromFiveAddresses(company, editor.username);

  await expect(signInFrom(company, OFFICE, editor)).resolves.toHaveProperty('accessToken');
});
