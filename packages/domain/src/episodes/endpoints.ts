import { z } from 'zod';
import { endpoint } from '../api/endpoint.ts';
import { flag, id, instant, noInput, noOutput, searchText, shortText } from '../api/fields.ts';
import { pageOf, pageRequest } from '../api/paging.ts';
import { deletion } from '../trash/endpoints.ts';
import { episode, episodeSummary, stage, team } from './episode.ts';
import { SEATS } from './stages.ts';

export const MAX_EPISODES_AT_ONCE = 50;

const READERS = ['client', ...SEATS, 'operations', 'marketing', 'management'] as const;
const PLANNERS = ['operations', 'management'] as const;

export const oneEpisode = z.object({ episodeId: id });

/** A seat that is left out stays as it is, and null empties it. */
const seating = z.partialRecord(z.enum(SEATS), id.nullable().optional());
export type Seating = z.infer<typeof seating>;

export const listEpisodes = endpoint({
  method: 'GET',
  path: '/episodes',
  summary: 'List open or completed episodes by deadline',
  roles: READERS,
  topics: ['episodes'],
  input: pageRequest.extend({
    search: searchText,
    stage: stage.optional(),
    clientId: id.optional(),
    overdue: flag,
    unassigned: flag,
    completed: flag,
    order: z.enum(['asc', 'desc']).default('asc'),
  }),
  output: pageOf(episodeSummary),
});

export const countEpisodes = endpoint({
  method: 'GET',
  path: '/episodes/counts',
  summary: 'Count the open episodes that the caller can see',
  roles: READERS,
  topics: ['episodes'],
  input: noInput,
  output: z.object({ byStage: z.partialRecord(stage, z.int()), overdue: z.int(), unassigned: z.int() }),
});

export const getEpisode = endpoint({
  method: 'GET',
  path: '/episodes/:episodeId',
  summary: 'Read an episode with its timeline',
  roles: READERS,
  topics: ['episodes'],
  input: oneEpisode,
  output: episode,
});

export const getLastTeam = endpoint({
  method: 'GET',
  path: '/clients/:clientId/last-team',
  summary: "Read the team of a client's newest episode",
  roles: PLANNERS,
  topics: ['episodes'],
  input: z.object({ clientId: id }),
  output: team,
});

export const createEpisodes = endpoint({
  method: 'POST',
  path: '/episodes',
  summary: "Create an episode for each title. A seat that is left out goes to the client's last team",
  roles: PLANNERS,
  topics: ['episodes'],
  input: z.object({
    id,
    clientId: id,
    /** The client's current contract when it is left out, and none when it is null. */
    contractId: id.nullish(),
    titles: z.array(shortText).min(1).max(MAX_EPISODES_AT_ONCE),
    team: seating.default({}),
  }),
  output: z.object({ episodeIds: z.array(id) }),
});

export const updateEpisode = endpoint({
  method: 'PUT',
  path: '/episodes/:episodeId',
  summary: "Change an episode's title, deadline, contract or team. What is left out stays as it is",
  roles: PLANNERS,
  topics: ['episodes'],
  input: oneEpisode.extend({
    title: shortText.optional(),
    dueAt: instant.optional(),
    contractId: id.nullish(),
    team: seating.default({}),
  }),
  output: noOutput,
});

export const trashEpisode = endpoint({
  method: 'POST',
  path: '/episodes/:id/trash',
  summary: "Move an episode to management's trash",
  roles: PLANNERS,
  topics: ['episodes', 'trash'],
  input: deletion,
  output: noOutput,
});
