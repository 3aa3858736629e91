import { z } from 'zod';
import { metresBetween, type Place, type Position } from '../places/place.ts';

const OLDEST_FIX_SECONDS = 120;
const ROUGHEST_FIX_M = 200;

/** A circle inside which a check-in counts. */
export interface Workplace extends Place {
  name: string;
  radiusM: number;
}

export const judgement = z.discriminatedUnion('outcome', [
  z.object({ outcome: z.enum(['in_zone', 'mocked', 'stale', 'inexact']) }),
  z.object({ outcome: z.literal('out_of_zone'), nearest: z.string(), distanceM: z.int(), radiusM: z.int() }),
]);
export type Judgement = z.infer<typeof judgement>;

/** Needs at least one workplace. */
export function judgePosition(position: Position, workplaces: Workplace[]): Judgement {
  if (position.isMocked) return { outcome: 'mocked' };
  if (position.ageSeconds > OLDEST_FIX_SECONDS) return { outcome: 'stale' };
  if (position.accuracyM === null || position.accuracyM > ROUGHEST_FIX_M) return { outcome: 'inexact' };

  const measured = workplaces.map((workplace) => ({
    ...workplace,
    metres: metresBetween(position, workplace),
  }));
  if (measured.some(({ metres, radiusM }) => metres <= radiusM)) return { outcome: 'in_zone' };

  const { name, metres, radiusM } = measured.reduce((nearest, other) =>
    other.metres < nearest.metres ? other : nearest,
  );
  return { outcome: 'out_of_zone', nearest: name, distanceM: Math.round(metres), radiusM };
}
