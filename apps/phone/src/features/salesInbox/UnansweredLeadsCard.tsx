import { useNavigation } from '@react-navigation/native';
import { listLeads } from '@studio/domain/salesInbox/endpoints';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactElement } from 'react';
import { useRead } from '../../api/queries.ts';
import { EmptyRow, Section, ShortList } from '../../ui/index.ts';
import { LeadRow } from './LeadRow.tsx';
import { useText } from './text.ts';

const ROWS_SHOWN = 3;

export function UnansweredLeadsCard(): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  const query = useRead(listLeads, { filter: 'unanswered', limit: ROWS_SHOWN });

  return (
    <Section
      title={t('unanswered')}
      onSeeAll={() => navigation.navigate('SalesInbox', { filter: 'unanswered' })}
    >
      <ShortList
        query={query}
        skeletonRows={2}
        renderRow={(lead) => <LeadRow lead={lead} />}
        empty={<EmptyRow title={t('nobodyWaiting')} icon={CheckCheck} tone="success" />}
      />
    </Section>
  );
}
