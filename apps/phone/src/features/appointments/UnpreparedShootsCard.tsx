import { useNavigation } from '@react-navigation/native';
import { listUnpreparedEpisodes } from '@studio/domain/appointments/endpoints';
import type { Instant } from '@studio/domain/time/calendar';
import type { ReactElement } from 'react';
import { useNow } from '../../accounts/clock.ts';
import { useRead } from '../../api/queries.ts';
import { useFormat } from '../../language/useFormat.ts';
import { Badge, Button, Card, Inline, LeadHeading, QueryView, Row, RowGroup, Stack } from '../../ui/index.ts';
import { NextEpisodeCard } from '../episodes/homeCards.tsx';
import { openEpisode } from '../episodes/links.ts';
import { useText } from './text.ts';

const EPISODES_SHOWN = 4;

function ShootBadge({ shootAt }: { shootAt: Instant }): ReactElement {
  const t = useText();
  const time = useFormat().dateTime(shootAt);
  const hasBegun = shootAt <= useNow();

  return (
    <Inline>
      <Badge tone={hasBegun ? 'danger' : 'warning'} label={t('shootAt', { time })} />
    </Inline>
  );
}

/** When every shoot is prepared, it shows the episode whose preparation is due first. */
export function UnpreparedShootsCard(): ReactElement {
  const t = useText();
  const navigation = useNavigation();

  return (
    <QueryView query={useRead(listUnpreparedEpisodes, { limit: EPISODES_SHOWN })}>
      {({ items: [next, ...later] }) =>
        next ? (
          <Stack gap="sm">
            <Card>
              <LeadHeading label={t('toPrepare')} title={next.title} subtitle={next.clientName} />
              <ShootBadge shootAt={next.shootAt} />
              <Button label={t('openEpisode')} onPress={() => openEpisode(navigation, next.id)} />
            </Card>
            {later.length > 0 && (
              <RowGroup>
                {later.map(({ id, title, clientName, shootAt }) => (
                  <Row
                    key={id}
                    title={title}
                    subtitle={clientName}
                    onPress={() => openEpisode(navigation, id)}
                  >
                    <ShootBadge shootAt={shootAt} />
                  </Row>
                ))}
              </RowGroup>
            )}
          </Stack>
        ) : (
          <NextEpisodeCard />
        )
      }
    </QueryView>
  );
}
