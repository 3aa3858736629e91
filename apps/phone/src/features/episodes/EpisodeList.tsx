import { listEpisodes } from '@studio/domain/episodes/endpoints';
import { STAGE_NAMES, type Stage } from '@studio/domain/episodes/stages';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useList } from '../../api/queries.ts';
import { usePanelRole } from '../../panels/panelRole.ts';
import { EmptyState, QueryList, SearchBar } from '../../ui/index.ts';
import { EpisodeChips } from './EpisodeChips.tsx';
import { EpisodeRow } from './EpisodeRow.tsx';
import { firstStageOf, type EpisodeFilters } from './filters.ts';
import { episodesLink } from './links.ts';
import { useText } from './text.ts';

function NoEpisodes({ stage }: { stage?: Stage }): ReactElement {
  const t = useText();
  const { icon } = episodesLink;

  if (stage) return <EmptyState icon={icon} title={t('allClear', { stage: t(STAGE_NAMES[stage]) })} />;
  return <EmptyState icon={icon} hint={t('emptyHint')} />;
}

export function EpisodeList({
  above,
  clientId,
  ...initialFilters
}: EpisodeFilters & { above?: ReactNode }): ReactElement {
  const t = useText();
  const [filters, setFilters] = useState<EpisodeFilters>(initialFilters);
  const [search, setSearch] = useState<string>();
  const episodes = useList(listEpisodes, { ...filters, clientId, search });
  const { stage, ...otherFilters } = filters;
  const isOfOneClient = usePanelRole() === 'client' || clientId !== undefined;

  return (
    <QueryList
      query={episodes}
      header={
        <>
          {above}
          <SearchBar placeholder={isOfOneClient ? undefined : t('searchHint')} onSearch={setSearch} />
          <EpisodeChips filters={filters} onChange={setFilters} />
        </>
      }
      empty={<NoEpisodes stage={stage} />}
      isFiltered={Boolean(search) || Object.values(otherFilters).some(Boolean)}
      renderRow={(episode) => <EpisodeRow episode={episode} />}
    />
  );
}

/** Opens on the episodes that are waiting for this person. */
export function MyEpisodeQueue({ above }: { above?: ReactNode }): ReactElement {
  return <EpisodeList above={above} stage={firstStageOf(usePanelRole())} />;
}
