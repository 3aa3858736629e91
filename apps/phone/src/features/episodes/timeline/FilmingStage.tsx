import type { Episode } from '@studio/domain/episodes/episode';
import { endFilming, startFilming } from '@studio/domain/episodes/steps';
import type { ReactElement } from 'react';
import { useMayCall } from '../../../accounts/hooks.ts';
import { WriteButton } from '../../../ui/index.ts';
import { FinishStageButton } from './FinishStageButton.tsx';
import type { StageProps } from './StageFrame.tsx';
import { useText } from './text.ts';

export function FilmingButton({
  episode,
}: {
  episode: Pick<Episode, 'id' | 'filmingStartedAt'>;
}): ReactElement {
  const t = useText();

  if (episode.filmingStartedAt)
    return <FinishStageButton endpoint={endFilming} episodeId={episode.id} label={t('endFilming')} />;
  return <WriteButton endpoint={startFilming} input={{ episodeId: episode.id }} label={t('startFilming')} />;
}

export function FilmingStage({ episode, status }: StageProps): ReactElement | null {
  const mayFilm = useMayCall(startFilming);
  return status === 'current' && mayFilm ? <FilmingButton episode={episode} /> : null;
}
