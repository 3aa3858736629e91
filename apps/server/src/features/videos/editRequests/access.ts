import type { SelectQueryBuilder } from 'kysely';
import type { Actor } from '../../../context.ts';
import type { Database } from '../../../database/connect.ts';
import type { DB } from '../../../database/tables.ts';
import { visibleVideos } from '../access.ts';

export function visibleEditRequests(
  db: Database,
  actor: Actor,
): SelectQueryBuilder<DB, 'episodes' | 'videos' | 'editRequests', object> {
  return visibleVideos(db, actor)
    .innerJoin('editRequests', 'editRequests.videoId', 'videos.id')
    .where('editRequests.withdrawnAt', 'is', null);
}
