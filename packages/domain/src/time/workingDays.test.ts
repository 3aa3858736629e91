import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { dayOf } from './calendar.ts';
import { addWorkingDays, isWorkingDay } from './workingDays.ts';

const calendar = {
  timeZone: 'Asia/Baghdad',
  weekdaysOff: [5],
  formerWeeks: [],
  holidays: new Set(['2027-01-06']),
};
const instants = fc
  .date({ min: new Date('2026-12-01'), max: new Date('2027-03-01'), noInvalidDate: true })
  .map((date) => date.toISOString());
const counts = fc.integer({ min: 1, max: 30 });

test('Friday does not count toward a deadline', () => {
  expect(addWorkingDays('2027-01-14T07:00:00.000Z', 1, calendar)).toBe('2027-01-16T07:00:00.000Z');
});

test('a holiday does not count toward a deadline', () => {
  expect(addWorkingDays('2027-01-05T07:00:00.000Z', 1, calendar)).toBe('2027-01-07T07:00:00.000Z');
});

test('a deadline always falls on a working day', async () => {
  const fallsOnWorkingDay = fc.property(instants, counts, (start, days) => {
    const deadline = addWorkingDays(start, days, calendar);
    expect(isWorkingDay(dayOf(deadline, calendar.timeZone), calendar)).toBe(true);
  });

  await fc.assert(fallsOnWorkingDay, { seed: 1 });
});

test('adding working days in two steps equals adding them at once', async () => {
  const addsUp = fc.property(instants, counts, counts, (start, first, second) => {
    const inTwoSteps = addWorkingDays(addWorkingDays(start, first, calendar), second, calendar);
    expect(inTwoSteps).toBe(addWorkingDays(start, first + second, calendar));
  });

  await fc.assert(addsUp, { seed: 1 });
});
