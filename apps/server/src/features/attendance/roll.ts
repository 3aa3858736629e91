import type { AttendanceDay, AttendanceTotals, DayStatus } from '@studio/domain/attendance/endpoints';
import { GRANTED } from '@studio/domain/requests/request';
import type { Day } from '@studio/domain/time/calendar';
import { daysIn, type Span } from '@studio/domain/time/spans';
import { sql, type AliasedRawBuilder, type Expression } from 'kysely';
import type { Database } from '../../database/connect.ts';
import { employees } from '../employment/employees.ts';

interface RollEntry extends AttendanceDay {
  searchText: string;
}

/** One row for each of the days on which a person was employed, whether or not they came. */
function rollOfDays(days: Day[] | Expression<Day[]>): AliasedRawBuilder<RollEntry, 'roll'> {
  // Sorting the days makes PostgreSQL work out `is_day_off` once for each, and not again for each person.
  return sql<RollEntry>`(
    select employees.id || '/' || days.day as id, employees.id as user_id, employees.name, employees.search_text,
      days.day, days.is_day_off, shift_ends_at, checked_in_at, checked_out_at, source, ruling, reason, overtime_minutes,
      coalesce(late_minutes, 0) as late_minutes,
      case
        when checked_out_at is null or checked_out_at <= shift_ends_at then 0
        else extract(epoch from checked_out_at - greatest(shift_ends_at, checked_in_at))::integer / 60
      end as extra_minutes,
      case
        when is_day_off and checked_in_at is null then 'off'
        when is_day_off then 'present'
        when exists (
          select from requests
          where requests.user_id = employees.id and kind = 'leave' and verdict = any(${GRANTED})
            and days.day between first_day and last_day
        ) then 'leave'
        when ruling is not null then ruling::text
        when checked_in_at is null then 'missing'
        when late_minutes > 0 then 'late'
        else 'present'
      end as status
    from ${employees}
    join (
      select day,
        day in (select day from holidays)
          or extract(isodow from day) = any(coalesce(
            (select weekdays_off from former_weeks where day <= last_day order by last_day limit 1),
            (select weekdays_off from company)
          )) as is_day_off
      from unnest(${days}::date[]) as day order by day
    ) as days on days.day between counts_from and coalesce(left_on, 'infinity')
    left join attendance on attendance.user_id = employees.id and attendance.day = days.day
  )`.as('roll');
}

export function roll(span: Span): AliasedRawBuilder<RollEntry, 'roll'> {
  return rollOfDays(daysIn(span));
}

export function rollOn(day: Day | Expression<Day>): AliasedRawBuilder<RollEntry, 'roll'> {
  return rollOfDays(sql`array[${day}]`);
}

export function rollEntryOf(db: Database, userId: string, day: Day): Promise<RollEntry | undefined> {
  return db.selectFrom(rollOn(day)).selectAll().where('userId', '=', userId).executeTakeFirst();
}

function countOf<Status extends DayStatus>(status: Status): AliasedRawBuilder<number, Status> {
  return sql<number>`count(*) filter (where status = ${status})`.as(status);
}

/** The columns that total the rows of a roll. */
export const TOTALS = [
  countOf('present'),
  countOf('late'),
  countOf('missing'),
  countOf('absent'),
  countOf('leave'),
  sql<number>`coalesce(sum(overtime_minutes), 0)`.as('overtimeMinutes'),
] satisfies AliasedRawBuilder<number, keyof AttendanceTotals>[];
