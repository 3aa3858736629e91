import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { listClientNames } from '@studio/domain/clients/names';
import type { NoteSubject } from '@studio/domain/notes/endpoints';
import { addPrivateNote, editPrivateNote, type PrivateNote } from '@studio/domain/notes/privateNotes';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useCall } from '../../../api/queries.ts';
import {
  DateTimeField,
  FormScreen,
  PickerField,
  TextField,
  useNewId,
  useSavingForm,
} from '../../../forms/index.ts';
import { EpisodeField } from '../../episodes/EpisodeField.tsx';
import { useText } from './text.ts';

/** Edits `note`, or adds one about `subject`. With neither, it asks what the new note is about. */
export function PrivateNoteFormScreen({
  route,
}: StaticScreenProps<{ note?: PrivateNote; subject?: NoteSubject }>): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  const { note, subject } = route.params;
  const form = useSavingForm({
    schema: addPrivateNote.input,
    defaults: { id: useNewId(), text: '', remindAt: null, episodeId: null, ...subject, ...note },
    save: useCall(note ? editPrivateNote : addPrivateNote),
    onSaved: navigation.goBack,
  });
  const { control } = form;
  const clientId = useWatch({ control, name: 'clientId' });

  return (
    <FormScreen title={t('privateNote')} form={form}>
      {!note && !subject && (
        <>
          <PickerField
            control={control}
            name="clientId"
            label={t('client')}
            endpoint={listClientNames}
            filters={{}}
          />
          {clientId ? <EpisodeField control={control} name="episodeId" clientId={clientId} /> : null}
        </>
      )}
      <TextField control={control} name="text" kind="paragraph" label={t('note')} hint={t('onlyYou')} />
      <DateTimeField
        control={control}
        name="remindAt"
        optional
        label={t('reminder')}
        clearLabel={t('removeReminder')}
      />
    </FormScreen>
  );
}
