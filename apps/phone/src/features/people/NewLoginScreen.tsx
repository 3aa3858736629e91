import type { StaticScreenProps } from '@react-navigation/native';
import type { AccountType } from '@studio/domain/auth/endpoints';
import { listDepartments } from '@studio/domain/company/endpoints';
import { createLogin } from '@studio/domain/people/endpoints';
import { ROLE_NAMES, STAFF_ROLES } from '@studio/domain/people/roles';
import type { ReactElement } from 'react';
import {
  ChoiceField,
  FormScreen,
  PickerField,
  TextField,
  useNewId,
  useWriteForm,
} from '../../forms/index.ts';
import { useStack } from '../../navigation/useStack.ts';
import { ClientField } from '../clients/ClientField.tsx';
import { useText } from './text.ts';

export function NewLoginScreen({ route }: StaticScreenProps<{ accountType: AccountType }>): ReactElement {
  const t = useText();
  const stack = useStack();
  const isClient = route.params.accountType === 'client';
  const form = useWriteForm(createLogin, {
    defaults: {
      id: useNewId(),
      name: '',
      username: '',
      role: isClient ? 'client' : undefined,
      clientId: null,
      departmentId: null,
    },
    onSaved: (issued) => stack.replace('IssuedPassword', issued),
  });
  const { control } = form;

  return (
    <FormScreen title={t('newLogin')} form={form} submitLabel={t('createLogin')}>
      <TextField control={control} name="name" kind="name" label={t('name')} />
      <TextField control={control} name="username" kind="verbatim" label={t('username')} />
      {isClient ? (
        <ClientField control={control} name="clientId" label={t('client')} />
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
            emptyHint={t('noDepartments')}
          />
        </>
      )}
    </FormScreen>
  );
}
