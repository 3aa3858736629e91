import { finishEditing, getReview, type Review } from '@studio/domain/videos/endpoints';
import type { ReactElement } from 'react';
import { useMayCall } from '../../../accounts/hooks.ts';
import { useRead } from '../../../api/queries.ts';
import { QueryView } from '../../../ui/index.ts';
import { EpisodeVersions } from '../../videos/EpisodeVersions.tsx';
import { FinishStageButton } from './FinishStageButton.tsx';
import type { StageProps } from './StageFrame.tsx';
import { useText } from './text.ts';

function canEndUnapproved({ stage, versions, openRequestCount }: Review): boolean {
  return stage === 'editing' && openRequestCount === 0 && versions.some(({ state }) => state === 'released');
}

function Editing({ episodeId }: { episodeId: string }): ReactElement {
  const t = useText();
  const mayFinish = useMayCall(finishEditing);
  const query = useRead(getReview, { episodeId });

  return (
    <QueryView query={query} skeletonRows={1}>
      {(review) => (
        <>
          <EpisodeVersions review={review} />
          {mayFinish && canEndUnapproved(review) && (
            <FinishStageButton
              look="secondary"
              endpoint={finishEditing}
              episodeId={episodeId}
              label={t('finishEditing')}
            />
          )}
        </>
      )}
    </QueryView>
  );
}

export function EditingStage({ episode, status }: StageProps): ReactElement | null {
  const maySeeVideos = useMayCall(getReview);

  return maySeeVideos && status !== 'upcoming' ? <Editing episodeId={episode.id} /> : null;
}
