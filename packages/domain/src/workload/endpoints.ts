import { z } from 'zod';
import { endpoint } from '../api/endpoint.ts';
import { day, named } from '../api/fields.ts';
import { EDITORS } from '../videos/endpoints.ts';
import { titledVideo } from '../videos/video.ts';

const editorWorkload = named.extend({
  /** Those whose upload finished on that day. */
  videos: z.array(titledVideo.extend({ clientName: z.string() })),
  /** Episodes still in editing whose deadline is on that day. */
  due: z.int(),
  /** Episodes still in editing whose deadline has passed by now. */
  overdue: z.int(),
});
export type EditorWorkload = z.infer<typeof editorWorkload>;

export const getWorkload = endpoint({
  method: 'GET',
  path: '/workload',
  summary: "Read a day's videos, grouped per editor. An editor gets only their own",
  roles: EDITORS,
  topics: ['episodes', 'people'],
  input: z.object({ day, order: z.enum(['asc', 'desc']).default('desc') }),
  output: z.object({ editors: z.array(editorWorkload) }),
});
