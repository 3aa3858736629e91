import type { Deletion } from '@studio/domain/trash/endpoints';
import type { WriteContext } from '../../context.ts';
import type { Tx } from '../../database/connect.ts';
import { notFound } from '../../http/refusals.ts';
import { lineOf, moneyText } from '../../language/phrases.ts';
import { announceMoney, lockCredit } from '../contracts/access.ts';
import { changeCredit } from '../contracts/credits.ts';
import { moveToTrash, type TrashKind } from '../trash/moveToTrash.ts';
import { placeTakings, requireNoneStanding } from './checks.ts';

function paperOf(tx: Tx, id: string): Promise<{ number: string; originalId: string }> {
  return tx
    .selectFrom('receipts')
    .select(['number', 'originalId'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
}

export const trashedReceipt: TrashKind = {
  name: 'receipt',
  label: { en: 'Receipt', ar: 'وصل قبض' },
  bin: 'accounts',

  async restore({ tx }, id) {
    const credit = await lockCredit(tx, 'receipt', id);

    await requireNoneStanding(tx, (await paperOf(tx, id)).originalId);
    const placed = await placeTakings(tx, { ...credit, paid: credit });

    // Converting it afresh would change the worth of a receipt that had settled a balance exactly.
    const credited = placed.paysInFull ? placed.credited : credit.credited;
    await changeCredit(tx, credit, { deletedAt: null, credited });
    await announceMoney(tx, credit.clientId);
  },
};

export async function trashReceipt(context: WriteContext, deletion: Deletion): Promise<void> {
  const { tx, now } = context;
  const credit = await lockCredit(tx, 'receipt', deletion.id);
  if (credit.deletedAt) throw notFound();

  await changeCredit(tx, credit, { deletedAt: now });

  const { number } = await paperOf(tx, credit.id);
  await moveToTrash(context, trashedReceipt, deletion, lineOf(number, credit.clientName, moneyText(credit)));
  await announceMoney(tx, credit.clientId);
}
