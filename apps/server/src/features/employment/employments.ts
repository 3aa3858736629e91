import type { InputOf, OutputOf } from '@studio/domain/api/endpoint';
import { isEmployedIn } from '@studio/domain/employment/employment';
import type * as endpoints from '@studio/domain/employment/endpoints';
import { recordAudit } from '../../audit/recordAudit.ts';
import type { RequestContext, WriteContext } from '../../context.ts';
import { lockZone } from '../zones/access.ts';
import { announceStaffRecord, lockEmployee, lockPayroll, requireSomeoneElse } from './access.ts';
import { readEmployee } from './employees.ts';
import { refusal } from './refusals.ts';

export async function getEmployment(
  { db }: RequestContext,
  { userId }: { userId: string },
): Promise<OutputOf<typeof endpoints.getEmployment>> {
  const { zoneId, joinedOn } = await readEmployee(db, userId);
  // Not the day of deactivation: saved with the form, that would outlast a reactivation.
  const entered = await db
    .selectFrom('employments')
    .select('leftOn')
    .where('userId', '=', userId)
    .executeTakeFirst();
  const zone = await db
    .selectFrom('zones')
    .select(['id', 'name'])
    .where('id', '=', zoneId)
    .executeTakeFirst();

  return { zone: zone ?? null, joinedOn, leftOn: entered?.leftOn ?? null };
}

export async function setEmployment(
  context: WriteContext,
  input: InputOf<typeof endpoints.setEmployment>,
): Promise<void> {
  const { tx } = context;
  const { userId, ...employment } = input;
  await lockPayroll(tx);
  const before = await lockEmployee(tx, userId);
  if (input.zoneId) await lockZone(tx, input.zoneId);

  await requireSomeoneElse(context, userId);

  await tx
    .insertInto('employments')
    .values(input)
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(employment))
    .execute();

  const after = await readEmployee(tx, userId);
  const paid = await tx
    .selectFrom('payslips')
    .select('month')
    .where('userId', '=', userId)
    .where('paidOn', 'is not', null)
    .execute();
  if (paid.some(({ month }) => isEmployedIn(before, month) && !isEmployedIn(after, month)))
    throw refusal('paid_month_left_out');

  await recordAudit(context, 'employment_set', userId, employment);
  await announceStaffRecord(tx, 'attendance', userId);
}
