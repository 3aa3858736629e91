import type { Workplace } from '@studio/domain/attendance/judgePosition';
import {
  CHECK_IN_OPENS_HOURS_BEFORE,
  earliestArrival,
  shiftAt,
  type Shift,
  type ShiftHours,
} from '@studio/domain/attendance/shifts';
import type { Period } from '@studio/domain/time/calendar';
import type { WriteContext } from '../../context.ts';
import type { Database } from '../../database/connect.ts';
import { placesOfShoots } from '../appointments/places.ts';
import type { Employee } from '../employment/employees.ts';
import { refusal } from './refusals.ts';

const SHOOT_RADIUS_M = 200;

/** Every place at which this person's check-in counts on that day. */
export async function workplacesFor(db: Database, userId: string, day: Period): Promise<Workplace[]> {
  const zones = await db
    .selectFrom('zones')
    .select(['name', 'lat', 'lng', 'radiusM'])
    .where('deletedAt', 'is', null)
    .execute();
  const shoots = await placesOfShoots(db, userId, day);

  return [...zones, ...shoots.map((shoot) => ({ ...shoot, radiusM: SHOOT_RADIUS_M }))];
}

/** A person's hours are those of their own zone, wherever they check in. */
export function shiftHoursOf(db: Database, { zoneId }: Employee): Promise<ShiftHours> {
  return db
    .selectFrom('zones')
    .select(['shiftStart', 'shiftEnd'])
    .where('id', '=', zoneId)
    .executeTakeFirstOrThrow(() => refusal('no_zone'));
}

export async function shiftToCheckInFor(
  { tx, now, timeZone }: WriteContext,
  employee: Employee,
): Promise<Shift> {
  const shift = shiftAt(now, await shiftHoursOf(tx, employee), timeZone);
  if (now < earliestArrival(shift)) throw refusal('too_early', { hours: CHECK_IN_OPENS_HOURS_BEFORE });

  return shift;
}
