import { useNavigation } from '@react-navigation/native';
import { listNotes, type NoteSubject } from '@studio/domain/notes/endpoints';
import type { ReactElement } from 'react';
import { useMayCall } from '../../accounts/hooks.ts';
import { useRead } from '../../api/queries.ts';
import { QueryView, Section } from '../../ui/index.ts';
import { AddNoteButton } from './AddNoteButton.tsx';
import { NoteCard } from './NoteCard.tsx';
import { useText } from './text.ts';

const NOTES_SHOWN = 3;

/** The newest notes, with a way to the rest. Shows nothing to a role that may not read them. */
export function NotesSection(subject: NoteSubject): ReactElement | null {
  const t = useText();
  const navigation = useNavigation();
  const mayRead = useMayCall(listNotes);
  const query = useRead(listNotes, mayRead ? { ...subject, limit: NOTES_SHOWN } : null);
  if (!mayRead) return null;

  const seeAll = (): void => navigation.navigate('Notes', subject);
  return (
    <Section title={t('notes')} onSeeAll={query.data?.nextCursor ? seeAll : undefined}>
      <QueryView query={query} skeletonRows={1}>
        {({ items }) => items.map((note) => <NoteCard key={note.id} note={note} subject={subject} />)}
      </QueryView>
      <AddNoteButton subject={subject} look="secondary" />
    </Section>
  );
}
