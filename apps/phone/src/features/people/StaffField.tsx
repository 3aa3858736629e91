import type { Named } from '@studio/domain/api/fields';
import { listStaff } from '@studio/domain/people/endpoints';
import type { StaffRole } from '@studio/domain/people/roles';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { FieldProps } from '../../forms/Field.tsx';
import { PickerField } from '../../forms/index.ts';
import { useText } from './text.ts';

interface StaffFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  /** Any member of staff unless it is given. */
  role?: StaffRole;
  initial?: Named | null;
}

export function StaffField<Values extends FieldValues>({
  role,
  ...field
}: StaffFieldProps<Values>): ReactElement {
  const t = useText();

  return <PickerField {...field} endpoint={listStaff} filters={{ role }} emptyHint={t('nobody')} />;
}
