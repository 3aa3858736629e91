import { useNavigation } from '@react-navigation/native';
import type { RequestOf } from '@studio/domain/api/endpoint';
import { listRequests } from '@studio/domain/requests/endpoints';
import type { ReactElement } from 'react';
import { useRead } from '../../api/queries.ts';
import type { Link } from '../../navigation/links.ts';
import { RowGroup, Section } from '../../ui/index.ts';
import { advancesLink, assistantPanelLink } from './links.ts';
import { RequestRow } from './RequestRow.tsx';
import { useText } from './text.ts';

const ROWS_SHOWN = 3;

interface WaitingRequestsProps {
  title: string;
  filter: RequestOf<typeof listRequests>;
  seeAll: Link;
}

/** Shows nothing while none is waiting. */
function WaitingRequests({ title, filter, seeAll }: WaitingRequestsProps): ReactElement | null {
  const navigation = useNavigation();
  const requests = useRead(listRequests, { ...filter, limit: ROWS_SHOWN }).data?.items ?? [];
  if (requests.length === 0) return null;

  return (
    <Section title={title} onSeeAll={() => seeAll.open(navigation)}>
      <RowGroup>
        {requests.map((request) => (
          <RequestRow key={request.id} request={request} />
        ))}
      </RowGroup>
    </Section>
  );
}

export function DecisionsWaiting(): ReactElement {
  const t = useText();
  return (
    <WaitingRequests
      title={t('decisionsWaiting')}
      filter={{ verdict: 'referred' }}
      seeAll={assistantPanelLink}
    />
  );
}

export function AdvancesToPayOut(): ReactElement {
  const t = useText();
  return <WaitingRequests title={t('advancesToPayOut')} filter={{ toPayOut: true }} seeAll={advancesLink} />;
}
