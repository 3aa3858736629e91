import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { defineRefusals } from '../../../http/refusals.ts';
import { FILE_FAULTS } from './faults.ts';
import type { PriceTable } from './readTable.ts';
import type { Outcome } from './thread.ts';

const MEMORY_LIMIT_MB = 256;
const TIME_LIMIT_MS = 20_000;
const LIMIT_REACHED: unknown[] = ['ERR_WORKER_OUT_OF_MEMORY', 'ABORT_ERR'];

const refusal = defineRefusals(FILE_FAULTS);

async function readInThread(bytes: Uint8Array): Promise<Outcome> {
  const worker = new Worker(new URL('./thread.ts', import.meta.url), {
    workerData: bytes,
    resourceLimits: { maxOldGenerationSizeMb: MEMORY_LIMIT_MB },
  });

  try {
    const [outcome] = await once(worker, 'message', { signal: AbortSignal.timeout(TIME_LIMIT_MS) });
    return outcome;
  } catch (error) {
    const hasReachedLimit = error instanceof Error && 'code' in error && LIMIT_REACHED.includes(error.code);
    if (hasReachedLimit) return { fault: { code: 'sheet_too_large' } };
    throw error;
  } finally {
    // Running out of memory while it is being stopped would otherwise end the whole process.
    await worker.on('error', () => {}).terminate();
  }
}

let lastInLine: Promise<unknown> = Promise.resolve();

/**
 * A sheet of a few hundred bytes can ask for gigabytes. Files are therefore read one at a time, in a thread
 * with limits of its own, while the server goes on answering.
 */
export async function readPriceFile(bytes: Uint8Array): Promise<PriceTable> {
  const reading = lastInLine.then(() => readInThread(bytes));
  lastInLine = Promise.allSettled([reading]).then(() => undefined);

  const outcome = await reading;
  if ('fault' in outcome) throw refusal(outcome.fault.code, outcome.fault.values);
  return outcome.table;
}
