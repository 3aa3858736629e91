import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import cors from '@fastify/cors';
import { createServer } from '@studio/server/createServer';
import { openDiskMediaStore } from '@studio/server/services/diskMediaStore';
import { createLog } from '@studio/server/startup/createLog';
import { openRuntime } from '@studio/server/startup/openRuntime';
import { requireFfmpeg } from '@studio/server/startup/requireFfmpeg';
import { serve } from '@studio/server/startup/serve';
import { parseSettings, portSetting } from '@studio/server/startup/settings';
import { z } from 'zod';
import { cardPagesUrl, serveCardPages } from './cardPages.ts';
import { createDatabase, localDatabaseUrl, requireDatabaseServer } from './databases.ts';
import { describeDemoSignIns } from './demo/people.ts';
import { seedDemoCompany } from './demo/seedDemoCompany.ts';
import { fakeMessageChannel } from './fakeMessageChannel.ts';
import { fakePaymentGateway } from './fakePaymentGateway.ts';
import { localPushSender, serveLocalPushes } from './localPush.ts';
import { simulateInboundMail } from './simulateInboundMail.ts';

const DATA_FOLDER = path.join(import.meta.dirname, '../../../.data');

const devSettings = z.object({
  PORT: portSetting,
  MEDIA_DIR: z.string().default(path.join(DATA_FOLDER, 'media')),
});

/** Made once for this checkout, and kept with its uploaded files. */
async function devSecretKey(): Promise<string> {
  const file = path.join(DATA_FOLDER, 'secret-key');

  await mkdir(DATA_FOLDER, { recursive: true });
  if (!existsSync(file)) await writeFile(file, randomBytes(32).toString('hex'), { mode: 0o600 });
  return readFile(file, 'utf8');
}

/** Starts the real server and its jobs with stand-ins for the outside services, and gives its port. */
export async function startDevServer(host: string): Promise<number> {
  const { PORT: port, MEDIA_DIR: mediaFolder } = parseSettings(devSettings, process.env);
  const databaseUrl = localDatabaseUrl();

  await requireDatabaseServer(databaseUrl);
  await requireFfmpeg();
  await createDatabase(databaseUrl);

  const media = await openDiskMediaStore(mediaFolder);
  const paymentGateway = fakePaymentGateway(cardPagesUrl(host, port));
  const messageChannel = fakeMessageChannel(({ to, subject }) => console.log(`Email to ${to}: ${subject}`));
  const runtime = await openRuntime({
    databaseUrl,
    services: { media, push: localPushSender, messageChannel, paymentGateway },
    secretKey: await devSecretKey(),
    log: createLog('warn'),
  });
  await seedDemoCompany(runtime);

  const app = await createServer(runtime, { databaseUrl });
  // A phone needs no CORS. The preview, which is a page on another port, does.
  await app.register(cors, { origin: true, methods: '*', maxAge: 3600 });
  serveLocalPushes(app);
  serveCardPages(app, paymentGateway);
  simulateInboundMail(app, runtime, messageChannel);
  await serve(app, runtime, { host, port });

  console.log(`\n${describeDemoSignIns()}\n`);
  console.log(`Server   http://127.0.0.1:${port}`);
  return port;
}
