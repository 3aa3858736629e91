import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { FieldProps } from '../../../forms/Field.tsx';
import { TextField } from '../../../forms/index.ts';
import { useText } from './text.ts';

export function NoteField<Values extends FieldValues>(
  field: Pick<FieldProps<Values>, 'control' | 'name'>,
): ReactElement {
  const t = useText();

  return <TextField {...field} kind="paragraph" optional label={t('note')} hint={t('noteHint')} />;
}
