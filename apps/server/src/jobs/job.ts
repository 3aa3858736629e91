import { fromKysely } from 'pg-boss';
import type { ChangeContext, Context } from '../context.ts';

export interface Attempt {
  /** Whether a failure now is final. */
  isLast: boolean;
  /** Fires when the worker must give the job up. */
  signal: AbortSignal;
}

/** Work that happens outside a request. It is retried when it throws, and must be safe to run twice. */
export interface Job<Data extends object = object> {
  name: string;
  /** For a job that runs by itself. It finds what is due by the clock, so a missed run loses nothing. */
  cron?: string;
  /** How many run at once in one process. One unless it is given. */
  concurrency?: number;
  retryLimit?: number;
  timeLimitSeconds?: number;
  /** Is given the data when the last attempt throws or is killed. List it before this job. */
  afterLastFailure?: Job<Data>;
  run(context: Context, data: Data, attempt: Attempt): Promise<void>;
}

export const EVERY_MINUTE = '* * * * *';
export const EVERY_HOUR = '0 * * * *';
export const EVERY_DAY = '0 0 * * *';

/** Queues the job inside the transaction, so that it exists exactly when the change is committed. */
export async function enqueue<Data extends object>(
  { queue, tx }: ChangeContext,
  job: Job<Data>,
  data: Data,
): Promise<void> {
  await queue.send(job.name, data, { db: fromKysely(tx) });
}
