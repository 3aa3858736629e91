import type { InputOf } from '@studio/domain/api/endpoint';
import type * as endpoints from '@studio/domain/videos/endpoints';
import { isOpenToEdits } from '@studio/domain/videos/video';
import { recordAudit } from '../../audit/recordAudit.ts';
import type { WriteContext } from '../../context.ts';
import { announceEpisode } from '../episodes/access.ts';
import { notify } from '../notifications/notify.ts';
import { loginsOfClient } from '../people/directory.ts';
import { changeVideo, lockVisibleVersion, moveVideoTo, type Version } from './access.ts';
import { tickOffEveryRequest } from './editRequests/changeEditRequest.ts';
import { publisherToWarn, videoNotice } from './notices.ts';
import { refusal } from './refusals.ts';

async function release(context: WriteContext, { video, episode }: Version): Promise<void> {
  const { tx, now } = context;

  if (video.state !== 'draft') throw refusal('video_not_playable');
  if (!isOpenToEdits(episode.stage)) throw refusal('closed_to_edits');

  await moveVideoTo(context, video.id, 'released', { releasedAt: now });
  await tickOffEveryRequest(context, episode.id);

  const client = await loginsOfClient(tx, episode.clientId);
  const publisher = await publisherToWarn(tx, episode);
  await notify(context, [...client, ...publisher], videoNotice('version_ready', { video, episode }));
}

export async function sendReadyMessage(
  context: WriteContext,
  { videoId, message }: InputOf<typeof endpoints.sendReadyMessage>,
): Promise<void> {
  const { video, episode } = await lockVisibleVersion(context, videoId);

  if (!video.releasedAt) await release(context, { video, episode });
  await changeVideo(context, videoId, { readyMessage: message });

  await recordAudit(context, 'ready_message_sent', episode.id, { version: video.version });
  await announceEpisode(context.tx, episode);
}
