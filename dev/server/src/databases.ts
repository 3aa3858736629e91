import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { requirePostgres } from '@studio/server/startup/requirePostgres';
import { databaseUrlSetting, parseSettings } from '@studio/server/startup/settings';
import { StartupProblem } from '@studio/server/startup/StartupProblem';
import pg from 'pg';
import { z } from 'zod';

// On Linux the current user needs no password on the socket, but does over TCP.
const LINUX_SOCKET_FOLDER = '/var/run/postgresql';
const INSUFFICIENT_PRIVILEGE = '42501';

/** DATABASE_URL, or else a database on the local server, as the current user. */
export function localDatabaseUrl(): string {
  const user = encodeURIComponent(userInfo().username);
  const socket = existsSync(LINUX_SOCKET_FOLDER) ? `?host=${LINUX_SOCKET_FOLDER}` : '';
  const setting = databaseUrlSetting.default(`postgres://${user}@localhost/studio_dev${socket}`);

  return parseSettings(z.object({ DATABASE_URL: setting }), process.env).DATABASE_URL;
}

/** Another database on the same server. */
export function siblingDatabaseUrl(databaseUrl: string, name: string): string {
  const sibling = new URL(databaseUrl);
  sibling.pathname = name;
  return sibling.href;
}

function nameOf(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

async function administer<Row extends object>(databaseUrl: string, statement: string): Promise<Row[]> {
  const client = new pg.Client(siblingDatabaseUrl(databaseUrl, 'postgres'));
  await client.connect();

  try {
    return (await client.query<Row>(statement)).rows;
  } catch (error) {
    if (!(error instanceof pg.DatabaseError) || error.code !== INSUFFICIENT_PRIVILEGE) throw error;
    throw new StartupProblem(
      `The PostgreSQL role ${client.user} may not create databases: grant it CREATEDB.`,
    );
  } finally {
    await client.end();
  }
}

export function requireDatabaseServer(databaseUrl: string): Promise<void> {
  return requirePostgres(siblingDatabaseUrl(databaseUrl, 'postgres'));
}

export async function databaseNames(databaseUrl: string): Promise<string[]> {
  const databases = await administer<{ datname: string }>(databaseUrl, 'select datname from pg_database');
  return databases.map((database) => database.datname);
}

/** Does nothing if the database is there already. */
export async function createDatabase(databaseUrl: string, template = 'template0'): Promise<void> {
  const name = nameOf(databaseUrl);
  if ((await databaseNames(databaseUrl)).includes(name)) return;

  await administer(
    databaseUrl,
    `create database ${pg.escapeIdentifier(name)} template ${pg.escapeIdentifier(template)} encoding utf8`,
  );
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await administer(databaseUrl, `drop database ${pg.escapeIdentifier(nameOf(databaseUrl))} with (force)`);
}
