import * as endpoints from '@studio/domain/notes/endpoints';
import * as privateNotes from '@studio/domain/notes/privateNotes';
import type { Feature } from '../../feature.ts';
import { route, writeRoute } from '../../http/route.ts';
import { addNote, editNote, listNotes } from './notes.ts';
import { getPrivateNote, listNoteReminders, listPrivateNotes } from './readPrivateNotes.ts';
import { remindOfNotes } from './remindOfNotes.ts';
import { trashedNote, trashNote } from './trashNote.ts';
import { addPrivateNote, deletePrivateNote, editPrivateNote } from './writePrivateNotes.ts';

export const notes: Feature = {
  routes: [
    route(endpoints.listNotes, listNotes),
    writeRoute(endpoints.addNote, addNote),
    writeRoute(endpoints.editNote, editNote),
    writeRoute(endpoints.trashNote, trashNote),
    route(privateNotes.listPrivateNotes, listPrivateNotes),
    route(privateNotes.listNoteReminders, listNoteReminders),
    route(privateNotes.getPrivateNote, getPrivateNote),
    writeRoute(privateNotes.addPrivateNote, addPrivateNote),
    writeRoute(privateNotes.editPrivateNote, editPrivateNote),
    writeRoute(privateNotes.deletePrivateNote, deletePrivateNote),
  ],
  jobs: [remindOfNotes],
  trashKinds: [trashedNote],
};
