import type { InputOf, OutputOf } from '@studio/domain/api/endpoint';
import type { Named } from '@studio/domain/api/fields';
import type * as endpoints from '@studio/domain/company/endpoints';
import { foldForSearch } from '@studio/domain/language/search';
import { sql } from 'kysely';
import { recordAudit } from '../../audit/recordAudit.ts';
import type { RequestContext, WriteContext } from '../../context.ts';
import { onViolation } from '../../database/constraints.ts';
import { matchesSearch } from '../../database/expressions.ts';
import { isRetry } from '../../database/isRetry.ts';
import { fetchPage } from '../../database/paging.ts';
import { notFound } from '../../http/refusals.ts';
import { announceCompany } from './access.ts';
import { refusal } from './refusals.ts';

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
  await announceCompany(context.tx);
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
  await announceCompany(context.tx);
}
