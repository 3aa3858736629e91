import { useNavigation } from '@react-navigation/native';
import { listLeads } from '@studio/domain/salesInbox/endpoints';
import { getResponseTimes } from '@studio/domain/salesInbox/monitoring';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactElement } from 'react';
import { useRead } from '../../api/queries.ts';
import { Card, IconTile, QueryView, Row, RowGroup, Section, Text, useCommonText } from '../../ui/index.ts';
import { LeadRow } from './LeadRow.tsx';
import { monitoringLink } from './links.ts';
import { ResponseFigures } from './ResponseFigures.tsx';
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

export function ResponseTimesCard(): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  const query = useRead(getResponseTimes, { days: 7 });

  return (
    <Section title={t('responseTimes')}>
      <QueryView query={query} skeletonRows={1}>
        {({ everyone }) => (
          <Card onPress={() => monitoringLink.open(navigation)}>
            <Text variant="secondary" color="muted">
              {t('overLastWeek')}
            </Text>
            <ResponseFigures times={everyone} />
          </Card>
        )}
      </QueryView>
    </Section>
  );
}
