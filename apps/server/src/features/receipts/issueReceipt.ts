import type { InputOf } from '@studio/domain/api/endpoint';
import type * as endpoints from '@studio/domain/receipts/endpoints';
import { dayOf, type Day } from '@studio/domain/time/calendar';
import { recordAudit } from '../../audit/recordAudit.ts';
import type { WriteContext } from '../../context.ts';
import type { Tx } from '../../database/connect.ts';
import { isRetry } from '../../database/isRetry.ts';
import { notFound } from '../../http/refusals.ts';
import { lineOf, moneyText } from '../../language/phrases.ts';
import { lockVisibleClient, type ClientRow } from '../clients/access.ts';
import { announceMoney } from '../contracts/access.ts';
import { addCredit } from '../contracts/credits.ts';
import { nextDocumentNumber, requireLetterhead } from '../contracts/documents.ts';
import { tellClient, tellStaff } from '../contracts/notices.ts';
import { requireSalesRateOn } from '../dollarRates/rateOn.ts';
import { staffOrOperations } from '../people/directory.ts';
import { placeTakings, requireNoneStanding } from './checks.ts';

interface Origin {
  originalId: string;
  paidOn: Day;
  salespersonId: string | null;
}

/** The money came in once, so a replacement changes neither its day nor who earns commission on it. */
async function originOfReplaced(tx: Tx, replacedId: string, client: ClientRow): Promise<Origin> {
  const { clientId, ...origin } = await tx
    .selectFrom('receipts')
    .innerJoin('credits', 'credits.id', 'receipts.id')
    .select(['clientId', 'originalId', 'paidOn', 'salespersonId'])
    .where('receipts.id', '=', replacedId)
    .executeTakeFirstOrThrow(notFound);

  await requireNoneStanding(tx, origin.originalId);
  return clientId === client.id ? origin : { ...origin, salespersonId: client.salespersonId };
}

export async function issueReceipt(
  context: WriteContext,
  input: InputOf<typeof endpoints.issueReceipt>,
): Promise<{ id: string }> {
  const { tx, actor, now, timeZone } = context;
  const { id, clientId, purpose, paid, method, replacesId, clientSignature, issuerSignature } = input;
  if (await isRetry(context, input)) return { id };

  const client = await lockVisibleClient(context, clientId);

  const { originalId, paidOn, salespersonId } = replacesId
    ? await originOfReplaced(tx, replacesId, client)
    : { originalId: id, paidOn: dayOf(now, timeZone), salespersonId: client.salespersonId };
  const rate = await requireSalesRateOn(tx, paidOn);
  const { contractId, credited } = await placeTakings(tx, { ...input, rate });
  const letterhead = await requireLetterhead(context);

  const number = await nextDocumentNumber(context, 'R');
  await addCredit(tx, {
    id,
    source: 'receipt',
    clientId,
    contractId,
    purpose,
    ...paid,
    rate,
    credited,
    salespersonId,
    paidOn,
  });
  await tx
    .insertInto('receipts')
    .values({
      id,
      number,
      method,
      originalId,
      signedContractId: contractId,
      signedCredited: credited,
      ...letterhead,
      clientName: client.name,
      clientSignature,
      issuerId: actor.id,
      issuerName: actor.name,
      issuerSignature,
      issuedAt: now,
    })
    .execute();

  const notice = {
    kind: 'receipt_issued',
    refId: id,
    body: lineOf(client.name, number, moneyText(paid)),
  } as const;
  await recordAudit(context, 'receipt_issued', id, { number, purpose, ...paid, rate, replacesId });
  await tellClient(context, clientId, notice);
  await tellStaff(context, await staffOrOperations(tx, 'accounts'), notice);
  await announceMoney(tx, clientId);
  return { id };
}
