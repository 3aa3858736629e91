import { z } from 'zod';
import { endpoint } from '../api/endpoint.ts';
import { id, longText, noOutput } from '../api/fields.ts';
import { pageOf, pageRequest } from '../api/paging.ts';
import { oneEpisode } from '../episodes/endpoints.ts';
import { stage } from '../episodes/episode.ts';
import { titledVideo, video, VIDEO_VIEWERS } from './video.ts';

export const EDITORS = ['editor', 'operations', 'management'] as const;
export const REVIEWERS = ['client', 'operations', 'management'] as const;

const oneVideo = z.object({ videoId: id });

const review = z.object({
  episodeId: id,
  title: z.string(),
  stage,
  /** Newest first. */
  versions: z.array(video),
  openRequestCount: z.int(),
});
export type Review = z.infer<typeof review>;

export const getReview = endpoint({
  method: 'GET',
  path: '/episodes/:episodeId/videos',
  summary: "Read an episode's versions. A client gets only those that were released",
  roles: VIDEO_VIEWERS,
  topics: ['episodes'],
  input: oneEpisode,
  output: review,
});

export const listAwaitingReview = endpoint({
  method: 'GET',
  path: '/videos/awaiting-review',
  summary: 'List the versions that wait for an approval or an edit request, by deadline',
  roles: REVIEWERS,
  topics: ['episodes'],
  input: pageRequest,
  output: pageOf(titledVideo),
});

export const sendReadyMessage = endpoint({
  method: 'POST',
  path: '/videos/:videoId/ready-message',
  summary: 'Release a version to the client, or correct the message that released it',
  roles: EDITORS,
  topics: ['episodes'],
  input: oneVideo.extend({ message: longText.min(1) }),
  output: noOutput,
});

export const withdrawVideo = endpoint({
  method: 'POST',
  path: '/videos/:videoId/withdraw',
  summary: 'Take back a version that was uploaded or released by mistake',
  roles: EDITORS,
  topics: ['episodes'],
  input: oneVideo,
  output: noOutput,
});

export const approveVideo = endpoint({
  method: 'POST',
  path: '/videos/:videoId/approve',
  summary: 'Approve a released version, which ends editing',
  roles: REVIEWERS,
  topics: ['episodes'],
  input: oneVideo,
  output: noOutput,
});

export const finishEditing = endpoint({
  method: 'POST',
  path: '/episodes/:episodeId/editing/finish',
  summary: "End editing without the client's approval",
  roles: EDITORS,
  topics: ['episodes'],
  input: oneEpisode.extend({ note: longText.default('') }),
  output: noOutput,
});
