import * as endpoints from '@studio/domain/notes/endpoints';
import type { Feature } from '../../feature.ts';
import { route, writeRoute } from '../../http/route.ts';
import { addNote, editNote, listNotes, trashedNote, trashNote } from './notes.ts';

export const notes: Feature = {
  routes: [
    route(endpoints.listNotes, listNotes),
    writeRoute(endpoints.addNote, addNote),
    writeRoute(endpoints.editNote, editNote),
    writeRoute(endpoints.trashNote, trashNote),
  ],
  trashKinds: [trashedNote],
};
