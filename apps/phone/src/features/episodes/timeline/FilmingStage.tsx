import { endFilming, startFilming } from '@studio/domain/episodes/steps';
import type { ReactElement } from 'react';
import { useMayCall } from '../../../accounts/hooks.ts';
import { WriteButton } from '../../../ui/index.ts';
import { FinishStageButton } from './FinishStageButton.tsx';
import type { StageProps } from './StageFrame.tsx';
import { useText } from './text.ts';

export function FilmingStage({ episode, status }: StageProps): ReactElement | null {
  const t = useText();
  const mayFilm = useMayCall(startFilming);
  if (status !== 'current' || !mayFilm) return null;

  if (episode.filmingStartedAt)
    return <FinishStageButton endpoint={endFilming} episodeId={episode.id} label={t('endFilming')} />;
  return <WriteButton endpoint={startFilming} input={{ episodeId: episode.id }} label={t('startFilming')} />;
}
