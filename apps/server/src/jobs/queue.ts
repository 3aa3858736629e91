import { PgBoss } from 'pg-boss';
import type { Logger } from 'pino';
import { systemContext, type Runtime } from '../context.ts';
import type { Job } from './job.ts';

const POOL_SIZE = 3;
const DEFAULT_RETRY_LIMIT = 8;
const DEFAULT_TIME_LIMIT_SECONDS = 15 * 60;
const FIRST_RETRY_SECONDS = 5;

// Together these notice a killed worker, and hand its job to another, in about half a minute.
const HEARTBEAT_SECONDS = 10;
const SUPERVISE_SECONDS = 5;

function retryLimitOf(job: Job): number {
  // A scheduled job's next run is its retry.
  return job.retryLimit ?? (job.cron ? 0 : DEFAULT_RETRY_LIMIT);
}

export async function openQueue(databaseUrl: string, log: Logger): Promise<PgBoss> {
  const queue = new PgBoss({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    useListenNotify: true,
    superviseIntervalSeconds: SUPERVISE_SECONDS,
    monitorIntervalSeconds: SUPERVISE_SECONDS,
  });
  queue.on('error', (error) => log.warn({ err: error }, 'job queue error'));
  return queue.start();
}

/** Each job has a queue of its own, so a slow kind never delays another. */
export async function createQueues(queue: PgBoss, jobs: Job[]): Promise<void> {
  for (const job of jobs) {
    const options = {
      notify: true,
      heartbeatSeconds: HEARTBEAT_SECONDS,
      expireInSeconds: job.timeLimitSeconds ?? DEFAULT_TIME_LIMIT_SECONDS,
      retryLimit: retryLimitOf(job),
      retryDelay: FIRST_RETRY_SECONDS,
      retryBackoff: true,
      ...(job.afterLastFailure && { deadLetter: job.afterLastFailure.name }),
    };
    await queue.createQueue(job.name, options);
    // A queue that an earlier release created still has that release's options.
    await queue.updateQueue(job.name, options);
  }
}

export async function startWorkers(runtime: Runtime, jobs: Job[]): Promise<void> {
  const { queue, log } = runtime;

  for (const job of jobs) {
    if (job.cron) await queue.schedule(job.name, job.cron, {});

    await queue.work<object>(
      job.name,
      { localConcurrency: job.concurrency ?? 1, burstWhenBatchFull: true },
      async (batch) => {
        for (const { data, retryCount, signal } of batch) {
          try {
            await job.run(await systemContext(runtime), data, {
              isLast: retryCount >= retryLimitOf(job),
              signal,
            });
          } catch (error) {
            log.error({ err: error, job: job.name, retryCount }, 'job failed');
            throw error;
          }
        }
      },
    );
  }
}
