import { MemoryLocker, type Locker } from '@tus/server';
import pg from 'pg';
import type { Logger } from 'pino';

const CHUNKS_AT_ONCE = 20;
const LOCK_TIMEOUT_MS = 90_000;

/**
 * Tus's own lock knows only this process, so a request that had stalled in another could wake and write over
 * newer bytes. This adds a PostgreSQL lock, on connections of its own since a chunk can take minutes.
 */
export function openUploadLocker(databaseUrl: string, log: Logger): Locker & { close(): Promise<void> } {
  const inProcess = new MemoryLocker();
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: CHUNKS_AT_ONCE,
    lock_timeout: LOCK_TIMEOUT_MS,
  });

  const logLoss = (error: Error): void => log.warn({ err: error }, 'upload lock connection lost');
  pool.on('error', logLoss);
  pool.on('connect', (client) => client.on('error', logLoss));

  return {
    close: () => pool.end(),

    newLock(uploadId) {
      let held = new AsyncDisposableStack();

      return {
        async lock(signal, askToRelease) {
          await using taken = new AsyncDisposableStack();

          const local = inProcess.newLock(uploadId);
          await local.lock(signal, askToRelease);
          taken.defer(() => local.unlock());

          const client = await pool.connect();
          taken.defer(() => client.release());

          // The lock ends with its connection, so the chunk must end too.
          client.on('error', askToRelease);
          taken.defer(() => void client.off('error', askToRelease));

          await client.query('select pg_advisory_lock(hashtextextended($1, 0))', [uploadId]);
          taken.defer(async () => void (await client.query('select pg_advisory_unlock_all()')));

          held = taken.move();
        },

        unlock: () => held.disposeAsync(),
      };
    },
  };
}
