import { z } from 'zod';
import type { Bilingual } from '../language/language.ts';
import { convert, type DollarRate } from '../money/arithmetic.ts';
import type { Money } from '../money/money.ts';
import type { ContractSummary } from './contract.ts';

export const PURPOSES = ['remaining', 'renewal', 'promotion'] as const;
export type Purpose = (typeof PURPOSES)[number];

export const purpose = z.enum(PURPOSES);

export const PURPOSE_NAMES: Record<Purpose, Bilingual> = {
  remaining: { en: 'Remaining balance', ar: 'المبلغ المتبقي' },
  renewal: { en: 'Renewal', ar: 'تجديد الاشتراك' },
  promotion: { en: 'Promotion', ar: 'الترويج' },
};

/** Of a client's contracts, oldest first, those that such money can go to. The first is the default. */
export function contractsOpenTo(paidFor: Purpose, contracts: ContractSummary[]): ContractSummary[] {
  const standing = contracts.filter((contract) => !contract.voidedAt);

  if (paidFor === 'remaining') return standing.filter((contract) => contract.remaining > 0);
  return paidFor === 'renewal' ? standing.slice(-1) : standing.reverse();
}

type Figures = Pick<ContractSummary, 'amount' | 'remaining' | 'currency'>;

/** In the contract's currency. Promotion has no price: the payer chooses the amount. */
export function priceOf(paidFor: Purpose, { amount, remaining, currency }: Figures): Money | null {
  if (paidFor === 'promotion') return null;
  return { amount: paidFor === 'renewal' ? amount : remaining, currency };
}

/** What money is worth in the contract's currency. Paying a quote in full leaves no rounding behind. */
export function creditFor(paid: Money, paidFor: Purpose, contract: Figures, rate: DollarRate): number {
  const price = priceOf(paidFor, contract);
  const paysInFull = price && convert(price, paid.currency, rate).amount === paid.amount;

  return paysInFull ? price.amount : convert(paid, contract.currency, rate).amount;
}
