import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import { createDatabase } from '@studio/dev-server/databases';
import { signIn } from '@studio/domain/auth/endpoints';
import { expect, onTestFinished, test } from 'vitest';
import { callerAt } from '../test/caller.ts';
import { throwawayDatabaseUrl } from '../test/templateDatabase.ts';

const MAIN = path.join(import.meta.dirname, 'main.ts');
const MANAGER = path.join(import.meta.dirname, 'manager.ts');

async function productionSettings() {
  const DATABASE_URL = throwawayDatabaseUrl();
  await createDatabase(DATABASE_URL);

  const MEDIA_DIR = await mkdtemp(path.join(tmpdir(), 'studio-test-'));
  onTestFinished(() => rm(MEDIA_DIR, { recursive: true }));

  return { PATH: process.env.PATH, DATABASE_URL, MEDIA_DIR, SECRET_KEY: crypto.randomUUID(), PORT: '0' };
}

function run(env: NodeJS.ProcessEnv, ...command: string[]) {
  return promisify(execFile)(process.execPath, command, { env });
}

async function start(env: NodeJS.ProcessEnv) {
  const server = spawn(process.execPath, [MAIN], { env, stdio: ['ignore', 'pipe', 'inherit'] });
  onTestFinished(() => void server.kill('SIGKILL'));

  const log: Record<string, string>[] = [];
  createInterface(server.stdout).on('line', (line) => log.push(JSON.parse(line)));

  const address = () => log.find((entry) => entry.msg === 'listening')?.address;
  await expect.poll(address, { timeout: 50_000 }).toBeDefined();
  return { server, log, url: address() };
}

async function appointLayla(env: NodeJS.ProcessEnv) {
  const { stdout } = await run(env, MANAGER, 'layla', 'Layla Hassan');
  return { username: 'layla', password: /password: (\S+)/.exec(stdout)[1], accountType: 'staff' as const };
}

test('on an empty database the server starts healthy', async () => {
  const { url } = await start(await productionSettings());

  expect(await (await fetch(`${url}/health`)).json()).toEqual({ status: 'ok' });
});

test('the manager command, run again, lets a locked-out manager back in', async () => {
  const settings = await productionSettings();
  await appointLayla(settings);

  const credentials = await appointLayla(settings);

  const { user } = await callerAt((await start(settings)).url).call(signIn, credentials);
  expect(user).toMatchObject({ name: 'Layla Hassan', role: 'management' });
});

test("the log names a request's route and not the token in its address", async () => {
  const { url, log } = await start(await productionSettings());

  await fetch(`${url}/media/${crypto.randomUUID()}/a-secret-token/full.webp`);

  await expect.poll(() => log.at(-1)?.route).toBe('/media/:mediaId/:token/:fileName');
  expect(JSON.stringify(log)).not.toContain('a-secret-token');
});

test('the server stops cleanly when it is told to', async () => {
  const { server } = await start(await productionSettings());

  server.kill('SIGTERM');

  expect(await once(server, 'exit')).toEqual([0, null]);
});

test.each([
  ['no secret key', { SECRET_KEY: undefined }, /^Set SECRET_KEY to 32 or more random characters.*\.\n$/],
  ['a short secret key', { SECRET_KEY: 'secret' }, /^Set SECRET_KEY to 32 or more random characters.*\.\n$/],
  [
    'a missing database',
    { DATABASE_URL: throwawayDatabaseUrl() },
    /^Cannot use PostgreSQL at .*correct DATABASE_URL\.\n$/,
  ],
  ['no ffmpeg', { PATH: import.meta.dirname }, /^Cannot run ffmpeg: install .*\.\n$/],
  ['half of the mail settings', { MAIL_ADDRESS: 'sales@studio.example' }, /^Set all of MAIL_ADDRESS.*\.\n$/],
  ['half of the PayTabs settings', { PAYTABS_PROFILE_ID: '98765' }, /^Set PAYTABS_.* together\.\n$/],
])('%s gets one sentence that says what to do', async (_fault, change, sentence) => {
  const settings = { ...(await productionSettings()), ...change };

  await expect(run(settings, MAIN)).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching(sentence),
  });
});
