import type { InputOf } from '@studio/domain/api/endpoint';
import type * as endpoints from '@studio/domain/requests/endpoints';
import { reviewLeave, type LeaveInYear } from '@studio/domain/requests/policy';
import { GRANTED_OR_WAITING, type StaffRequest } from '@studio/domain/requests/request';
import { dayOf } from '@studio/domain/time/calendar';
import { yearOf, type Span } from '@studio/domain/time/spans';
import { recordAudit } from '../../audit/recordAudit.ts';
import type { WriteContext } from '../../context.ts';
import type { Tx } from '../../database/connect.ts';
import { isRetry } from '../../database/isRetry.ts';
import { lockEmployee, requireSomeoneElse } from '../employment/access.ts';
import { actOnVerdict } from './actOnVerdict.ts';
import { leaveBalanceOf, workingDaysIn } from './leaveBalance.ts';
import { readRequest } from './readRequests.ts';
import { refusal } from './refusals.ts';
import { submitRequest } from './submitRequest.ts';

export async function requireFreeWorkingDays(tx: Tx, userId: string, span: Span): Promise<void> {
  if ((await workingDaysIn(tx, span)).length === 0) throw refusal('no_working_days');

  const overlapping = await tx
    .selectFrom('requests')
    .select('id')
    .where('userId', '=', userId)
    .where('kind', '=', 'leave')
    .where('verdict', 'in', GRANTED_OR_WAITING)
    .where('firstDay', '<=', span.lastDay)
    .where('lastDay', '>=', span.firstDay)
    .executeTakeFirst();
  if (overlapping) throw refusal('leave_overlaps');
}

async function leaveByYear(tx: Tx, userId: string, span: Span): Promise<LeaveInYear[]> {
  const years: LeaveInYear[] = [];

  for (const [year, days] of Map.groupBy(await workingDaysIn(tx, span), yearOf)) {
    const { balance } = await leaveBalanceOf(tx, userId, year);
    years.push({ year, asked: days.length, balance });
  }
  return years;
}

export async function requestLeave(
  context: WriteContext,
  input: InputOf<typeof endpoints.requestLeave>,
): Promise<StaffRequest> {
  const { tx, actor, now, timeZone } = context;
  if (await isRetry(context, input)) return readRequest(tx, context, input.id);

  await lockEmployee(tx, actor.id);
  if (input.firstDay < dayOf(now, timeZone)) throw refusal('leave_in_past');
  await requireFreeWorkingDays(tx, actor.id, input);

  return submitRequest(context, { ...input, kind: 'leave' }, async () =>
    reviewLeave(await leaveByYear(tx, actor.id, input)),
  );
}

export async function enterPastLeave(
  context: WriteContext,
  input: InputOf<typeof endpoints.enterPastLeave>,
): Promise<StaffRequest> {
  const { tx, actor, now, timeZone } = context;
  if (await isRetry(context, input)) return readRequest(tx, context, input.id);

  await lockEmployee(tx, input.userId);
  await requireSomeoneElse(context, input.userId);
  if (input.firstDay >= dayOf(now, timeZone)) throw refusal('leave_not_past');
  await requireFreeWorkingDays(tx, input.userId, input);

  const leave = await tx
    .insertInto('requests')
    .values({ ...input, kind: 'leave', createdAt: now, verdict: 'approved', decidedById: actor.id })
    .returningAll()
    .executeTakeFirstOrThrow();

  await recordAudit(context, 'past_leave_entered', input.id, {
    firstDay: input.firstDay,
    lastDay: input.lastDay,
  });
  await actOnVerdict(context, leave);
  return readRequest(tx, context, input.id);
}
