import { addDays, addTime, dayOf, type Day, type Instant, type Period } from '../time/calendar.ts';
import { instantAt, type TimeOfDay } from '../time/timeOfDay.ts';
import { isWorkingDay, type WorkCalendar } from '../time/workingDays.ts';

const DAYS_SUGGESTED = 3;
const DAYS_SEARCHED = 365;

export interface SlotRules {
  slotMinutes: number;
  /** In order. */
  slotTimes: TimeOfDay[];
  noticeHours: number;
  calendar: WorkCalendar;
}

export interface FreeDay {
  day: Day;
  starts: Instant[];
}

export function slotFrom(start: Instant, { slotMinutes }: SlotRules): Period {
  return { from: start, until: addTime(start, { minutes: slotMinutes }) };
}

function overlap(first: Period, second: Period): boolean {
  return first.from < second.until && second.from < first.until;
}

/** The day's slots that give enough notice, whether they are free or not. */
function offeredStarts(day: Day, now: Instant, rules: SlotRules): Instant[] {
  if (!isWorkingDay(day, rules.calendar)) return [];

  const earliest = addTime(now, { hours: rules.noticeHours });
  return rules.slotTimes
    .map((time) => instantAt(day, time, rules.calendar.timeZone))
    .filter((start) => start >= earliest);
}

export function isOffered(start: Instant, now: Instant, rules: SlotRules): boolean {
  return offeredStarts(dayOf(start, rules.calendar.timeZone), now, rules).includes(start);
}

/** The nearest days that have a free slot. A postponement looks only `after` the present start. */
export function suggestSlots(
  now: Instant,
  taken: Period[],
  rules: SlotRules,
  after: Instant = now,
): FreeDay[] {
  const firstDay = dayOf(after > now ? after : now, rules.calendar.timeZone);
  const freeDays: FreeDay[] = [];

  for (let offset = 0; offset < DAYS_SEARCHED && freeDays.length < DAYS_SUGGESTED; offset += 1) {
    const day = addDays(firstDay, offset);
    const starts = offeredStarts(day, now, rules).filter((start) => {
      const slot = slotFrom(start, rules);
      return start > after && !taken.some((other) => overlap(slot, other));
    });
    if (starts.length > 0) freeDays.push({ day, starts });
  }

  return freeDays;
}
