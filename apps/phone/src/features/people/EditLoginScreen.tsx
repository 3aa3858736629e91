import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { loginDetails, updateLogin, type Login } from '@studio/domain/people/endpoints';
import type { ReactElement } from 'react';
import { useCall } from '../../api/queries.ts';
import { FormScreen, useSavingForm } from '../../forms/index.ts';
import { LoginFields } from './LoginFields.tsx';
import { useText } from './text.ts';

export function EditLoginScreen({ route }: StaticScreenProps<{ login: Login }>): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  const { login } = route.params;
  const { id: userId, name, username, role, department, client } = login;
  const update = useCall(updateLogin);
  const form = useSavingForm({
    schema: loginDetails,
    defaults: { name, username, role, departmentId: department?.id ?? null, clientId: client?.id ?? null },
    save: (details) => update({ ...details, userId }),
    onSaved: navigation.goBack,
  });

  return (
    <FormScreen title={t('editLogin')} form={form}>
      <LoginFields control={form.control} login={login} />
    </FormScreen>
  );
}
