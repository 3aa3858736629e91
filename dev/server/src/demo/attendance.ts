import { randomUUID } from 'node:crypto';
import { shiftOn } from '@studio/domain/attendance/shifts';
import { addDays, addMonths, addTime, monthOf, type Day } from '@studio/domain/time/calendar';
import { daysIn, yearOf } from '@studio/domain/time/spans';
import { instantAt } from '@studio/domain/time/timeOfDay';
import { isWorkingDay } from '@studio/domain/time/workingDays';
import type { Actor } from '@studio/server/context';
import { recordArrival } from '@studio/server/features/attendance/recordArrival';
import { enterTimes, ruleOnDay, setOvertime } from '@studio/server/features/attendance/settleDay';
import { readWorkCalendar } from '@studio/server/features/company/workCalendar';
import { readStaffPolicy, updateStaffPolicy } from '@studio/server/features/employment/policy';
import { requestException } from '@studio/server/features/requests/requestException';
import { requestLeave } from '@studio/server/features/requests/requestLeave';
import { saveZone } from '@studio/server/features/zones/zones';
import type { Demo } from './demo.ts';
import { STUDIO_PLACE } from './studioPlace.ts';

const HOURS = { shiftStart: '09:00', shiftEnd: '17:00' };
const EDITORS_LATES = [12, 20, 40, 5];

/** Gives the working days since going live on the 1st, two months ago, latest first and without today. */
async function goLive(demo: Demo): Promise<Day[]> {
  const context = demo.as(demo.people.management, demo.at(-100, 9));
  const { tx, today } = demo;
  const startDay = `${addMonths(monthOf(today), -2)}-01`;

  await updateStaffPolicy(context, { ...(await readStaffPolicy(tx)), startDay });
  await saveZone(context, {
    id: randomUUID(),
    name: 'Sumer Studio',
    place: STUDIO_PLACE,
    radiusM: 100,
    ...HOURS,
  });
  await tx
    .insertInto('holidays')
    .values({ day: `${yearOf(addDays(today, -1))}-01-01`, name: 'New Year’s Day' })
    .execute();

  const calendar = await readWorkCalendar(tx);
  return daysIn({ firstDay: startDay, lastDay: addDays(today, -1) })
    .filter((day) => isWorkingDay(day, calendar))
    .reverse();
}

/** Fills every day that has no story of its own. About one arrival in 23 is late. */
async function seedRoutine(demo: Demo, staff: Actor[], days: Day[]): Promise<void> {
  const { tx, timeZone } = demo;

  const arrivals = days.flatMap((day, dayNumber) => {
    const shift = shiftOn(day, HOURS, timeZone);

    return staff.map(({ id: userId }, personNumber) => {
      // A formula in place of chance keeps the demo the same each time. Turn 0 is the late one.
      const turn = (dayNumber * 5 + personNumber * 7 + 9) % 23;
      const minutes = turn === 0 ? 6 + personNumber : -turn;
      return {
        userId,
        ...shift,
        source: 'phone' as const,
        checkedInAt: addTime(shift.shiftStartsAt, { minutes }),
        lateMinutes: Math.max(minutes, 0),
      };
    });
  });

  const past = arrivals.filter(({ checkedInAt }) => checkedInAt <= demo.now);
  if (past.length > 0)
    await tx
      .insertInto('attendance')
      .values(past)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
}

export async function seedAttendance(demo: Demo): Promise<void> {
  const { hr, editor, photographer, marketing, designer, preparer } = demo.people;
  const { staff, timeZone, today } = demo;
  const days = await goLive(demo);
  const workingDaysAgo = (count: number): Day => days[count - 1] ?? today;

  for (const [position, minutes] of [...EDITORS_LATES.entries()].reverse()) {
    const shift = shiftOn(workingDaysAgo(position + 1), HOURS, timeZone);
    const at = addTime(shift.shiftStartsAt, { minutes });
    await recordArrival(demo.as(editor, at), {
      userId: editor.id,
      at,
      shift,
      source: 'phone',
      ...STUDIO_PLACE,
    });
  }

  await requestException(demo.as(photographer, instantAt(workingDaysAgo(2), '08:50', timeZone)), {
    id: randomUUID(),
    place: { lat: 33.3029, lng: 44.4289 },
    note: 'Scouting the riverside location in Karrada.',
  });
  await requestLeave(demo.as(designer, demo.at(-2, 12)), {
    id: randomUUID(),
    firstDay: addDays(today, 20),
    lastDay: addDays(today, 75),
    note: 'A design course in Amman.',
  });
  await requestLeave(demo.as(demo.colleagues.publisher, demo.at(-6, 12)), {
    id: randomUUID(),
    firstDay: today,
    lastDay: addDays(today, 2),
    note: 'My brother’s wedding in Basra.',
  });

  await ruleOnDay(demo.as(hr), {
    userId: preparer.id,
    day: workingDaysAgo(3),
    ruling: 'absent',
    reason: 'No word that day.',
  });
  await setOvertime(demo.as(hr), { userId: editor.id, day: workingDaysAgo(2), minutes: 150 });
  await enterTimes(demo.as(hr), {
    userId: photographer.id,
    day: workingDaysAgo(1),
    arrival: '08:45',
    departure: '19:10',
    reason: 'His phone was being repaired.',
  });

  const everyoneBut = (...people: Actor[]): Actor[] => staff.filter((person) => !people.includes(person));
  await seedRoutine(demo, staff, days.slice(1));
  await seedRoutine(demo, everyoneBut(marketing), days.slice(0, 1));

  // These have yet to check in today, so that there is a check-in to try.
  const yetToCome = [editor, photographer, designer, demo.people.management, demo.colleagues.publisher];
  if (isWorkingDay(today, await readWorkCalendar(demo.tx)))
    await seedRoutine(demo, everyoneBut(...yetToCome), [today]);
}
