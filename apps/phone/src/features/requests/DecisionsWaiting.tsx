import { useNavigation } from '@react-navigation/native';
import { listRequests } from '@studio/domain/requests/endpoints';
import type { ReactElement } from 'react';
import { useRead } from '../../api/queries.ts';
import { RowGroup, Section } from '../../ui/index.ts';
import { assistantPanelLink } from './links.ts';
import { RequestRow } from './RequestRow.tsx';
import { useText } from './text.ts';

const SHOWN = 3;

export function DecisionsWaiting(): ReactElement | null {
  const t = useText();
  const navigation = useNavigation();
  const referrals = useRead(listRequests, { verdict: 'referred', limit: SHOWN }).data?.items ?? [];
  if (referrals.length === 0) return null;

  return (
    <Section title={t('decisionsWaiting')} onSeeAll={() => assistantPanelLink.open(navigation)}>
      <RowGroup>
        {referrals.map((request) => (
          <RequestRow key={request.id} request={request} />
        ))}
      </RowGroup>
    </Section>
  );
}
