import { execFileSync } from 'node:child_process';

/** One second of a tone, as AAC in MP4, which is what a phone records. */
export function recording() {
  const options = '-v error -f lavfi -i sine=duration=1 -c:a aac -f mp4 -movflags empty_moov -';
  return new Uint8Array(execFileSync('ffmpeg', options.split(' ')));
}
