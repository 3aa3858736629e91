import type { InputOf } from '@studio/domain/api/endpoint';
import { PAY_ROLES } from '@studio/domain/employment/employment';
import type * as endpoints from '@studio/domain/expenses/endpoints';
import { convert } from '@studio/domain/money/arithmetic';
import { dayOf } from '@studio/domain/time/calendar';
import type { Deletion } from '@studio/domain/trash/endpoints';
import type { Insertable } from 'kysely';
import { recordAudit } from '../../audit/recordAudit.ts';
import type { WriteContext } from '../../context.ts';
import type { Tx } from '../../database/connect.ts';
import { isRetry } from '../../database/isRetry.ts';
import type { DB } from '../../database/tables.ts';
import { defineRefusals } from '../../http/refusals.ts';
import { lineOf, moneyText } from '../../language/phrases.ts';
import { announce } from '../../live/announce.ts';
import { requireRateOn } from '../dollarRates/rateOn.ts';
import { moveToTrash, type TrashKind } from '../trash/moveToTrash.ts';
import { lockExpense } from './readExpenses.ts';

type ExpenseInput = InputOf<typeof endpoints.addExpense>;

const refusal = defineRefusals({
  spent_in_future: { field: 'spentOn', en: 'This day has not come yet.', ar: 'لم يأتِ هذا اليوم بعد.' },
});

function announceExpenses(tx: Tx): Promise<void> {
  return announce(tx, { topic: 'expenses' }, { roles: PAY_ROLES });
}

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

export const trashedExpense: TrashKind = {
  name: 'expense',
  label: { en: 'Expense', ar: 'مصروف' },
  bin: 'accounts',

  async restore({ tx }, id) {
    await tx.updateTable('expenses').set({ deletedAt: null }).where('id', '=', id).execute();
    await announceExpenses(tx);
  },
};

export async function trashExpense(context: WriteContext, deletion: Deletion): Promise<void> {
  const { tx, now } = context;
  const { note, spent, department } = await lockExpense(tx, deletion.id);

  await tx.updateTable('expenses').set({ deletedAt: now }).where('id', '=', deletion.id).execute();

  await moveToTrash(context, trashedExpense, deletion, lineOf(note, department.name, moneyText(spent)));
  await announceExpenses(tx);
}
