import { expect, test } from 'vitest';
import { judgePosition } from './judgePosition.ts';
import { minutesLate, shiftAt, shiftOn } from './shifts.ts';

const BAGHDAD = 'Asia/Baghdad';
const STUDIO = { name: 'Studio', lat: 33.3152, lng: 44.3661, radiusM: 100 };
const GOOD_FIX = { ...STUDIO, accuracyM: 10, ageSeconds: 1, isMocked: false };
const DAY_SHIFT = shiftOn('2027-01-10', { shiftStart: '09:00', shiftEnd: '17:00' }, BAGHDAD);

const at = (localTime: string) => new Date(`${localTime}+03:00`).toISOString();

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

test.each([
  ['08:30:00', 0],
  ['09:00:00', 0],
  ['09:00:59', 0],
  ['09:01:00', 1],
  ['09:12:40', 12],
])('arriving at %s is %d minutes late', (time, minutes) => {
  expect(minutesLate(at(`2027-01-10T${time}`), DAY_SHIFT)).toBe(minutes);
});

test('nobody is later than the whole shift', () => {
  expect(minutesLate(at('2027-01-10T21:00'), DAY_SHIFT)).toBe(480);
});

test.each([
  ['22:00', '06:00', '2027-01-11T00:10', '2027-01-10'],
  ['22:00', '06:00', '2027-01-11T21:45', '2027-01-11'],
  ['00:00', '08:00', '2027-01-10T23:50', '2027-01-11'],
  ['09:00', '17:00', '2027-01-10T23:50', '2027-01-10'],
])('with a shift from %s to %s, arriving at %s is for %s', (shiftStart, shiftEnd, time, day) => {
  expect(shiftAt(at(time), { shiftStart, shiftEnd }, BAGHDAD).day).toBe(day);
});
