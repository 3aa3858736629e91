import { sql } from 'kysely';
import type { Company } from './startCompany.ts';

/** How many of the company's database connections are waiting for a lock. */
export async function countLockWaits({ db }: Company) {
  const { rows } = await sql`
    select pid from pg_stat_activity where wait_event_type = 'Lock' and datname = current_database()
  `.execute(db);

  return rows.length;
}
