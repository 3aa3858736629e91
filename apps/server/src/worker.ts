import { startWorkers } from './jobs/queue.ts';
import { openProductionRuntime } from './startup/openProductionRuntime.ts';
import { allJobs, closeRuntime } from './startup/openRuntime.ts';
import { requireFfmpeg } from './startup/requireFfmpeg.ts';
import { readSettings } from './startup/settings.ts';
import { runCommand } from './startup/StartupProblem.ts';
import { stopOnSignal } from './startup/stopOnSignal.ts';

await runCommand(async () => {
  const settings = readSettings(process.env);
  await requireFfmpeg();
  const runtime = await openProductionRuntime(settings);

  await startWorkers(runtime, allJobs);
  stopOnSignal(runtime.log, () => closeRuntime(runtime));
  runtime.log.info('working');
});
