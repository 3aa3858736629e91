import { NotesScreen } from './NotesScreen.tsx';
import { PrivateNoteFormScreen } from './private/PrivateNoteFormScreen.tsx';
import { PrivateNoteScreen } from './private/PrivateNoteScreen.tsx';
import { PrivateNotesScreen } from './private/PrivateNotesScreen.tsx';

export const noteScreens = {
  Notes: NotesScreen,
  PrivateNotes: PrivateNotesScreen,
  PrivateNote: PrivateNoteScreen,
  PrivateNoteForm: PrivateNoteFormScreen,
};
