import { execFile } from 'node:child_process';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { withScratchFolder } from '../src/media/scratchFolder.ts';

const run = promisify(execFile);

function words(text: string) {
  return text.split(' ').filter(Boolean);
}

/** A small video. `encoding` holds ffmpeg's options, and `remux` those of a second run that only copies. */
export function makeClip({
  size = '320x180',
  seconds = 1,
  encoding = '-c:v libx264 -preset veryfast -g 10 -pix_fmt yuv420p',
  remux = '',
  extension = 'mp4',
} = {}) {
  return withScratchFolder(async (folder) => {
    const ffmpeg = (options: string) => run('ffmpeg', words(`-v error ${options}`), { cwd: folder });

    await ffmpeg(
      `-f lavfi -i testsrc=size=${size}:rate=10 -f lavfi -i sine -t ${seconds} ${encoding} clip.${extension}`,
    );
    if (remux) await ffmpeg(`${remux} -c copy remuxed.${extension}`);

    return readFile(path.join(folder, `${remux ? 'remuxed' : 'clip'}.${extension}`));
  });
}

/** Grows an MP4 to an exact size with a box that players skip. No two parts of the filling are alike. */
export function paddedTo(bytes: number, clip: Buffer) {
  const box = Buffer.alloc(bytes - clip.length);

  for (let offset = 8; offset + 4 <= box.length; offset += 256) box.writeUInt32BE(offset, offset);
  box.writeUInt32BE(box.length);
  box.write('free', 4);
  return Buffer.concat([clip, box]);
}

/** Sets a 90° flag in the header of the first track. ffmpeg's option for this differs between its versions. */
export function flaggedAsTurned(clip: Buffer) {
  const ONE = 0x10000;
  const flagged = Buffer.from(clip);
  const matrixAt = flagged.indexOf('tkhd', flagged.lastIndexOf('moov')) + 44;

  for (const [index, value] of [0, ONE, 0, -ONE, 0].entries())
    flagged.writeInt32BE(value, matrixAt + 4 * index);
  return flagged;
}

/** What a program prints about a video, which its options call "video". */
function reportOn(video: Uint8Array, program: string, options: string) {
  return withScratchFolder(async (folder) => {
    await writeFile(path.join(folder, 'video'), video);
    return (await run(program, words(`-v error ${options}`), { cwd: folder })).stdout;
  });
}

export async function streamsOf(video: Uint8Array) {
  return JSON.parse(await reportOn(video, 'ffprobe', '-show_streams -count_packets -of json video')).streams;
}

export function soundHashOf(video: Uint8Array) {
  return reportOn(video, 'ffmpeg', '-i video -map 0:a -c copy -f md5 -');
}
