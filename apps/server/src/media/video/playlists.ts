import { createReadStream } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { sum } from '@studio/domain/money/sum';
import { playlistFileOf, segmentsFileOf } from './files.ts';
import type { Rung } from './ladder.ts';

const SEGMENT_ENTRY = /#EXTINF:([\d.]+),\s+#EXT-X-BYTERANGE:(\d+)/g;
const HEADER_ENTRY = /#EXT-X-MAP:.*BYTERANGE="(\d+)@0"/;
const AAC_LC = 'mp4a.40.2';

/** Apple's player begins with the first rendition that is listed, so that one must start quickly anywhere. */
const STARTING_SHORT_SIDE = 480;
const MIN_SECONDS_FOR_A_PEAK = 1;

/** A rung that has been made, as measured from its files. */
export interface Rendition {
  shortSide: number;
  width: number;
  height: number;
  seconds: number;
  peakBitrate: number;
  averageBitrate: number;
  codecs: string;
}

function bitrateOf({ bytes, seconds }: { bytes: number; seconds: number }): number {
  return Math.ceil((bytes * 8) / seconds);
}

/** After its name and a version byte, the `avcC` box holds the profile, its constraints and the level. */
function codecsIn(header: Buffer): string {
  const profileAt = header.indexOf('avcC') + 'avcC'.length + 1;
  const picture = `avc1.${header.toString('hex', profileAt, profileAt + 3)}`;
  return header.includes('mp4a') ? `${picture},${AAC_LC}` : picture;
}

export async function measureRendition(folder: string, rung: Rung): Promise<Rendition> {
  const playlist = await readFile(path.join(folder, playlistFileOf(rung)), 'utf8');
  const segments = Array.from(playlist.matchAll(SEGMENT_ENTRY), ([, seconds, bytes]) => ({
    seconds: Number(seconds),
    bytes: Number(bytes),
  }));

  const seconds = sum(segments.map((segment) => segment.seconds));
  if (seconds === 0) throw new Error('No frame of the video could be decoded.');

  const averageBitrate = bitrateOf({ seconds, bytes: sum(segments.map((segment) => segment.bytes)) });
  // A last segment of a few frames is mostly its keyframe, and would pass for a huge bitrate.
  const peaks = segments.filter((segment) => segment.seconds >= MIN_SECONDS_FOR_A_PEAK).map(bitrateOf);

  const headerBytes = Number(HEADER_ENTRY.exec(playlist)?.[1]);
  const header = await buffer(
    createReadStream(path.join(folder, segmentsFileOf(rung)), { end: headerBytes - 1 }),
  );

  return {
    shortSide: rung.shortSide,
    width: rung.width,
    height: rung.height,
    seconds,
    peakBitrate: Math.max(averageBitrate, ...peaks),
    averageBitrate,
    codecs: codecsIn(header),
  };
}

/** Takes the renditions from large to small. */
export function masterPlaylist(renditions: Rendition[]): string {
  const light = renditions.filter((rendition) => rendition.shortSide <= STARTING_SHORT_SIDE);
  const heavy = renditions.filter((rendition) => rendition.shortSide > STARTING_SHORT_SIDE);

  const entries = [...light, ...heavy].flatMap((rendition) => {
    const attributes = [
      `BANDWIDTH=${rendition.peakBitrate}`,
      `AVERAGE-BANDWIDTH=${rendition.averageBitrate}`,
      `RESOLUTION=${rendition.width}x${rendition.height}`,
      `CODECS="${rendition.codecs}"`,
    ];
    return [`#EXT-X-STREAM-INF:${attributes.join(',')}`, playlistFileOf(rendition)];
  });

  return ['#EXTM3U', '#EXT-X-VERSION:7', '#EXT-X-INDEPENDENT-SEGMENTS', ...entries, ''].join('\n');
}
