import type { StaticScreenProps } from '@react-navigation/native';
import { listNotes, type NoteSubject } from '@studio/domain/notes/endpoints';
import type { ReactElement } from 'react';
import { useList } from '../../api/queries.ts';
import { EmptyState, QueryList, Screen } from '../../ui/index.ts';
import { AddNoteButton } from './AddNoteButton.tsx';
import { NoteCard } from './NoteCard.tsx';
import { useText } from './text.ts';

export function NotesScreen({ route: { params: subject } }: StaticScreenProps<NoteSubject>): ReactElement {
  const t = useText();

  return (
    <Screen holdsList title={t('notes')} footer={<AddNoteButton subject={subject} />}>
      <QueryList
        asCards
        query={useList(listNotes, subject)}
        empty={<EmptyState hint={t('whoReads')} />}
        renderRow={(note) => <NoteCard key={note.id} note={note} subject={subject} />}
      />
    </Screen>
  );
}
