import { CamelCasePlugin, Kysely, PostgresDialect, type Transaction } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import type { DB } from './tables.ts';

export type Database = Kysely<DB>;
export type Tx = Transaction<DB>;

const POOL_SIZE = 10;

// Rows carry the domain's own types: an instant and a day are text, and a count or a sum is a number.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, (text: string) => new Date(text).toISOString());
types.setTypeParser(pg.types.builtins.DATE, String);
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);

export function connect(databaseUrl: string, log: Logger): Database {
  const pool = new pg.Pool({ connectionString: databaseUrl, max: POOL_SIZE, types });

  // Without listeners a dropped connection would end the process. The pool opens another by itself.
  const logLoss = (error: Error): void => log.warn({ err: error }, 'database connection lost');
  pool.on('error', logLoss);
  pool.on('connect', (client) => client.on('error', logLoss));

  return new Kysely<DB>({ dialect: new PostgresDialect({ pool }), plugins: [new CamelCasePlugin()] });
}
