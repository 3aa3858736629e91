import type { Named } from '@studio/domain/api/fields';
import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import type { FieldProps } from './Field.tsx';
import { Picker } from './Picker.tsx';
import type { PickerSource } from './PickerSheet.tsx';

interface PickerFieldProps<Values extends FieldValues, Input extends z.ZodObject>
  extends FieldProps<Values>, PickerSource<Input> {
  /** The record that the form starts with, so that its name can be shown. */
  initial?: Named | null;
}

/** Picks a person, a client or any other named record. Its value is that record's id. */
export function PickerField<Values extends FieldValues, Input extends z.ZodObject>({
  control,
  name,
  initial,
  ...picker
}: PickerFieldProps<Values, Input>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const [picked, setPicked] = useState<Named>();

  function pick(choice: Named): void {
    setPicked(choice);
    field.onChange(choice.id);
  }

  return (
    <Picker
      {...picker}
      chosen={[picked, initial].find((choice) => choice?.id === field.value)}
      error={fieldState.error?.message}
      onPick={pick}
      onClear={picker.optional && field.value ? () => field.onChange(null) : undefined}
    />
  );
}
