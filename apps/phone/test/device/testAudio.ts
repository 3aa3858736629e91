import { recording } from '@studio/server/test/recordings';
import type { PlaybackListener } from '../../src/device/audio.ts';
import type { LocalFile } from '../../src/device/files.ts';

/** Records one real second of sound. A test moves playback on through the listener that `play` was given. */
export function testAudio(files: { add(bytes: Uint8Array): LocalFile }) {
  return {
    record: jest.fn(async () => ({
      secondsSoFar: () => 1,
      stop: async () => ({ file: files.add(recording()), seconds: 1 }),
    })),
    play: jest.fn<{ pause(): void; resume(): void; release(): void }, [string, PlaybackListener]>(() => ({
      pause: jest.fn(),
      resume: jest.fn(),
      release: jest.fn(),
    })),
  };
}
