import { expect } from 'vitest';
import { test } from '../../test/companyTest.ts';
import type { Company } from '../../test/startCompany.ts';
import { inTransaction, systemContext } from '../context.ts';
import { enqueue } from './job.ts';
import { createQueues, startWorkers } from './queue.ts';

async function startRecordingJob({ runtime }: Company) {
  const runs: object[] = [];
  const job = { name: 'record-data', run: async (_context: unknown, data: object) => void runs.push(data) };

  await createQueues(runtime.queue, [job]);
  await startWorkers(runtime, [job]);
  return { job, runs, context: await systemContext(runtime) };
}

test('a job runs only if its transaction commits', async ({ company }) => {
  const { job, runs, context } = await startRecordingJob(company);

  const failedWrite = inTransaction(context, async (changing) => {
    await enqueue(changing, job, { from: 'rolled back' });
    throw new Error('refused');
  });
  await expect(failedWrite).rejects.toThrow('refused');
  await inTransaction(context, (changing) => enqueue(changing, job, { from: 'committed' }));

  await expect.poll(() => runs).toEqual([{ from: 'committed' }]);
});

test('a backlog is worked off without waiting for the next poll between jobs', async ({ company }) => {
  const { job, runs, context } = await startRecordingJob(company);

  await inTransaction(context, async (changing) => {
    for (let number = 0; number < 40; number += 1) await enqueue(changing, job, { number });
  });

  await expect.poll(() => runs).toHaveLength(40);
});
