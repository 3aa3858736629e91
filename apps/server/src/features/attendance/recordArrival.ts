import { cutToMinute, minutesLate, type Shift } from '@studio/domain/attendance/shifts';
import { WARNINGS_PER_MONTH } from '@studio/domain/payroll/rules';
import { monthOf, type Day, type Instant } from '@studio/domain/time/calendar';
import { monthSpan } from '@studio/domain/time/spans';
import { sql } from 'kysely';
import type { ChangeContext } from '../../context.ts';
import { dayText, lineOf } from '../../language/phrases.ts';
import { announceStaffRecord } from '../employment/access.ts';
import { tellAsAssistant } from '../employment/assistant.ts';
import { roll } from './roll.ts';

export const rulingWithoutAbsence = sql<'excused' | null>`nullif(attendance.ruling, 'absent')`;

interface Arrival {
  userId: string;
  at: Instant;
  shift: Shift;
  source: 'phone' | 'exception';
  lat: number | null;
  lng: number | null;
}

/** Says nothing unless that day counts as a late arrival. */
export async function tellOfLateness(
  context: ChangeContext,
  userId: string,
  day: Day,
  attendanceId: string,
): Promise<void> {
  const lateArrivals = await context.tx
    .selectFrom(roll({ ...monthSpan(monthOf(day)), lastDay: day }))
    .select(['day', 'lateMinutes'])
    .where('userId', '=', userId)
    .where('status', '=', 'late')
    .execute();
  const minutes = lateArrivals.find((arrival) => arrival.day === day)?.lateMinutes;
  if (!minutes) return;

  const nth = lateArrivals.length;
  const isWarning = nth <= WARNINGS_PER_MONTH;
  await tellAsAssistant(context, [userId], {
    kind: isWarning ? 'late_warning' : 'late_deduction',
    refId: attendanceId,
    tellsActor: true,
    title: isWarning
      ? {
          en: `Late warning ${nth} of ${WARNINGS_PER_MONTH}`,
          ar: `تنبيه تأخير ${nth} من ${WARNINGS_PER_MONTH}`,
        }
      : { en: 'These late minutes will be deducted', ar: 'ستُستقطع دقائق هذا التأخير' },
    body: lineOf(dayText(day), { en: `${minutes} min late`, ar: `دقائق التأخير: ${minutes}` }),
  });
}

/** One arrival counts a day: the first. One from before the shift's end also lifts an absence that HR had confirmed. */
export async function recordArrival(
  context: ChangeContext,
  { userId, at, shift, ...whence }: Arrival,
): Promise<void> {
  const { tx } = context;
  const checkedInAt = cutToMinute(at);
  const arrival = { ...shift, ...whence, checkedInAt, lateMinutes: minutesLate(checkedInAt, shift) };
  const ruling = checkedInAt < shift.shiftEndsAt ? rulingWithoutAbsence : undefined;

  const recorded = await tx
    .insertInto('attendance')
    .values({ userId, ...arrival })
    .onConflict((conflict) =>
      conflict
        .columns(['userId', 'day'])
        .doUpdateSet({ ...arrival, ruling })
        .where(sql<boolean>`attendance.checked_in_at is null or attendance.checked_in_at > ${checkedInAt}`),
    )
    .returning('id')
    .executeTakeFirst();
  if (!recorded) return;

  if (arrival.lateMinutes > 0) await tellOfLateness(context, userId, shift.day, recorded.id);
  await announceStaffRecord(tx, 'attendance', userId);
}
