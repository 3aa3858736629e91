import type { StaticScreenProps } from '@react-navigation/native';
import type { AccountType } from '@studio/domain/auth/endpoints';
import { createLogin, loginDetails } from '@studio/domain/people/endpoints';
import type { ReactElement } from 'react';
import { useCall } from '../../api/queries.ts';
import { FormScreen, useNewId, useSavingForm } from '../../forms/index.ts';
import { useStack } from '../../navigation/useStack.ts';
import { LoginFields } from './LoginFields.tsx';
import { useText } from './text.ts';

export function NewLoginScreen({ route }: StaticScreenProps<{ accountType: AccountType }>): ReactElement {
  const t = useText();
  const stack = useStack();
  const id = useNewId();
  const create = useCall(createLogin);
  const role = route.params.accountType === 'client' ? 'client' : undefined;
  const form = useSavingForm({
    schema: loginDetails,
    defaults: { name: '', username: '', role, departmentId: null, clientId: null },
    save: (details) => create({ ...details, id }),
    onSaved: (issued) => stack.replace('IssuedPassword', issued),
  });

  return (
    <FormScreen title={t('newLogin')} form={form} submitLabel={t('createLogin')}>
      <LoginFields control={form.control} />
    </FormScreen>
  );
}
