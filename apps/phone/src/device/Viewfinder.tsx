import { useMutation } from '@tanstack/react-query';
import { CameraView } from 'expo-camera';
import Camera from 'lucide-react-native/icons/camera';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { defineText } from '../language/defineText.ts';
import { Button } from '../ui/Button.tsx';
import { ErrorText } from '../ui/states.tsx';
import { radius } from '../ui/theme.ts';
import type { LocalFile } from './files.ts';
import { compress } from './photos.ts';

const useText = defineText({
  didNotStart: {
    en: 'The camera did not start. Close any other app that is using it, and try again.',
    ar: 'تعذّر تشغيل الكاميرا. أغلق أي تطبيق آخر يستخدمها وحاول مجدداً.',
  },
});

/** The camera inside a screen, with its shutter. Mount it only once the camera is permitted. */
export interface ViewfinderProps {
  shutterLabel: string;
  onPhoto(photo: LocalFile): void;
  /** Shown under the shutter when the camera does not start. */
  fallback: ReactNode;
}

export function Viewfinder({ shutterLabel, onPhoto, fallback }: ViewfinderProps): ReactElement {
  const t = useText();
  const [camera, setCamera] = useState<CameraView | null>(null);
  // On Android a picture that is asked for too early never comes, and never fails.
  const [isReady, setIsReady] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const isStarting = !isReady && !hasFailed;

  const shutter = useMutation({
    async mutationFn() {
      if (camera) onPhoto(await compress(await camera.takePictureAsync()));
    },
  });

  return (
    <>
      {!hasFailed && (
        <View style={{ aspectRatio: 1, borderRadius: radius.card, overflow: 'hidden' }}>
          <CameraView
            ref={setCamera}
            onCameraReady={() => setIsReady(true)}
            onMountError={() => setHasFailed(true)}
            style={{ flex: 1 }}
          />
        </View>
      )}
      <Button
        icon={Camera}
        label={shutterLabel}
        isBusy={isStarting || shutter.isPending}
        disabledBecause={hasFailed ? t('didNotStart') : undefined}
        onPress={shutter.mutate}
      />
      <ErrorText error={shutter.error} />
      {hasFailed && fallback}
    </>
  );
}
