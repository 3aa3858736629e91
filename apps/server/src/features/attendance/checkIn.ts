import { judgePosition, type Judgement } from '@studio/domain/attendance/judgePosition';
import { cutToMinute } from '@studio/domain/attendance/shifts';
import type { Position } from '@studio/domain/places/place';
import { dayPeriod } from '@studio/domain/time/calendar';
import type { WriteContext } from '../../context.ts';
import { announceStaffRecord, lockEmployee } from '../employment/access.ts';
import { presentShift } from './presentShift.ts';
import { recordArrival } from './recordArrival.ts';
import { refusal } from './refusals.ts';
import { shiftToCheckInFor, workplacesFor } from './workplaces.ts';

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
  await announceStaffRecord(tx, 'attendance', actor.id);
}
