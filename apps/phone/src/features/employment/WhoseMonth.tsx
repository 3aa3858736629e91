import { findPersonMonth, type PersonMonth } from '@studio/domain/employment/endpoints';
import { monthOf } from '@studio/domain/time/calendar';
import { Fragment, type ReactElement } from 'react';
import { useToday } from '../../accounts/clock.ts';
import { useAccount } from '../../accounts/hooks.ts';
import { useRead } from '../../api/queries.ts';
import { LoadingScreen } from '../../ui/index.ts';

/** My present month, unless it names another, or the record that a notification is about. */
export type MonthParams = Partial<PersonMonth> & { refId?: string };

interface WhoseMonthProps {
  title: string;
  params: MonthParams;
  children(personMonth: PersonMonth): ReactElement;
}

export function WhoseMonth({ title, params: { refId, ...named }, children }: WhoseMonthProps): ReactElement {
  const mine = { userId: useAccount().id, month: monthOf(useToday()) };
  const found = useRead(findPersonMonth, refId ? { refId } : null);
  const shown = refId ? found.data : { ...mine, ...named };

  // The key starts the screen afresh when a notification points an open one at another month.
  if (shown) return <Fragment key={shown.userId + shown.month}>{children(shown)}</Fragment>;

  return <LoadingScreen title={title} error={found.error} />;
}
