import type { WorkCalendar } from '@studio/domain/time/workingDays';
import type { Database } from '../../database/connect.ts';

export async function readWorkCalendar(db: Database): Promise<WorkCalendar> {
  const company = await db
    .selectFrom('company')
    .select(['timeZone', 'weekdaysOff'])
    .executeTakeFirstOrThrow();
  const holidays = await db.selectFrom('holidays').select('day').execute();

  return { ...company, holidays: new Set(holidays.map((holiday) => holiday.day)) };
}
