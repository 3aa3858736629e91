import { z } from 'zod';
import { day, derivedDay, id, instant } from '../api/fields.ts';
import { mediaLink } from '../media/endpoints.ts';
import { dollarRate } from '../money/arithmetic.ts';
import { currency, money } from '../money/money.ts';

/** The `refId` of each of these notifications is the contract, the receipt, the payment or the client. */
export type MoneyNoticeKind =
  | 'contract_signed'
  | 'contract_voided'
  | 'receipt_issued'
  | 'payment_paid'
  | 'payment_failed'
  | 'payment_needs_review'
  | 'subscription_ending';

/** Its figures are in the contract's own currency. */
export const contractSummary = z.object({
  id,
  clientId: id,
  number: z.string(),
  signedAt: instant,
  startDay: day,
  months: z.int(),
  /** With its renewals. */
  endsOn: derivedDay,
  currency,
  /** For one term. */
  amount: z.int(),
  /** Below zero when the client is in credit. */
  remaining: z.int(),
  postsDone: z.int(),
  postsRequired: z.int(),
  voidedAt: instant.nullable(),
});
export type ContractSummary = z.infer<typeof contractSummary>;

/** As they were at the signing, since a signed document never changes. */
export const parties = {
  companyName: z.string(),
  stamp: mediaLink,
  clientName: z.string(),
  clientSignature: z.string(),
};

export const contract = contractSummary.extend({
  ...parties,
  /** For one term. */
  posts: z.int(),
  paidBefore: z.int(),
  postsBefore: z.int(),
  terms: z.string(),
  voidReason: z.string().nullable(),
  replacementId: id.nullable(),
  /** Money was paid on it, or is being paid, so it can be voided only into a replacement. */
  holdsMoney: z.boolean(),
});
export type Contract = z.infer<typeof contract>;

export const statementLine = z.object({
  kind: z.enum(['contract', 'paid_before', 'renewal', 'receipt', 'payment']),
  /** The contract, receipt or payment that the line comes from. */
  refId: id,
  number: z.string().nullable(),
  day,
  /** A charge is above zero and a credit below, in the contract's currency. */
  amount: z.int(),
  /** What was handed over, when that was in the other currency. */
  exchange: z.object({ paid: money, rate: dollarRate }).nullable(),
});
export type StatementLine = z.infer<typeof statementLine>;
