import { randomUUID } from 'node:crypto';
import { getProfile, signIn } from '@studio/domain/auth/endpoints';
import {
  createLogin,
  listLogins,
  listStaff,
  resetPassword,
  setLoginActive,
  updateLogin,
} from '@studio/domain/people/endpoints';
import { expect } from 'vitest';
import { addClient } from '../../../test/builders/clients.ts';
import { test } from '../../../test/companyTest.ts';

const newEditor = () => ({ id: randomUUID(), name: 'Sara Mahdi', username: 'sara', role: 'editor' as const });

test('a new member of staff can sign in with the issued password', async ({ company }) => {
  const manager = await company.hire('management');

  const { username, password } = await manager.call(createLogin, newEditor());

  const { user } = await company.stranger.call(signIn, { username, password, accountType: 'staff' });
  expect(user).toMatchObject({ name: 'Sara Mahdi', role: 'editor', mustChoosePassword: true });
});

test("a client's login points to its client", async ({ company }) => {
  const manager = await company.hire('management');
  const client = await addClient(company);

  const { username, password } = await manager.call(createLogin, {
    ...newEditor(),
    role: 'client',
    clientId: client.id,
  });

  const { user } = await company.stranger.call(signIn, { username, password, accountType: 'client' });
  expect(user.clientId).toBe(client.id);
});

test("a client's login needs a client", async ({ company }) => {
  const manager = await company.hire('management');

  await expect(manager.call(createLogin, { ...newEditor(), role: 'client' })).rejects.toHaveProperty(
    'fields.clientId',
  );
});

test('a repeated request creates one login', async ({ company }) => {
  const manager = await company.hire('management');
  const request = newEditor();

  await Promise.all([manager.call(createLogin, request), manager.call(createLogin, request)]);

  expect((await manager.call(listLogins, { search: 'sara' })).items).toHaveLength(1);
});

test('a username is taken whatever its letter case', async ({ company }) => {
  const manager = await company.hire('management', { username: 'sara' });

  await expect(manager.call(createLogin, { ...newEditor(), username: 'SARA' })).rejects.toMatchObject({
    code: 'username_taken',
  });
});

test('deactivation takes effect at once', async ({ company }) => {
  const manager = await company.hire('management');
  const editor = await company.hire('editor');

  await manager.call(setLoginActive, { userId: editor.id, active: false });

  await expect(editor.call(getProfile)).rejects.toMatchObject({ code: 'unauthenticated' });
});

test('bringing a person back does not revive their old sign-ins', async ({ company }) => {
  const manager = await company.hire('management');
  const editor = await company.hire('editor');
  await manager.call(setLoginActive, { userId: editor.id, active: false });

  await manager.call(setLoginActive, { userId: editor.id, active: true });

  await expect(editor.call(getProfile)).rejects.toMatchObject({ code: 'unauthenticated' });
});

test("a reset ends the person's sign-ins", async ({ company }) => {
  const manager = await company.hire('management');
  const editor = await company.hire('editor');

  await manager.call(resetPassword, { userId: editor.id });

  await expect(editor.call(getProfile)).rejects.toMatchObject({ code: 'unauthenticated' });
});

test('the last manager cannot be deactivated', async ({ company }) => {
  const manager = await company.hire('management');

  await expect(manager.call(setLoginActive, { userId: manager.id, active: false })).rejects.toMatchObject({
    code: 'last_manager',
  });
});

test('the last manager cannot be given another role', async ({ company }) => {
  const manager = await company.hire('management');

  await expect(manager.call(updateLogin, { ...newEditor(), userId: manager.id })).rejects.toMatchObject({
    code: 'last_manager',
  });
});

test('of two managers who deactivate each other at once, one stays', async ({ company }) => {
  const layla = await company.hire('management');
  const omar = await company.hire('management');

  const outcomes = await Promise.allSettled([
    layla.call(setLoginActive, { userId: omar.id, active: false }),
    omar.call(setLoginActive, { userId: layla.id, active: false }),
  ]);

  expect(outcomes.map((outcome) => outcome.status).sort()).toEqual(['fulfilled', 'rejected']);
});

test("a client's login cannot be turned into staff", async ({ company }) => {
  const manager = await company.hire('management');
  const { login } = await addClient(company);

  await expect(manager.call(updateLogin, { ...newEditor(), userId: login.id })).rejects.toMatchObject({
    code: 'account_type_fixed',
  });
});

test('the directory holds only the names and roles of active staff', async ({ company }) => {
  const guard = await company.hire('guard', { name: 'Abbas' });
  await company.hire('editor', { active: false });
  await addClient(company);

  expect((await guard.call(listStaff)).items).toEqual([{ id: guard.id, name: 'Abbas', role: 'guard' }]);
});
