import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { Choice } from '../ui/choices.tsx';
import { Chip, Inline } from '../ui/index.ts';
import { Field, type FieldProps } from './Field.tsx';

interface ChoiceFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  choices: Choice<unknown>[];
}

function Chips({
  choices,
  chosen,
  onPress,
}: {
  choices: Choice<unknown>[];
  chosen: unknown[];
  onPress(value: unknown): void;
}): ReactElement {
  return (
    <Inline wrap>
      {choices.map(({ value, label }) => (
        <Chip
          key={String(value)}
          label={label}
          isSelected={chosen.includes(value)}
          onPress={() => onPress(value)}
        />
      ))}
    </Inline>
  );
}

export function ChoiceField<Values extends FieldValues>({
  control,
  name,
  choices,
  ...labelling
}: ChoiceFieldProps<Values>): ReactElement {
  const { field, fieldState } = useController({ control, name });

  return (
    <Field {...labelling} error={fieldState.error?.message}>
      <Chips choices={choices} chosen={[field.value]} onPress={field.onChange} />
    </Field>
  );
}

export function MultipleChoiceField<Values extends FieldValues>({
  control,
  name,
  choices,
  ...labelling
}: ChoiceFieldProps<Values>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const chosen: unknown[] = field.value;

  function toggle(value: unknown): void {
    field.onChange(chosen.includes(value) ? chosen.filter((other) => other !== value) : [...chosen, value]);
  }

  return (
    <Field {...labelling} error={fieldState.error?.message}>
      <Chips choices={choices} chosen={chosen} onPress={toggle} />
    </Field>
  );
}
