import type { Stage } from '@studio/domain/episodes/stages';
import { RELEASED_STATES, VIDEO_VIEWERS, type VideoState } from '@studio/domain/videos/video';
import type { Selectable, SelectQueryBuilder, Updateable } from 'kysely';
import type { Actor, ChangeContext, WriteContext } from '../../context.ts';
import type { Database } from '../../database/connect.ts';
import { NO_ROW } from '../../database/expressions.ts';
import type { DB } from '../../database/tables.ts';
import { notFound } from '../../http/refusals.ts';
import { lockVisibleEpisode, visibleEpisodes, type EpisodeRow } from '../episodes/access.ts';

export type VideoRow = Selectable<DB['videos']>;

export interface Version {
  video: VideoRow;
  episode: EpisodeRow;
}

export function visibleVideos(
  db: Database,
  actor: Actor,
): SelectQueryBuilder<DB, 'episodes' | 'videos', object> {
  const videos = visibleEpisodes(db, actor)
    .innerJoin('videos', 'videos.episodeId', 'episodes.id')
    .where('videos.withdrawnAt', 'is', null);

  if (!VIDEO_VIEWERS.includes(actor.role)) return videos.where(NO_ROW);
  return actor.clientId ? videos.where('videos.state', 'in', RELEASED_STATES) : videos;
}

export function mayDownload(actor: Actor, stage: Stage): boolean {
  return actor.role !== 'client' || stage !== 'editing';
}

/** An episode's lock guards its versions and their edit requests too. */
export async function lockVisibleVersion(context: WriteContext, videoId: string): Promise<Version> {
  const query = visibleVideos(context.tx, context.actor).where('videos.id', '=', videoId);

  const { episodeId } = await query.select('videos.episodeId').executeTakeFirstOrThrow(notFound);
  const episode = await lockVisibleEpisode(context, episodeId);

  return { episode, video: await query.selectAll('videos').executeTakeFirstOrThrow(notFound) };
}

export async function lockVersion({ tx }: ChangeContext, videoId: string): Promise<Version> {
  const query = tx.selectFrom('videos').where('id', '=', videoId);

  const episode = await tx
    .selectFrom('episodes')
    .selectAll()
    .where('id', '=', query.select('episodeId'))
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();

  return { episode, video: await query.selectAll().executeTakeFirstOrThrow() };
}

export async function changeVideo(
  { tx }: ChangeContext,
  videoId: string,
  changes: Updateable<DB['videos']>,
): Promise<void> {
  await tx.updateTable('videos').set(changes).where('id', '=', videoId).execute();
}

export function moveVideoTo(
  context: ChangeContext,
  videoId: string,
  state: VideoState,
  changes: Updateable<DB['videos']> = {},
): Promise<void> {
  return changeVideo(context, videoId, { ...changes, state, stateChangedAt: context.now });
}
