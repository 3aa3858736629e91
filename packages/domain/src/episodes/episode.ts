import { z } from 'zod';
import { id, instant, named } from '../api/fields.ts';
import { mediaLink } from '../media/endpoints.ts';
import { money } from '../money/money.ts';
import { SEATS, STAGES } from './stages.ts';

export const RESULTS_UPLOAD = 'results_image';

/** The `refId` of each of these notifications is an episode's id. */
export type EpisodeNoticeKind =
  | 'assigned'
  | 'stage_advanced'
  | 'filming_started'
  | 'deadline_changed'
  | 'overdue'
  | 'publishing_postponed'
  | 'promotion_started'
  | 'promotion_stopped'
  | 'results_delivered';

export const stage = z.enum(STAGES);

const promoState = z.enum(['off', 'running', 'stopped']);
export type PromoState = z.infer<typeof promoState>;

export const episodeSummary = z.object({
  id,
  title: z.string(),
  clientId: id,
  clientName: z.string(),
  stage,
  /** The current stage's deadline. */
  dueAt: instant,
  completedAt: instant.nullable(),
  promoState,
  promoBudget: money.nullable(),
  /** That of the newest version that the caller may play. */
  poster: mediaLink.nullable(),
});
export type EpisodeSummary = z.infer<typeof episodeSummary>;

const stageEvent = z.object({
  id: z.int(),
  stage,
  kind: z.enum([
    'created',
    'started',
    'finished',
    'approved',
    'finished_unapproved',
    'postponed',
    'deadline_changed',
    'promotion_started',
    'promotion_stopped',
  ]),
  byName: z.string(),
  at: instant,
  note: z.string(),
  /** The new deadline, for the events that move it. */
  dueAt: instant.nullable(),
});
export type StageEvent = z.infer<typeof stageEvent>;

/** A seat is empty when nobody was given it, and also when its holder has left or changed role. */
export const team = z.record(z.enum(SEATS), named.nullable());
export type Team = z.infer<typeof team>;

export const episode = episodeSummary.extend({
  contractId: id.nullable(),
  team,
  filmingStartedAt: instant.nullable(),
  postUrl: z.string().nullable(),
  resultsImage: mediaLink.nullable(),
  events: z.array(stageEvent),
});
export type Episode = z.infer<typeof episode>;
