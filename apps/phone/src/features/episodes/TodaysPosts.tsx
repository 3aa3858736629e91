import { useNavigation } from '@react-navigation/native';
import { listEpisodes } from '@studio/domain/episodes/endpoints';
import { dayOf } from '@studio/domain/time/calendar';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactElement } from 'react';
import { useToday } from '../../accounts/clock.ts';
import { useAccount } from '../../accounts/hooks.ts';
import { useRead } from '../../api/queries.ts';
import { IconTile, QueryView, Row, RowGroup, Section } from '../../ui/index.ts';
import { EpisodeRow } from './EpisodeRow.tsx';
import { useText } from './text.ts';

const ROWS_SHOWN = 5;

/** What is to be published by tonight, overdue posts first. */
export function TodaysPosts(): ReactElement {
  const t = useText();
  const today = useToday();
  const navigation = useNavigation();
  const { timeZone } = useAccount();

  return (
    <Section
      title={t('todaysPosts')}
      action={{
        label: t('schedule'),
        onPress: () => navigation.navigate('Episodes', { stage: 'publishing' }),
      }}
    >
      <QueryView query={useRead(listEpisodes, { stage: 'publishing', limit: ROWS_SHOWN })} skeletonRows={2}>
        {({ items }) => {
          const due = items.filter(({ dueAt }) => dayOf(dueAt, timeZone) <= today);

          return (
            <RowGroup>
              {due.map((episode) => (
                <EpisodeRow key={episode.id} episode={episode} />
              ))}
              {due.length === 0 && (
                <Row title={t('nothingToPost')} leading={<IconTile icon={CheckCheck} tone="success" />} />
              )}
            </RowGroup>
          );
        }}
      </QueryView>
    </Section>
  );
}
