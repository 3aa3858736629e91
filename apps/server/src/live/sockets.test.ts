import { randomUUID } from 'node:crypto';
import { CLOSE_UNAUTHENTICATED } from '@studio/domain/api/live';
import { finishPreparation } from '@studio/domain/episodes/steps';
import { setLoginActive } from '@studio/domain/people/endpoints';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { addClient } from '../../test/builders/clients.ts';
import { addEpisode } from '../../test/builders/episodes.ts';
import { test } from '../../test/companyTest.ts';
import { openSocket } from '../../test/liveSocket.ts';
import { countLockWaits } from '../../test/locks.ts';
import { announce, disconnect } from './announce.ts';

const CLOSE_TRY_AGAIN = 1013;

// Events arrive in order, so whatever has not come before this one never will.
const LAST_EVENT = { topic: 'company' } as const;
const NOTHING_ELSE = [{ type: 'ready' }, { type: 'changed', ...LAST_EVENT }];

test("a client's phone hears that its episode changed", async ({ company }) => {
  const { episodeId, client, preparer } = await addEpisode(company);
  const socket = await openSocket(company, client.login);

  await preparer.call(finishPreparation, { episodeId });

  await expect
    .poll(() => socket.messages)
    .toContainEqual({ type: 'changed', topic: 'episodes', about: { episodeId } });
});

test("another client's phone hears nothing of it", async ({ company }) => {
  const { episodeId, preparer } = await addEpisode(company);
  const otherClient = await addClient(company);
  const socket = await openSocket(company, otherClient.login);

  await preparer.call(finishPreparation, { episodeId });
  await announce(company.db, LAST_EVENT, { roles: ['client'] });

  await expect.poll(() => socket.messages).toEqual(NOTHING_ELSE);
});

test('a write that rolls back announces nothing', async ({ company }) => {
  const socket = await openSocket(company, await company.hire('guard'));

  const transaction = await company.db.startTransaction().execute();
  await announce(transaction, { topic: 'people' }, { roles: ['guard'] });
  await transaction.rollback().execute();
  await announce(company.db, LAST_EVENT, { roles: ['guard'] });

  await expect.poll(() => socket.messages).toEqual(NOTHING_ELSE);
});

test('an audience of a thousand people is reached to its end', async ({ company }) => {
  const guard = await company.hire('guard');
  const socket = await openSocket(company, guard);
  const others = Array.from({ length: 999 }, () => randomUUID());

  await announce(company.db, LAST_EVENT, { userIds: [...others, guard.id] });

  await expect.poll(() => socket.messages).toEqual(NOTHING_ELSE);
});

test('a socket with an unknown token is closed', async ({ company }) => {
  const socket = await openSocket(company, { accessToken: 'unknown' });

  expect(socket.closeCode).toBe(CLOSE_UNAUTHENTICATED);
});

test("deactivation closes the person's socket", async ({ company }) => {
  const manager = await company.hire('management');
  const guard = await company.hire('guard');
  const socket = await openSocket(company, guard);

  await manager.call(setLoginActive, { userId: guard.id, active: false });

  await expect.poll(() => socket.closeCode).toBe(CLOSE_UNAUTHENTICATED);
});

test('a socket whose token is being checked does not slip past a disconnection', async ({ company }) => {
  const guard = await company.hire('guard');
  const admitted = await openSocket(company, guard);

  const { arriving } = await company.db.transaction().execute(async (delaying) => {
    await sql`lock table tokens`.execute(delaying);
    const arriving = openSocket(company, guard);
    await expect.poll(() => countLockWaits(company)).toBe(1);

    await disconnect(company.db, guard.id);
    await expect.poll(() => admitted.closeCode).toBe(CLOSE_UNAUTHENTICATED);
    return { arriving };
  });

  expect((await arriving).closeCode).toBe(CLOSE_TRY_AGAIN);
});

const cutListeningConnection = sql`
  select pg_terminate_backend(pid, 5000) from pg_stat_activity
  where application_name = 'studio-live' and datname = current_database()
`;

test('losing the listening connection closes the sockets', async ({ company }) => {
  const socket = await openSocket(company, await company.hire('guard'));

  await cutListeningConnection.execute(company.db);

  await expect.poll(() => socket.closeCode).toBe(CLOSE_TRY_AGAIN);
});

test('sockets are admitted again once the server is listening again', async ({ company }) => {
  const guard = await company.hire('guard');

  await cutListeningConnection.execute(company.db);

  await expect.poll(async () => (await openSocket(company, guard)).messages).toEqual([{ type: 'ready' }]);
});
