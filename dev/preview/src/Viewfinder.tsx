import type { ViewfinderProps } from '@studio/phone/src/device/Viewfinder.tsx';
import { Button } from '@studio/phone/src/ui/index.ts';
import type { ReactElement } from 'react';
import { pickFiles } from './files.ts';

export function Viewfinder({ shutterLabel, onPhoto }: ViewfinderProps): ReactElement {
  async function pick(): Promise<void> {
    const [photo] = await pickFiles('image/*', 1);
    if (photo) onPhoto(photo);
  }

  return <Button label={shutterLabel} onPress={() => void pick()} />;
}
