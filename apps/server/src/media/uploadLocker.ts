import type { Locker, RequestRelease } from '@tus/server';
import pg from 'pg';
import type { Logger } from 'pino';

const CHUNKS_AT_ONCE = 20;
const LOCK_TIMEOUT_MS = 90_000;

/**
 * A PostgreSQL lock for each upload, on connections of its own since a chunk can take minutes. Tus's own lock knows
 * only one process, and waits in a busy loop that fills the memory within seconds.
 */
export function openUploadLocker(databaseUrl: string, log: Logger): Locker & { close(): Promise<void> } {
  const newestRequests = new Map<string, { askToRelease: RequestRelease }>();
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
        async lock(_signal, askToRelease) {
          await using taken = new AsyncDisposableStack();

          // A phone sends one request at a time, so it has given up on any earlier one.
          void newestRequests.get(uploadId)?.askToRelease();

          const request = { askToRelease };
          newestRequests.set(uploadId, request);
          taken.defer(() => {
            if (newestRequests.get(uploadId) === request) newestRequests.delete(uploadId);
          });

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
