import { useNavigation } from '@react-navigation/native';
import { listTargets } from '@studio/domain/targets/endpoints';
import { monthOf } from '@studio/domain/time/calendar';
import type { ReactElement } from 'react';
import { useToday } from '../../accounts/clock.ts';
import { useAccount } from '../../accounts/hooks.ts';
import { useRead } from '../../api/queries.ts';
import { Card, QueryView } from '../../ui/index.ts';
import { targetsLink } from './links.ts';
import { TargetProgress } from './TargetProgress.tsx';
import { useText } from './text.ts';

export function MyTargetCard(): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  const query = useRead(listTargets, { month: monthOf(useToday()) });
  const { id } = useAccount();
  const mine = query.data?.find((publisher) => publisher.id === id);

  return (
    <QueryView query={query} skeletonRows={1}>
      {() =>
        mine && (
          <Card onPress={() => targetsLink.open(navigation)}>
            <TargetProgress label={t('thisMonth')} publisher={mine} />
          </Card>
        )
      }
    </QueryView>
  );
}
