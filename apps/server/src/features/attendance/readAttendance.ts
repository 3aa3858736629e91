import type { InputOf, OutputOf } from '@studio/domain/api/endpoint';
import type { Page } from '@studio/domain/api/paging';
import type * as endpoints from '@studio/domain/attendance/endpoints';
import { OVERSEER_ROLES } from '@studio/domain/employment/employment';
import type { PersonMonth } from '@studio/domain/employment/endpoints';
import { addMonths, dayOf, monthOf, type Day } from '@studio/domain/time/calendar';
import { daysIn, monthSpan, type Span } from '@studio/domain/time/spans';
import { sql, type RawBuilder } from 'kysely';
import type { RequestContext } from '../../context.ts';
import { matchesSearch } from '../../database/expressions.ts';
import { fetchPage } from '../../database/paging.ts';
import { notFound } from '../../http/refusals.ts';
import { requireOwnOrRole } from '../employment/access.ts';
import { readEmployee } from '../employment/employees.ts';
import { lastFinishedDayOf } from './presentShift.ts';
import { roll, rollOn, TOTALS } from './roll.ts';

/** Nobody is missing from a day that has not come. */
function upToToday({ now, timeZone }: RequestContext, { firstDay, lastDay }: Span): Span {
  const today = dayOf(now, timeZone);
  return { firstDay, lastDay: lastDay < today ? lastDay : today };
}

function sinceLastMonth(today: Day): Span {
  return { ...monthSpan(addMonths(monthOf(today), -1)), lastDay: today };
}

function awaitsSettling(matter: endpoints.Matter, today: Day): RawBuilder<boolean> {
  if (matter === 'missing') return sql`status = 'missing' and day < ${today}`;
  if (matter === 'late') return sql`status = 'late'`;

  // The last condition implies the first, which is there for the index.
  return sql`checked_out_at > shift_ends_at and overtime_minutes is null and extra_minutes > 0`;
}

export async function getAttendanceMonth(
  context: RequestContext,
  { userId, month }: PersonMonth,
): Promise<OutputOf<typeof endpoints.getAttendanceMonth>> {
  const { db, actor } = context;
  requireOwnOrRole(actor, userId, OVERSEER_ROLES);
  const employee = await readEmployee(db, userId);
  const days = db.selectFrom(roll(upToToday(context, monthSpan(month)))).where('userId', '=', userId);

  return {
    name: employee.name,
    lastFinishedDay: await lastFinishedDayOf(context, employee),
    totals: await days.select(TOTALS).executeTakeFirstOrThrow(),
    days: await days.selectAll().orderBy('day', 'desc').execute(),
  };
}

export async function findAttendanceDay(
  { db, actor }: RequestContext,
  { refId }: { refId: string },
): Promise<OutputOf<typeof endpoints.findAttendanceDay>> {
  const record = await db
    .selectFrom('attendance')
    .select(['userId', 'day'])
    .where('id', '=', refId)
    .executeTakeFirstOrThrow(notFound);

  requireOwnOrRole(actor, record.userId, OVERSEER_ROLES);
  return record;
}

export async function getAttendanceToday({
  db,
  now,
  timeZone,
}: RequestContext): Promise<OutputOf<typeof endpoints.getAttendanceToday>> {
  const today = dayOf(now, timeZone);

  return {
    totals: await db.selectFrom(rollOn(today)).select(TOTALS).executeTakeFirstOrThrow(),
    toSettle: await db
      .selectFrom(roll(sinceLastMonth(today)))
      .select([
        sql<number>`count(*) filter (where ${awaitsSettling('missing', today)})`.as('missing'),
        sql<number>`count(*) filter (where ${awaitsSettling('overtime', today)})`.as('overtime'),
      ])
      .executeTakeFirstOrThrow(),
  };
}

export function listAttendanceOfDay(
  context: RequestContext,
  input: InputOf<typeof endpoints.listAttendanceOfDay>,
): Promise<Page<endpoints.AttendanceDay>> {
  const span = upToToday(context, { firstDay: input.day, lastDay: input.day });

  let query = context.db.selectFrom(roll(span)).selectAll();
  if (input.status) query = query.where('status', '=', input.status);
  return fetchPage(query, input, ['searchText', 'userId']);
}

export function listAttendanceTotals(
  context: RequestContext,
  input: InputOf<typeof endpoints.listAttendanceTotals>,
): Promise<OutputOf<typeof endpoints.listAttendanceTotals>> {
  const { db } = context;

  // Counted person by person, so that only those on the page are counted.
  const totals = db
    .selectFrom(roll(upToToday(context, monthSpan(input.month))))
    .select(TOTALS)
    .where('userId', '=', sql.ref<string>('person.id'))
    .having(({ fn }) => fn.countAll(), '>', 0);

  const query = db
    .selectFrom('users as person')
    .crossJoinLateral(totals.as('totals'))
    .select(['id', 'name'])
    .selectAll('totals')
    .where('role', '<>', sql.lit('client'))
    .where(matchesSearch('searchText', input.search));

  return fetchPage(query, input, ['searchText', 'id']);
}

export function listDaysToSettle(
  { db, now, timeZone }: RequestContext,
  input: InputOf<typeof endpoints.listDaysToSettle>,
): Promise<Page<endpoints.AttendanceDay>> {
  const today = dayOf(now, timeZone);
  const dates = sql<{
    date: Day;
  }>`(select unnest(${daysIn(sinceLastMonth(today))}::date[]) as date order by date)`;

  // Read a day at a time and in order, so that the days after a full page are never worked out.
  const waiting = db
    .selectFrom(rollOn(sql.ref('dates.date')))
    .selectAll()
    .where(awaitsSettling(input.matter, today))
    .orderBy('searchText');

  const query = db.selectFrom(dates.as('dates')).crossJoinLateral(waiting.as('waiting')).selectAll('waiting');
  return fetchPage(query, input, ['date', 'searchText', 'userId']);
}
