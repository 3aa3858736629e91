import { sql } from 'kysely';
import { expect, vi } from 'vitest';
import { test } from '../../test/companyTest.ts';
import { countLockWaits } from '../../test/locks.ts';
import { openUploadLocker } from './uploadLocker.ts';

test("a second server process waits for an upload's lock", async ({ company }) => {
  const lockers = [1, 2].map(() => openUploadLocker(company.databaseUrl, company.runtime.log));
  const [first, second] = lockers.map((locker) => locker.newLock('one-upload'));
  const { signal } = new AbortController();

  await first.lock(signal, vi.fn());
  const secondTurn = second.lock(signal, vi.fn());

  await expect.poll(() => countLockWaits(company)).toBe(1);
  await first.unlock();
  await secondTurn;
  await second.unlock();
  await Promise.all(lockers.map((locker) => locker.close()));
});

test("a chunk is told to stop when its lock's connection is cut", async ({ company }) => {
  const locker = openUploadLocker(company.databaseUrl, company.runtime.log);
  const lock = locker.newLock('one-upload');
  const stopChunk = vi.fn();
  await lock.lock(new AbortController().signal, stopChunk);

  await sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and query like 'select pg_advisory_lock%'
  `.execute(company.db);

  await expect.poll(() => stopChunk).toHaveBeenCalled();
  await expect(lock.unlock()).rejects.toThrow();
  await locker.close();
});
