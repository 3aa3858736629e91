import type { InputOf } from '@studio/domain/api/endpoint';
import type * as endpoints from '@studio/domain/attendance/endpoints';
import {
  earliestArrival,
  minutesLate,
  nextTimeAt,
  shiftOn,
  type Shift,
} from '@studio/domain/attendance/shifts';
import { isEmployedOn } from '@studio/domain/employment/employment';
import type { Bilingual } from '@studio/domain/language/language';
import { dayOf, type Day } from '@studio/domain/time/calendar';
import { recordAudit } from '../../audit/recordAudit.ts';
import type { WriteContext } from '../../context.ts';
import { dayText } from '../../language/phrases.ts';
import { announceStaffRecord, lockEmployee, requireSomeoneElse } from '../employment/access.ts';
import { tellAsAssistant } from '../employment/assistant.ts';
import { refusal as employmentRefusal } from '../employment/refusals.ts';
import { rulingWithoutAbsence, tellOfLateness } from './recordArrival.ts';
import { refusal } from './refusals.ts';
import { rollEntryOf } from './roll.ts';
import { shiftHoursOf } from './workplaces.ts';

const CORRECTED = { en: 'Your attendance was corrected', ar: 'صُحّح سجلّ حضورك' };
const RULING_TITLES: Record<endpoints.Ruling, Bilingual> = {
  excused: { en: 'You were excused', ar: 'قُبل عذرك' },
  absent: { en: 'An absence was confirmed', ar: 'ثُبّت عليك غياب' },
};

interface OpenDay extends Shift {
  id: string;
  userId: string;
}

/** Gives the day's row, which a day without a check-in gets here. */
async function openDay(context: WriteContext, userId: string, day: Day): Promise<OpenDay> {
  const { tx, now, timeZone } = context;
  const employee = await lockEmployee(tx, userId);

  await requireSomeoneElse(context, userId);
  if (day > dayOf(now, timeZone)) throw refusal('day_not_reached');
  if (!isEmployedOn(employee, day)) throw employmentRefusal('not_employed');

  return tx
    .insertInto('attendance')
    .values({ userId, ...shiftOn(day, await shiftHoursOf(tx, employee), timeZone) })
    .onConflict((conflict) => conflict.columns(['userId', 'day']).doUpdateSet({ day }))
    .returning(['id', 'userId', 'day', 'shiftStartsAt', 'shiftEndsAt'])
    .executeTakeFirstOrThrow();
}

async function tellOfChange(
  context: WriteContext,
  { id, userId, day }: OpenDay,
  kind: endpoints.AttendanceNoticeKind,
  title: Bilingual,
): Promise<void> {
  await tellAsAssistant(context, [userId], { kind, refId: id, title, body: dayText(day) });
  await announceStaffRecord(context.tx, 'attendance', userId);
}

export async function ruleOnDay(
  context: WriteContext,
  input: InputOf<typeof endpoints.ruleOnDay>,
): Promise<void> {
  const { tx, now } = context;
  const { userId, ruling, reason } = input;
  const day = await openDay(context, userId, input.day);

  const entry = await rollEntryOf(tx, userId, input.day);
  if (entry?.isDayOff || entry?.status === 'leave') throw refusal('not_expected_at_work');
  if (ruling === 'absent' && now < day.shiftEndsAt) throw refusal('shift_not_over');

  await tx.updateTable('attendance').set({ ruling, reason }).where('id', '=', day.id).execute();

  await recordAudit(context, 'attendance_ruled', day.id, input);
  await tellOfChange(
    context,
    day,
    ruling === 'absent' ? 'absence' : 'attendance_corrected',
    ruling ? RULING_TITLES[ruling] : CORRECTED,
  );
}

export async function enterTimes(
  context: WriteContext,
  input: InputOf<typeof endpoints.enterTimes>,
): Promise<void> {
  const { tx, now, timeZone } = context;
  const { userId, arrival, departure, reason } = input;
  const day = await openDay(context, userId, input.day);

  const checkedInAt = nextTimeAt(arrival, earliestArrival(day), timeZone);
  const checkedOutAt = departure ? nextTimeAt(departure, checkedInAt, timeZone) : null;
  if ((checkedOutAt ?? checkedInAt) > now) throw refusal('day_not_reached');

  await tx
    .updateTable('attendance')
    .set({
      checkedInAt,
      checkedOutAt,
      reason,
      source: 'hr',
      lateMinutes: minutesLate(checkedInAt, day),
      ruling: rulingWithoutAbsence,
    })
    .where('id', '=', day.id)
    .execute();

  await recordAudit(context, 'attendance_entered', day.id, input);
  await tellOfChange(context, day, 'attendance_corrected', CORRECTED);
  await tellOfLateness(context, userId, input.day, day.id);
}

export async function setOvertime(
  context: WriteContext,
  input: InputOf<typeof endpoints.setOvertime>,
): Promise<void> {
  const day = await openDay(context, input.userId, input.day);

  await context.tx
    .updateTable('attendance')
    .set({ overtimeMinutes: input.minutes })
    .where('id', '=', day.id)
    .execute();

  const title =
    input.minutes > 0
      ? { en: 'Your overtime was approved', ar: 'اعتُمد وقتك الإضافي' }
      : { en: 'No overtime was approved', ar: 'لم يُعتمد وقت إضافي' };
  await recordAudit(context, 'overtime_set', day.id, input);
  await tellOfChange(context, day, 'overtime', title);
}
