import { execFile, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import { createDatabase } from '@studio/dev-server/databases';
import { signIn } from '@studio/domain/auth/endpoints';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { callerAt } from '../test/caller.ts';
import { throwawayDatabaseUrl } from '../test/templateDatabase.ts';
import { connect } from './database/connect.ts';
import { createLog } from './startup/createLog.ts';

const MAIN = path.join(import.meta.dirname, 'main.ts');
const WORKER = path.join(import.meta.dirname, 'worker.ts');
const MANAGER = path.join(import.meta.dirname, 'manager.ts');
// Each test starts Node afresh, and with this only the first has to compile the server.
const NODE_COMPILE_CACHE = path.join(tmpdir(), 'node-compile-cache');

async function productionSettings() {
  const DATABASE_URL = throwawayDatabaseUrl();
  await createDatabase(DATABASE_URL);

  const MEDIA_DIR = await mkdtemp(path.join(tmpdir(), 'studio-test-'));
  onTestFinished(() => rm(MEDIA_DIR, { recursive: true }));

  return {
    PATH: process.env.PATH,
    NODE_COMPILE_CACHE,
    DATABASE_URL,
    MEDIA_DIR,
    SECRET_KEY: randomUUID(),
    PORT: '0',
  };
}

function run(env: NodeJS.ProcessEnv, ...command: string[]) {
  return promisify(execFile)(process.execPath, command, { env });
}

async function start(env: NodeJS.ProcessEnv, script = MAIN) {
  const server = spawn(process.execPath, [script], { env, stdio: ['ignore', 'pipe', 'inherit'] });
  onTestFinished(() => void server.kill('SIGKILL'));

  const log: Record<string, string>[] = [];
  createInterface(server.stdout).on('line', (line) => log.push(JSON.parse(line)));

  const greeting = () => log.find((entry) => ['listening', 'working'].includes(entry.msg));
  await expect.poll(greeting, { timeout: 50_000 }).toBeDefined();
  return { server, log, url: greeting().address };
}

async function appointLayla(env: NodeJS.ProcessEnv) {
  const { stdout } = await run(env, MANAGER, 'layla', 'Layla Hassan');
  return { username: 'layla', password: /password: (\S+)/.exec(stdout)[1], accountType: 'staff' as const };
}

async function scheduledJobsIn(databaseUrl: string) {
  await using db = connect(databaseUrl, createLog('error'));
  const { rows } = await sql<{ name: string }>`select name from pgboss.schedule`.execute(db);
  return rows.map((row) => row.name);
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

  await fetch(`${url}/media/${randomUUID()}/a-secret-token/full.webp`);

  await expect.poll(() => log.map((entry) => entry.route)).toContain('/media/:mediaId/:token/:fileName');
  expect(JSON.stringify(log)).not.toContain('a-secret-token');
});

test('the server stops cleanly when it is told to', async () => {
  const { server } = await start(await productionSettings());

  server.kill('SIGTERM');

  expect(await once(server, 'exit')).toEqual([0, null]);
});

test('a server that is told to run no jobs leaves them to a worker', async () => {
  const settings = { ...(await productionSettings()), RUN_JOBS: 'false' };

  await start(settings);
  expect(await scheduledJobsIn(settings.DATABASE_URL)).toEqual([]);

  await start(settings, WORKER);
  expect(await scheduledJobsIn(settings.DATABASE_URL)).toContain('clear-abandoned-uploads');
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
  ['no place for files', { MEDIA_DIR: undefined }, /^Set either MEDIA_DIR, or all of S3_URL.*\.\n$/],
  ['two places for files', { S3_BUCKET: 'studio' }, /^Set either MEDIA_DIR, or all of S3_URL.*\.\n$/],
  ['half of the mail settings', { MAIL_ADDRESS: 'sales@studio.example' }, /^Set all of MAIL_ADDRESS.*\.\n$/],
  ['half of the PayTabs settings', { PAYTABS_PROFILE_ID: '98765' }, /^Set PAYTABS_.* together\.\n$/],
])('%s gets one sentence that says what to do', async (_fault, change, sentence) => {
  const settings = { ...(await productionSettings()), ...change };

  await expect(run(settings, MAIN)).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching(sentence),
  });
});
