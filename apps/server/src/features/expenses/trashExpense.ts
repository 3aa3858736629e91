import type { Deletion } from '@studio/domain/trash/endpoints';
import type { WriteContext } from '../../context.ts';
import { lineOf, moneyText } from '../../language/phrases.ts';
import { moveToTrash, type TrashKind } from '../trash/moveToTrash.ts';
import { announceExpenses, lockExpense } from './access.ts';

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
