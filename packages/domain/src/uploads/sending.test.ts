import { expect, test } from 'vitest';
import { chunkBytesFor, compressedLongSide } from './sending.ts';

const MIB = 1024 * 1024;

function minuteOf(width: number, height: number, megabitsPerSecond: number) {
  return { width, height, seconds: 60, bytes: (megabitsPerSecond * 60_000_000) / 8 };
}

test('an upright 1080p video of 20 Mbit/s is sent as it is', () => {
  expect(compressedLongSide(minuteOf(1080, 1920, 20))).toBeUndefined();
});

test('a video above 1080p is compressed until its short side is 1080', () => {
  expect(compressedLongSide(minuteOf(1920, 1440, 10))).toBe(1440);
});

test('a video above 20 Mbit/s is compressed at its own size', () => {
  expect(compressedLongSide(minuteOf(720, 1280, 21))).toBe(1280);
});

test('a slow link gets chunks of 1 MiB', () => {
  expect(chunkBytesFor(5000 * MIB, 50_000)).toBe(MIB);
});

test('no link gets chunks above 16 MiB', () => {
  expect(chunkBytesFor(5000 * MIB, 500 * MIB)).toBe(16 * MIB);
});
