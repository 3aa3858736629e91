import type { InputOf } from '@studio/domain/api/endpoint';
import type { Named } from '@studio/domain/api/fields';
import type { Page } from '@studio/domain/api/paging';
import type { PersonMonth } from '@studio/domain/employment/endpoints';
import type * as endpoints from '@studio/domain/payroll/endpoints';
import type { Dispute } from '@studio/domain/payroll/payslip';
import type { SelectQueryBuilder } from 'kysely';
import type { RequestContext } from '../../context.ts';
import type { Database } from '../../database/connect.ts';
import { namedBy } from '../../database/expressions.ts';
import { fetchPage } from '../../database/paging.ts';
import type { DB } from '../../database/tables.ts';

function allDisputes(db: Database): SelectQueryBuilder<DB, 'disputes', Dispute> {
  return db
    .selectFrom('disputes')
    .select(['id', 'month', 'day', 'text', 'createdAt', 'outcome', 'answer'])
    .select(namedBy('users', 'disputes.userId').$castTo<Named>().as('person'))
    .select(namedBy('users', 'disputes.answeredById').as('answeredBy'));
}

export function disputesOf(db: Database, { userId, month }: PersonMonth): Promise<Dispute[]> {
  return allDisputes(db)
    .where('userId', '=', userId)
    .where('month', '=', month)
    .orderBy('position', 'desc')
    .execute();
}

export function listDisputes(
  { db }: RequestContext,
  input: InputOf<typeof endpoints.listDisputes>,
): Promise<Page<Dispute>> {
  const disputes = input.open ? allDisputes(db).where('outcome', 'is', null) : allDisputes(db);
  return fetchPage(disputes, input, ['position'], 'desc');
}
