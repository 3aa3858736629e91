import type { InputOf, OutputOf } from '@studio/domain/api/endpoint';
import type { Named } from '@studio/domain/api/fields';
import type * as endpoints from '@studio/domain/company/endpoints';
import { foldForSearch } from '@studio/domain/language/search';
import { STAFF_ROLES } from '@studio/domain/people/roles';
import { sql } from 'kysely';
import { recordAudit } from '../../audit/recordAudit.ts';
import type { RequestContext, WriteContext } from '../../context.ts';
import type { Database } from '../../database/connect.ts';
import { onViolation } from '../../database/constraints.ts';
import { matchesSearch } from '../../database/expressions.ts';
import { isRetry } from '../../database/isRetry.ts';
import { fetchPage } from '../../database/paging.ts';
import { defineRefusals, notFound, type Refusal } from '../../http/refusals.ts';
import { announce } from '../../live/announce.ts';

const refusal = defineRefusals({
  department_name_taken: {
    field: 'name',
    en: 'A department already has this name.',
    ar: 'يوجد قسم بهذا الاسم.',
  },
  department_has_staff: {
    en: 'Move its staff to another department first, including those who have left.',
    ar: 'انقل موظفيه إلى قسم آخر أولاً، بمن فيهم من ترك العمل.',
  },
  department_is_sales: {
    en: 'This is the sales department. Choose another under Dollar rates first.',
    ar: 'هذا قسم المبيعات. اختر قسماً آخر من أسعار الدولار أولاً.',
  },
  department_has_records: {
    en: 'This department has expenses or dollar rates, so it cannot be removed. You can rename it.',
    ar: 'لهذا القسم مصروفات أو أسعار دولار، فلا يمكن حذفه. يمكنك تغيير اسمه.',
  },
});

export function listDepartments(
  { db }: RequestContext,
  input: InputOf<typeof endpoints.listDepartments>,
): Promise<OutputOf<typeof endpoints.listDepartments>> {
  const staffCount = sql<number>`(select count(*) from users where department_id = departments.id and active)`;
  const query = db
    .selectFrom('departments')
    .select(['id', 'name', staffCount.as('staffCount')])
    .where(matchesSearch('searchText', input.search));

  return fetchPage(query, input, ['searchText']);
}

export async function createDepartment(context: WriteContext, input: Named): Promise<{ id: string }> {
  const { id, name } = input;
  if (await isRetry(context, input)) return { id };

  await context.tx
    .insertInto('departments')
    .values({ id, name, searchText: foldForSearch(name) })
    .execute()
    .catch(onViolation('department_name_taken', refusal('department_name_taken')));

  await recordAudit(context, 'department_created', id, { name });
  await announce(context.tx, { topic: 'company' }, { roles: STAFF_ROLES });
  return { id };
}

export async function renameDepartment(
  context: WriteContext,
  { departmentId, name }: InputOf<typeof endpoints.renameDepartment>,
): Promise<void> {
  await context.tx
    .updateTable('departments')
    .set({ name, searchText: foldForSearch(name) })
    .where('id', '=', departmentId)
    .returning('id')
    .executeTakeFirstOrThrow(notFound)
    .catch(onViolation('department_name_taken', refusal('department_name_taken')));

  await recordAudit(context, 'department_renamed', departmentId, { name });
  await announce(context.tx, { topic: 'company' }, { roles: STAFF_ROLES });
}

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
    .forUpdate()
    .executeTakeFirstOrThrow(notFound);

  const obstacle = await obstacleToRemovingDepartment(context.tx, departmentId);
  if (obstacle) throw obstacle;

  await context.tx.deleteFrom('departments').where('id', '=', departmentId).execute();

  await recordAudit(context, 'department_removed', departmentId, { name });
  await announce(context.tx, { topic: 'company' }, { roles: STAFF_ROLES });
}
