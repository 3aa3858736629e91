import { NotesScreen } from './NotesScreen.tsx';
import { ArchiveScreen } from './private/ArchiveScreen.tsx';
import { PrivateNoteFormScreen } from './private/PrivateNoteFormScreen.tsx';
import { PrivateNoteScreen } from './private/PrivateNoteScreen.tsx';

export const noteScreens = {
  Notes: NotesScreen,
  PrivateNotes: ArchiveScreen,
  PrivateNote: PrivateNoteScreen,
  PrivateNoteForm: PrivateNoteFormScreen,
};
