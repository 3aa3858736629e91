import { TOP_SHORT_SIDE } from '@studio/domain/videos/video';
import type { Source } from './source.ts';

const STEPS = [
  { shortSide: TOP_SHORT_SIDE, maxVideoBitrate: 8_000_000, audioBitrate: 192_000 },
  { shortSide: 720, maxVideoBitrate: 2_800_000, audioBitrate: 128_000 },
  { shortSide: 480, maxVideoBitrate: 1_100_000, audioBitrate: 96_000 },
  { shortSide: 240, maxVideoBitrate: 280_000, audioBitrate: 64_000 },
];

const MIN_VIDEO_BITRATE = 100_000;
/** Above this, few connections would ever reach a copied top rung. */
const MAX_COPIED_BITRATE = 25_000_000;
const MAX_SHARE_OF_COPIED_BITRATE = 0.7;
const QUICK_SHORT_SIDE = 480;

/** One quality to make. */
export interface Rung {
  shortSide: number;
  width: number;
  height: number;
  maxVideoBitrate: number;
  audioBitrate: number;
}

export interface Plan {
  source: Source;
  /** Whether the top rung is the source's own picture, copied and not encoded. */
  copiesTop: boolean;
  /** Whether that rung takes the source's own sound too. */
  copiesSound: boolean;
  /** The least work that makes the video playable. Both lists run from large to small. */
  firstRungs: Rung[];
  laterRungs: Rung[];
}

function shortSideOf({ width, height }: Source): number {
  return Math.min(width, height);
}

function even(pixels: number): number {
  return 2 * Math.floor(Math.round(pixels) / 2);
}

/** A source between two steps takes the upper one's place at its own size, so nothing is enlarged. */
function rungsFor(source: Source): Rung[] {
  const sourceSide = shortSideOf(source);
  const steps = STEPS.filter((_step, index) => (STEPS[index + 1]?.shortSide ?? 0) < even(sourceSide));

  return steps.map((step) => {
    const scale = Math.min(1, step.shortSide / sourceSide);
    const width = even(source.width * scale);
    const height = even(source.height * scale);
    return { ...step, shortSide: Math.min(width, height), width, height };
  });
}

/** A copied top rung may have a low bitrate, and each rung below it must still cost less. */
function lighterThan(source: Source, rung: Rung): Rung {
  const share = Math.min(MAX_SHARE_OF_COPIED_BITRATE, rung.shortSide / shortSideOf(source));
  const bitrate = Math.min(rung.maxVideoBitrate, Math.round(source.bitsPerSecond * share));

  return { ...rung, maxVideoBitrate: Math.max(MIN_VIDEO_BITRATE, bitrate) };
}

function playsOnEveryPhone(source: Source): boolean {
  return source.isPlainH264 && shortSideOf(source) <= TOP_SHORT_SIDE;
}

export function downloadsAsItIs(source: Source): boolean {
  return playsOnEveryPhone(source) && source.isMp4;
}

export function hasCopyablePicture(source: Source): boolean {
  const isLightEnough = source.bitsPerSecond > 0 && source.bitsPerSecond <= MAX_COPIED_BITRATE;
  return playsOnEveryPhone(source) && !source.needsAdjusting && isLightEnough;
}

export function planLadder(source: Source, copiesTop: boolean, copiesSound: boolean): Plan {
  const rungs = rungsFor(source);

  if (copiesTop) {
    const laterRungs = rungs.slice(1).map((rung) => lighterThan(source, rung));
    return { source, copiesTop, copiesSound, firstRungs: rungs.slice(0, 1), laterRungs };
  }
  return {
    source,
    copiesTop,
    copiesSound,
    firstRungs: rungs.filter((rung) => rung.shortSide <= QUICK_SHORT_SIDE),
    laterRungs: rungs.filter((rung) => rung.shortSide > QUICK_SHORT_SIDE),
  };
}
