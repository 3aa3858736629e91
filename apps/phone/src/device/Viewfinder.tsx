import { useMutation } from '@tanstack/react-query';
import { CameraView } from 'expo-camera';
import Camera from 'lucide-react-native/icons/camera';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../ui/Button.tsx';
import { ErrorText } from '../ui/states.tsx';
import { radius } from '../ui/theme.ts';
import type { LocalFile } from './files.ts';
import { compress } from './photos.ts';

/** The camera inside a screen, with its shutter. Mount it only once the camera is permitted. */
export interface ViewfinderProps {
  shutterLabel: string;
  onPhoto(photo: LocalFile): void;
}

export function Viewfinder({ shutterLabel, onPhoto }: ViewfinderProps): ReactElement {
  const [camera, setCamera] = useState<CameraView | null>(null);

  const shutter = useMutation({
    async mutationFn() {
      if (camera) onPhoto(await compress(await camera.takePictureAsync()));
    },
  });

  return (
    <>
      <View style={{ aspectRatio: 1, borderRadius: radius.card, overflow: 'hidden' }}>
        <CameraView ref={setCamera} style={{ flex: 1 }} />
      </View>
      <Button icon={Camera} label={shutterLabel} isBusy={shutter.isPending} onPress={shutter.mutate} />
      <ErrorText error={shutter.error} />
    </>
  );
}
