import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { listDepartments } from '@studio/domain/company/endpoints';
import { updateLogin, type Login } from '@studio/domain/people/endpoints';
import { ROLE_NAMES, STAFF_ROLES } from '@studio/domain/people/roles';
import type { ReactElement } from 'react';
import { ChoiceField, FormScreen, PickerField, TextField, useWriteForm } from '../../forms/index.ts';
import { useText } from './text.ts';

export function EditLoginScreen({ route }: StaticScreenProps<{ login: Login }>): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  const { login } = route.params;
  const form = useWriteForm(updateLogin, {
    defaults: {
      userId: login.id,
      name: login.name,
      username: login.username,
      role: login.role,
      departmentId: login.department?.id ?? null,
    },
    onSaved: navigation.goBack,
  });
  const { control } = form;

  return (
    <FormScreen title={t('editLogin')} form={form}>
      <TextField control={control} name="name" kind="name" label={t('name')} />
      <TextField control={control} name="username" kind="verbatim" label={t('username')} />
      {login.role !== 'client' && (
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
            initial={login.department}
            emptyHint={t('noDepartments')}
          />
        </>
      )}
    </FormScreen>
  );
}
