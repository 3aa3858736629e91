import { useNavigation } from '@react-navigation/native';
import { listEpisodes } from '@studio/domain/episodes/endpoints';
import type { ReactElement } from 'react';
import { useRead } from '../../api/queries.ts';
import { EmptyState, QueryView, RowGroup, Section, useCommonText } from '../../ui/index.ts';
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
    <Section
      title={title}
      action={{ label: common('seeAll'), onPress: () => navigation.navigate('Episodes', filters) }}
    >
      <QueryView query={query}>
        {({ items }) => (
          <RowGroup>
            {items.map((episode) => (
              <EpisodeRow key={episode.id} episode={episode} />
            ))}
            {items.length === 0 && <EmptyState icon={episodesLink.icon} title={emptyTitle} />}
          </RowGroup>
        )}
      </QueryView>
    </Section>
  );
}
