import { expect, test } from 'vitest';
import { formatDateTime, formatDay, formatTime } from './format.ts';

test.each([
  ['2027-01-10T21:05:00.000Z', '12:05 AM'],
  ['2027-01-10T09:00:00.000Z', '12:00 PM'],
  ['2027-01-10T12:30:00.000Z', '3:30 PM'],
])('%s is %s in Baghdad', (instant, shown) => {
  expect(formatTime(instant, 'Asia/Baghdad', 'en')).toBe(shown);
});

test("Arabic uses Iraq's month names with Western digits", () => {
  expect(formatDateTime('2027-02-01T12:05:00.000Z', 'Asia/Baghdad', 'ar')).toBe(
    'الاثنين 1 شباط 2027، 3:05 م',
  );
});

test('the current year is left out', () => {
  expect(formatDay('2027-01-10', 'en', 2027)).toBe('Sun 10 Jan');
});
