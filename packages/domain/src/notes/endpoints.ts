import { z } from 'zod';
import { endpoint } from '../api/endpoint.ts';
import { created, id, instant, longText, noOutput } from '../api/fields.ts';
import { pageOf, pageRequest } from '../api/paging.ts';
import { SEATS } from '../episodes/stages.ts';
import { deletion } from '../trash/endpoints.ts';

const TEAM = [...SEATS, 'operations', 'management'] as const;

/** A note is about a client, or about one of that client's episodes. */
const noteSubject = z.object({ clientId: id, episodeId: id.optional() });
export type NoteSubject = z.infer<typeof noteSubject>;

const noteText = longText.min(1);

const note = z.object({
  id,
  clientId: id,
  episodeId: id.nullable(),
  text: z.string(),
  authorId: id,
  authorName: z.string(),
  createdAt: instant,
  editedAt: instant.nullable(),
});
export type Note = z.infer<typeof note>;

export const listNotes = endpoint({
  method: 'GET',
  path: '/notes',
  summary: "List the notes about a client, newest first. With an episode, that episode's are included",
  roles: TEAM,
  topics: ['notes'],
  input: pageRequest.extend(noteSubject.shape),
  output: pageOf(note),
});

export const addNote = endpoint({
  method: 'POST',
  path: '/notes',
  summary: 'Write a note about a client or an episode',
  roles: TEAM,
  topics: ['notes'],
  input: noteSubject.extend({ id, text: noteText }),
  output: created,
});

export const editNote = endpoint({
  method: 'PUT',
  path: '/notes/:id',
  summary: "Change one's own note",
  roles: TEAM,
  topics: ['notes'],
  input: z.object({ id, text: noteText }),
  output: noOutput,
});

export const trashNote = endpoint({
  method: 'POST',
  path: '/notes/:id/trash',
  summary: "Move one's own note to management's trash",
  roles: TEAM,
  topics: ['notes', 'trash'],
  input: deletion,
  output: noOutput,
});
