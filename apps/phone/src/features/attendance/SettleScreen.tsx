import type { StaticScreenProps } from '@react-navigation/native';
import { listDaysToSettle, MATTERS, type Matter } from '@studio/domain/attendance/endpoints';
import { useState, type ReactElement } from 'react';
import { useList } from '../../api/queries.ts';
import { EmptyState, QueryList, Screen, Segmented } from '../../ui/index.ts';
import { DayRow } from './DayRow.tsx';
import { settleLink } from './links.ts';
import { useText } from './text.ts';

export function SettleScreen({ route }: StaticScreenProps<{ matter: Matter }>): ReactElement {
  const t = useText();
  const [matter, setMatter] = useState(route.params.matter);

  return (
    <Screen holdsList title={t(settleLink.label)}>
      <QueryList
        query={useList(listDaysToSettle, { matter })}
        header={
          <Segmented
            choices={MATTERS.map((value) => ({ value, label: t(value) }))}
            value={matter}
            onChange={setMatter}
          />
        }
        empty={<EmptyState icon={settleLink.icon} title={t('nothingToSettle')} hint={t('settleHint')} />}
        renderRow={(entry) => <DayRow entry={entry} shows="both" />}
      />
    </Screen>
  );
}
