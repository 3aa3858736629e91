import type { Bilingual } from '../language/language.ts';
import type { Role } from '../people/roles.ts';
import type { Instant } from '../time/calendar.ts';

export const STAGES = ['prep', 'filming', 'editing', 'publishing', 'promotion', 'results'] as const;
export type Stage = (typeof STAGES)[number];

export const STAGE_NAMES: Record<Stage, Bilingual> = {
  prep: { en: 'Preparation', ar: 'الإعداد' },
  filming: { en: 'Filming', ar: 'التصوير' },
  editing: { en: 'Editing', ar: 'المونتاج' },
  publishing: { en: 'Publishing', ar: 'النشر' },
  promotion: { en: 'Promotion', ar: 'الترويج' },
  results: { en: 'Results', ar: 'النتائج' },
};

/** The places on an episode's team. Each is named after the role that may fill it. */
export const SEATS = ['preparer', 'photographer', 'editor', 'publisher'] as const;
export type Seat = (typeof SEATS)[number];

/** The seat that someone of this role fills, if any. */
export function seatOf(role: Role): Seat | undefined {
  return SEATS.find((seat) => seat === role);
}

export const STAGE_OWNERS: Record<Stage, Seat> = {
  prep: 'preparer',
  filming: 'photographer',
  editing: 'editor',
  publishing: 'publisher',
  promotion: 'publisher',
  results: 'publisher',
};

export function stageAfter(stage: Stage): Stage | undefined {
  return STAGES[STAGES.indexOf(stage) + 1];
}

export type StageStatus = 'finished' | 'current' | 'upcoming';

export function statusOfStage(
  episode: { stage: Stage; completedAt: Instant | null },
  stage: Stage,
): StageStatus {
  if (episode.completedAt || STAGES.indexOf(stage) < STAGES.indexOf(episode.stage)) return 'finished';
  return stage === episode.stage ? 'current' : 'upcoming';
}

export function isLate(episode: { dueAt: Instant; completedAt: Instant | null }, now: Instant): boolean {
  return episode.completedAt === null && now > episode.dueAt;
}
