import type { InputOf } from '@studio/domain/api/endpoint';
import type * as steps from '@studio/domain/episodes/steps';
import type { WriteContext } from '../../context.ts';
import { lockEpisodeInStage } from './access.ts';
import { advanceStage } from './timeline.ts';

export async function finishPreparation(
  context: WriteContext,
  { episodeId, note }: InputOf<typeof steps.finishPreparation>,
): Promise<void> {
  const episode = await lockEpisodeInStage(context, episodeId, 'prep');

  await advanceStage(context, episode, { kind: 'finished', note });
}
