import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { foldForSearch } from '@studio/domain/language/search';
import { createLogin } from '@studio/domain/people/endpoints';
import type { Role } from '@studio/domain/people/roles';
import { addTime } from '@studio/domain/time/calendar';
import type { Insertable } from 'kysely';
import { fromKysely, PgBoss } from 'pg-boss';
import { inTransaction, systemContext } from '../src/context.ts';
import { createServer } from '../src/createServer.ts';
import type { DB } from '../src/database/tables.ts';
import { hashPassword } from '../src/features/auth/passwords.ts';
import { openSignIn } from '../src/features/auth/signIns.ts';
import { appointManager } from '../src/features/people/appointManager.ts';
import type { Services } from '../src/services/services.ts';
import { createLog } from '../src/startup/createLog.ts';
import { allJobs } from '../src/startup/openRuntime.ts';
import { callerAt } from './caller.ts';
import { emptiedDatabase } from './processDatabase.ts';
import { testServices } from './testServices.ts';

const SUNDAY_10_JANUARY_10_AM = '2027-01-10T07:00:00.000Z';
const PASSWORD = 'a-test-password';
// Test people's tokens are dated here, so that moving the clock does not sign them out.
const FAR_FUTURE = '2099-01-01T00:00:00.000Z';

const passwordHash = hashPassword(PASSWORD);

/** Stands still until a test moves it. */
function createClock() {
  let now = SUNDAY_10_JANUARY_10_AM;

  return {
    now: () => now,
    set(time: string) {
      now = new Date(time).toISOString();
    },
    advance(duration: Parameters<typeof addTime>[1]) {
      now = addTime(now, duration);
    },
  };
}

/** The real server, on an empty database. One company at a time runs in a test process. */
export async function startCompany(otherServices: Partial<Services> = {}) {
  const { db, databaseUrl } = await emptiedDatabase();
  const log = createLog('error');

  const mediaFolder = await mkdtemp(path.join(tmpdir(), 'studio-test-'));
  const services = Object.assign(await testServices(mediaFolder), otherServices);
  const queue = await new PgBoss({
    db: fromKysely(db.withoutPlugins()),
    migrate: false,
    supervise: false,
    schedule: false,
  }).start();
  const clock = createClock();
  const runtime = { db, clock, queue, services, log, secretKey: randomUUID() };

  const app = await createServer(runtime, { databaseUrl, trustedProxies: '127.0.0.1' });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  let hired = 0;

  /** Adds a person who is signed in. A client's login needs `clientId`. */
  async function hire(role: Role, details: Partial<Insertable<DB['users']>> = {}) {
    hired += 1;
    const user = {
      id: randomUUID(),
      role,
      name: `${role} ${hired}`,
      username: `${role}${hired}`,
      ...details,
    };

    await db
      .insertInto('users')
      .values({
        searchText: foldForSearch(user.name),
        passwordHash: await passwordHash,
        language: 'en',
        createdAt: clock.now(),
        ...user,
      })
      .execute();
    const { accessToken } = await openSignIn(db, user.id, 'test', FAR_FUTURE);

    return { ...user, password: PASSWORD, accessToken, ...callerAt(url, accessToken) };
  }

  /** Runs every queued job once, and those that they queue, as each one's last attempt. */
  async function runQueuedJobs() {
    let ranAny = false;

    for (const job of allJobs) {
      for (const { id, data } of await queue.fetch<object>(job.name, { batchSize: 100 })) {
        await job.run(await systemContext(runtime), data, {
          isLast: true,
          signal: new AbortController().signal,
        });
        await queue.complete(job.name, id);
        ranAny = true;
      }
    }
    if (ranAny) await runQueuedJobs();
  }

  /** Runs a scheduled job at the clock's time. */
  async function runJob(name: string) {
    await queue.send(name, {});
    await runQueuedJobs();
  }

  async function runScheduledJobs() {
    for (const job of allJobs) if (job.cron) await queue.send(job.name, {});
    await runQueuedJobs();
  }

  /** What `npm run manager` does. */
  async function appointFirstManager(username: string, name: string) {
    const manager = createLogin.input.parse({ id: randomUUID(), username, name, role: 'management' });
    return inTransaction(await systemContext(runtime), (context) => appointManager(context, manager));
  }

  async function stop() {
    const closing = app.close();
    app.server.closeAllConnections();
    await closing;

    await queue.stop();
    await rm(mediaFolder, { recursive: true });
  }

  return {
    url,
    databaseUrl,
    db,
    clock,
    services,
    runtime,
    stranger: callerAt(url),
    hire,
    runQueuedJobs,
    runJob,
    runScheduledJobs,
    appointFirstManager,
    stop,
  };
}

export type Company = Awaited<ReturnType<typeof startCompany>>;
export type Person = Awaited<ReturnType<Company['hire']>>;
