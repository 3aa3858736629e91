import { listDisputes } from '@studio/domain/payroll/endpoints';
import { useState, type ReactElement } from 'react';
import { useList } from '../../api/queries.ts';
import { EmptyState, QueryList, Screen, Segmented } from '../../ui/index.ts';
import { DisputeCard } from './DisputeCard.tsx';
import { disputesLink } from './links.ts';
import { useText } from './text.ts';

const VIEWS = ['open', 'all'] as const;

export function DisputesScreen(): ReactElement {
  const t = useText();
  const [view, setView] = useState<(typeof VIEWS)[number]>('open');

  return (
    <Screen holdsList title={t(disputesLink.label)}>
      <QueryList
        asCards
        query={useList(listDisputes, { open: view === 'open' })}
        header={
          <Segmented
            choices={VIEWS.map((value) => ({ value, label: t(value) }))}
            value={view}
            onChange={setView}
          />
        }
        empty={<EmptyState icon={disputesLink.icon} hint={t('noDisputesHint')} />}
        renderRow={(dispute) => <DisputeCard key={dispute.id} dispute={dispute} standsAlone />}
      />
    </Screen>
  );
}
