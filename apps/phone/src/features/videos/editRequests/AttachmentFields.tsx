import { MAX_EDIT_IMAGES } from '@studio/domain/videos/editRequests';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { Image } from 'expo-image';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Mic from 'lucide-react-native/icons/mic';
import Cross from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../../device/device.ts';
import type { LocalFile } from '../../../device/files.ts';
import {
  ErrorText,
  IconButton,
  IconTile,
  Inline,
  radius,
  space,
  Stack,
  Text,
  Touchable,
  useCommonText,
} from '../../../ui/index.ts';
import { PermissionNotice } from '../../attachments/PermissionNotice.tsx';
import { useCamera } from '../../attachments/useCamera.ts';
import { usePermission } from '../../attachments/usePermission.ts';
import { VoicePlayer } from '../../attachments/VoicePlayer.tsx';
import { VoiceRecorder } from '../../attachments/VoiceRecorder.tsx';
import type { Draft } from './draft.ts';
import { useText } from './text.ts';

interface ImagesProps {
  images: Draft['images'];
  onImagesChange(images: Draft['images']): void;
}

interface ToolsProps extends ImagesProps {
  control: Control<Draft>;
  hasVoice: boolean;
  onRecorded(voice: Draft['voice']): void;
}

function AttachedImages({ images, onImagesChange }: ImagesProps): ReactElement {
  const t = useText();

  return (
    <Inline wrap>
      {images.map(({ id, file }, index) => (
        <Touchable
          key={id}
          aria-label={t('removeImage', { number: index + 1 })}
          onPress={() => onImagesChange(images.filter((image) => image.id !== id))}
        >
          <Image source={{ uri: file.uri }} style={styles.image} />
          <View style={styles.remove}>
            <IconTile icon={Cross} tone="muted" size={24} />
          </View>
        </Touchable>
      ))}
    </Inline>
  );
}

function Tools({ control, images, onImagesChange, hasVoice, onRecorded }: ToolsProps): ReactElement {
  const t = useText();
  const common = useCommonText();
  const { photos } = useDevice();
  const camera = useCamera();
  const microphone = usePermission('microphone');
  const { value: isRecording, onChange: setIsRecording } = useController({
    control,
    name: 'isRecording',
    rules: { deps: 'text' },
  }).field;
  const room = MAX_EDIT_IMAGES - images.length;

  const adding = useMutation({
    async mutationFn(choose: () => Promise<LocalFile[] | LocalFile | undefined>) {
      const files = [(await choose()) ?? []].flat().slice(0, room);
      onImagesChange([...images, ...files.map((file) => ({ id: randomUUID(), file }))]);
    },
  });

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
      <Inline gap="none">
        <IconButton
          icon={Images}
          color="accent"
          label={t('addImages')}
          disabled={room === 0}
          onPress={() => adding.mutate(() => photos.pick(room))}
        />
        <IconButton
          icon={Camera}
          color="accent"
          label={t('takePhoto')}
          disabled={room === 0 || camera.permission.isDenied}
          onPress={() => adding.mutate(camera.takePhoto)}
        />
        <IconButton
          icon={Mic}
          color="accent"
          label={t('record')}
          disabled={hasVoice || microphone.isDenied}
          onPress={() => void microphone.request().then(setIsRecording)}
        />
        {room === 0 && (
          <Text variant="caption" color="muted">
            {t('imageLimit', { limit: MAX_EDIT_IMAGES })}
          </Text>
        )}
      </Inline>
      <ErrorText error={adding.error} />
      <PermissionNotice permission={camera.permission} />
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

const styles = StyleSheet.create({
  image: { width: 72, height: 72, borderRadius: radius.thumbnail },
  remove: { position: 'absolute', top: space.xs, end: space.xs },
});
