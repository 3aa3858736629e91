import { useMutation } from '@tanstack/react-query';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement, ReactNode } from 'react';
import { useDevice } from '../../device/device.ts';
import type { LocalFile } from '../../device/files.ts';
import { PermissionNotice } from '../../permissions/PermissionNotice.tsx';
import { ErrorText, IconButton, Inline, Stack, Text } from '../../ui/index.ts';
import { attach, type Attachment } from './attachment.ts';
import { useText } from './text.ts';
import { useCamera } from './useCamera.ts';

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
    mutationFn: (choose: () => Promise<LocalFile[]>) => choose(),
    onSuccess: (files) => onAdd(files.slice(0, room).map(attach)),
  });

  async function takePhoto(): Promise<LocalFile[]> {
    const photo = await camera.takePhoto();
    return photo ? [photo] : [];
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
          disabled={room === 0 || camera.permission.isBlocked}
          onPress={() => adding.mutate(takePhoto)}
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
