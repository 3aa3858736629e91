import { z } from 'zod';
import { id, instant } from '../api/fields.ts';
import type { Stage } from '../episodes/stages.ts';
import { mediaLink } from '../media/endpoints.ts';
import type { Role } from '../people/roles.ts';

export const VIDEO_UPLOAD = 'video';
export const MAX_VIDEO_BYTES = 10 * 1024 ** 3;
export const MASTER_PLAYLIST = 'master.m3u8';

/** Reels are upright, so "1080p" is the short side. */
export const TOP_SHORT_SIDE = 1080;

export const VIDEO_VIEWERS: Role[] = ['client', 'editor', 'publisher', 'operations', 'management'];

/** The `refId` of each of these notifications is an episode's id. */
export type VideoNoticeKind =
  'version_playable' | 'version_ready' | 'version_approved' | 'video_failed' | 'edit_requested';

/** A draft plays for staff alone. `final` is the version with which editing ended unapproved. */
const videoState = z.enum(['processing', 'failed', 'draft', 'released', 'approved', 'final']);
export type VideoState = z.infer<typeof videoState>;

export const RELEASED_STATES: VideoState[] = ['released', 'approved', 'final'];
export const PLAYABLE_STATES: VideoState[] = ['draft', ...RELEASED_STATES];

export const video = z.object({
  id,
  episodeId: id,
  version: z.int(),
  state: videoState,
  stateChangedAt: instant,
  uploadedAt: instant,
  releasedAt: instant.nullable(),
  readyMessage: z.string(),
  seconds: z.number(),
  width: z.int(),
  height: z.int(),
  hasEveryRendition: z.boolean(),
  /** Null until it can be played. Under it are the master playlist, the download and the poster's image files. */
  link: mediaLink.nullable(),
  /** Null until it is made, and for a client until editing has ended. */
  downloadFile: z.string().nullable(),
});
export type Video = z.infer<typeof video>;

/** For a list that spans episodes. */
export const titledVideo = video.extend({ title: z.string() });
export type TitledVideo = z.infer<typeof titledVideo>;

/** Versions and edit requests are taken until the episode is published. */
export function isOpenToEdits(stage: Stage): boolean {
  return stage === 'editing' || stage === 'publishing';
}

export function endedEditing({ state }: { state: VideoState }): boolean {
  return state === 'approved' || state === 'final';
}

/** The version that something last happened to, so that an older one leads once the client approves it. */
export function leadVersion(versions: Video[]): Video | undefined {
  const [lead] = [...versions].sort(
    (first, second) =>
      second.stateChangedAt.localeCompare(first.stateChangedAt) || second.version - first.version,
  );
  return lead;
}
