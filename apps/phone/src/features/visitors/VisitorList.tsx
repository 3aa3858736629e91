import type { Day } from '@studio/domain/time/calendar';
import { listVisitors, logVisitor } from '@studio/domain/visitors/endpoints';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useToday } from '../../accounts/clock.ts';
import { useMayCall } from '../../accounts/hooks.ts';
import { useList } from '../../api/queries.ts';
import { DayStepper, EmptyState, QueryList } from '../../ui/index.ts';
import { visitorsLink } from './links.ts';
import { NewVisitorCard } from './NewVisitorCard.tsx';
import { useText } from './text.ts';
import { VisitorRow } from './VisitorRow.tsx';

export function VisitorList({ above }: { above?: ReactNode }): ReactElement {
  const t = useText();
  const today = useToday();
  const mayLog = useMayCall(logVisitor);
  // Today is not kept in the state, so that a list left open at the gate moves on at midnight.
  const [otherDay, setOtherDay] = useState<Day>();
  const day = otherDay ?? today;

  return (
    <QueryList
      query={useList(listVisitors, { day })}
      header={
        <>
          {above}
          {mayLog && <NewVisitorCard />}
          <DayStepper day={day} onChange={(chosen) => setOtherDay(chosen === today ? undefined : chosen)} />
        </>
      }
      empty={<EmptyState icon={visitorsLink.icon} hint={t('emptyHint')} />}
      renderRow={(visitor) => <VisitorRow key={visitor.id} visitor={visitor} />}
    />
  );
}
