import { spawn } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { findChromium } from '@studio/dev-server/chromium';
import { throwawayDatabaseUrl } from '@studio/server/test/templateDatabase';
import { chromium } from 'playwright-core';
import { expect, onTestFinished, test } from 'vitest';

const FIRST_BUNDLE_MS = 240_000;

async function runDev() {
  // Below the range from which the system hands ports to the other tests.
  const port = randomInt(20_000, 25_000);
  const MEDIA_DIR = await mkdtemp(path.join(tmpdir(), 'studio-test-'));
  const env = {
    ...process.env,
    NODE_ENV: 'development',
    PORT: String(port),
    DATABASE_URL: throwawayDatabaseUrl(),
    MEDIA_DIR,
  };

  const dev = spawn('npm', ['run', 'dev'], { env, detached: true, stdio: ['ignore', 'ignore', 'inherit'] });
  onTestFinished(async () => {
    process.kill(-dev.pid, 'SIGKILL');
    await once(dev, 'exit');
    await rm(MEDIA_DIR, { recursive: true, maxRetries: 3 });
  });

  const previewUrl = `http://localhost:${port + 1}`;
  await expect
    .poll(async () => (await fetch(previewUrl)).ok, { timeout: FIRST_BUNDLE_MS, interval: 500 })
    .toBe(true);
  return previewUrl;
}

test('the preview opens and signs the demo client in', { timeout: 2 * FIRST_BUNDLE_MS }, async () => {
  const previewUrl = await runDev();
  const browser = await chromium.launch({ executablePath: findChromium() });
  onTestFinished(() => browser.close());
  const page = await browser.newPage({ viewport: { width: 390, height: 844 }, locale: 'en' });

  await page.goto(previewUrl, { timeout: FIRST_BUNDLE_MS });
  await page.getByRole('radio', { name: 'Client' }).click();
  await page.getByLabel('Username').fill('client');
  await page.getByLabel('Password', { exact: true }).fill('studio-demo');
  await page.getByRole('button', { name: 'Sign in' }).click();

  await expect.poll(() => page.getByText('The winter menu').count()).toBeGreaterThan(0);
});
