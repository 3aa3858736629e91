import path from 'node:path';
import { parseArgs } from 'node:util';
import { runCommand } from '@studio/server/startup/StartupProblem';
import { concurrently } from 'concurrently';
import { startDevServer } from './startDevServer.ts';

const DEV_FOLDER = path.join(import.meta.dirname, '../..');

await runCommand(async () => {
  const { lan } = parseArgs({ options: { lan: { type: 'boolean' } } }).values;

  const port = await startDevServer(lan ? '0.0.0.0' : '127.0.0.1');
  const previewPort = port + 1;
  const metroPort = port + 2;
  console.log(`Preview  http://localhost:${previewPort}`);
  console.log(`Metro    http://${lan ? "<this computer's Wi-Fi address>" : 'localhost'}:${metroPort}\n`);

  const env = { EXPO_PUBLIC_SERVER_PORT: String(port) };
  const { result } = concurrently(
    [
      {
        name: 'preview',
        env,
        cwd: path.join(DEV_FOLDER, 'preview'),
        command: `expo start --localhost --port ${previewPort}`,
      },
      {
        name: 'phone',
        env,
        cwd: path.join(DEV_FOLDER, 'phone'),
        command: `expo start --dev-client ${lan ? '--lan' : '--localhost'} --port ${metroPort}`,
      },
    ],
    { killOthersOn: ['failure', 'success'] },
  );

  // The server does not outlive its bundlers.
  const [outcome] = await Promise.allSettled([result]);
  if (outcome.status === 'rejected') process.exitCode = 1;
  process.kill(process.pid, 'SIGTERM');
});
