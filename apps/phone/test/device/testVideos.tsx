import { useImperativeHandle, useState } from 'react';
import { TextInput } from 'react-native';
import type { LocalFile } from '../../src/device/files.ts';
import type { VideoPlayerProps } from '../../src/device/VideoPlayer.tsx';

export function testVideos() {
  const keptFiles = new Map<string, LocalFile>();

  return {
    keptFiles,
    pick: jest.fn(async (): Promise<LocalFile | undefined> => undefined),
    compress: jest.fn(async (): Promise<LocalFile | undefined> => undefined),
    saveToGallery: jest.fn(async (_url: string): Promise<'saved' | 'denied'> => 'saved'),
    keep: async (file: LocalFile, folder: string) => void keptFiles.set(folder, file),
    kept: async (folder: string) => keptFiles.get(folder),

    async discard(folder: string) {
      for (const name of keptFiles.keys()) if (name.startsWith(folder)) keptFiles.delete(name);
    },
  };
}

/** Its text is its position in seconds, which a test types or reads. Its placeholder is what it plays. */
export function TypedVideoPlayer({ url, cue, ref }: VideoPlayerProps) {
  const [typed, setTyped] = useState<string>();
  const position = typed ?? String(cue?.seconds ?? 0);

  useImperativeHandle(ref, () => ({ pause: () => Number(position) }));

  return <TextInput aria-label="Video player" placeholder={url} value={position} onChangeText={setTyped} />;
}
