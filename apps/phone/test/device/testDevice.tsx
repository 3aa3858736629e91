import type { Position } from '@studio/domain/places/place';
import { Button, TextInput } from 'react-native';
import type { DatePickerProps } from '../../src/device/DatePicker.tsx';
import type { Device } from '../../src/device/device.ts';
import type { ViewfinderProps } from '../../src/device/Viewfinder.tsx';
import type { Network } from '../network.ts';
import { fakePush } from './fakePush.ts';
import { memoryFiles } from './memoryFiles.ts';
import { memoryStore } from './memoryStore.ts';
import { testAudio } from './testAudio.ts';
import { testPermission } from './testPermission.ts';
import { testVideos, TypedVideoPlayer } from './testVideos.tsx';

function TypedDatePicker({ onPick }: DatePickerProps) {
  return <TextInput aria-label="Date picker" onChangeText={(time) => onPick(new Date(time).toISOString())} />;
}

/** A phone whose owner says yes to every question and picks nothing, until a test says otherwise. */
export function testDevice(network: Network) {
  const files = memoryFiles();
  const photos = { pick: jest.fn(async () => []), take: jest.fn(async () => undefined) };
  const cameraStarts = jest.fn(() => true);

  function Viewfinder({ shutterLabel, onPhoto, fallback }: ViewfinderProps) {
    if (!cameraStarts()) return fallback;
    return (
      <Button
        title={shutterLabel}
        aria-label={shutterLabel}
        onPress={async () => onPhoto(await photos.take())}
      />
    );
  }

  return {
    audio: testAudio(files),
    cameraStarts,
    confirm: jest.fn(async () => true),
    DatePicker: TypedDatePicker,
    files,
    locale: { phoneLanguage: jest.fn(() => 'en'), setRightToLeft: jest.fn() },
    location: { current: jest.fn(async (): Promise<Position | undefined> => undefined) },
    permissions: {
      camera: testPermission(),
      location: testPermission(),
      microphone: testPermission(),
    },
    openCardPage: jest.fn(async (_url: string) => {}),
    photos,
    pickDocument: jest.fn(),
    printer: { print: jest.fn(), sharePdf: jest.fn() },
    push: fakePush(),
    secrets: memoryStore(),
    shareSpreadsheet: jest.fn(),
    storage: memoryStore(),
    VideoPlayer: TypedVideoPlayer,
    videos: testVideos(),
    Viewfinder,
    watchNetwork: network.watch,
  } satisfies Device & { cameraStarts: unknown };
}
