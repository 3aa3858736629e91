import { z } from 'zod';
import { endpoint } from '../api/endpoint.ts';
import { id, noOutput } from '../api/fields.ts';
import { ALL_ROLES } from '../people/roles.ts';

/**
 * Where the caller may fetch a piece of media: append a file name, such as `/thumbnail.webp`, to `path`.
 * The path is signed for one sign-in and changes daily, so a cache goes by `id`.
 */
export const mediaLink = z.object({ id, path: z.string() });
export type MediaLink = z.infer<typeof mediaLink>;

export const IMAGE_FILES = { full: 'full.webp', thumbnail: 'thumbnail.webp' } as const;

export const finishUpload = endpoint({
  method: 'POST',
  path: '/uploads/:mediaId/finish',
  summary: 'Check and keep a file once tus has delivered its last byte. Safe to repeat',
  roles: ALL_ROLES,
  topics: [],
  input: z.object({ mediaId: id }),
  output: noOutput,
});
