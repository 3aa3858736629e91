import { addDays, dayOf } from '@studio/domain/time/calendar';
import type { WorkCalendar } from '@studio/domain/time/workingDays';
import type { WriteContext } from '../../context.ts';
import type { Database } from '../../database/connect.ts';

export async function readWorkCalendar(db: Database): Promise<WorkCalendar> {
  const company = await db
    .selectFrom('company')
    .select(['timeZone', 'weekdaysOff'])
    .executeTakeFirstOrThrow();
  const formerWeeks = await db.selectFrom('formerWeeks').selectAll().orderBy('lastDay').execute();
  const holidays = await db.selectFrom('holidays').select('day').execute();

  return { ...company, formerWeeks, holidays: new Set(holidays.map((holiday) => holiday.day)) };
}

/** New weekly days off count from today. After a second change in one day, yesterday's are already kept. */
export async function keepFormerWeek(
  { tx, now, timeZone }: WriteContext,
  weekdaysOff: number[],
): Promise<void> {
  await tx
    .insertInto('formerWeeks')
    .values({ lastDay: addDays(dayOf(now, timeZone), -1), weekdaysOff })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
