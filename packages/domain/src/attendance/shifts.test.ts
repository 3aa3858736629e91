import { expect, test } from 'vitest';
import { minutesLate, shiftAt, shiftOn } from './shifts.ts';

const BAGHDAD = 'Asia/Baghdad';
const DAY_SHIFT = shiftOn('2027-01-10', { shiftStart: '09:00', shiftEnd: '17:00' }, BAGHDAD);

const at = (localTime: string) => new Date(`${localTime}+03:00`).toISOString();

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
