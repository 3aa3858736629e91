import { inTransaction, type ChangeContext, type Context } from '../../context.ts';
import { enqueue, type Attempt, type Job } from '../../jobs/job.ts';
import { completeLadder, makePlayable, type Playable } from '../../media/video/transcode.ts';
import { announceEpisode } from '../episodes/access.ts';
import { notify } from '../notifications/notify.ts';
import { operationsOrManagement } from '../people/directory.ts';
import { changeVideo, lockVersion, moveVideoTo } from './access.ts';
import { videoNotice } from './notices.ts';

/** Each pass has a queue of its own, so a new upload plays without waiting for another's whole ladder. */
const PASS_LIMITS = { concurrency: 1, retryLimit: 5, timeLimitSeconds: 20 * 60 * 60 };

/** A version whose second pass fails goes on playing from what the first one made. */
async function recordFailure(context: ChangeContext, videoId: string): Promise<void> {
  const version = await lockVersion(context, videoId);
  if (version.video.state === 'processing') await moveVideoTo(context, videoId, 'failed');

  const operations = await operationsOrManagement(context.tx);
  await notify(context, [version.video.editorId, ...operations], videoNotice('video_failed', version));
  await announceEpisode(context.tx, version.episode);
}

/** A worker that is killed during its last attempt cannot record the failure itself. */
export const giveUpOnVideo: Job<{ videoId: string }> = {
  name: 'give-up-on-video',
  run: (context, { videoId }) => inTransaction(context, (changing) => recordFailure(changing, videoId)),
};

async function retryOrGiveUp(
  context: Context,
  videoId: string,
  attempt: Attempt,
  error: unknown,
): Promise<void> {
  if (!attempt.isLast) throw error;

  context.log.error({ err: error, videoId }, 'video could not be transcoded');
  await inTransaction(context, (changing) => recordFailure(changing, videoId));
}

export async function recordPlayable(
  context: ChangeContext,
  videoId: string,
  playable: Playable,
): Promise<void> {
  const version = await lockVersion(context, videoId);
  if (version.video.state !== 'processing') return;

  const { seconds, downloadFile } = playable;
  const { width, height } = playable.plan.source;
  await moveVideoTo(context, videoId, 'draft', { seconds, width, height, downloadFile });

  await enqueue(context, completeVideoLadder, { videoId, playable });
  await notify(context, [version.video.editorId], videoNotice('version_playable', version));
  await announceEpisode(context.tx, version.episode);
}

async function recordComplete(context: ChangeContext, videoId: string, downloadFile: string): Promise<void> {
  const { episode } = await lockVersion(context, videoId);

  await changeVideo(context, videoId, { hasEveryRendition: true, downloadFile });
  await announceEpisode(context.tx, episode);
}

export const makeVideoPlayable: Job<{ videoId: string }> = {
  name: 'make-video-playable',
  ...PASS_LIMITS,
  afterLastFailure: giveUpOnVideo,

  async run(context, { videoId }, attempt) {
    const { db, services } = context;
    const video = await db.selectFrom('videos').select('state').where('id', '=', videoId).executeTakeFirst();
    // A repeat would put the first pass's short master playlist over the full one.
    if (video?.state !== 'processing') return;

    try {
      const playable = await makePlayable({
        store: services.media,
        mediaId: videoId,
        signal: attempt.signal,
      });
      await inTransaction(context, (changing) => recordPlayable(changing, videoId, playable));
    } catch (error) {
      await retryOrGiveUp(context, videoId, attempt, error);
    }
  },
};

export const completeVideoLadder: Job<{ videoId: string; playable: Playable }> = {
  name: 'complete-video-ladder',
  ...PASS_LIMITS,
  afterLastFailure: giveUpOnVideo,

  async run(context, { videoId, playable }, attempt) {
    const work = { store: context.services.media, mediaId: videoId, signal: attempt.signal };

    try {
      const downloadFile = await completeLadder(work, playable);
      await inTransaction(context, (changing) => recordComplete(changing, videoId, downloadFile));
    } catch (error) {
      await retryOrGiveUp(context, videoId, attempt, error);
    }
  },
};
