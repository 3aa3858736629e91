import { SET_UP_STEPS, type SetUpStep } from '@studio/domain/setUp/endpoints';
import { dayOf } from '@studio/domain/time/calendar';
import { sql } from 'kysely';
import type { RequestContext } from '../../context.ts';
import { placeOfStudio } from '../appointments/settings.ts';
import { salesRateOn } from '../dollarRates/rateOn.ts';

// A manager may be the owner, who draws no salary.
const staff = sql`users where users.active and users.role not in ('client', 'management')`;
const hasSalary = sql`exists (select from salaries where salaries.user_id = users.id and deleted_at is null)`;

export async function getSetUp({ db, now, timeZone }: RequestContext): Promise<{ missing: SetUpStep[] }> {
  const found = await db
    .selectFrom('company')
    .select([
      sql<boolean>`name is not null and stamp_id is not null`.as('company'),
      sql<boolean>`exists (select from zones where deleted_at is null)`.as('zone'),
      sql<boolean>`exists (select from ${staff})`.as('staff'),
      sql<boolean>`coalesce((select bool_and(${hasSalary}) from ${staff}), false)`.as('salaries'),
      sql<boolean>`${placeOfStudio} is not null`.as('studioPlace'),
    ])
    .executeTakeFirstOrThrow();
  const isDone = { ...found, dollarRates: (await salesRateOn(db, dayOf(now, timeZone))) !== null };

  return { missing: SET_UP_STEPS.filter((step) => !isDone[step]) };
}
