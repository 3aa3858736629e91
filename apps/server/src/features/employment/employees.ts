import type { Employment } from '@studio/domain/employment/employment';
import type { StaffRole } from '@studio/domain/people/roles';
import { sql, type AliasedRawBuilder } from 'kysely';
import type { Database } from '../../database/connect.ts';
import { notFound } from '../../http/refusals.ts';

export interface Employee extends Employment {
  id: string;
  name: string;
  searchText: string;
  role: StaffRole;
  departmentId: string | null;
  /** Null only while the company has no zone. */
  zoneId: string | null;
}

/** Without a start date it is the 1st of the first login's month, so that a long-serving person brings no back pay. */
const startDay = sql`(
  select coalesce(start_day, date_trunc('month', (select min(created_at) from users) at time zone time_zone)::date)
  from staff_policy, company
)`;

/** Every member of staff, past or present, with the defaults for what HR has not entered. */
export const employees: AliasedRawBuilder<Employee, 'employees'> = sql<Employee>`(
  select *, greatest(joined_on, ${startDay}) as counts_from
  from (
    select users.id, users.name, users.search_text, users.role, users.department_id,
      coalesce(joined_on, (created_at at time zone (select time_zone from company))::date) as joined_on,
      coalesce(left_on, (deactivated_at at time zone (select time_zone from company))::date) as left_on,
      coalesce(zone_id, (select id from zones where deleted_at is null order by position limit 1)) as zone_id
    from users left join employments on employments.user_id = users.id
    where users.role <> 'client'
  ) as staff
)`.as('employees');

export function readEmployee(db: Database, userId: string): Promise<Employee> {
  return db.selectFrom(employees).selectAll().where('id', '=', userId).executeTakeFirstOrThrow(notFound);
}
