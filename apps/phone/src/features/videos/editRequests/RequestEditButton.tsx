import { EDIT_IMAGE_UPLOAD, EDIT_VOICE_UPLOAD, requestEdit } from '@studio/domain/videos/editRequests';
import { formatMoment } from '@studio/domain/videos/moment';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useCall } from '../../../api/queries.ts';
import { FormSheet, TextField, useNewId, useSavingForm } from '../../../forms/index.ts';
import { Button, Segmented, useToast } from '../../../ui/index.ts';
import { useSendAttachments } from '../../attachments/attachment.ts';
import { AttachmentFields } from './AttachmentFields.tsx';
import { draft, type Draft } from './draft.ts';
import { useText } from './text.ts';

interface Subject {
  videoId: string;
  /** 0 when the video was not playing. */
  pausedAt: number;
}

function useSendDraft(videoId: string): (values: Draft) => Promise<unknown> {
  const sendImages = useSendAttachments(EDIT_IMAGE_UPLOAD, videoId);
  const sendVoice = useSendAttachments(EDIT_VOICE_UPLOAD, videoId);
  const send = useCall(requestEdit);
  const requestId = useNewId();

  return async ({ text, atSeconds, images, voice }) => {
    await sendImages(images);
    if (voice) await sendVoice([voice]);

    return send({
      id: requestId,
      videoId,
      text,
      atSeconds,
      imageIds: images.map(({ id }) => id),
      voice: voice && { id: voice.id, seconds: voice.seconds },
    });
  };
}

function RequestSheet({ videoId, pausedAt, onClose }: Subject & { onClose(): void }): ReactElement {
  const t = useText();
  const toast = useToast();
  const form = useSavingForm({
    schema: draft,
    defaults: { text: '', atSeconds: pausedAt || null, images: [], voice: null, isRecording: false },
    save: useSendDraft(videoId),
    onSaved() {
      toast(t('sent'));
      onClose();
    },
  });
  const atSeconds = useWatch({ control: form.control, name: 'atSeconds' });

  return (
    <FormSheet title={t('requestEdit')} form={form} submitLabel={t('send')} onClose={onClose}>
      {pausedAt > 0 && (
        <Segmented
          value={atSeconds}
          onChange={(seconds) => form.setValue('atSeconds', seconds)}
          choices={[
            { value: pausedAt, label: t('atMoment', { moment: formatMoment(pausedAt) }) },
            { value: null, label: t('wholeVideo') },
          ]}
        />
      )}
      <TextField control={form.control} name="text" kind="paragraph" label={t('whatToChange')} />
      <AttachmentFields control={form.control} />
    </FormSheet>
  );
}

/** Beside a player, `pause` stops it and gives the moment that the request will point at. */
export function RequestEditButton({ videoId, pause }: { videoId: string; pause?(): number }): ReactElement {
  const t = useText();
  const [subject, setSubject] = useState<Subject>();

  return (
    <>
      <Button
        look="secondary"
        label={t('requestEdit')}
        onPress={() => setSubject({ videoId, pausedAt: pause?.() ?? 0 })}
      />
      {subject && <RequestSheet {...subject} onClose={() => setSubject(undefined)} />}
    </>
  );
}
