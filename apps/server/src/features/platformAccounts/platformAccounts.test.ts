import { randomUUID } from 'node:crypto';
import * as endpoints from '@studio/domain/platformAccounts/endpoints';
import { expect } from 'vitest';
import { addClient } from '../../../test/builders/clients.ts';
import { addEpisode } from '../../../test/builders/episodes.ts';
import { test } from '../../../test/companyTest.ts';
import type { Company, Person } from '../../../test/startCompany.ts';
import { unsealPassword } from './sealing.ts';

const password = ' هيل cardamom ';
const ACCOUNT = { platform: 'instagram', handle: '@dijla.cafe' } as const;

async function withAccount(company: Company) {
  const { client, ...team } = await addEpisode(company);
  const { id: clientId, login: owner } = client;
  const { id: accountId } = await owner.call(endpoints.addPlatformAccount, {
    id: randomUUID(),
    clientId,
    ...ACCOUNT,
    password,
  });
  const reveal = (person: Person) =>
    person.call(endpoints.takePlatformPassword, { accountId, use: 'reveal' });
  return { ...team, owner, clientId, accountId, reveal };
}

test('the assigned publisher gets the password exactly as it was typed', async ({ company }) => {
  const { publisher, reveal } = await withAccount(company);

  expect(await reveal(publisher)).toEqual({ password });
});

test('the photographer sees the handle', async ({ company }) => {
  const { photographer, clientId, accountId } = await withAccount(company);

  expect(await photographer.call(endpoints.listPlatformAccounts, { clientId })).toEqual([
    { id: accountId, platform: 'instagram', handle: 'dijla.cafe', hasPassword: true },
  ]);
});

test('the photographer cannot reveal the password', async ({ company }) => {
  const { photographer, reveal } = await withAccount(company);

  await expect(reveal(photographer)).rejects.toMatchObject({ code: 'forbidden' });
});

test('another client and their publisher reach neither handles nor passwords', async ({ company }) => {
  const { clientId, reveal } = await withAccount(company);
  const { client, publisher } = await addEpisode(company);

  for (const outsider of [client.login, publisher]) {
    await expect(outsider.call(endpoints.listPlatformAccounts, { clientId })).rejects.toMatchObject({
      code: 'not_found',
    });
    await expect(reveal(outsider)).rejects.toMatchObject({ code: 'not_found' });
  }
});

test.for([endpoints.changePlatformAccount, endpoints.removePlatformAccount])(
  'another client cannot $method $path',
  async (endpoint, { company }) => {
    const { accountId } = await withAccount(company);
    const { client } = await addEpisode(company);

    await expect(client.login.call(endpoint, { accountId, ...ACCOUNT })).rejects.toMatchObject({
      code: 'not_found',
    });
  },
);

async function logAfterRevealAndCopy(company: Company) {
  const { owner, publisher, accountId, reveal } = await withAccount(company);
  await reveal(owner);
  await publisher.call(endpoints.takePlatformPassword, { accountId, use: 'copy' });

  return {
    owner,
    publisher,
    log: await company.db.selectFrom('auditLog').selectAll().orderBy('id').execute(),
  };
}

test('each use of a password is logged', async ({ company }) => {
  const { owner, publisher, log } = await logAfterRevealAndCopy(company);

  expect(log.slice(1)).toMatchObject([
    { action: 'platform_password_revealed', actorId: owner.id },
    { action: 'platform_password_copied', actorId: publisher.id },
  ]);
});

test('the audit log never holds the password', async ({ company }) => {
  const { log } = await logAfterRevealAndCopy(company);

  expect(JSON.stringify(log)).not.toContain('cardamom');
});

test('the database alone does not give the password', async ({ company }) => {
  const { accountId } = await withAccount(company);

  const { sealedPassword } = await company.db
    .selectFrom('platformAccounts')
    .selectAll()
    .executeTakeFirstOrThrow();

  expect(sealedPassword.includes('cardamom')).toBe(false);
  expect(() => unsealPassword('another key', accountId, sealedPassword)).toThrow('unable to authenticate');
});

test('changing the handle keeps the password', async ({ company }) => {
  const { owner, accountId, reveal } = await withAccount(company);

  await owner.call(endpoints.changePlatformAccount, { accountId, ...ACCOUNT, handle: 'dijla' });

  expect(await reveal(owner)).toEqual({ password });
});

test('a saved password can be erased', async ({ company }) => {
  const { owner, accountId, reveal } = await withAccount(company);

  await owner.call(endpoints.changePlatformAccount, { accountId, ...ACCOUNT, password: null });

  await expect(reveal(owner)).rejects.toMatchObject({ code: 'no_platform_password' });
});

test('marketing no longer reaches the handles of a client in the trash', async ({ company }) => {
  const marketing = await company.hire('marketing');
  const { id: clientId } = await addClient(company, { deletedAt: company.clock.now() });

  await expect(marketing.call(endpoints.listPlatformAccounts, { clientId })).rejects.toMatchObject({
    code: 'not_found',
  });
});
