import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { sql } from 'kysely';
import { Migrator, type Migration } from 'kysely/migration';
import type { Database } from './connect.ts';

const FOLDER = path.join(import.meta.dirname, '../../migrations');

function migrationFrom(file: string): Migration {
  return {
    async up(db) {
      await sql.raw(await readFile(path.join(FOLDER, file), 'utf8')).execute(db);
    },
  };
}

async function getMigrations(): Promise<Record<string, Migration>> {
  const files = (await readdir(FOLDER)).filter((file) => file.endsWith('.sql'));
  return Object.fromEntries(files.map((file) => [file, migrationFrom(file)]));
}

/** Applies what is new, in one transaction and under a lock, so several processes may start at once. */
export async function migrate(db: Database): Promise<void> {
  const migrator = new Migrator({ db: db.withoutPlugins(), provider: { getMigrations } });

  const { error } = await migrator.migrateToLatest();
  if (error) throw new Error('The database could not be migrated.', { cause: error });
}
