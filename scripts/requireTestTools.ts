import { findChromium } from '@studio/dev-server/chromium';
import { localDatabaseUrl, requireDatabaseServer } from '@studio/dev-server/databases';
import { requireFfmpeg } from '@studio/server/startup/requireFfmpeg';
import { runCommand } from '@studio/server/startup/StartupProblem';

await runCommand(async () => {
  await requireDatabaseServer(localDatabaseUrl());
  await requireFfmpeg();
  findChromium();
});
