import type { NoteNoticeKind } from '@studio/domain/notifications/kinds';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { Link, OpenRecord } from '../../navigation/links.ts';

export const privateNotesLink: Link = {
  label: { en: 'My notes', ar: 'ملاحظاتي' },
  icon: NotebookPen,
  open: (navigation) => navigation.navigate('PrivateNotes'),
};

export const openPrivateNote: OpenRecord = (navigation, id) => navigation.navigate('PrivateNote', { id });

export const noteNoticeTargets: Record<NoteNoticeKind, OpenRecord> = { note_reminder: openPrivateNote };
