import type { InputOf } from '@studio/domain/api/endpoint';
import type { Page } from '@studio/domain/api/paging';
import { STAGES } from '@studio/domain/episodes/stages';
import type * as endpoints from '@studio/domain/videos/editRequests';
import { isOpenToEdits } from '@studio/domain/videos/video';
import { sql } from 'kysely';
import type { RequestContext } from '../../../context.ts';
import { fetchPage, mapPage } from '../../../database/paging.ts';
import { linkToMedia } from '../../../media/links.ts';
import { visibleEditRequests } from './access.ts';

const imageIdsOfRequest = sql<string[]>`array(
  select image_id from edit_request_images
  where request_id = edit_requests.id order by edit_request_images.position
)`;

export async function listEditRequests(
  context: RequestContext,
  input: InputOf<typeof endpoints.listEditRequests>,
): Promise<Page<endpoints.EditRequest>> {
  let query = visibleEditRequests(context.db, context.actor)
    .innerJoin('users', 'users.id', 'editRequests.authorId')
    .selectAll('editRequests')
    .select([
      'videos.episodeId',
      'videos.version',
      'episodes.title as episodeTitle',
      'users.name as authorName',
    ])
    .select(imageIdsOfRequest.as('imageIds'));

  if (input.episodeId) query = query.where('videos.episodeId', '=', input.episodeId);
  if (input.open) {
    query = query.where('doneAt', 'is', null).where('episodes.stage', 'in', STAGES.filter(isOpenToEdits));
  }

  const page = await fetchPage(query, input, ['editRequests.position'], 'desc');
  return mapPage(page, ({ imageIds, voiceId, voiceSeconds, ...request }) => ({
    ...request,
    images: imageIds.map((imageId) => linkToMedia(context, imageId)),
    voice: voiceId ? { ...linkToMedia(context, voiceId), seconds: voiceSeconds ?? 0 } : null,
  }));
}
