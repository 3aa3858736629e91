import { useNavigation } from '@react-navigation/native';
import { listEpisodes } from '@studio/domain/episodes/endpoints';
import type { ReactElement } from 'react';
import { useRead } from '../../api/queries.ts';
import { EmptyRow, Section, ShortList, useCommonText } from '../../ui/index.ts';
import { EpisodeRow } from './EpisodeRow.tsx';
import type { EpisodeFilters } from './filters.ts';
import { episodesLink } from './links.ts';

const ROWS_SHOWN = 4;

interface EpisodeSectionProps {
  title: string;
  filters: EpisodeFilters;
  emptyTitle?: string;
}

/** The first few episodes of a list, with a way to the rest. */
export function EpisodeSection({ title, filters, emptyTitle }: EpisodeSectionProps): ReactElement {
  const common = useCommonText();
  const navigation = useNavigation();
  const query = useRead(listEpisodes, { ...filters, limit: ROWS_SHOWN });

  return (
    <Section title={title} onSeeAll={() => navigation.navigate('Episodes', filters)}>
      <ShortList
        query={query}
        renderRow={(episode) => <EpisodeRow episode={episode} />}
        empty={<EmptyRow icon={episodesLink.icon} title={emptyTitle ?? common('nothingYet')} />}
      />
    </Section>
  );
}
