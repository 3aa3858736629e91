import { CamelCasePlugin, Kysely, PostgresDialect, type Transaction } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import { preparingPool } from './preparingPool.ts';
import type { DB } from './tables.ts';

export type Database = Kysely<DB>;
export type Tx = Transaction<DB>;

const POOL_SIZE = 10;

// Compiling a query to machine code takes far longer than running any of ours. The default page cost is a
// spinning disk's, and makes PostgreSQL read whole tables to fill one page of a list.
const SESSION_SETTINGS = `set time zone 'UTC'; set datestyle = iso; set jit = off; set random_page_cost = 1.1`;

/** From "2027-01-10 07:00:00.5+00", which is how the session's settings make PostgreSQL write a time. */
function toInstant(text: string): string {
  const milliseconds = text.slice(20, -3).padEnd(3, '0').slice(0, 3);
  return `${text.slice(0, 10)}T${text.slice(11, 19)}.${milliseconds}Z`;
}

// Rows carry the domain's own types: an instant and a day are text, and a count or a sum is a number.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, toInstant);
types.setTypeParser(pg.types.builtins.DATE, String);
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);

export function connect(databaseUrl: string, log: Logger): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    types,
    // Not Kysely's hook, which never gives back a connection that is lost while it runs.
    onConnect: (client) => client.query(SESSION_SETTINGS),
  });

  // Without listeners a dropped connection would end the process. The pool opens another by itself.
  const logLoss = (error: Error): void => log.warn({ err: error }, 'database connection lost');
  pool.on('error', logLoss);
  pool.on('connect', (client) => client.on('error', logLoss));

  const dialect = new PostgresDialect({ pool: preparingPool(pool) });
  return new Kysely<DB>({ dialect, plugins: [new CamelCasePlugin()] });
}
