import type { Instant } from '@studio/domain/time/calendar';
import type { Deletion } from '@studio/domain/trash/endpoints';
import type { Selectable } from 'kysely';
import type { WriteContext } from '../../context.ts';
import type { DB } from '../../database/tables.ts';
import { notFound } from '../../http/refusals.ts';
import { lineOf, moneyText, monthText } from '../../language/phrases.ts';
import { requireSomeoneElse } from '../employment/access.ts';
import { readEmployee } from '../employment/employees.ts';
import { moveToTrash, type TrashKind } from '../trash/moveToTrash.ts';
import { announcePay } from './access.ts';

const NAMES = { bonus: { en: 'Bonus', ar: 'مكافأة' }, deduction: { en: 'Deduction', ar: 'استقطاع' } };

/** A time trashes a live adjustment, and null restores a trashed one. */
async function setDeletedAt(
  context: WriteContext,
  id: string,
  deletedAt: Instant | null,
): Promise<Selectable<DB['payAdjustments']>> {
  const adjustment = await context.tx
    .updateTable('payAdjustments')
    .set({ deletedAt })
    .where('id', '=', id)
    .where('deletedAt', deletedAt ? 'is' : 'is not', null)
    .returningAll()
    .executeTakeFirstOrThrow(notFound);
  await requireSomeoneElse(context, adjustment.userId);

  await announcePay(context.tx, [adjustment.userId]);
  return adjustment;
}

export const trashedAdjustment: TrashKind = {
  name: 'pay_adjustment',
  label: { en: 'Bonus or deduction', ar: 'مكافأة أو استقطاع' },
  bin: 'accounts',

  async restore(context, id) {
    await setDeletedAt(context, id, null);
  },
};

export async function trashAdjustment(context: WriteContext, deletion: Deletion): Promise<void> {
  const adjustment = await setDeletedAt(context, deletion.id, context.now);
  const { name } = await readEmployee(context.tx, adjustment.userId);

  const title = lineOf(NAMES[adjustment.kind], name, monthText(adjustment.month), moneyText(adjustment));
  await moveToTrash(context, trashedAdjustment, deletion, title);
}
