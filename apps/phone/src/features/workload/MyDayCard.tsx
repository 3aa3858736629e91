import { useNavigation } from '@react-navigation/native';
import { getWorkload } from '@studio/domain/workload/endpoints';
import type { ReactElement } from 'react';
import { useToday } from '../../accounts/clock.ts';
import { useAccount } from '../../accounts/hooks.ts';
import { useRead } from '../../api/queries.ts';
import { Card, Inline, QueryView, Stack, Text } from '../../ui/index.ts';
import { workloadLink } from './links.ts';
import { useText } from './text.ts';

function Count({
  label,
  count,
  isAlarming,
}: {
  label: string;
  count: number;
  isAlarming?: boolean;
}): ReactElement {
  return (
    <Stack gap="none" align="center" grow>
      <Text variant="title" color={isAlarming ? 'danger' : 'text'}>
        {count}
      </Text>
      <Text variant="caption" color="muted" room="tight" centered>
        {label}
      </Text>
    </Stack>
  );
}

/** It shows nothing to a manager who is looking at the editors' panel. */
export function MyDayCard(): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  const query = useRead(getWorkload, { day: useToday() });
  const { id } = useAccount();
  const mine = query.data?.editors.find((editor) => editor.id === id);

  return (
    <QueryView query={query} skeletonRows={1}>
      {() =>
        mine && (
          <Card onPress={() => workloadLink.open(navigation)}>
            <Inline align="flex-start">
              <Count label={t('uploadedToday')} count={mine.uploaded} />
              <Count label={t('dueToday')} count={mine.due} />
              <Count label={t('overdue')} count={mine.overdue} isAlarming={mine.overdue > 0} />
            </Inline>
          </Card>
        )
      }
    </QueryView>
  );
}
