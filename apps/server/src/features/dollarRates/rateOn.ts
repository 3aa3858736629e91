import type { DollarRate } from '@studio/domain/money/arithmetic';
import type { Day } from '@studio/domain/time/calendar';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../database/connect.ts';
import { notFound } from '../../http/refusals.ts';
import { dayText, typedText } from '../../language/phrases.ts';
import { refusal } from './refusals.ts';

/** The rate, on that day, of the department that a column points to. Null when it has none. */
export function rateOfDepartment(column: string, day: Day): RawBuilder<DollarRate | null> {
  return sql`(
    select rates.rate from dollar_rates as rates
    where rates.department_id = ${sql.ref(column)} and rates.from_day <= ${day}
    order by rates.from_day desc, rates.position desc limit 1
  )`;
}

export function departmentWithRate(
  db: Database,
  departmentId: string,
  day: Day,
): Promise<{ name: string; rate: DollarRate | null }> {
  return db
    .selectFrom('departments')
    .select(['name', rateOfDepartment('departments.id', day).as('rate')])
    .where('id', '=', departmentId)
    .executeTakeFirstOrThrow(notFound);
}

/** Refuses, and says who can fix it, when the department had no rate on that day. */
export async function requireRateOn(db: Database, departmentId: string, day: Day): Promise<DollarRate> {
  const { name, rate } = await departmentWithRate(db, departmentId, day);
  if (rate) return rate;

  throw refusal('no_dollar_rate', { department: typedText(name), day: dayText(day) });
}

export async function salesDepartmentId(db: Database): Promise<string | null> {
  const settings = await db.selectFrom('dollarRateSettings').selectAll().executeTakeFirstOrThrow();
  return settings.salesDepartmentId;
}

export async function salesRateOn(db: Database, day: Day): Promise<DollarRate | null> {
  const departmentId = await salesDepartmentId(db);
  return departmentId ? (await departmentWithRate(db, departmentId, day)).rate : null;
}

export async function requireSalesRateOn(db: Database, day: Day): Promise<DollarRate> {
  const departmentId = await salesDepartmentId(db);
  if (!departmentId) throw refusal('no_sales_department');
  return requireRateOn(db, departmentId, day);
}
