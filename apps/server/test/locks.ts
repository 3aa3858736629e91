import { sql } from 'kysely';
import { expect } from 'vitest';
import type { Tx } from '../src/database/connect.ts';
import type { Company } from './startCompany.ts';

/** How many of the company's database connections are waiting for a lock. */
export async function countLockWaits({ db }: Company) {
  const { rows } = await sql`
    select pid from pg_stat_activity where wait_event_type = 'Lock' and datname = current_database()
  `.execute(db);

  return rows.length;
}

/** Makes the attempt while the change is uncommitted, and commits once the attempt is waiting for its lock. */
export async function attemptDuring(
  company: Company,
  change: (tx: Tx) => Promise<unknown>,
  attempt: () => Promise<unknown>,
) {
  const tx = await company.db.startTransaction().execute();
  await change(tx);

  const attempted = attempt();
  const committed = expect
    .poll(() => countLockWaits(company))
    .toBe(1)
    .finally(() => tx.commit().execute());

  // The attempt may be refused before the commit's own reply has arrived.
  await Promise.allSettled([attempted, committed]);
  await committed;
  return attempted;
}
