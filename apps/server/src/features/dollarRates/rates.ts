import type { InputOf, OutputOf } from '@studio/domain/api/endpoint';
import * as endpoints from '@studio/domain/dollarRates/endpoints';
import { formatRate, type DollarRate } from '@studio/domain/money/arithmetic';
import { ALL_ROLES } from '@studio/domain/people/roles';
import { dayOf } from '@studio/domain/time/calendar';
import { recordAudit } from '../../audit/recordAudit.ts';
import type { RequestContext, WriteContext } from '../../context.ts';
import { isRetry } from '../../database/isRetry.ts';
import { fetchPage } from '../../database/paging.ts';
import { announce } from '../../live/announce.ts';
import { departmentWithRate, rateOfDepartment, salesDepartmentId } from './rateOn.ts';
import { refusal } from './refusals.ts';

const LARGE_CHANGE_PERCENT = 10;

export async function getTodaysRates({
  db,
  now,
  timeZone,
}: RequestContext): Promise<endpoints.DepartmentRate[]> {
  const salesId = await salesDepartmentId(db);
  const departments = await db
    .selectFrom('departments')
    .select(['id', 'name', rateOfDepartment('departments.id', dayOf(now, timeZone)).as('rate')])
    .orderBy('searchText')
    .execute();

  return departments.map((department) => ({ ...department, isSales: department.id === salesId }));
}

export function listRates(
  { db }: RequestContext,
  input: InputOf<typeof endpoints.listRates>,
): Promise<OutputOf<typeof endpoints.listRates>> {
  const query = db
    .selectFrom('dollarRates')
    .innerJoin('users', 'users.id', 'dollarRates.setById')
    .select(['dollarRates.id', 'rate', 'fromDay', 'setAt', 'users.name as setByName'])
    .where('dollarRates.departmentId', '=', input.departmentId);

  return fetchPage(query, input, ['fromDay', 'dollarRates.position'], 'desc');
}

function isLargeChange(from: DollarRate, to: DollarRate): boolean {
  return Math.abs(to - from) * 100 > from * LARGE_CHANGE_PERCENT;
}

export async function addRate(
  context: WriteContext,
  { isConfirmed, ...newRate }: InputOf<typeof endpoints.addRate>,
): Promise<{ id: string }> {
  const { tx, actor, now } = context;
  const { id, departmentId, rate, fromDay } = newRate;
  if (await isRetry(context, newRate)) return { id };

  const { rate: before } = await departmentWithRate(tx, departmentId, fromDay);
  if (before && isLargeChange(before, rate) && !isConfirmed)
    throw refusal(endpoints.LARGE_RATE_CHANGE, { from: formatRate(before), to: formatRate(rate) });

  await tx
    .insertInto('dollarRates')
    .values({ ...newRate, setById: actor.id, setAt: now })
    .execute();

  await recordAudit(context, 'dollar_rate_added', departmentId, { from: before, to: rate, fromDay });
  await announce(tx, { topic: 'dollarRates' }, { roles: ALL_ROLES });
  return { id };
}

export async function chooseSalesDepartment(
  context: WriteContext,
  { departmentId }: { departmentId: string },
): Promise<void> {
  await context.tx.updateTable('dollarRateSettings').set({ salesDepartmentId: departmentId }).execute();

  await recordAudit(context, 'sales_department_chosen', departmentId);
  await announce(context.tx, { topic: 'dollarRates' }, { roles: ALL_ROLES });
}
