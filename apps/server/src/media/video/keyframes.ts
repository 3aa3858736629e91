import { ffprobe, flags } from './ffmpeg.ts';

/** A segment runs from keyframe to keyframe, and a player changes quality only between segments. */
const MAX_SECONDS_BETWEEN = 10;
/** The smaller renditions take the same keyframes, and would spend all their bits on more. */
const MIN_FRAMES_PER_KEYFRAME = 10;

/** Whether the video can be cut into segments as it is. This reads the frames' headers and decodes nothing. */
export async function hasRegularKeyframes(file: string, signal?: AbortSignal): Promise<boolean> {
  const { stdout } = await ffprobe(
    file,
    flags({ show_entries: 'packet=pts_time,flags', of: 'csv=p=0' }),
    signal,
  );
  const frames = stdout.split('\n').filter(Boolean);

  let keyframeCount = 0;
  let keyframeTime = Infinity;

  for (const frame of frames) {
    const [shownAt, marks = ''] = frame.split(',');
    if (marks.includes('K')) {
      keyframeCount += 1;
      keyframeTime = Number(shownAt);
    }

    // A frame that is shown before its keyframe leans on the previous segment.
    const sinceKeyframe = Number(shownAt) - keyframeTime;
    const followsClosely = sinceKeyframe >= 0 && sinceKeyframe < MAX_SECONDS_BETWEEN;
    // Footage that was trimmed away is still in the file, and a copy would bring it back.
    const isTrimmedAway = marks.includes('D');

    if (!followsClosely || isTrimmedAway) return false;
  }
  return frames.length / keyframeCount >= MIN_FRAMES_PER_KEYFRAME;
}
