import { endedEditing } from '@studio/domain/videos/video';
import { recordAudit } from '../../audit/recordAudit.ts';
import type { WriteContext } from '../../context.ts';
import { announceEpisode } from '../episodes/access.ts';
import { changeVideo, lockVisibleVersion } from './access.ts';
import { detachFilesOfRequests } from './editRequests/changeEditRequest.ts';
import { refusal } from './refusals.ts';

export async function withdrawVideo(context: WriteContext, { videoId }: { videoId: string }): Promise<void> {
  const { video, episode } = await lockVisibleVersion(context, videoId);

  if (endedEditing(video)) throw refusal('video_ended_editing');

  await changeVideo(context, videoId, { withdrawnAt: context.now });
  await detachFilesOfRequests(context.tx, { videoId });

  await recordAudit(context, 'video_withdrawn', episode.id, { version: video.version });
  await announceEpisode(context.tx, episode);
}
