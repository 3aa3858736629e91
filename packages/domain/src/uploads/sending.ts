import { TOP_SHORT_SIDE } from '../videos/video.ts';

const MIN_CHUNK_BYTES = 1024 * 1024;
const MAX_CHUNK_BYTES = 16 * MIN_CHUNK_BYTES;
const SECONDS_PER_CHUNK = 2;

const MAX_BITS_PER_SECOND = 20_000_000;

/** Large chunks waste less of a fast link. Small ones keep the progress moving, a percent at a time. */
export function chunkBytesFor(fileBytes: number, bytesPerSecond: number): number {
  const wanted = Math.min(MAX_CHUNK_BYTES, fileBytes / 100, bytesPerSecond * SECONDS_PER_CHUNK);
  return Math.max(MIN_CHUNK_BYTES, Math.floor(wanted));
}

interface VideoFile {
  width: number;
  height: number;
  seconds: number;
  bytes: number;
}

/** The long side to compress a video to, or undefined for one that is sent as it is. */
export function compressedLongSide({ width, height, seconds, bytes }: VideoFile): number | undefined {
  const shortSide = Math.min(width, height);
  const longSide = Math.max(width, height);

  if (shortSide > TOP_SHORT_SIDE) return Math.round((longSide * TOP_SHORT_SIDE) / shortSide);
  return (bytes * 8) / seconds > MAX_BITS_PER_SECOND ? longSide : undefined;
}
