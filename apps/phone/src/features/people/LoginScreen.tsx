import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { getLogin, resetPassword, setLoginActive, type Login } from '@studio/domain/people/endpoints';
import { ROLE_NAMES } from '@studio/domain/people/roles';
import type { ReactElement } from 'react';
import { useAccount } from '../../accounts/hooks.ts';
import { useRead } from '../../api/queries.ts';
import { Button, Card, Fact, QueryView, Screen, WriteButton } from '../../ui/index.ts';
import { useText } from './text.ts';

function LoginFacts({ login }: { login: Login }): ReactElement {
  const t = useText();
  const whileActive = login.hasOwnPassword ? 'active' : 'awaitingPassword';

  return (
    <Card>
      <Fact label={t('username')} value={login.username} />
      <Fact label={t('role')} value={t(ROLE_NAMES[login.role])} />
      {login.department && <Fact label={t('department')} value={login.department.name} />}
      {login.client && <Fact label={t('client')} value={login.client.name} />}
      <Fact label={t('status')} value={t(login.active ? whileActive : 'deactivated')} />
    </Card>
  );
}

function AccessButtons({
  login: { id: userId, name, role, active, isClientInTrash },
}: {
  login: Login;
}): ReactElement {
  const t = useText();
  const navigation = useNavigation();

  if (!active)
    return (
      <WriteButton
        label={t('reactivate')}
        disabledBecause={isClientInTrash ? t('clientInTrash') : undefined}
        endpoint={setLoginActive}
        input={{ userId, active: true }}
        question={{
          title: t('reactivateQuestion'),
          message: role === 'client' ? undefined : t('reactivateConsequence'),
        }}
      />
    );

  return (
    <>
      <WriteButton
        look="secondary"
        label={t('resetPassword')}
        endpoint={resetPassword}
        input={{ userId }}
        question={{ title: t('resetTitle', { name }), message: t('resetMessage') }}
        onDone={(issued) => navigation.navigate('IssuedPassword', issued)}
      />
      <WriteButton
        look="danger"
        label={t('deactivate')}
        endpoint={setLoginActive}
        input={{ userId, active: false }}
        question={{ title: t('deactivateTitle', { name }), message: t('deactivateMessage') }}
      />
    </>
  );
}

export function LoginScreen({ route }: StaticScreenProps<{ userId: string }>): ReactElement {
  const t = useText();
  const account = useAccount();
  const navigation = useNavigation();
  const query = useRead(getLogin, route.params);

  return (
    <Screen title={query.data?.name ?? ''}>
      <QueryView query={query}>
        {(login) => (
          <>
            <LoginFacts login={login} />
            <Button
              look="secondary"
              label={t('editLogin')}
              onPress={() => navigation.navigate('EditLogin', { login })}
            />
            {login.id !== account.id && <AccessButtons login={login} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
