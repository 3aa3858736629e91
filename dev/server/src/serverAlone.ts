import { runCommand } from '@studio/server/startup/StartupProblem';
import { startDevServer } from './startDevServer.ts';

await runCommand(async () => {
  await startDevServer('127.0.0.1');
});
