import type { InputOf, OutputOf } from '@studio/domain/api/endpoint';
import { hasLeftBy } from '@studio/domain/employment/employment';
import type * as endpoints from '@studio/domain/requests/endpoints';
import { advanceLimit, reviewAdvance } from '@studio/domain/requests/policy';
import type { StaffRequest } from '@studio/domain/requests/request';
import { dayOf, monthOf } from '@studio/domain/time/calendar';
import type { RequestContext, WriteContext } from '../../context.ts';
import { isRetry } from '../../database/isRetry.ts';
import { lockEmployee } from '../employment/access.ts';
import { baseSalaryOf, requireSalaryCurrency } from '../payroll/salaries.ts';
import { hasOpenAdvance } from './advances.ts';
import { readRequest } from './readRequests.ts';
import { refusal } from './refusals.ts';
import { submitRequest } from './submitRequest.ts';

export async function getAdvanceLimit({
  db,
  actor,
  now,
  timeZone,
}: RequestContext): Promise<OutputOf<typeof endpoints.getAdvanceLimit>> {
  const base = await baseSalaryOf(db, actor.id, monthOf(dayOf(now, timeZone)));
  return { limit: base ? advanceLimit(base) : null };
}

export async function requestAdvance(
  context: WriteContext,
  input: InputOf<typeof endpoints.requestAdvance>,
): Promise<StaffRequest> {
  const { tx, actor, now, timeZone } = context;
  const { id, advance, note } = input;
  const today = dayOf(now, timeZone);
  if (await isRetry(context, input)) return readRequest(tx, context, id);

  const employee = await lockEmployee(tx, actor.id);
  if (hasLeftBy(employee, today)) throw refusal('has_left');
  const base = await baseSalaryOf(tx, actor.id, monthOf(today));
  requireSalaryCurrency(advance, base);

  return submitRequest(
    context,
    { id, note, ...advance, kind: 'advance', firstDay: today, lastDay: today },
    async () => reviewAdvance(advance, base, await hasOpenAdvance(tx, actor.id)),
  );
}
