import type { Page, PageRequest } from '@studio/domain/api/paging';
import type { Stage } from '@studio/domain/episodes/stages';
import type { Review } from '@studio/domain/videos/endpoints';
import { PLAYABLE_STATES, type TitledVideo, type Video } from '@studio/domain/videos/video';
import { sql } from 'kysely';
import type { RequestContext } from '../../context.ts';
import { fetchPage, mapPage } from '../../database/paging.ts';
import { notFound } from '../../http/refusals.ts';
import { linkToMedia } from '../../media/links.ts';
import { visibleEpisodes } from '../episodes/access.ts';
import { mayDownload, visibleVideos, type VideoRow } from './access.ts';

/** For a query on `episodes`. */
export const openRequestCount = sql<number>`(
  select count(*) from edit_requests join videos as asked on asked.id = edit_requests.video_id
  where asked.episode_id = episodes.id and asked.withdrawn_at is null
    and edit_requests.done_at is null and edit_requests.withdrawn_at is null
)`;

/** For a query on `episodes`. Null when the client has been sent nothing to review. */
export const newestReleasedId = sql<string | null>`(
  select sent.id from videos as sent
  where sent.episode_id = episodes.id and sent.state = 'released' and sent.withdrawn_at is null
  order by sent.version desc limit 1
)`;

export function withLinks<Row extends VideoRow & { stage: Stage }>(
  context: RequestContext,
  row: Row,
): Row & Video {
  return {
    ...row,
    link: PLAYABLE_STATES.includes(row.state) ? linkToMedia(context, row.id) : null,
    downloadFile: mayDownload(context.actor, row.stage) ? row.downloadFile : null,
  };
}

export async function getReview(
  context: RequestContext,
  { episodeId }: { episodeId: string },
): Promise<Review> {
  const { db, actor } = context;

  const episode = await visibleEpisodes(db, actor)
    .select(['title', 'stage', openRequestCount.as('openRequestCount')])
    .where('id', '=', episodeId)
    .executeTakeFirstOrThrow(notFound);

  const versions = await visibleVideos(db, actor)
    .selectAll('videos')
    .select('episodes.stage')
    .where('episodeId', '=', episodeId)
    .orderBy('version', 'desc')
    .execute();

  return { ...episode, episodeId, versions: versions.map((version) => withLinks(context, version)) };
}

export async function listAwaitingReview(
  context: RequestContext,
  input: PageRequest,
): Promise<Page<TitledVideo>> {
  const query = visibleVideos(context.db, context.actor)
    .selectAll('videos')
    .select(['episodes.title', 'episodes.stage'])
    .where('episodes.stage', '=', 'editing')
    .where('episodes.completedAt', 'is', null)
    .where('videos.id', '=', newestReleasedId)
    .where(openRequestCount, '=', 0);

  const page = await fetchPage(query, input, ['episodes.dueAt', 'episodes.position']);
  return mapPage(page, (version) => withLinks(context, version));
}
