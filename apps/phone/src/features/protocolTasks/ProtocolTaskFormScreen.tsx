import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import {
  createProtocolTask,
  MAX_PROTOCOL_STEPS,
  updateProtocolTask,
  type ProtocolTask,
  type ProtocolTaskFields,
} from '@studio/domain/protocolTasks/endpoints';
import { randomUUID } from 'expo-crypto';
import Plus from 'lucide-react-native/icons/plus';
import Cross from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useFieldArray, type Control } from 'react-hook-form';
import { useCall } from '../../api/queries.ts';
import { DateTimeField, FormScreen, TextField, useNewId, useSavingForm } from '../../forms/index.ts';
import { Button, IconButton, Inline, Section, Stack } from '../../ui/index.ts';
import { StaffField } from '../people/StaffField.tsx';
import { useText } from './text.ts';

function StepFields({ control }: { control: Control<ProtocolTaskFields> }): ReactElement {
  const t = useText();
  const { fields, append, remove } = useFieldArray({ control, name: 'steps' });

  return (
    <Section title={t('checklist')}>
      {fields.map((field, index) => (
        <Inline key={field.id} align="flex-end" gap="none">
          <Stack grow>
            <TextField
              control={control}
              name={`steps.${index}.text`}
              label={t('step', { number: index + 1 })}
            />
          </Stack>
          {fields.length > 1 && (
            <IconButton
              icon={Cross}
              color="muted"
              label={t('removeStep', { number: index + 1 })}
              onPress={() => remove(index)}
            />
          )}
        </Inline>
      ))}
      {fields.length < MAX_PROTOCOL_STEPS && (
        <Button
          look="secondary"
          icon={Plus}
          label={t('addStep')}
          onPress={() => append({ id: randomUUID(), text: '' })}
        />
      )}
    </Section>
  );
}

/** Edits the task that it is given, or else adds one. */
export function ProtocolTaskFormScreen({ route }: StaticScreenProps<{ task?: ProtocolTask }>): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  const { task } = route.params;
  const blank = { id: useNewId(), title: '', dueAt: undefined, steps: [{ id: useNewId(), text: '' }] };
  const { id, title, dueAt, steps } = task ?? blank;

  const form = useSavingForm({
    schema: createProtocolTask.input,
    defaults: { id, title, dueAt, steps, assigneeId: task?.assignee?.id },
    save: useCall(task ? updateProtocolTask : createProtocolTask),
    onSaved: navigation.goBack,
  });
  const { control } = form;

  return (
    <FormScreen title={t(task ? 'editTask' : 'newTask')} form={form}>
      <TextField control={control} name="title" label={t('title')} />
      <StaffField control={control} name="assigneeId" initial={task?.assignee} label={t('assignee')} />
      <DateTimeField control={control} name="dueAt" label={t('dueAt')} />
      <StepFields control={control} />
    </FormScreen>
  );
}
