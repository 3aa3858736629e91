import type { Named } from '@studio/domain/api/fields';
import { PAY_ROLES } from '@studio/domain/employment/employment';
import type * as endpoints from '@studio/domain/expenses/endpoints';
import type { Money } from '@studio/domain/money/money';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database, Tx } from '../../database/connect.ts';
import { namedBy } from '../../database/expressions.ts';
import type { DB } from '../../database/tables.ts';
import { notFound } from '../../http/refusals.ts';
import { announce } from '../../live/announce.ts';

export function liveExpenses(db: Database): SelectQueryBuilder<DB, 'expenses', object> {
  return db.selectFrom('expenses').where('expenses.deletedAt', 'is', null);
}

export function expensesInFull(db: Database): SelectQueryBuilder<DB, 'expenses', endpoints.Expense> {
  return liveExpenses(db)
    .select(['id', 'note', 'spentOn', 'rate', 'dinars'])
    .select(sql<Money>`json_build_object('amount', amount, 'currency', currency)`.as('spent'))
    .select(namedBy('departments', 'expenses.departmentId').$castTo<Named>().as('department'));
}

export function lockExpense(tx: Tx, id: string): Promise<endpoints.Expense> {
  return expensesInFull(tx).where('id', '=', id).forNoKeyUpdate().executeTakeFirstOrThrow(notFound);
}

export function announceExpenses(tx: Tx): Promise<void> {
  return announce(tx, { topic: 'expenses' }, { roles: PAY_ROLES });
}
