import type { Deletion } from '@studio/domain/trash/endpoints';
import type { WriteContext } from '../../context.ts';
import { notFound } from '../../http/refusals.ts';
import { lineOf, moneyText } from '../../language/phrases.ts';
import { announceMoney, lockCredit } from '../contracts/access.ts';
import { changeCredit } from '../contracts/credits.ts';
import { refusal } from '../contracts/refusals.ts';
import { moveToTrash, type TrashKind } from '../trash/moveToTrash.ts';

export const trashedPayment: TrashKind = {
  name: 'payment',
  label: { en: 'Card payment', ar: 'دفعة بالبطاقة' },
  bin: 'accounts',

  // The gateway confirmed this money, so it comes back even where it leaves the client in credit.
  async restore({ tx }, id) {
    const credit = await lockCredit(tx, 'payment', id);

    const contract = await tx
      .selectFrom('contracts')
      .select('voidedAt')
      .where('id', '=', credit.contractId)
      .executeTakeFirstOrThrow();
    if (contract.voidedAt) throw refusal('contract_void');

    await changeCredit(tx, credit, { deletedAt: null });
    await announceMoney(tx, credit.clientId);
  },
};

export async function trashPayment(context: WriteContext, deletion: Deletion): Promise<void> {
  const { tx, now } = context;
  const credit = await lockCredit(tx, 'payment', deletion.id);
  if (credit.deletedAt) throw notFound();

  await changeCredit(tx, credit, { deletedAt: now });

  await moveToTrash(context, trashedPayment, deletion, lineOf(credit.clientName, moneyText(credit)));
  await announceMoney(tx, credit.clientId);
}
