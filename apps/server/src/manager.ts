import { randomUUID } from 'node:crypto';
import { createLogin } from '@studio/domain/people/endpoints';
import { inTransaction, systemContext } from './context.ts';
import { appointManager } from './features/people/appointManager.ts';
import { createLog } from './startup/createLog.ts';
import { closeRuntime, openRuntime } from './startup/openRuntime.ts';
import { realServices } from './startup/realServices.ts';
import { requirePostgres } from './startup/requirePostgres.ts';
import { readSettings } from './startup/settings.ts';
import { runCommand, StartupProblem } from './startup/StartupProblem.ts';

const USAGE = 'Give a username without spaces, then the full name: npm run manager -- layla "Layla Hassan"';

await runCommand(async () => {
  const [username, name = username] = process.argv.slice(2);
  const manager = createLogin.input.safeParse({ id: randomUUID(), username, name, role: 'management' });
  if (!manager.success) throw new StartupProblem(USAGE);

  const settings = readSettings(process.env);
  await requirePostgres(settings.DATABASE_URL);
  const runtime = await openRuntime({
    databaseUrl: settings.DATABASE_URL,
    secretKey: settings.SECRET_KEY,
    services: await realServices(settings),
    log: createLog('error'),
  });

  const issued = await inTransaction(await systemContext(runtime), (context) =>
    appointManager(context, manager.data),
  );
  await closeRuntime(runtime);

  console.log(`Username: ${issued.username}`);
  console.log(`One-use password: ${issued.password}`);
  console.log('Sign in as staff within 3 days. The app then asks for a password of your own.');
});
