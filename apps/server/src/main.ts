import { createServer } from './createServer.ts';
import { openProductionRuntime } from './startup/openProductionRuntime.ts';
import { requireFfmpeg } from './startup/requireFfmpeg.ts';
import { serve } from './startup/serve.ts';
import { readSettings } from './startup/settings.ts';
import { runCommand } from './startup/StartupProblem.ts';

await runCommand(async () => {
  const settings = readSettings(process.env);
  await requireFfmpeg();
  const runtime = await openProductionRuntime(settings);

  const app = await createServer(runtime, {
    databaseUrl: settings.DATABASE_URL,
    trustedProxies: settings.TRUSTED_PROXIES,
  });
  await serve(app, runtime, { host: settings.HOST, port: settings.PORT, runsJobs: settings.RUN_JOBS });
});
