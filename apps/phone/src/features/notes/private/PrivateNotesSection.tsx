import { useNavigation } from '@react-navigation/native';
import type { NoteSubject } from '@studio/domain/notes/endpoints';
import { listPrivateNotes } from '@studio/domain/notes/privateNotes';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useMayCall } from '../../../accounts/hooks.ts';
import { useList } from '../../../api/queries.ts';
import { Button, QueryView, RowGroup, Section, useCommonText } from '../../../ui/index.ts';
import { privateNotesLink } from '../links.ts';
import { PrivateNoteRow } from './PrivateNoteRow.tsx';
import { useText } from './text.ts';

const NOTES_AT_A_TIME = 5;

function NotesAbout({ subject }: { subject: NoteSubject }): ReactElement {
  const t = useText();
  const common = useCommonText();
  const navigation = useNavigation();
  const query = useList(listPrivateNotes, { ...subject, limit: NOTES_AT_A_TIME });
  const showMore = (): void => void query.fetchNextPage();

  return (
    <Section
      title={t(privateNotesLink.label)}
      seeAllLabel={common('showMore')}
      onSeeAll={query.hasNextPage ? showMore : undefined}
    >
      <QueryView query={query} skeletonRows={1}>
        {(notes) =>
          notes.length > 0 && (
            <RowGroup>
              {notes.map((note) => (
                <PrivateNoteRow key={note.id} note={note} />
              ))}
            </RowGroup>
          )
        }
      </QueryView>
      <Button
        look="secondary"
        icon={Lock}
        label={t('add')}
        onPress={() => navigation.navigate('PrivateNoteForm', { subject })}
      />
    </Section>
  );
}

/** Shows nothing to a role that keeps no private notes. */
export function PrivateNotesSection(subject: NoteSubject): ReactElement | null {
  return useMayCall(listPrivateNotes) ? <NotesAbout subject={subject} /> : null;
}
