import { z } from 'zod';
import { endpoint } from '../api/endpoint.ts';
import { created, day, id, instant, longText, noOutput } from '../api/fields.ts';
import { pageOf, pageRequest } from '../api/paging.ts';

/** Each of them reaches only their own. */
const AUTHORS = ['publisher', 'management'] as const;

const content = z.object({ id, text: longText.min(1), remindAt: instant.nullable().default(null) });

const privateNote = z.object({
  id,
  clientId: id,
  clientName: z.string(),
  episodeId: id.nullable(),
  episodeTitle: z.string().nullable(),
  text: z.string(),
  remindAt: instant.nullable(),
  createdAt: instant,
});

export type PrivateNote = z.infer<typeof privateNote>;

export const listPrivateNotes = endpoint({
  method: 'GET',
  path: '/private-notes',
  summary: "List one's private notes",
  roles: AUTHORS,
  topics: ['privateNotes'],
  input: pageRequest.extend({
    /** Keeps those that were written on that day, or that remind on it. */
    day: day.optional(),
    clientId: id.optional(),
    /** Leaves out those about other episodes. */
    episodeId: id.optional(),
    order: z.enum(['asc', 'desc']).default('desc'),
  }),
  output: pageOf(privateNote),
});

export const listNoteReminders = endpoint({
  method: 'GET',
  path: '/private-notes/reminders',
  summary: "List one's notes that remind today or later, soonest first",
  roles: AUTHORS,
  topics: ['privateNotes'],
  input: pageRequest,
  output: pageOf(privateNote),
});

export const getPrivateNote = endpoint({
  method: 'GET',
  path: '/private-notes/:id',
  summary: "Read one of one's private notes",
  roles: AUTHORS,
  topics: ['privateNotes'],
  input: z.object({ id }),
  output: privateNote,
});

export const addPrivateNote = endpoint({
  method: 'POST',
  path: '/private-notes',
  summary: 'Write a private note about a client or an episode',
  roles: AUTHORS,
  topics: ['privateNotes'],
  input: content.extend({ clientId: id, episodeId: id.nullable().default(null) }),
  output: created,
});

export const editPrivateNote = endpoint({
  method: 'PUT',
  path: '/private-notes/:id',
  summary: "Change a private note's text or reminder",
  roles: AUTHORS,
  topics: ['privateNotes'],
  input: content,
  output: noOutput,
});

export const deletePrivateNote = endpoint({
  method: 'POST',
  path: '/private-notes/:id/delete',
  summary: 'Delete a private note for good. It never goes to the trash, which management reads',
  roles: AUTHORS,
  topics: ['privateNotes'],
  input: z.object({ id }),
  output: noOutput,
});
