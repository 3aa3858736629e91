import type { OutputOf } from '@studio/domain/api/endpoint';
import type * as endpoints from '@studio/domain/attendance/endpoints';
import { judgePosition, type Judgement } from '@studio/domain/attendance/judgePosition';
import { cutToMinute, shiftAt, type Shift } from '@studio/domain/attendance/shifts';
import type { Position } from '@studio/domain/places/place';
import { addDays, addTime, dayOf, dayPeriod, type Day, type Instant } from '@studio/domain/time/calendar';
import type { RequestContext, WriteContext } from '../../context.ts';
import type { Database } from '../../database/connect.ts';
import { announceAbout } from '../employment/access.ts';
import { lockEmployee, readEmployee, type Employee } from '../employment/employees.ts';
import { recordArrival } from './recordArrival.ts';
import { refusal } from './refusals.ts';
import { rollEntryOf } from './roll.ts';
import { shiftHoursOf, shiftToCheckInFor, workplacesFor } from './workplaces.ts';

const CHECK_OUT_WINDOW = { hours: 8 };

interface PresentShift extends Shift {
  checkedInAt: Instant | null;
  checkedOutAt: Instant | null;
}

/** The shift that the person is here for, or the one before it while they may still check out of that. */
async function presentShift(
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

export async function checkIn(context: WriteContext, position: Position): Promise<Judgement> {
  const { tx, actor, now, timeZone } = context;
  const shift = await shiftToCheckInFor(context, await lockEmployee(tx, actor.id));

  const workplaces = await workplacesFor(tx, actor.id, dayPeriod(shift.day, timeZone));
  if (workplaces.length === 0) throw refusal('no_zone');

  const judgement = judgePosition(position, workplaces);
  if (judgement.outcome === 'in_zone') {
    const { lat, lng } = position;
    await recordArrival(context, { userId: actor.id, at: now, shift, source: 'phone', lat, lng });
  }
  return judgement;
}

export async function checkOut({ tx, actor, now, timeZone }: WriteContext): Promise<void> {
  const shift = await presentShift(tx, await lockEmployee(tx, actor.id), now, timeZone);
  if (!shift.checkedInAt) throw refusal('not_checked_in');
  if (shift.checkedOutAt) return;

  await tx
    .updateTable('attendance')
    .set({ checkedOutAt: cutToMinute(now) })
    .where('userId', '=', actor.id)
    .where('day', '=', shift.day)
    .execute();
  await announceAbout(tx, 'attendance', actor.id);
}
