import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { addTime, minutesBetween } from '../time/calendar.ts';
import { isOffered, slotFrom, suggestSlots, type SlotRules } from './slots.ts';

const SUNDAY_9_AM = '2027-01-10T06:00:00.000Z';
const MONDAY_9_AM = '2027-01-11T06:00:00.000Z';
const MONDAY_11_AM = '2027-01-11T08:00:00.000Z';

const RULES: SlotRules = {
  slotMinutes: 120,
  slotTimes: ['09:00', '11:00', '13:00', '15:00'],
  noticeHours: 24,
  calendar: { timeZone: 'Asia/Baghdad', weekdaysOff: [5], formerWeeks: [], holidays: new Set() },
};

test('exactly 24 hours is enough notice', () => {
  expect(isOffered(MONDAY_9_AM, SUNDAY_9_AM, RULES)).toBe(true);
});

test('a minute under 24 hours is too little notice', () => {
  expect(isOffered(MONDAY_9_AM, addTime(SUNDAY_9_AM, { minutes: 1 }), RULES)).toBe(false);
});

test('a slot may start as another ends', () => {
  const [monday] = suggestSlots(SUNDAY_9_AM, [slotFrom(MONDAY_9_AM, RULES)], RULES);

  expect(monday?.starts[0]).toBe(MONDAY_11_AM);
});

test('a postponement is offered only later slots', () => {
  const [monday] = suggestSlots(SUNDAY_9_AM, [], RULES, MONDAY_9_AM);

  expect(monday?.starts[0]).toBe(MONDAY_11_AM);
});

test('no suggestion overlaps a taken time', async () => {
  const startInAWeek = fc.nat(7 * 24 * 60).map((minutes) => addTime(SUNDAY_9_AM, { minutes }));

  await fc.assert(
    fc.asyncProperty(fc.array(startInAWeek, { minLength: 1 }), async (takenStarts) => {
      const taken = takenStarts.map((start) => slotFrom(start, RULES));
      const suggested = suggestSlots(SUNDAY_9_AM, taken, RULES).flatMap(({ starts }) => starts);
      const gaps = suggested.flatMap((start) =>
        takenStarts.map((other) => Math.abs(minutesBetween(start, other))),
      );

      expect(suggested.length).toBeGreaterThanOrEqual(3);
      expect(Math.min(...gaps)).toBeGreaterThanOrEqual(RULES.slotMinutes);
    }),
    { seed: 2027 },
  );
});
