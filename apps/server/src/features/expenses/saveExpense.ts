import type { InputOf } from '@studio/domain/api/endpoint';
import type * as endpoints from '@studio/domain/expenses/endpoints';
import { convert } from '@studio/domain/money/arithmetic';
import { dayOf } from '@studio/domain/time/calendar';
import type { Insertable } from 'kysely';
import { recordAudit } from '../../audit/recordAudit.ts';
import type { WriteContext } from '../../context.ts';
import { isRetry } from '../../database/isRetry.ts';
import type { DB } from '../../database/tables.ts';
import { requireRateOn } from '../dollarRates/rateOn.ts';
import { announceExpenses, lockExpense } from './access.ts';
import { refusal } from './refusals.ts';

type ExpenseInput = InputOf<typeof endpoints.addExpense>;

async function rowFor(
  { tx, now, timeZone }: WriteContext,
  { spent, ...expense }: ExpenseInput,
): Promise<Insertable<DB['expenses']>> {
  if (expense.spentOn > dayOf(now, timeZone)) throw refusal('spent_in_future');
  if (spent.currency === 'IQD') return { ...expense, ...spent, rate: null, dinars: spent.amount };

  const rate = await requireRateOn(tx, expense.departmentId, expense.spentOn);
  return { ...expense, ...spent, rate, dinars: convert(spent, 'IQD', rate).amount };
}

export async function addExpense(context: WriteContext, input: ExpenseInput): Promise<{ id: string }> {
  const { tx } = context;
  const { id } = input;
  if (await isRetry(context, input)) return { id };

  await tx
    .insertInto('expenses')
    .values(await rowFor(context, input))
    .execute();

  await recordAudit(context, 'expense_added', id, input);
  await announceExpenses(tx);
  return { id };
}

export async function editExpense(context: WriteContext, input: ExpenseInput): Promise<{ id: string }> {
  const { tx } = context;
  const { id } = input;
  const before = await lockExpense(tx, id);

  await tx
    .updateTable('expenses')
    .set(await rowFor(context, input))
    .where('id', '=', id)
    .execute();

  await recordAudit(context, 'expense_changed', id, { from: before, to: input });
  await announceExpenses(tx);
  return { id };
}
