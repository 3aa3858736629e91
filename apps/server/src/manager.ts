import { randomUUID } from 'node:crypto';
import { createLogin } from '@studio/domain/people/endpoints';
import { inTransaction, systemContext } from './context.ts';
import { appointManager } from './features/people/appointManager.ts';
import { openProductionRuntime } from './startup/openProductionRuntime.ts';
import { closeRuntime } from './startup/openRuntime.ts';
import { readSettings } from './startup/settings.ts';
import { runCommand, StartupProblem } from './startup/StartupProblem.ts';

const USAGE = 'Give a username without spaces, then the full name: npm run manager -- layla "Layla Hassan"';

await runCommand(async () => {
  const [username, name = username] = process.argv.slice(2);
  const manager = createLogin.input.safeParse({ id: randomUUID(), username, name, role: 'management' });
  if (!manager.success) throw new StartupProblem(USAGE);

  const runtime = await openProductionRuntime({ ...readSettings(process.env), LOG_LEVEL: 'error' });

  const issued = await inTransaction(await systemContext(runtime), (context) =>
    appointManager(context, manager.data),
  );
  await closeRuntime(runtime);

  console.log(`Username: ${issued.username}`);
  console.log(`One-use password: ${issued.password}`);
  console.log('Sign in as staff within 3 days. The app then asks for a password of your own.');
});
