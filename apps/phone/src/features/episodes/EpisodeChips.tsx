import { updateEpisode } from '@studio/domain/episodes/endpoints';
import { STAGE_NAMES, STAGE_OWNERS, STAGES } from '@studio/domain/episodes/stages';
import { useState, type ReactElement } from 'react';
import { useMayCall } from '../../accounts/hooks.ts';
import { usePanelRole } from '../../panels/panelRole.ts';
import { Chip, ChipStrip } from '../../ui/index.ts';
import { COMPLETED, type EpisodeFilters } from './filters.ts';
import { useText } from './text.ts';

interface EpisodeChipsProps {
  filters: EpisodeFilters;
  onChange(filters: EpisodeFilters): void;
}

export function EpisodeChips({ filters, onChange }: EpisodeChipsProps): ReactElement {
  const t = useText();
  const role = usePanelRole();
  const mayAssign = useMayCall(updateEpisode);
  const { stage, overdue, unassigned, completed } = filters;
  const combinable = { stage, overdue, unassigned };

  // The stage that the list opened on comes first, then the person's own, so that they are in view.
  const [openedOn] = useState(stage ? [stage] : []);
  const ownStages = STAGES.filter((each) => STAGE_OWNERS[each] === role);
  const stages = [...new Set([...openedOn, ...ownStages, ...STAGES])];

  return (
    <ChipStrip>
      <Chip
        label={t('overdue')}
        isSelected={overdue}
        onPress={() => onChange({ ...combinable, overdue: !overdue || undefined })}
      />
      {mayAssign && (
        <Chip
          label={t('unassigned')}
          isSelected={unassigned}
          onPress={() => onChange({ ...combinable, unassigned: !unassigned || undefined })}
        />
      )}
      {stages.map((each) => (
        <Chip
          key={each}
          label={t(STAGE_NAMES[each])}
          isSelected={each === stage}
          onPress={() => onChange({ ...combinable, stage: each === stage ? undefined : each })}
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
