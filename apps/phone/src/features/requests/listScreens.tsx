import { useNavigation } from '@react-navigation/native';
import type { RequestOf } from '@studio/domain/api/endpoint';
import { listRequests } from '@studio/domain/requests/endpoints';
import { REQUEST_KINDS, REQUEST_NAMES, type RequestKind } from '@studio/domain/requests/request';
import { useState, type ReactElement } from 'react';
import { useAccount } from '../../accounts/hooks.ts';
import { useList } from '../../api/queries.ts';
import type { Link } from '../../navigation/links.ts';
import { Button, EmptyState, FilterChips, QueryList, Screen, Segmented, Stack } from '../../ui/index.ts';
import { ExceptionButton } from './ExceptionButton.tsx';
import { MyLeaveBalance } from './LeaveBalanceCard.tsx';
import { advancesLink, assistantPanelLink, myRequestsLink, requestsLink } from './links.ts';
import { RequestRow } from './RequestRow.tsx';
import { useText } from './text.ts';

type Filter = RequestOf<typeof listRequests>;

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

export function RequestsScreen(): ReactElement {
  const t = useText();
  const [kind, setKind] = useState<RequestKind>();

  return (
    <Screen holdsList title={t(requestsLink.label)}>
      <QueryList
        query={useList(listRequests, { kind })}
        header={
          <FilterChips
            choices={[undefined, ...REQUEST_KINDS]}
            labelOf={(choice) => t(choice ? REQUEST_NAMES[choice] : 'all')}
            value={kind}
            onChange={setKind}
          />
        }
        empty={<EmptyState icon={requestsLink.icon} hint={t('emptyHint')} />}
        renderRow={(request) => <RequestRow request={request} />}
      />
    </Screen>
  );
}

interface QueueProps {
  link: Link;
  waitingLabel: string;
  waiting: Filter;
  all: Filter;
}

function Queue({ link, waitingLabel, waiting, all }: QueueProps): ReactElement {
  const t = useText();
  const [showsAll, setShowsAll] = useState(false);
  const choices = [
    { value: false, label: waitingLabel },
    { value: true, label: t('all') },
  ];

  return (
    <Screen holdsList title={t(link.label)}>
      <QueryList
        query={useList(listRequests, showsAll ? all : waiting)}
        header={<Segmented choices={choices} value={showsAll} onChange={setShowsAll} />}
        empty={<EmptyState icon={link.icon} title={showsAll ? undefined : t('nothingWaiting')} />}
        renderRow={(request) => <RequestRow request={request} />}
      />
    </Screen>
  );
}

export function AssistantPanelScreen(): ReactElement {
  const t = useText();
  return (
    <Queue
      link={assistantPanelLink}
      waitingLabel={t('toDecide')}
      waiting={{ verdict: 'referred' }}
      all={{}}
    />
  );
}

export function AdvancesScreen(): ReactElement {
  const t = useText();
  return (
    <Queue
      link={advancesLink}
      waitingLabel={t('toPayOut')}
      waiting={{ toPayOut: true }}
      all={{ kind: 'advance' }}
    />
  );
}
