import type { Logger } from 'pino';
import type { Clock, Runtime } from '../context.ts';
import { connect } from '../database/connect.ts';
import { migrate } from '../database/migrate.ts';
import { features } from '../features/index.ts';
import type { Job } from '../jobs/job.ts';
import { createQueues, openQueue } from '../jobs/queue.ts';
import type { Services } from '../services/services.ts';

export const allJobs: Job[] = features.flatMap((feature) => feature.jobs ?? []);

const systemClock: Clock = { now: () => new Date().toISOString() };

interface RuntimeOptions {
  databaseUrl: string;
  secretKey: string;
  services: Services;
  log: Logger;
}

/** Connects to the database and brings its tables and job queues up to date. */
export async function openRuntime({ databaseUrl, ...given }: RuntimeOptions): Promise<Runtime> {
  const db = connect(databaseUrl, given.log);
  await migrate(db);

  const queue = await openQueue(databaseUrl, given.log);
  await createQueues(queue, allJobs);

  return { ...given, db, queue, clock: systemClock };
}

export async function closeRuntime({ queue, db }: Runtime): Promise<void> {
  await queue.stop();
  await db.destroy();
}
