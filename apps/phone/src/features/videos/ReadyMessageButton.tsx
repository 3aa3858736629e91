import { sendReadyMessage, type Review } from '@studio/domain/videos/endpoints';
import type { Video } from '@studio/domain/videos/video';
import type { ReactElement } from 'react';
import { FormSheet, TextField, useWriteForm } from '../../forms/index.ts';
import { SheetButton } from '../../ui/index.ts';
import { useText } from './text.ts';

export interface VersionProps {
  review: Review;
  video: Video;
}

function ReadyMessageSheet({ review, video, onClose }: VersionProps & { onClose(): void }): ReactElement {
  const t = useText();
  const isFirst = video.releasedAt === null;
  const form = useWriteForm(sendReadyMessage, {
    defaults: { videoId: video.id, message: isFirst ? t('usualMessage') : video.readyMessage },
    onSaved: onClose,
  });

  return (
    <FormSheet
      title={t('version', { number: video.version })}
      form={form}
      submitLabel={isFirst ? t('send') : undefined}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="message"
        kind="paragraph"
        label={t('readyMessage')}
        hint={isFirst && review.openRequestCount > 0 ? t('closesRequests') : undefined}
      />
    </FormSheet>
  );
}

/** Releases a draft, or corrects the message of a version that has been released. */
export function ReadyMessageButton(props: VersionProps): ReactElement {
  const t = useText();
  const isFirst = props.video.releasedAt === null;

  return (
    <SheetButton
      look={isFirst ? 'primary' : 'plain'}
      label={t(isFirst ? 'sendToClient' : 'correctMessage')}
      renderSheet={(close) => <ReadyMessageSheet {...props} onClose={close} />}
    />
  );
}
