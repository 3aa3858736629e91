import type { InputOf } from '@studio/domain/api/endpoint';
import type * as endpoints from '@studio/domain/videos/endpoints';
import type { WriteContext } from '../../context.ts';
import { lockEpisodeInStage } from '../episodes/access.ts';
import { holderOrOperations } from '../episodes/team.ts';
import { advanceStage } from '../episodes/timeline.ts';
import { notify } from '../notifications/notify.ts';
import { lockVisibleVersion, moveVideoTo } from './access.ts';
import { videoNotice } from './notices.ts';
import { newestReleasedId, openRequestCount } from './readVideos.ts';
import { refusal } from './refusals.ts';

export async function approveVideo(context: WriteContext, { videoId }: { videoId: string }): Promise<void> {
  const { video } = await lockVisibleVersion(context, videoId);
  const episode = await lockEpisodeInStage(context, video.episodeId, 'editing');

  if (video.state !== 'released') throw refusal('video_not_released');

  await moveVideoTo(context, videoId, 'approved');
  await advanceStage(context, episode, { kind: 'approved' });

  const editor = await holderOrOperations(context.tx, episode, 'editor');
  await notify(context, editor, videoNotice('version_approved', { video, episode }));
}

export async function finishEditing(
  context: WriteContext,
  { episodeId, note }: InputOf<typeof endpoints.finishEditing>,
): Promise<void> {
  const { tx } = context;
  const episode = await lockEpisodeInStage(context, episodeId, 'editing');

  const { videoId, openRequests } = await tx
    .selectFrom('episodes')
    .select([newestReleasedId.as('videoId'), openRequestCount.as('openRequests')])
    .where('id', '=', episodeId)
    .executeTakeFirstOrThrow();
  if (!videoId) throw refusal('video_not_released');
  if (openRequests > 0) throw refusal('edit_requests_open');

  await moveVideoTo(context, videoId, 'final');
  await advanceStage(context, episode, { kind: 'finished_unapproved', note });
}
