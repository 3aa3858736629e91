import { useNavigation } from '@react-navigation/native';
import { listRequests } from '@studio/domain/requests/endpoints';
import type { ReactElement } from 'react';
import { useAccount } from '../../accounts/hooks.ts';
import { useList } from '../../api/queries.ts';
import { Button, EmptyState, QueryList, Screen, Stack } from '../../ui/index.ts';
import { ExceptionButton } from './ExceptionButton.tsx';
import { MyLeaveBalance } from './LeaveBalanceCard.tsx';
import { assistantPanelLink, myRequestsLink } from './links.ts';
import { RequestRow } from './RequestRow.tsx';
import { useText } from './text.ts';

export function MyRequestsScreen(): ReactElement {
  const t = useText();
  const navigation = useNavigation();

  const footer = (
    <Stack gap="sm">
      <Button label={t('askLeave')} onPress={() => navigation.navigate('LeaveForm')} />
      <Button look="secondary" label={t('askAdvance')} onPress={() => navigation.navigate('AdvanceForm')} />
    </Stack>
  );

  return (
    <Screen holdsList title={t(myRequestsLink.label)} footer={footer}>
      <QueryList
        query={useList(listRequests, { userId: useAccount().id })}
        header={
          <>
            <MyLeaveBalance />
            <ExceptionButton />
          </>
        }
        empty={<EmptyState icon={assistantPanelLink.icon} hint={t('emptyHint')} />}
        renderRow={(request) => <RequestRow request={request} isMine />}
      />
    </Screen>
  );
}
