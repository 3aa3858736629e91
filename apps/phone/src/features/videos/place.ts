import type { EditRequest } from '@studio/domain/videos/editRequests';

/** What the review screen shows. With no version given, it is the one that something last happened to. */
export type ReviewPlace = { episodeId: string; videoId?: string; cue?: { seconds: number } };

export function placeOf({ episodeId, videoId, atSeconds }: EditRequest): ReviewPlace {
  return { episodeId, videoId, cue: { seconds: atSeconds ?? 0 } };
}
