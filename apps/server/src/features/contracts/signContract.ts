import type { InputOf } from '@studio/domain/api/endpoint';
import type * as endpoints from '@studio/domain/contracts/endpoints';
import { lastDayOf } from '@studio/domain/contracts/term';
import { recordAudit } from '../../audit/recordAudit.ts';
import type { WriteContext } from '../../context.ts';
import { isRetry } from '../../database/isRetry.ts';
import { lineOf, moneyText } from '../../language/phrases.ts';
import { lockVisibleClient } from '../clients/access.ts';
import { announceMoney } from './access.ts';
import { nextDocumentNumber, requireLetterhead } from './documents.ts';
import { salespersonOrOperations, tellClient, tellStaff } from './notices.ts';
import { refusal } from './refusals.ts';
import { voidContract } from './voidContract.ts';

export async function signContract(
  context: WriteContext,
  input: InputOf<typeof endpoints.signContract>,
): Promise<{ id: string }> {
  const { tx, now } = context;
  const { id, price, replaces, ...fields } = input;
  if (await isRetry(context, input)) return { id };

  const client = await lockVisibleClient(context, input.clientId);

  const soFar = { paidBefore: input.paidBefore ?? 0, postsBefore: input.postsBefore ?? 0 };
  if (soFar.paidBefore > price.amount) throw refusal('paid_before_too_large');
  if (soFar.postsBefore > input.posts) throw refusal('posts_before_too_many');
  const letterhead = await requireLetterhead(context);

  const number = await nextDocumentNumber(context, 'C');
  await tx
    .insertInto('contracts')
    .values({
      id,
      number,
      ...fields,
      ...price,
      ...soFar,
      ...letterhead,
      clientName: client.name,
      endsOn: lastDayOf(input),
      signedAt: now,
    })
    .execute();
  if (replaces) await voidContract(context, { ...replaces, replacementId: id });

  const notice = {
    kind: 'contract_signed',
    refId: id,
    body: lineOf(client.name, number, moneyText(price)),
  } as const;
  await recordAudit(context, 'contract_signed', id, { number, ...price, ...soFar });
  await tellClient(context, client.id, notice);
  await tellStaff(context, await salespersonOrOperations(tx, client), notice);
  await announceMoney(tx, client.id);
  return { id };
}
