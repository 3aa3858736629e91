import { z } from 'zod';
import { endpoint } from '../api/endpoint.ts';
import { day, id, named } from '../api/fields.ts';
import { pageOf, pageRequest } from '../api/paging.ts';
import { EDITORS } from '../videos/endpoints.ts';
import { titledVideo } from '../videos/video.ts';

const editorWorkload = named.extend({
  /** The videos whose upload finished on that day. */
  uploaded: z.int(),
  /** Episodes still in editing whose deadline is on that day. */
  due: z.int(),
  /** Episodes still in editing whose deadline has passed by now. */
  overdue: z.int(),
});
export type EditorWorkload = z.infer<typeof editorWorkload>;

const uploadedVideo = titledVideo.extend({ clientName: z.string() });
export type UploadedVideo = z.infer<typeof uploadedVideo>;

export const getWorkload = endpoint({
  method: 'GET',
  path: '/workload',
  summary: "Count a day's videos per editor. An editor gets only their own",
  roles: EDITORS,
  topics: ['episodes', 'people'],
  input: z.object({ day }),
  output: z.object({ editors: z.array(editorWorkload) }),
});

export const listUploadedVideos = endpoint({
  method: 'GET',
  path: '/workload/:editorId/videos',
  summary: "List the videos behind one editor's count",
  roles: EDITORS,
  topics: ['episodes'],
  input: pageRequest.extend({ editorId: id, day, order: z.enum(['asc', 'desc']).default('desc') }),
  output: pageOf(uploadedVideo),
});
