import type { Runtime } from '../context.ts';
import { createLog } from './createLog.ts';
import { openRuntime } from './openRuntime.ts';
import { realServices } from './realServices.ts';
import { requirePostgres } from './requirePostgres.ts';
import type { Settings } from './settings.ts';

export async function openProductionRuntime(settings: Settings): Promise<Runtime> {
  await requirePostgres(settings.DATABASE_URL);

  return openRuntime({
    databaseUrl: settings.DATABASE_URL,
    secretKey: settings.SECRET_KEY,
    services: await realServices(settings),
    log: createLog(settings.LOG_LEVEL),
  });
}
