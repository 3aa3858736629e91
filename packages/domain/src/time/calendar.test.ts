import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { dayOf, dayPeriod, monthPeriod } from './calendar.ts';

test("late evening in UTC is already the company's next day", () => {
  expect(dayOf('2027-01-31T21:00:00.000Z', 'Asia/Baghdad')).toBe('2027-02-01');
});

test("a month runs between the company's midnights", () => {
  expect(monthPeriod('2027-02', 'Asia/Baghdad')).toEqual({
    from: '2027-01-31T21:00:00.000Z',
    until: '2027-02-28T21:00:00.000Z',
  });
});

test('every instant lies inside its own day', async () => {
  const dates = fc.date({ min: new Date('2020-01-01'), max: new Date('2040-01-01'), noInvalidDate: true });
  const zones = fc.constantFrom('Asia/Baghdad', 'Asia/Beirut', 'America/New_York');

  const liesInside = fc.property(dates, zones, (date, zone) => {
    const instant = date.toISOString();
    const { from, until } = dayPeriod(dayOf(instant, zone), zone);
    expect(from <= instant && instant < until).toBe(true);
  });

  await fc.assert(liesInside, { seed: 1 });
});
