import type { PostgresCursor, PostgresPool, PostgresPoolClient, PostgresQueryResult } from 'kysely';
import type pg from 'pg';

// A list of ids gives a new text for each length, and every connection keeps each statement that it has seen.
const MAX_PREPARED_STATEMENTS = 1000;
const MAX_PARAMETERS = 100;

const statementNames = new Map<string, string>();

function nameFor(text: string, parameterCount: number): string | undefined {
  const isWorthPreparing = parameterCount > 0 && parameterCount <= MAX_PARAMETERS;

  if (isWorthPreparing && !statementNames.has(text) && statementNames.size < MAX_PREPARED_STATEMENTS) {
    statementNames.set(text, `statement_${statementNames.size}`);
  }
  return statementNames.get(text);
}

function preparing(client: pg.PoolClient): PostgresPoolClient {
  function query<Row>(text: string, values: readonly unknown[]): Promise<PostgresQueryResult<Row>>;
  function query<Row>(cursor: PostgresCursor<Row>): PostgresCursor<Row>;
  function query(text: string | PostgresCursor<unknown>, values: readonly unknown[] = []): unknown {
    if (typeof text !== 'string') throw new Error('Cursors are not supported. Page the query instead.');
    const statement = { name: nameFor(text, values.length), text, values: [...values] };

    // With pg's own promise every result lives on until V8's next full collection, and the heap doubles under load.
    return new Promise((resolve, reject) => {
      client.query(statement, (error, result) => (error ? reject(error) : resolve(result)));
    });
  }

  return { query, release: (destroy) => client.release(destroy) };
}

/** Names each statement, so that PostgreSQL parses it once a connection and can reuse its plan. */
export function preparingPool(pool: pg.Pool): PostgresPool {
  return {
    options: pool.options,
    connect: async () => preparing(await pool.connect()),
    end: () => pool.end(),
  };
}
