import type { Workplace } from '@studio/domain/attendance/judgePosition';
import type { ShiftHours } from '@studio/domain/attendance/shifts';
import type { Database } from '../../database/connect.ts';
import type { Employee } from '../employment/employees.ts';
import { refusal } from './refusals.ts';

/** Every place at which a check-in counts. */
export function workplacesFor(db: Database): Promise<Workplace[]> {
  return db
    .selectFrom('zones')
    .select(['name', 'lat', 'lng', 'radiusM'])
    .where('deletedAt', 'is', null)
    .execute();
}

/** A person's hours are those of their own zone, wherever they check in. */
export function shiftHoursOf(db: Database, { zoneId }: Employee): Promise<ShiftHours> {
  return db
    .selectFrom('zones')
    .select(['shiftStart', 'shiftEnd'])
    .where('id', '=', zoneId)
    .executeTakeFirstOrThrow(() => refusal('no_zone'));
}
