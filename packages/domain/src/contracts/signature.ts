import { z } from 'zod';
import { explained } from '../api/fields.ts';
import type { Bilingual } from '../language/language.ts';

/** A signature is an SVG path of straight lines, such as `M10,20L15,24`, inside a box of this size. */
export const SIGNATURE_BOX = { width: 600, height: 280 };

const STROKES = /^(M\d{1,3},\d{1,3}(L\d{1,3},\d{1,3})*)*$/;
const MAX_PATH_LENGTH = 60_000;
/** About a centimetre on a phone, which a stray touch does not reach. */
const MIN_INK_LENGTH = 100;

function inkLength(path: string): number {
  let length = 0;
  let pen = { x: 0, y: 0 };

  for (const [, command, x, y] of path.matchAll(/([ML])(\d+),(\d+)/g)) {
    const point = { x: Number(x), y: Number(y) };
    if (command === 'L') length += Math.hypot(point.x - pen.x, point.y - pen.y);
    pen = point;
  }
  return length;
}

export function isSigned(path: string): boolean {
  return inkLength(path) >= MIN_INK_LENGTH;
}

export function signature(whenBlank: Bilingual): z.ZodString {
  return z
    .string()
    .max(MAX_PATH_LENGTH, { abort: true })
    .regex(STROKES)
    .refine(isSigned, explained(whenBlank));
}

export const clientSignature = signature({
  en: 'The client must sign first.',
  ar: 'يجب أن يوقّع العميل أولاً.',
});
