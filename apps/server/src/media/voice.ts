import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { VOICE_FILE } from '@studio/domain/attachments/voice';
import type { MediaKind } from './purpose.ts';
import { refusal } from './refusals.ts';
import { withScratchFolder } from './scratchFolder.ts';
import { flags, inputFrom } from './video/ffmpeg.ts';

const MAX_BYTES = 10_000_000;
const TIME_LIMIT_MS = 60_000;

const SOUND_ALONE = flags({ map: '0:a:0', map_metadata: -1 });
const PLAYS_ON_EVERY_PHONE = flags({ 'c:a': 'aac', ac: 1, ar: 24_000, 'b:a': '40k', movflags: '+faststart' });

export const voice: MediaKind = {
  maxBytes: MAX_BYTES,

  keep: (store, mediaId, uploadedFile) =>
    withScratchFolder(async (folder) => {
      const encoded = path.join(folder, VOICE_FILE);
      const input = inputFrom(uploadedFile);
      const output = [...SOUND_ALONE, ...PLAYS_ON_EVERY_PHONE, encoded];

      await promisify(execFile)('ffmpeg', ['-nostdin', '-v', 'error', ...input, ...output], {
        timeout: TIME_LIMIT_MS,
      }).catch(() => {
        throw refusal('not_a_recording');
      });
      await store.put(`${mediaId}/${VOICE_FILE}`, encoded);
    }),
};
