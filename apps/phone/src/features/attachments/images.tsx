import type { MediaLink } from '@studio/domain/media/endpoints';
import { useMutation } from '@tanstack/react-query';
import { Image } from 'expo-image';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Cross from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../device/device.ts';
import type { LocalFile } from '../../device/files.ts';
import {
  ErrorText,
  IconButton,
  IconTile,
  Inline,
  MediaImage,
  radius,
  space,
  Stack,
  Text,
  Touchable,
} from '../../ui/index.ts';
import { attach, type Attachment } from './attachment.ts';
import { PermissionNotice } from './PermissionNotice.tsx';
import { useText } from './text.ts';
import { useCamera } from './useCamera.ts';

interface AttachedImagesProps<Picture> {
  images: Picture[];
  onImagesChange(images: Picture[]): void;
}

/** A form's images, whether still on the phone or already saved. A tap removes one. */
export function AttachedImages<Picture extends Attachment | MediaLink>({
  images,
  onImagesChange,
}: AttachedImagesProps<Picture>): ReactElement {
  const t = useText();

  return (
    <Inline wrap>
      {images.map((image: Attachment | MediaLink, index) => (
        <Touchable
          key={image.id}
          aria-label={t('removeImage', { number: index + 1 })}
          onPress={() => onImagesChange(images.filter(({ id }) => id !== image.id))}
        >
          {'file' in image ? (
            <Image source={{ uri: image.file.uri }} style={styles.image} />
          ) : (
            <MediaImage link={image} style={styles.image} />
          )}
          <View style={styles.remove}>
            <IconTile icon={Cross} tone="muted" size={24} />
          </View>
        </Touchable>
      ))}
    </Inline>
  );
}

interface ImageToolsProps {
  count: number;
  limit: number;
  onAdd(images: Attachment[]): void;
  /** More buttons for the same row. */
  children?: ReactNode;
}

/** The buttons that add images from the library or the camera. */
export function ImageTools({ count, limit, onAdd, children }: ImageToolsProps): ReactElement {
  const t = useText();
  const { photos } = useDevice();
  const camera = useCamera();
  const room = limit - count;

  const adding = useMutation({
    async mutationFn(choose: () => Promise<LocalFile[] | LocalFile | undefined>) {
      onAdd([(await choose()) ?? []].flat().slice(0, room).map(attach));
    },
  });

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
          disabled={room === 0 || camera.permission.isBlocked}
          onPress={() => adding.mutate(camera.takePhoto)}
        />
        {children}
        {room === 0 && (
          <Text variant="caption" color="muted">
            {t('imageLimit', { limit })}
          </Text>
        )}
      </Inline>
      <ErrorText error={adding.error} />
      <PermissionNotice permission={camera.permission} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  image: { width: 72, height: 72, borderRadius: radius.thumbnail },
  remove: { position: 'absolute', top: space.xs, end: space.xs },
});
