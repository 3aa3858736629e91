import { addNote, editNote, type Note, type NoteSubject } from '@studio/domain/notes/endpoints';
import type { ReactElement } from 'react';
import { useCall } from '../../api/queries.ts';
import { FormSheet, TextField, useNewId, useSavingForm } from '../../forms/index.ts';
import { useText } from './text.ts';

interface NoteSheetProps {
  subject: NoteSubject;
  /** The note to edit. Without it, one is added. */
  note?: Note;
  onClose(): void;
}

export function NoteSheet({ subject, note, onClose }: NoteSheetProps): ReactElement {
  const t = useText();
  const newId = useNewId();

  const form = useSavingForm({
    schema: addNote.input,
    defaults: { ...subject, id: note?.id ?? newId, text: note?.text ?? '' },
    save: useCall(note ? editNote : addNote),
    onSaved: onClose,
  });

  return (
    <FormSheet title={t(note ? 'editNote' : 'addNote')} form={form} onClose={onClose}>
      <TextField control={form.control} name="text" kind="paragraph" label={t('note')} hint={t('whoReads')} />
    </FormSheet>
  );
}
