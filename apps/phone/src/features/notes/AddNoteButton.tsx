import type { NoteSubject } from '@studio/domain/notes/endpoints';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { SheetButton } from '../../ui/index.ts';
import { NoteSheet } from './NoteSheet.tsx';
import { useText } from './text.ts';

export function AddNoteButton({ subject, look }: { subject: NoteSubject; look?: 'secondary' }): ReactElement {
  const t = useText();

  return (
    <SheetButton
      look={look}
      icon={Plus}
      label={t('addNote')}
      renderSheet={(close) => <NoteSheet subject={subject} onClose={close} />}
    />
  );
}
