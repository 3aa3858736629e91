import type { Named } from '@studio/domain/api/fields';
import { listClients } from '@studio/domain/clients/endpoints';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { FieldProps } from '../../forms/Field.tsx';
import { PickerField } from '../../forms/index.ts';
import { useText } from './text.ts';

interface ClientFieldProps<Values extends FieldValues> extends Omit<FieldProps<Values>, 'label'> {
  /** "Client" unless it is given. */
  label?: string;
  initial?: Named | null;
}

export function ClientField<Values extends FieldValues>({
  label,
  ...field
}: ClientFieldProps<Values>): ReactElement {
  const t = useText();

  return (
    <PickerField
      {...field}
      label={label ?? t('client')}
      endpoint={listClients}
      filters={{}}
      emptyHint={t('noClients')}
    />
  );
}
