import { listEpisodes, updateEpisode } from '@studio/domain/episodes/endpoints';
import { STAGE_NAMES, STAGE_OWNERS, STAGES } from '@studio/domain/episodes/stages';
import { useState, type ReactElement, type ReactNode } from 'react';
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

  // The stage that the list opened on comes first, then the person's own, so that they are in view.
  const [openedOn] = useState(stage ? [stage] : []);
  const ownStages = STAGES.filter((each) => STAGE_OWNERS[each] === role);
  const stages = [...new Set([...openedOn, ...ownStages, ...STAGES])];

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

function NoEpisodes({ filters, search }: { filters: EpisodeFilters; search?: string }): ReactElement {
  const t = useText();
  const common = useCommonText();
  const { stage, ...otherFilters } = filters;
  const { icon } = episodesLink;

  if (search || Object.values(otherFilters).some(Boolean))
    return <EmptyState icon={icon} title={common('nothingFound')} />;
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
  const isOfOneClient = usePanelRole() === 'client' || clientId !== undefined;

  return (
    <QueryList
      query={episodes}
      header={
        <>
          {above}
          <SearchBar placeholder={isOfOneClient ? undefined : t('searchHint')} onSearch={setSearch} />
          <FilterChips filters={filters} onChange={setFilters} />
        </>
      }
      empty={<NoEpisodes filters={filters} search={search} />}
      renderRow={(episode) => <EpisodeRow episode={episode} />}
    />
  );
}

/** Opens on the episodes that are waiting for this person. */
export function MyEpisodeQueue({ above }: { above?: ReactNode }): ReactElement {
  return <EpisodeList above={above} stage={firstStageOf(usePanelRole())} />;
}
