import { expect, test } from 'vitest';
import { isLate, STAGES, statusOfStage } from './stages.ts';

const NOON = '2027-01-10T09:00:00.000Z';
const JUST_AFTER_NOON = '2027-01-10T09:00:00.001Z';

test('an episode is not late at its very deadline', () => {
  expect(isLate({ dueAt: NOON, completedAt: null }, NOON)).toBe(false);
});

test('an episode is late once its deadline has passed', () => {
  expect(isLate({ dueAt: NOON, completedAt: null }, JUST_AFTER_NOON)).toBe(true);
});

test('a completed episode is never late', () => {
  expect(isLate({ dueAt: NOON, completedAt: JUST_AFTER_NOON }, JUST_AFTER_NOON)).toBe(false);
});

test('the current stage divides the finished from the upcoming', () => {
  const statuses = STAGES.map((stage) => statusOfStage({ stage: 'editing', completedAt: null }, stage));

  expect(statuses).toEqual(['finished', 'finished', 'current', 'upcoming', 'upcoming', 'upcoming']);
});
