import { addDays } from '@studio/domain/time/calendar';
import { getWorkload } from '@studio/domain/workload/endpoints';
import { useState, type ReactElement } from 'react';
import { useToday } from '../../accounts/clock.ts';
import { useRead } from '../../api/queries.ts';
import {
  Chip,
  ChipStrip,
  DayStepper,
  EmptyState,
  OrderChip,
  QueryView,
  Screen,
  useCommonText,
  type Order,
} from '../../ui/index.ts';
import { EditorGroup } from './EditorGroup.tsx';
import { workloadLink } from './links.ts';
import { useText } from './text.ts';

export function WorkloadScreen(): ReactElement {
  const t = useText();
  const common = useCommonText();
  const today = useToday();
  const yesterday = addDays(today, -1);
  const [day, setDay] = useState(today);
  const [order, setOrder] = useState<Order>('desc');
  const query = useRead(getWorkload, { day });

  return (
    <Screen title={t(workloadLink.label)}>
      <DayStepper day={day} onChange={setDay} />
      <ChipStrip>
        <Chip label={common('today')} isSelected={day === today} onPress={() => setDay(today)} />
        <Chip label={common('yesterday')} isSelected={day === yesterday} onPress={() => setDay(yesterday)} />
        <OrderChip order={order} onChange={setOrder} />
      </ChipStrip>
      <QueryView query={query}>
        {({ editors }) =>
          editors.length > 0 ? (
            editors.map((editor) => <EditorGroup key={editor.id} editor={editor} day={day} order={order} />)
          ) : (
            <EmptyState icon={workloadLink.icon} hint={t('noEditors')} />
          )
        }
      </QueryView>
    </Screen>
  );
}
