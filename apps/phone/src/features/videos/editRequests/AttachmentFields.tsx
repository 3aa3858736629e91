import { MAX_EDIT_IMAGES } from '@studio/domain/videos/editRequests';
import { randomUUID } from 'expo-crypto';
import Mic from 'lucide-react-native/icons/mic';
import Cross from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { PermissionNotice } from '../../../permissions/PermissionNotice.tsx';
import { usePermission } from '../../../permissions/usePermission.ts';
import { IconButton, Inline, Stack, useCommonText } from '../../../ui/index.ts';
import { AttachedImages } from '../../attachments/AttachedImages.tsx';
import { ImageTools } from '../../attachments/ImageTools.tsx';
import { VoicePlayer } from '../../attachments/VoicePlayer.tsx';
import { VoiceRecorder } from '../../attachments/VoiceRecorder.tsx';
import type { Draft } from './draft.ts';
import { useText } from './text.ts';

interface ToolsProps {
  images: Draft['images'];
  onImagesChange(images: Draft['images']): void;
  control: Control<Draft>;
  hasVoice: boolean;
  onRecorded(voice: Draft['voice']): void;
}

function Tools({ control, images, onImagesChange, hasVoice, onRecorded }: ToolsProps): ReactElement {
  const t = useText();
  const common = useCommonText();
  const microphone = usePermission('microphone');
  const { value: isRecording, onChange: setIsRecording } = useController({
    control,
    name: 'isRecording',
    rules: { deps: 'text' },
  }).field;

  if (isRecording) {
    return (
      <VoiceRecorder
        finishLabel={common('done')}
        onCancel={() => setIsRecording(false)}
        onRecorded={(voice) => {
          onRecorded({ id: randomUUID(), ...voice });
          setIsRecording(false);
        }}
      />
    );
  }

  return (
    <Stack gap="none">
      <ImageTools
        count={images.length}
        limit={MAX_EDIT_IMAGES}
        onAdd={(added) => onImagesChange([...images, ...added])}
      >
        <IconButton
          icon={Mic}
          color="accent"
          label={t('record')}
          disabled={hasVoice || microphone.isBlocked}
          onPress={() => void microphone.request().then(setIsRecording)}
        />
      </ImageTools>
      <PermissionNotice permission={microphone} />
    </Stack>
  );
}

export function AttachmentFields({ control }: { control: Control<Draft> }): ReactElement {
  const t = useText();
  const { value: images, onChange: setImages } = useController({ control, name: 'images' }).field;
  const { value: voice, onChange: setVoice } = useController({ control, name: 'voice' }).field;

  return (
    <Stack gap="sm">
      {images.length > 0 && <AttachedImages images={images} onImagesChange={setImages} />}
      {voice && (
        <Inline>
          <Stack grow>
            <VoicePlayer source={voice.file} seconds={voice.seconds} />
          </Stack>
          <IconButton icon={Cross} color="muted" label={t('removeVoice')} onPress={() => setVoice(null)} />
        </Inline>
      )}
      <Tools
        control={control}
        images={images}
        onImagesChange={setImages}
        hasVoice={voice !== null}
        onRecorded={setVoice}
      />
    </Stack>
  );
}
