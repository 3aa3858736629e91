import type { InputOf, OutputOf } from '@studio/domain/api/endpoint';
import type { Page } from '@studio/domain/api/paging';
import type * as endpoints from '@studio/domain/expenses/endpoints';
import { addMonths, type Month } from '@studio/domain/time/calendar';
import { monthsFrom, monthSpan } from '@studio/domain/time/spans';
import { sql, type RawBuilder } from 'kysely';
import type { RequestContext } from '../../context.ts';
import { fetchPage } from '../../database/paging.ts';
import { notFound } from '../../http/refusals.ts';
import { expensesInFull, liveExpenses } from './access.ts';

const EARLIER_MONTHS = 5;

type Totals = OutputOf<typeof endpoints.getExpenseTotals>;

function fallsIn(column: string, first: Month, last: Month = first): RawBuilder<boolean> {
  return sql`${sql.ref(column)} between ${monthSpan(first).firstDay} and ${monthSpan(last).lastDay}`;
}

export function listExpenses(
  { db }: RequestContext,
  input: InputOf<typeof endpoints.listExpenses>,
): Promise<Page<endpoints.Expense>> {
  return fetchPage(
    expensesInFull(db).where(fallsIn('spentOn', input.month)),
    input,
    ['spentOn', 'position'],
    'desc',
  );
}

export function getExpense({ db }: RequestContext, { id }: { id: string }): Promise<endpoints.Expense> {
  return expensesInFull(db).where('id', '=', id).executeTakeFirstOrThrow(notFound);
}

export async function getExpenseTotals({ db }: RequestContext, { month }: { month: Month }): Promise<Totals> {
  const firstMonth = addMonths(month, -EARLIER_MONTHS);
  const dinars = sql<number>`sum(dinars)`.as('dinars');

  const spent = await liveExpenses(db)
    .select([sql<Month>`to_char(spent_on, 'YYYY-MM')`.as('during'), dinars])
    .where(fallsIn('spentOn', firstMonth, month))
    .groupBy('during')
    .execute();
  const paid = await db
    .selectFrom('payslips')
    .select([
      sql<Month>`to_char(paid_on, 'YYYY-MM')`.as('during'),
      sql<number>`sum(cost_dinars)`.as('dinars'),
    ])
    .where(fallsIn('paidOn', firstMonth, month))
    .groupBy('during')
    .execute();
  const departments = await liveExpenses(db)
    .innerJoin('departments', 'departments.id', 'departmentId')
    .select(['departments.id', 'departments.name', dinars])
    .where(fallsIn('spentOn', month))
    .groupBy('departments.id')
    .orderBy('dinars', 'desc')
    .execute();

  function totalOf(shown: Month): Totals['trend'][number] {
    return {
      month: shown,
      expenses: spent.find(({ during }) => during === shown)?.dinars ?? 0,
      payroll: paid.find(({ during }) => during === shown)?.dinars ?? 0,
    };
  }
  return { ...totalOf(month), departments, trend: monthsFrom(firstMonth, month).map(totalOf) };
}
