import { OVERSEER_ROLES } from '@studio/domain/employment/employment';
import type { PersonMonth } from '@studio/domain/employment/endpoints';
import { sql } from 'kysely';
import type { RequestContext } from '../../context.ts';
import { notFound } from '../../http/refusals.ts';
import { requireOwnOrRole } from './access.ts';

const records = sql<PersonMonth & { id: string }>`(
  select id, user_id, to_char(day, 'YYYY-MM') as month from attendance
  union all select id, user_id, month from payslips
  union all select id, user_id, month from pay_adjustments
  union all select id, user_id, month from heavy_deduction_alerts
  union all select id, user_id, month from disputes
)`.as('records');

export async function findPersonMonth(
  { db, actor }: RequestContext,
  { refId }: { refId: string },
): Promise<PersonMonth> {
  const record = await db
    .selectFrom(records)
    .selectAll()
    .where('id', '=', refId)
    .executeTakeFirstOrThrow(notFound);

  requireOwnOrRole(actor, record.userId, OVERSEER_ROLES);
  return record;
}
