import type { OutputOf } from '@studio/domain/api/endpoint';
import type { Contract, StatementLine } from '@studio/domain/contracts/contract';
import type * as endpoints from '@studio/domain/contracts/endpoints';
import { dayOf } from '@studio/domain/time/calendar';
import type { RequestContext } from '../../context.ts';
import { notFound } from '../../http/refusals.ts';
import { linkToMedia } from '../../media/links.ts';
import { visibleContracts, visibleCredits } from './access.ts';
import { holdsMoney } from './holdsMoney.ts';

export async function getContract(
  context: RequestContext,
  { contractId }: { contractId: string },
): Promise<Contract> {
  const contract = await visibleContracts(context.db, context.actor)
    .select(['posts', 'paidBefore', 'postsBefore', 'terms', 'voidReason', 'replacementId'])
    .select(['companyName', 'stampId', 'clientName', 'clientSignature'])
    .where('id', '=', contractId)
    .executeTakeFirstOrThrow(notFound);

  return {
    ...contract,
    stamp: linkToMedia(context, contract.stampId),
    holdsMoney: await holdsMoney(context.db, contractId),
  };
}

async function readStatement(
  { db, actor, timeZone }: RequestContext,
  contractId: string,
): Promise<OutputOf<typeof endpoints.getStatement>> {
  const contract = await visibleContracts(db, actor)
    .select('paidBefore')
    .where('id', '=', contractId)
    .executeTakeFirstOrThrow(notFound);
  const credits = await visibleCredits(db, actor)
    .leftJoin('receipts', 'receipts.id', 'credits.id')
    .selectAll('credits')
    .select('receipts.number')
    .where('credits.contractId', '=', contractId)
    .where('purpose', '<>', 'promotion')
    .orderBy('paidOn')
    .orderBy('position')
    .execute();

  const opening = {
    refId: contractId,
    number: contract.number,
    day: dayOf(contract.signedAt, timeZone),
    exchange: null,
  };
  const lines: StatementLine[] = [{ ...opening, kind: 'contract', amount: contract.amount }];
  if (contract.paidBefore > 0) lines.push({ ...opening, kind: 'paid_before', amount: -contract.paidBefore });

  for (const { id, number, source, purpose, paidOn, amount, currency, rate, credited } of credits) {
    const origin = { refId: id, number, day: paidOn };
    const exchange = currency === contract.currency ? null : { paid: { amount, currency }, rate };

    if (purpose === 'renewal')
      lines.push({ ...opening, kind: 'renewal', day: paidOn, amount: contract.amount });
    lines.push({ ...origin, kind: source, amount: -credited, exchange });
  }
  return { contract, lines };
}

/** Reads from one snapshot, so that a receipt issued meanwhile cannot set the lines and the balance apart. */
export function getStatement(
  context: RequestContext,
  { contractId }: { contractId: string },
): Promise<OutputOf<typeof endpoints.getStatement>> {
  return context.db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute((snapshot) => readStatement({ ...context, db: snapshot }, contractId));
}
