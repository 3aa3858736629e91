import type { Episode } from '@studio/domain/episodes/episode';
import { correctPostLink, postponePublishing, publish } from '@studio/domain/episodes/steps';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { useMayCall } from '../../../accounts/hooks.ts';
import { DateTimeField, FormSheet, TextField, useWriteForm } from '../../../forms/index.ts';
import { Button, SheetButton } from '../../../ui/index.ts';
import { NoteField } from './NoteField.tsx';
import type { StageProps } from './StageFrame.tsx';
import { useText } from './text.ts';

interface SheetProps {
  episode: Episode;
  onClose(): void;
}

function PostLinkSheet({ episode: { id, postUrl }, onClose }: SheetProps): ReactElement {
  const t = useText();
  const form = useWriteForm(postUrl ? correctPostLink : publish, {
    defaults: { episodeId: id, postUrl: postUrl ?? '' },
    onSaved: onClose,
  });

  return (
    <FormSheet
      title={t(postUrl ? 'correctLink' : 'publish')}
      form={form}
      submitLabel={t('confirm')}
      onClose={onClose}
    >
      <TextField control={form.control} name="postUrl" kind="link" label={t('postLink')} />
    </FormSheet>
  );
}

function PostponeSheet({ episode: { id, dueAt }, onClose }: SheetProps): ReactElement {
  const t = useText();
  const form = useWriteForm(postponePublishing, {
    defaults: { episodeId: id, dueAt, note: '' },
    onSaved: onClose,
  });

  return (
    <FormSheet title={t('postpone')} form={form} submitLabel={t('confirm')} onClose={onClose}>
      <DateTimeField control={form.control} name="dueAt" label={t('newTime')} />
      <NoteField control={form.control} name="note" />
    </FormSheet>
  );
}

export function PublishingStage({ episode, status }: StageProps): ReactElement | null {
  const t = useText();
  const mayPublish = useMayCall(publish);
  const { postUrl } = episode;
  const renderLinkSheet = (close: () => void): ReactElement => (
    <PostLinkSheet episode={episode} onClose={close} />
  );

  if (postUrl) {
    return (
      <>
        <Button
          look="secondary"
          icon={ExternalLink}
          label={t('viewPost')}
          onPress={() => void Linking.openURL(postUrl)}
        />
        {mayPublish && <SheetButton look="plain" label={t('correctLink')} renderSheet={renderLinkSheet} />}
      </>
    );
  }
  if (status !== 'current' || !mayPublish) return null;

  return (
    <>
      <SheetButton label={t('publish')} renderSheet={renderLinkSheet} />
      <SheetButton
        look="secondary"
        label={t('postpone')}
        renderSheet={(close) => <PostponeSheet episode={episode} onClose={close} />}
      />
    </>
  );
}
