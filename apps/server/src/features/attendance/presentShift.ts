import type { OutputOf } from '@studio/domain/api/endpoint';
import type * as endpoints from '@studio/domain/attendance/endpoints';
import { shiftAt, type Shift } from '@studio/domain/attendance/shifts';
import { addDays, addTime, dayOf, type Day, type Instant } from '@studio/domain/time/calendar';
import type { RequestContext } from '../../context.ts';
import type { Database } from '../../database/connect.ts';
import { readEmployee, type Employee } from '../employment/employees.ts';
import { rollEntryOf } from './roll.ts';
import { shiftHoursOf } from './workplaces.ts';

const CHECK_OUT_WINDOW = { hours: 8 };

interface PresentShift extends Shift {
  checkedInAt: Instant | null;
  checkedOutAt: Instant | null;
}

/** The shift that the person is here for, or the one before it while they may still check out of that. */
export async function presentShift(
  db: Database,
  employee: Employee,
  now: Instant,
  timeZone: string,
): Promise<PresentShift> {
  const shift = shiftAt(now, await shiftHoursOf(db, employee), timeZone);
  const latest = await db
    .selectFrom('attendance')
    .select(['day', 'shiftStartsAt', 'shiftEndsAt', 'checkedInAt', 'checkedOutAt'])
    .where('userId', '=', employee.id)
    .where('day', 'in', [shift.day, addDays(shift.day, -1)])
    .where('checkedInAt', 'is not', null)
    .orderBy('day', 'desc')
    .executeTakeFirst();

  if (latest?.day === shift.day) return latest;
  if (latest && !latest.checkedOutAt && now < addTime(latest.shiftEndsAt, CHECK_OUT_WINDOW)) return latest;
  return { ...shift, checkedInAt: null, checkedOutAt: null };
}

export async function lastFinishedDayOf(
  { db, now, timeZone }: RequestContext,
  employee: Employee,
): Promise<Day> {
  if (!employee.zoneId) return addDays(dayOf(now, timeZone), -1);

  const { day, shiftEndsAt } = await presentShift(db, employee, now, timeZone);
  return now < shiftEndsAt ? addDays(day, -1) : day;
}

export async function getMyShift({
  db,
  actor,
  now,
  timeZone,
}: RequestContext): Promise<OutputOf<typeof endpoints.getMyShift>> {
  const employee = await readEmployee(db, actor.id);
  if (!employee.zoneId) return null;

  const shift = await presentShift(db, employee, now, timeZone);
  const entry = await rollEntryOf(db, actor.id, shift.day);
  const waitingException = await db
    .selectFrom('requests')
    .select('id')
    .where('userId', '=', actor.id)
    .where('kind', '=', 'zone_exception')
    .where('firstDay', '=', shift.day)
    .where('verdict', '=', 'referred')
    .executeTakeFirst();

  return {
    ...shift,
    status: entry?.status ?? 'off',
    lateMinutes: entry?.lateMinutes ?? 0,
    waitingExceptionId: waitingException?.id ?? null,
  };
}
