import { listNoteReminders } from '@studio/domain/notes/privateNotes';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import type { ReactElement } from 'react';
import { useRead } from '../../../api/queries.ts';
import { EmptyRow, Section, ShortList } from '../../../ui/index.ts';
import { PrivateNoteRow } from './PrivateNoteRow.tsx';
import { useText } from './text.ts';

const ROWS_SHOWN = 5;

export function NoteReminders(): ReactElement {
  const t = useText();

  return (
    <Section title={t('reminders')}>
      <ShortList
        query={useRead(listNoteReminders, { limit: ROWS_SHOWN })}
        skeletonRows={1}
        renderRow={(note) => <PrivateNoteRow note={note} />}
        empty={<EmptyRow title={t('noReminders')} icon={AlarmClock} />}
      />
    </Section>
  );
}
