import { useNavigation } from '@react-navigation/native';
import { getExpenseTotals } from '@studio/domain/expenses/endpoints';
import { monthOf, type Month } from '@studio/domain/time/calendar';
import { useState, type ReactElement } from 'react';
import { useToday } from '../../accounts/clock.ts';
import { useRead } from '../../api/queries.ts';
import { Card, QueryView, Section } from '../../ui/index.ts';
import { ExpenseTrend } from './ExpenseTrend.tsx';
import { expensesLink } from './links.ts';
import { useText } from './text.ts';

export function TotalExpensesCard(): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  const month = monthOf(useToday());
  const [tapped, setTapped] = useState<Month>();

  return (
    <Section title={t('totalExpenses')} onSeeAll={() => expensesLink.open(navigation)}>
      <QueryView query={useRead(getExpenseTotals, { month })}>
        {({ trend }) => (
          <Card>
            <ExpenseTrend trend={trend} selected={tapped ?? month} onSelect={setTapped} />
          </Card>
        )}
      </QueryView>
    </Section>
  );
}
