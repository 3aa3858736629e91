import { sql } from 'kysely';
import { recordAudit } from '../../audit/recordAudit.ts';
import type { WriteContext } from '../../context.ts';
import type { Database } from '../../database/connect.ts';
import { notFound, type Refusal } from '../../http/refusals.ts';
import { announceCompany } from './access.ts';
import { refusal } from './refusals.ts';

export async function obstacleToRemovingDepartment(
  db: Database,
  departmentId: string,
): Promise<Refusal | undefined> {
  const its = sql`where department_id = ${departmentId}`;
  const { hasStaff, isSales, hasRecords } = await db
    .selectNoFrom([
      sql<boolean>`exists (select from users ${its})`.as('hasStaff'),
      sql<boolean>`exists (select from dollar_rate_settings where sales_department_id = ${departmentId})`.as(
        'isSales',
      ),
      sql<boolean>`exists (select from dollar_rates ${its}) or exists (select from expenses ${its})`.as(
        'hasRecords',
      ),
    ])
    .executeTakeFirstOrThrow();

  if (hasStaff) return refusal('department_has_staff');
  if (isSales) return refusal('department_is_sales');
  return hasRecords ? refusal('department_has_records') : undefined;
}

export async function removeDepartment(
  context: WriteContext,
  { departmentId }: { departmentId: string },
): Promise<void> {
  const { name } = await context.tx
    .selectFrom('departments')
    .select('name')
    .where('id', '=', departmentId)
    // The stronger lock, which also keeps any new record from pointing to it.
    .forUpdate()
    .executeTakeFirstOrThrow(notFound);

  const obstacle = await obstacleToRemovingDepartment(context.tx, departmentId);
  if (obstacle) throw obstacle;

  await context.tx.deleteFrom('departments').where('id', '=', departmentId).execute();

  await recordAudit(context, 'department_removed', departmentId, { name });
  await announceCompany(context.tx);
}
