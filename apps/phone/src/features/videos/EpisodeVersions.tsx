import { sendReadyMessage, type Review } from '@studio/domain/videos/endpoints';
import { isOpenToEdits, leadVersion, type Video } from '@studio/domain/videos/video';
import type { ReactElement } from 'react';
import { useAccount, useMayCall } from '../../accounts/hooks.ts';
import { Inline, Text } from '../../ui/index.ts';
import { UploadVideoButton } from '../uploads/UploadVideoButton.tsx';
import { OpenRequestsBadge } from './editRequests/listParts.tsx';
import { RequestEditButton } from './editRequests/RequestEditButton.tsx';
import { Poster } from './Poster.tsx';
import { ReadyMessageButton } from './ReadyMessageButton.tsx';
import { useText } from './text.ts';
import { VersionSummary } from './VersionSummary.tsx';
import { WatchAndReviewButton } from './WatchAndReviewButton.tsx';

function EditorActions({ review, lead }: { review: Review; lead?: Video }): ReactElement {
  const t = useText();
  if (!lead) return <UploadVideoButton episode={review} label={t('uploadFirst')} look="primary" />;

  return (
    <>
      {lead.state === 'draft' && <ReadyMessageButton review={review} video={lead} />}
      <UploadVideoButton episode={review} label={t('uploadNext')} look="secondary" />
    </>
  );
}

/** What the timeline shows under Editing: the poster, each ready-message, and this person's next step. */
export function EpisodeVersions({ review }: { review: Review }): ReactElement {
  const t = useText();
  const isOpen = isOpenToEdits(review.stage);
  const mayEdit = useMayCall(sendReadyMessage) && isOpen;
  const mayJudge = useAccount().role === 'client' && isOpen;
  const lead = leadVersion(review.versions);

  return (
    <>
      {lead && <Poster video={lead} />}
      {review.versions.map((video) => (
        <VersionSummary key={video.id} video={video} />
      ))}
      {isOpen && review.openRequestCount > 0 && (
        <Inline>
          <OpenRequestsBadge count={review.openRequestCount} />
        </Inline>
      )}

      {mayEdit && <EditorActions review={review} lead={lead} />}
      {mayJudge && lead && review.stage === 'editing' && <WatchAndReviewButton video={lead} />}
      {mayJudge && lead && <RequestEditButton videoId={lead.id} />}
      {!mayEdit && !lead && (
        <Text variant="secondary" color="muted">
          {t('noVersion')}
        </Text>
      )}
    </>
  );
}
