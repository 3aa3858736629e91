import { useNavigation } from '@react-navigation/native';
import { listLeads } from '@studio/domain/salesInbox/endpoints';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactElement } from 'react';
import { useRead } from '../../api/queries.ts';
import { IconTile, QueryView, Row, RowGroup, Section, useCommonText } from '../../ui/index.ts';
import { LeadRow } from './LeadRow.tsx';
import { useText } from './text.ts';

const ROWS_SHOWN = 3;

export function UnansweredLeadsCard(): ReactElement {
  const t = useText();
  const common = useCommonText();
  const navigation = useNavigation();
  const query = useRead(listLeads, { filter: 'unanswered', limit: ROWS_SHOWN });

  return (
    <Section
      title={t('unanswered')}
      action={{
        label: common('seeAll'),
        onPress: () => navigation.navigate('SalesInbox', { filter: 'unanswered' }),
      }}
    >
      <QueryView query={query} skeletonRows={2}>
        {({ items }) => (
          <RowGroup>
            {items.map((lead) => (
              <LeadRow key={lead.id} lead={lead} />
            ))}
            {items.length === 0 && (
              <Row title={t('nobodyWaiting')} leading={<IconTile icon={CheckCheck} tone="success" />} />
            )}
          </RowGroup>
        )}
      </QueryView>
    </Section>
  );
}
