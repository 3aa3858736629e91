import { expect, test } from 'vitest';
import { judgePosition } from './judgePosition.ts';

const STUDIO = { name: 'Studio', lat: 33.3152, lng: 44.3661, radiusM: 100 };
const GOOD_FIX = { ...STUDIO, accuracyM: 10, ageSeconds: 1, isMocked: false };

test.each([
  [33.316099, 'in_zone'],
  [33.3161, 'out_of_zone'],
])('at the edge of the zone, latitude %d is %s', (lat, outcome) => {
  expect(judgePosition({ ...GOOD_FIX, lat }, [STUDIO]).outcome).toBe(outcome);
});

test('out of every zone, the nearest is named with its distance', () => {
  const annex = { ...STUDIO, name: 'Annex', lat: 34 };

  const judgement = judgePosition({ ...GOOD_FIX, lat: 33.320596 }, [annex, STUDIO]);

  expect(judgement).toEqual({ outcome: 'out_of_zone', nearest: 'Studio', distanceM: 600, radiusM: 100 });
});

test.each([
  [{ isMocked: true }, 'mocked'],
  [{ ageSeconds: 121 }, 'stale'],
  [{ accuracyM: 201 }, 'inexact'],
  [{ accuracyM: null }, 'inexact'],
])('a position with %o is %s, even inside the zone', (flaw, outcome) => {
  expect(judgePosition({ ...GOOD_FIX, ...flaw }, [STUDIO])).toEqual({ outcome });
});
