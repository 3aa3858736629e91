import { finishPreparation } from '@studio/domain/episodes/steps';
import type { ReactElement } from 'react';
import { useMayCall } from '../../../accounts/hooks.ts';
import { FinishStageButton } from './FinishStageButton.tsx';
import type { StageProps } from './StageFrame.tsx';
import { useText } from './text.ts';

export function PreparationStage({ episode, status }: StageProps): ReactElement | null {
  const t = useText();
  const mayFinish = useMayCall(finishPreparation);
  if (status !== 'current' || !mayFinish) return null;

  return (
    <FinishStageButton endpoint={finishPreparation} episodeId={episode.id} label={t('finishPreparation')} />
  );
}
