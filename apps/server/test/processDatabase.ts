import { createDatabase } from '@studio/dev-server/databases';
import { sql } from 'kysely';
import { connect, type Database } from '../src/database/connect.ts';
import { createLog } from '../src/startup/createLog.ts';
import { throwawayDatabaseUrl } from './templateDatabase.ts';

let db: Database | undefined;

/**
 * This test process's own database, as it was just after migrating. Its connections stay open from test to
 * test, since warming new ones costs PostgreSQL more than most tests do.
 */
export async function emptiedDatabase() {
  const databaseUrl = throwawayDatabaseUrl(String(process.pid));

  if (!db) {
    await createDatabase(databaseUrl, process.env.TEST_TEMPLATE);
    db = connect(databaseUrl, createLog('error'));
  }
  await sql`call start_afresh()`.execute(db);
  return { db, databaseUrl };
}

export async function closeDatabase() {
  await db?.destroy();
  db = undefined;
}
