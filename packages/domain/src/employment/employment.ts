import { monthOf, type Day, type Month } from '../time/calendar.ts';

export const HR_ROLES = ['hr', 'management'] as const;
export const PAY_ROLES = ['accounts', 'management'] as const;
/** They read everybody's attendance and requests. */
export const OVERSEER_ROLES = ['hr', 'accounts', 'management'] as const;

export interface Employment {
  joinedOn: Day;
  /** The day of joining or the company's start date, whichever is later. */
  countsFrom: Day;
  /** The last day of work. */
  leftOn: Day | null;
}

export function isEmployedOn({ countsFrom, leftOn }: Employment, day: Day): boolean {
  return countsFrom <= day && (leftOn === null || day <= leftOn);
}

export function isEmployedIn({ countsFrom, leftOn }: Employment, month: Month): boolean {
  return monthOf(countsFrom) <= month && (leftOn === null || month <= monthOf(leftOn));
}

export function hasLeftBy({ leftOn }: Employment, day: Day): boolean {
  return leftOn !== null && leftOn < day;
}
