import { listNoteReminders } from '@studio/domain/notes/privateNotes';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import type { ReactElement } from 'react';
import { useRead } from '../../../api/queries.ts';
import { IconTile, QueryView, Row, RowGroup, Section } from '../../../ui/index.ts';
import { PrivateNoteRow } from './PrivateNoteRow.tsx';
import { useText } from './text.ts';

const ROWS_SHOWN = 5;

export function NoteReminders(): ReactElement {
  const t = useText();

  return (
    <Section title={t('reminders')}>
      <QueryView query={useRead(listNoteReminders, { limit: ROWS_SHOWN })} skeletonRows={1}>
        {({ items }) => (
          <RowGroup>
            {items.map((note) => (
              <PrivateNoteRow key={note.id} note={note} />
            ))}
            {items.length === 0 && (
              <Row title={t('noReminders')} leading={<IconTile icon={AlarmClock} tone="muted" />} />
            )}
          </RowGroup>
        )}
      </QueryView>
    </Section>
  );
}
