import { listDepartments } from '@studio/domain/company/endpoints';
import type { Login, LoginDetails } from '@studio/domain/people/endpoints';
import { ROLE_NAMES, STAFF_ROLES } from '@studio/domain/people/roles';
import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { ChoiceField, PickerField, TextField } from '../../forms/index.ts';
import { ClientField } from '../clients/ClientField.tsx';
import { useText } from './text.ts';

interface LoginFieldsProps {
  control: Control<LoginDetails>;
  /** The login that is being edited. */
  login?: Login;
}

export function LoginFields({ control, login }: LoginFieldsProps): ReactElement {
  const t = useText();
  const isClient = useWatch({ control, name: 'role' }) === 'client';

  return (
    <>
      <TextField control={control} name="name" kind="name" label={t('name')} />
      <TextField control={control} name="username" kind="verbatim" label={t('username')} />
      {isClient ? (
        <ClientField
          control={control}
          name="clientId"
          label={t('client')}
          hint={login && t('moveHint')}
          initial={login?.client}
        />
      ) : (
        <>
          <ChoiceField
            control={control}
            name="role"
            label={t('role')}
            choices={STAFF_ROLES.map((role) => ({ value: role, label: t(ROLE_NAMES[role]) }))}
          />
          <PickerField
            control={control}
            name="departmentId"
            optional
            label={t('department')}
            endpoint={listDepartments}
            filters={{}}
            initial={login?.department}
            emptyHint={t('noDepartments')}
          />
        </>
      )}
    </>
  );
}
