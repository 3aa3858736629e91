import { sql } from 'kysely';
import { expect, vi } from 'vitest';
import { beginUpload } from '../../test/builders/uploads.ts';
import { test } from '../../test/companyTest.ts';
import { countLockWaits } from '../../test/locks.ts';
import type { Company } from '../../test/startCompany.ts';
import { openUploadLocker } from './uploadLocker.ts';

/** While another server holds an upload's lock, a chunk and then its retry wait for it in PostgreSQL. */
async function retryWhileLockedElsewhere(company: Company) {
  const upload = await beginUpload(company);
  const otherServer = openUploadLocker(company.databaseUrl, company.runtime.log);
  const lock = otherServer.newLock(upload.id);
  await lock.lock(new AbortController().signal, vi.fn());

  const chunk = upload.sendAt(0);
  await expect.poll(() => countLockWaits(company)).toBe(1);
  const retry = upload.sendAt(0);
  await expect.poll(() => countLockWaits(company)).toBe(2);

  await lock.unlock();
  await otherServer.close();
  return { chunk: await chunk, retry: await retry };
}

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

test('a retry that had to wait behind its own chunk is stored', async ({ company }) => {
  const { retry } = await retryWhileLockedElsewhere(company);

  expect(retry.headers.get('upload-offset')).toBe('10');
});

test('a chunk that gave way while it waited is told to ask for the offset again', async ({ company }) => {
  const { chunk } = await retryWhileLockedElsewhere(company);

  expect(await chunk.json()).toMatchObject({ code: 'upload_out_of_step' });
});
