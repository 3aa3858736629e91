import { randomBytes } from 'node:crypto';
import {
  createDatabase,
  databaseNames,
  dropDatabase,
  localDatabaseUrl,
  siblingDatabaseUrl,
} from '@studio/dev-server/databases';
import { sql } from 'kysely';
import { connect, type Database } from '../src/database/connect.ts';
import { migrate } from '../src/database/migrate.ts';
import { createQueues, openQueue } from '../src/jobs/queue.ts';
import { createLog } from '../src/startup/createLog.ts';
import { allJobs } from '../src/startup/openRuntime.ts';

/** Adds `call start_afresh()`, which brings back the just-migrated rows far faster than a new database would. */
async function addResetProcedure(db: Database) {
  const { rows } = await sql<{ tablename: string }>`
    select tablename from pg_tables
    where schemaname = 'public' and tablename not like 'kysely%' order by tablename::regclass
  `.execute(db);
  const tables = rows.map((row) => row.tablename);

  await sql
    .raw(
      `create schema pristine;
      ${tables.map((table) => `create table pristine.${table} as table ${table};`).join('\n')}
      create procedure start_afresh() language plpgsql as $$ begin
        with ${tables.map((table) => `emptied_${table} as (delete from ${table})`).join(', ')} delete from pgboss.job;
        ${tables.map((table) => `insert into ${table} table pristine.${table};`).join('\n')}
      end $$`,
    )
    .execute(db);
}

/** Migrates one database for the whole run. Each test process then works on a copy of it. */
export async function setup() {
  // No test's data has to outlive a crash, so a commit need not wait for the disk.
  process.env.PGOPTIONS = '-c synchronous_commit=off';
  process.env.TEST_TEMPLATE = `studio_test_${randomBytes(4).toString('hex')}`;
  const databaseUrl = siblingDatabaseUrl(localDatabaseUrl(), process.env.TEST_TEMPLATE);
  const log = createLog('error');

  await createDatabase(databaseUrl);
  const db = connect(databaseUrl, log);
  await migrate(db);

  const queue = await openQueue(databaseUrl, log);
  await createQueues(queue, allJobs);
  await queue.stop();

  await addResetProcedure(db);
  await db.destroy();
}

export async function teardown() {
  const names = await databaseNames(localDatabaseUrl());
  const ours = names.filter((name) => name.startsWith(`${process.env.TEST_TEMPLATE}`));

  await Promise.all(ours.map((name) => dropDatabase(siblingDatabaseUrl(localDatabaseUrl(), name))));
}

/** The address of a database that is dropped when the run ends. */
export function throwawayDatabaseUrl(name: string = randomBytes(4).toString('hex')) {
  return siblingDatabaseUrl(localDatabaseUrl(), `${process.env.TEST_TEMPLATE}_${name}`);
}
