import { creditFor, priceOf, type Purpose } from '@studio/domain/contracts/pricing';
import { leftToRight } from '@studio/domain/language/language';
import { convert, type DollarRate } from '@studio/domain/money/arithmetic';
import type { Money } from '@studio/domain/money/money';
import type { Tx } from '../../database/connect.ts';
import { moneyText } from '../../language/phrases.ts';
import { contractToPay } from '../contracts/credits.ts';
import { refusal } from './refusals.ts';

interface Takings {
  clientId: string;
  contractId?: string;
  purpose: Purpose;
  paid: Money;
  rate: DollarRate;
}

/** The checks that both issuing and restoring pass. Gives the contract, and what the money is worth on it. */
export async function placeTakings(
  tx: Tx,
  takings: Takings,
): Promise<{ contractId: string; credited: number; paysInFull: boolean }> {
  const { purpose, paid, rate } = takings;
  const contract = await contractToPay(tx, takings);

  const price = priceOf(purpose, contract);
  if (price) {
    const quote = convert(price, paid.currency, rate);
    if (purpose === 'renewal' && paid.amount !== quote.amount)
      throw refusal('not_the_renewal_price', { price: moneyText(quote) });
    if (paid.amount > quote.amount) throw refusal('more_than_owed', { price: moneyText(quote) });
  }

  const credited = creditFor(paid, purpose, contract, rate);
  return { contractId: contract.id, credited, paysInFull: credited === price?.amount };
}

/** Of a receipt and its replacements, only one may be out of the trash, or the money would count twice. */
export async function requireNoneStanding(tx: Tx, originalId: string): Promise<void> {
  // A replacement may be for another client, so the client's lock does not cover this.
  await tx.selectFrom('receipts').select('id').where('id', '=', originalId).forNoKeyUpdate().execute();

  const standing = await tx
    .selectFrom('receipts')
    .innerJoin('credits', 'credits.id', 'receipts.id')
    .select('number')
    .where('originalId', '=', originalId)
    .where('deletedAt', 'is', null)
    .executeTakeFirst();
  if (standing) throw refusal('already_receipted', { number: leftToRight(standing.number) });
}
