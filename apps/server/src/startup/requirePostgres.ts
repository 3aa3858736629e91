import pg from 'pg';
import { StartupProblem } from './StartupProblem.ts';

const OLDEST_VERSION = 15;
const CONNECT_TIMEOUT_MS = 5000;

export async function requirePostgres(databaseUrl: string): Promise<void> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  const place = `${client.host}:${client.port}`;

  await client.connect().catch((error: NodeJS.ErrnoException) => {
    const cause = error.message || error.code;
    throw new StartupProblem(
      `Cannot use PostgreSQL at ${place} (${cause}): start it, or correct DATABASE_URL.`,
    );
  });

  const { rows } = await client.query<{ version: number }>(
    `select current_setting('server_version_num')::int / 10000 as version`,
  );
  await client.end();

  const version = rows[0]?.version ?? 0;
  if (version < OLDEST_VERSION) {
    throw new StartupProblem(
      `PostgreSQL at ${place} is version ${version}: upgrade it to ${OLDEST_VERSION} or later.`,
    );
  }
}
