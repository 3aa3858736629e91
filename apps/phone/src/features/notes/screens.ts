import { NotesScreen } from './NotesScreen.tsx';

export const noteScreens = { Notes: NotesScreen };
