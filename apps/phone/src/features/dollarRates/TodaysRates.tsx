import { useNavigation } from '@react-navigation/native';
import { getTodaysRates, type DepartmentRate } from '@studio/domain/dollarRates/endpoints';
import { formatRate } from '@studio/domain/money/arithmetic';
import type { ReactElement } from 'react';
import { useRead } from '../../api/queries.ts';
import { Badge, EmptyState, QueryView, Row, RowGroup, Section, Text } from '../../ui/index.ts';
import { dollarRatesLink } from './links.ts';
import { useText } from './text.ts';

function RateRow({ id, name, rate, isSales }: DepartmentRate): ReactElement {
  const t = useText();
  const navigation = useNavigation();

  return (
    <Row
      title={name}
      subtitle={isSales ? t('usedForClients') : null}
      trailing={
        rate ? (
          <Text weight="semibold" color="accent">
            {formatRate(rate)}
          </Text>
        ) : (
          <Badge tone="warning" label={t('notSet')} />
        )
      }
      onPress={() => navigation.navigate('DepartmentRates', { id, name })}
    />
  );
}

export function TodaysRates(): ReactElement {
  const t = useText();

  return (
    <Section title={t('today')}>
      <QueryView query={useRead(getTodaysRates, {})}>
        {(departments) => (
          <RowGroup>
            {departments.map((department) => (
              <RateRow key={department.id} {...department} />
            ))}
            {departments.length === 0 && <EmptyState icon={dollarRatesLink.icon} hint={t('noDepartments')} />}
          </RowGroup>
        )}
      </QueryView>
    </Section>
  );
}
