import type { SelectQueryBuilder } from 'kysely';
import type { Actor, WriteContext } from '../../../context.ts';
import type { Database } from '../../../database/connect.ts';
import type { DB } from '../../../database/tables.ts';
import { notFound } from '../../../http/refusals.ts';
import { lockVisibleEpisode, type EpisodeRow } from '../../episodes/access.ts';
import { visibleVideos } from '../access.ts';

export function visibleEditRequests(
  db: Database,
  actor: Actor,
): SelectQueryBuilder<DB, 'episodes' | 'videos' | 'editRequests', object> {
  return visibleVideos(db, actor)
    .innerJoin('editRequests', 'editRequests.videoId', 'videos.id')
    .where('editRequests.withdrawnAt', 'is', null);
}

export async function lockVisibleEditRequest(
  context: WriteContext,
  requestId: string,
): Promise<{ authorId: string; episode: EpisodeRow }> {
  const { authorId, episodeId } = await visibleEditRequests(context.tx, context.actor)
    .select(['editRequests.authorId', 'videos.episodeId'])
    .where('editRequests.id', '=', requestId)
    .executeTakeFirstOrThrow(notFound);

  return { authorId, episode: await lockVisibleEpisode(context, episodeId) };
}
