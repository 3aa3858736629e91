import type { SelectQueryBuilder } from 'kysely';
import type { Actor } from '../../context.ts';
import type { Database } from '../../database/connect.ts';
import type { DB } from '../../database/tables.ts';
import { announce } from '../../live/announce.ts';

export function visibleTrash(db: Database, actor: Actor): SelectQueryBuilder<DB, 'trash', object> {
  const trash = db.selectFrom('trash');
  return actor.role === 'management' ? trash : trash.where('bin', '=', 'accounts');
}

export function announceTrash(db: Database): Promise<void> {
  return announce(db, { topic: 'trash' }, { roles: ['accounts', 'management'] });
}
