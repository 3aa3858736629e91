import { finishPreparation } from '@studio/domain/episodes/steps';
import type { ReactElement } from 'react';
import { useMayCall } from '../../../accounts/hooks.ts';
import { PreparationChat } from '../../chat/PreparationChat.tsx';
import { FinishStageButton } from './FinishStageButton.tsx';
import type { StageProps } from './StageFrame.tsx';
import { useText } from './text.ts';

export function PreparationStage({ episode, status }: StageProps): ReactElement {
  const t = useText();
  const mayFinish = useMayCall(finishPreparation);

  return (
    <>
      <PreparationChat episodeId={episode.id} />
      {status === 'current' && mayFinish && (
        <FinishStageButton
          endpoint={finishPreparation}
          episodeId={episode.id}
          label={t('finishPreparation')}
        />
      )}
    </>
  );
}
