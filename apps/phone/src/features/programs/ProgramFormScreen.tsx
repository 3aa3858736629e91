import type { StaticScreenProps } from '@react-navigation/native';
import { createProgram, trashProgram, updateProgram, type Program } from '@studio/domain/programs/endpoints';
import type { ReactElement } from 'react';
import { useCall } from '../../api/queries.ts';
import { FormScreen, TextField, useNewId, useSavingForm } from '../../forms/index.ts';
import { useStack } from '../../navigation/useStack.ts';
import { TrashButton } from '../trash/TrashButton.tsx';
import { useText } from './text.ts';

const THE_FORM_AND_ITS_PROGRAM = 2;

/** Edits the program that it is given, or else adds one. */
export function ProgramFormScreen({ route }: StaticScreenProps<{ program?: Program }>): ReactElement {
  const t = useText();
  const stack = useStack();
  const { program } = route.params;
  const blank = { id: useNewId(), name: '', description: '' };
  const { id, name, description } = program ?? blank;

  const form = useSavingForm({
    schema: createProgram.input,
    defaults: { id, name, description },
    save: useCall(program ? updateProgram : createProgram),
    onSaved: () => (program ? stack.goBack() : stack.replace('Program', { programId: id })),
  });

  return (
    <FormScreen title={t(program ? 'editProgram' : 'newProgram')} form={form}>
      <TextField control={form.control} name="name" label={t('name')} />
      <TextField
        control={form.control}
        name="description"
        kind="paragraph"
        optional
        label={t('description')}
      />
      {program && (
        <TrashButton
          endpoint={trashProgram}
          id={id}
          label={t('deleteProgram')}
          onTrashed={() => stack.pop(THE_FORM_AND_ITS_PROGRAM)}
        />
      )}
    </FormScreen>
  );
}
