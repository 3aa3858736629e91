import type { z } from 'zod';
import { endpoint, type Endpoint } from '../api/endpoint.ts';
import { id, instant, longText, noOutput, webLink } from '../api/fields.ts';
import { positiveMoney } from '../money/money.ts';
import { oneEpisode } from './endpoints.ts';
import { STAGE_OWNERS, type Stage } from './stages.ts';

const withNote = oneEpisode.extend({ note: longText.default('') });

/** A step names its stage in its path, so that a double tap cannot move an episode twice. */
function step<Input extends z.ZodObject>(
  stage: Stage,
  action: string,
  summary: string,
  input: Input,
): Endpoint<Input, typeof noOutput> {
  return endpoint({
    method: 'POST',
    path: `/episodes/:episodeId/${stage}/${action}`,
    summary,
    roles: [STAGE_OWNERS[stage], 'operations', 'management'],
    topics: ['episodes'],
    input,
    output: noOutput,
  });
}

export const finishPreparation = step('prep', 'finish', 'Finish preparation', withNote);

export const startFilming = step('filming', 'start', 'Start filming', oneEpisode);

export const endFilming = step('filming', 'finish', 'End filming', withNote);

export const publish = step(
  'publishing',
  'finish',
  'Record the published post',
  oneEpisode.extend({ postUrl: webLink }),
);

export const correctPostLink = step('publishing', 'link', "Correct a published post's link", publish.input);

export const postponePublishing = step(
  'publishing',
  'postpone',
  'Postpone publishing',
  withNote.extend({ dueAt: instant }),
);

export const setPromotionBudget = step(
  'promotion',
  'budget',
  'Set or clear the promotion budget',
  oneEpisode.extend({ budget: positiveMoney.nullable() }),
);

export const startPromotion = step('promotion', 'start', 'Start or restart promotion', oneEpisode);

export const stopPromotion = step('promotion', 'stop', 'Stop promotion', oneEpisode);

export const finishPromotion = step('promotion', 'finish', 'Finish the promotion stage', withNote);

export const deliverResults = step(
  'results',
  'finish',
  'Complete the episode with its results image, or replace that image',
  oneEpisode.extend({ imageId: id }),
);
