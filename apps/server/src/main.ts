import { createServer } from './createServer.ts';
import { createLog } from './startup/createLog.ts';
import { openRuntime } from './startup/openRuntime.ts';
import { realServices } from './startup/realServices.ts';
import { requireFfmpeg } from './startup/requireFfmpeg.ts';
import { requirePostgres } from './startup/requirePostgres.ts';
import { serve } from './startup/serve.ts';
import { readSettings } from './startup/settings.ts';
import { runCommand } from './startup/StartupProblem.ts';

await runCommand(async () => {
  const settings = readSettings(process.env);
  const databaseUrl = settings.DATABASE_URL;
  await requirePostgres(databaseUrl);
  await requireFfmpeg();

  const runtime = await openRuntime({
    databaseUrl,
    secretKey: settings.SECRET_KEY,
    services: await realServices(settings),
    log: createLog(settings.LOG_LEVEL),
  });

  const app = await createServer(runtime, { databaseUrl, trustedProxies: settings.TRUSTED_PROXIES });
  await serve(app, runtime, { host: settings.HOST, port: settings.PORT });
});
