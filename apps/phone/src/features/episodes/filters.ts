import { STAGE_OWNERS, STAGES, type Stage } from '@studio/domain/episodes/stages';
import type { Role } from '@studio/domain/people/roles';

export type EpisodeFilters = {
  clientId?: string;
  stage?: Stage;
  overdue?: boolean;
  unassigned?: boolean;
  completed?: boolean;
  order?: 'asc' | 'desc';
};

export const COMPLETED: EpisodeFilters = { completed: true, order: 'desc' };

/** The stage in which episodes first wait for this role. */
export function firstStageOf(role: Role): Stage {
  return STAGES.find((stage) => STAGE_OWNERS[stage] === role) ?? 'prep';
}
