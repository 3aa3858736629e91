import { listEpisodes, updateEpisode } from '@studio/domain/episodes/endpoints';
import { STAGE_NAMES, STAGE_OWNERS, STAGES } from '@studio/domain/episodes/stages';
import { useState, type ReactElement } from 'react';
import { useMayCall } from '../../accounts/hooks.ts';
import { useList } from '../../api/queries.ts';
import { usePanelRole } from '../../panels/panelRole.ts';
import { Chip, ChipStrip, EmptyState, QueryList, SearchBar, useCommonText } from '../../ui/index.ts';
import { EpisodeRow } from './EpisodeRow.tsx';
import { COMPLETED, firstStageOf, type EpisodeFilters } from './filters.ts';
import { episodesLink } from './links.ts';
import { useText } from './text.ts';

interface FilterChipsProps {
  filters: EpisodeFilters;
  onChange(filters: EpisodeFilters): void;
}

function FilterChips({ filters, onChange }: FilterChipsProps): ReactElement {
  const t = useText();
  const role = usePanelRole();
  const mayAssign = useMayCall(updateEpisode);
  const { stage, overdue, unassigned, completed } = filters;
  const open = { stage, overdue, unassigned };

  // The person's own stages, and the one that the list opened on, come first so that they are in view.
  const [leading] = useState(() => STAGES.filter((each) => each === stage || STAGE_OWNERS[each] === role));
  const stages = [...new Set([...leading, ...STAGES])];

  return (
    <ChipStrip>
      <Chip
        label={t('overdue')}
        isSelected={overdue}
        onPress={() => onChange({ ...open, overdue: !overdue || undefined })}
      />
      {mayAssign && (
        <Chip
          label={t('unassigned')}
          isSelected={unassigned}
          onPress={() => onChange({ ...open, unassigned: !unassigned || undefined })}
        />
      )}
      {stages.map((each) => (
        <Chip
          key={each}
          label={t(STAGE_NAMES[each])}
          isSelected={each === stage}
          onPress={() => onChange({ ...open, stage: each === stage ? undefined : each })}
        />
      ))}
      <Chip
        label={t('completed')}
        isSelected={completed}
        onPress={() => onChange(completed ? {} : COMPLETED)}
      />
    </ChipStrip>
  );
}

export function EpisodeList({ clientId, ...initialFilters }: EpisodeFilters): ReactElement {
  const t = useText();
  const common = useCommonText();
  const [filters, setFilters] = useState<EpisodeFilters>(initialFilters);
  const [search, setSearch] = useState<string>();
  const episodes = useList(listEpisodes, { ...filters, clientId, search });
  const isOfOneClient = usePanelRole() === 'client' || clientId !== undefined;
  const isNarrowed = search || Object.values(filters).some(Boolean);

  return (
    <QueryList
      query={episodes}
      header={
        <>
          <SearchBar placeholder={isOfOneClient ? undefined : t('searchHint')} onSearch={setSearch} />
          <FilterChips filters={filters} onChange={setFilters} />
        </>
      }
      empty={
        <EmptyState
          icon={episodesLink.icon}
          title={common(isNarrowed ? 'nothingFound' : 'nothingYet')}
          hint={isNarrowed ? undefined : t('emptyHint')}
        />
      }
      renderRow={(episode) => <EpisodeRow episode={episode} />}
    />
  );
}

/** Opens on the episodes that are waiting for this person. */
export function MyEpisodeQueue(): ReactElement {
  return <EpisodeList stage={firstStageOf(usePanelRole())} />;
}
