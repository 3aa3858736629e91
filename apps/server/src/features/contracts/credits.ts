import type { ContractSummary } from '@studio/domain/contracts/contract';
import { contractsOpenTo, type Purpose } from '@studio/domain/contracts/pricing';
import { endAfterRenewals } from '@studio/domain/contracts/term';
import { convert } from '@studio/domain/money/arithmetic';
import type { Insertable } from 'kysely';
import type { Database, Tx } from '../../database/connect.ts';
import type { DB } from '../../database/tables.ts';
import { notFound } from '../../http/refusals.ts';
import type { CreditRow } from './access.ts';
import { contractsOf } from './figures.ts';
import { refusal } from './refusals.ts';

type Placement = Pick<CreditRow, 'contractId' | 'credited'>;
type Ledger = Pick<ContractSummary, 'id' | 'currency'>;

/** The contract that such money goes to: the one that was chosen, or else the default. */
export async function contractToPay(
  db: Database,
  { clientId, purpose, contractId }: { clientId: string; purpose: Purpose; contractId?: string },
): Promise<ContractSummary> {
  const contracts = await contractsOf(db, clientId);
  const open = contractsOpenTo(purpose, contracts).find(({ id }) => !contractId || id === contractId);
  if (open) return open;

  const chosen = contracts.find(({ id }) => id === contractId);
  if (contractId && !chosen) throw notFound();
  if (chosen?.voidedAt) throw refusal('contract_void');
  if (contracts.every(({ voidedAt }) => voidedAt)) throw refusal('no_contract');
  throw refusal(purpose === 'remaining' ? 'nothing_owed' : 'not_latest_contract');
}

async function recountEnd(tx: Tx, contractId: string): Promise<void> {
  const term = await tx
    .selectFrom('contracts')
    .select(['startDay', 'months'])
    .where('id', '=', contractId)
    .executeTakeFirstOrThrow();
  const renewals = await tx
    .selectFrom('credits')
    .select('paidOn')
    .where('contractId', '=', contractId)
    .where('purpose', '=', 'renewal')
    .where('deletedAt', 'is', null)
    .execute();

  const endsOn = endAfterRenewals(
    term,
    renewals.map((renewal) => renewal.paidOn),
  );
  await tx.updateTable('contracts').set({ endsOn }).where('id', '=', contractId).execute();
}

/** A credit keeps its worth, unless the new contract is in the other currency. Then its own rate converts it. */
function placementOn(to: Ledger, from: Ledger, credit: Insertable<DB['credits']>): Placement {
  const credited =
    to.currency === from.currency ? credit.credited : convert(credit, to.currency, credit.rate).amount;
  return { contractId: to.id, credited };
}

export async function addCredit(tx: Tx, credit: Insertable<DB['credits']>): Promise<void> {
  const replacement = await tx
    .selectFrom('contracts as voided')
    .innerJoin('contracts as next', 'next.id', 'voided.replacementId')
    .select(['next.id', 'next.currency', 'voided.currency as voidedCurrency'])
    .where('voided.id', '=', credit.contractId)
    .executeTakeFirst();

  // A card payment may be confirmed after the contract that it was quoted on has been replaced.
  if (replacement) {
    const voided = { id: credit.contractId, currency: replacement.voidedCurrency };
    return addCredit(tx, { ...credit, ...placementOn(replacement, voided, credit) });
  }

  await tx.insertInto('credits').values(credit).execute();
  await recountEnd(tx, credit.contractId);
}

/** Trashed credits move too, so that they can still be restored. */
export async function moveCredits(tx: Tx, from: Ledger, to: Ledger): Promise<void> {
  const credits = await tx.selectFrom('credits').selectAll().where('contractId', '=', from.id).execute();

  for (const credit of credits)
    await tx
      .updateTable('credits')
      .set(placementOn(to, from, credit))
      .where('id', '=', credit.id)
      .execute();
  await recountEnd(tx, from.id);
  await recountEnd(tx, to.id);
}

export async function changeCredit(
  tx: Tx,
  credit: CreditRow,
  changes: Partial<Pick<CreditRow, 'deletedAt' | 'credited'>>,
): Promise<void> {
  await tx.updateTable('credits').set(changes).where('id', '=', credit.id).execute();
  await recountEnd(tx, credit.contractId);
}
