import { z } from 'zod';
import { endpoint } from '../api/endpoint.ts';
import { created, explained, flag, id, instant, longText, noOutput } from '../api/fields.ts';
import { pageOf, pageRequest } from '../api/paging.ts';
import { mediaLink } from '../media/endpoints.ts';
import { EDITORS, REVIEWERS } from './endpoints.ts';
import { VIDEO_VIEWERS } from './video.ts';

/** The `refId` of both these uploads is the version's id. */
export const EDIT_IMAGE_UPLOAD = 'edit_request_image';
export const EDIT_VOICE_UPLOAD = 'edit_request_voice';
export const MAX_EDIT_IMAGES = 6;

export const SAYS_NOTHING = explained(
  { en: 'Write what should change, or record it.', ar: 'اكتب التعديل المطلوب أو سجّله صوتياً.' },
  'text',
);

export function saysSomething({ text, voice }: { text: string; voice: object | null }): boolean {
  return text !== '' || voice !== null;
}

const oneRequest = z.object({ requestId: id });

const editRequest = z.object({
  id,
  episodeId: id,
  episodeTitle: z.string(),
  videoId: id,
  version: z.int(),
  authorId: id,
  authorName: z.string(),
  text: z.string(),
  atSeconds: z.number().nullable(),
  images: z.array(mediaLink),
  voice: mediaLink.extend({ seconds: z.number() }).nullable(),
  createdAt: instant,
  doneAt: instant.nullable(),
});
export type EditRequest = z.infer<typeof editRequest>;

export const listEditRequests = endpoint({
  method: 'GET',
  path: '/edit-requests',
  summary: 'List edit requests, newest first. `open` keeps those still to do on unpublished episodes',
  roles: VIDEO_VIEWERS,
  topics: ['episodes'],
  input: pageRequest.extend({ episodeId: id.optional(), open: flag }),
  output: pageOf(editRequest),
});

export const requestEdit = endpoint({
  method: 'POST',
  path: '/videos/:videoId/edit-requests',
  summary: 'Ask for a change to a version',
  roles: REVIEWERS,
  topics: ['episodes'],
  input: z
    .object({
      id,
      videoId: id,
      text: longText.default(''),
      atSeconds: z.number().min(0).nullable().default(null),
      imageIds: z.array(id).max(MAX_EDIT_IMAGES).default([]),
      voice: z
        .object({ id, seconds: z.number().min(0) })
        .nullable()
        .default(null),
    })
    .refine(saysSomething, SAYS_NOTHING),
  output: created,
});

export const setEditRequestDone = endpoint({
  method: 'PUT',
  path: '/edit-requests/:requestId/done',
  summary: 'Tick an edit request off, or open it again',
  roles: EDITORS,
  topics: ['episodes'],
  input: oneRequest.extend({ isDone: z.boolean() }),
  output: noOutput,
});

export const withdrawEditRequest = endpoint({
  method: 'POST',
  path: '/edit-requests/:requestId/withdraw',
  summary: "Take back one of the caller's own edit requests",
  roles: REVIEWERS,
  topics: ['episodes'],
  input: oneRequest,
  output: noOutput,
});
