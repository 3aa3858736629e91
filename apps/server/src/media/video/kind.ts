import { MAX_VIDEO_BYTES } from '@studio/domain/videos/video';
import { z } from 'zod';
import type { MediaKind } from '../purpose.ts';
import { ffprobe } from './ffmpeg.ts';
import { ORIGINAL_FILE } from './files.ts';
import { refusal } from './refusals.ts';
import { readSource, type Source } from './source.ts';

const MAX_HOURS = 4;
const MAX_SIDE_PIXELS = 8192;
const SECONDS_PER_HOUR = 3600;
const CHECK_TIME_LIMIT_MS = 120_000;

/** What ffprobe says of an MP4 or a Matroska file that stops short. */
const SIGNS_OF_TRUNCATION = /moov atom not found|partial file|Packet corrupt|ended prematurely|End of file/;

/** ffprobe ran and could not read the file, as opposed to failing to run. */
const unreadableFile = z.object({ code: z.number(), stderr: z.string() });

function refuseUnreadable(error: unknown): never {
  const failure = unreadableFile.safeParse(error);
  if (!failure.success) throw error;

  throw refusal(SIGNS_OF_TRUNCATION.test(failure.data.stderr) ? 'video_truncated' : 'not_a_video');
}

/** A file whose index comes first looks whole until its last frames are asked for. */
async function isTruncated(file: string, { seconds }: Source, signal: AbortSignal): Promise<boolean> {
  const fromLastSecond = `${Math.max(0, seconds - 1).toFixed(3)}%`;
  const options = ['-read_intervals', fromLastSecond, '-show_entries', 'packet=size'];

  const { stderr } = await ffprobe(file, options, signal).catch(refuseUnreadable);
  return SIGNS_OF_TRUNCATION.test(stderr);
}

export const video: MediaKind = {
  maxBytes: MAX_VIDEO_BYTES,

  async keep(store, mediaId, uploadedFile) {
    const signal = AbortSignal.timeout(CHECK_TIME_LIMIT_MS);
    const source = await readSource(uploadedFile, signal).catch(refuseUnreadable);

    if (!source) throw refusal('not_a_video');
    if (source.seconds > MAX_HOURS * SECONDS_PER_HOUR) throw refusal('video_too_long', { hours: MAX_HOURS });
    if (Math.max(source.width, source.height) > MAX_SIDE_PIXELS) throw refusal('video_above_8k');
    if (await isTruncated(uploadedFile, source, signal)) throw refusal('video_truncated');

    await store.keepUpload(mediaId, `${mediaId}/${ORIGINAL_FILE}`);
  },
};
