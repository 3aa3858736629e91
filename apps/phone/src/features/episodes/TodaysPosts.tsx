import { useNavigation } from '@react-navigation/native';
import { listEpisodes } from '@studio/domain/episodes/endpoints';
import { dayOf } from '@studio/domain/time/calendar';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactElement } from 'react';
import { useToday } from '../../accounts/clock.ts';
import { useAccount } from '../../accounts/hooks.ts';
import { useRead } from '../../api/queries.ts';
import { EmptyRow, Section, ShortList } from '../../ui/index.ts';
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
      seeAllLabel={t('schedule')}
      onSeeAll={() => navigation.navigate('Episodes', { stage: 'publishing' })}
    >
      <ShortList
        query={useRead(listEpisodes, { stage: 'publishing', limit: ROWS_SHOWN })}
        skeletonRows={2}
        pick={(episodes) => episodes.filter(({ dueAt }) => dayOf(dueAt, timeZone) <= today)}
        renderRow={(episode) => <EpisodeRow episode={episode} />}
        empty={<EmptyRow title={t('nothingToPost')} icon={CheckCheck} tone="success" />}
      />
    </Section>
  );
}
