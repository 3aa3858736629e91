import type { Named } from '@studio/domain/api/fields';
import type { SelectQueryBuilder } from 'kysely';
import type { Database, Tx } from '../../database/connect.ts';
import type { DB } from '../../database/tables.ts';
import { notFound } from '../../http/refusals.ts';
import { announce } from '../../live/announce.ts';

export function livePrograms(db: Database): SelectQueryBuilder<DB, 'programs', Named> {
  return db
    .selectFrom('programs')
    .select(['programs.id', 'programs.name'])
    .where('programs.deletedAt', 'is', null);
}

export function requireProgram(db: Database, programId: string): Promise<Named> {
  return livePrograms(db).where('id', '=', programId).executeTakeFirstOrThrow(notFound);
}

export function lockProgram(tx: Tx, programId: string): Promise<Named> {
  return livePrograms(tx).where('id', '=', programId).forNoKeyUpdate().executeTakeFirstOrThrow(notFound);
}

export function announceProgram(tx: Tx, programId: string): Promise<void> {
  return announce(
    tx,
    { topic: 'programs', about: { programId } },
    { roles: ['pr', 'sales', 'operations', 'marketing', 'management'] },
  );
}
