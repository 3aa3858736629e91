import { z } from 'zod';
import { endpoint } from '../api/endpoint.ts';
import { created, day, id, instant, named, noOutput, searchText } from '../api/fields.ts';
import { pageOf, pageRequest } from '../api/paging.ts';
import { parties } from '../contracts/contract.ts';
import { MONEY_READERS } from '../contracts/endpoints.ts';
import { purpose } from '../contracts/pricing.ts';
import { clientSignature, signature } from '../contracts/signature.ts';
import type { Bilingual } from '../language/language.ts';
import { dollarRate } from '../money/arithmetic.ts';
import { money, positiveMoney } from '../money/money.ts';
import { deletion } from '../trash/endpoints.ts';

const ISSUERS = ['sales', 'management'] as const;

export const METHODS = ['cash', 'card'] as const;

export const METHOD_NAMES: Record<(typeof METHODS)[number], Bilingual> = {
  cash: { en: 'Cash', ar: 'نقداً' },
  card: { en: 'Card', ar: 'بطاقة' },
};

/** Money that came in: a receipt, or a card payment that was paid. It shares that record's id. */
const credit = z.object({
  id,
  source: z.enum(['receipt', 'payment']),
  number: z.string().nullable(),
  clientName: z.string(),
  purpose,
  paid: money,
  paidOn: day,
});
export type Credit = z.infer<typeof credit>;

const receipt = credit.omit({ source: true }).extend({
  ...parties,
  number: z.string(),
  contractNumber: z.string(),
  method: z.enum(METHODS),
  rate: dollarRate,
  credited: money,
  issuerName: z.string(),
  issuerSignature: z.string(),
  issuedAt: instant,
});
export type Receipt = z.infer<typeof receipt>;

export const listCredits = endpoint({
  method: 'GET',
  path: '/receipts',
  summary: 'List receipts together with paid card payments, latest first',
  roles: MONEY_READERS,
  topics: ['clientMoney'],
  input: pageRequest.extend({ clientId: id.optional(), search: searchText }),
  output: pageOf(credit),
});

export const listReplaceableReceipts = endpoint({
  method: 'GET',
  path: '/receipts/replaceable',
  summary: 'List the trashed receipts that have no replacement, latest first',
  roles: ISSUERS,
  topics: ['clientMoney'],
  input: pageRequest.extend({ search: searchText }),
  output: pageOf(named),
});

export const getReceipt = endpoint({
  method: 'GET',
  path: '/receipts/:receiptId',
  summary: 'Read a signed receipt',
  roles: MONEY_READERS,
  topics: ['clientMoney'],
  input: z.object({ receiptId: id }),
  output: receipt,
});

export const issueReceipt = endpoint({
  method: 'POST',
  path: '/receipts',
  summary: 'Issue a receipt that the client and the caller have both signed',
  roles: ISSUERS,
  topics: ['clientMoney'],
  input: z.object({
    id,
    clientId: id,
    contractId: id.optional(),
    purpose,
    paid: positiveMoney,
    method: z.enum(METHODS),
    /** A trashed receipt, whose day of payment this one keeps. */
    replacesId: id.nullish(),
    clientSignature,
    issuerSignature: signature({
      en: 'The salesperson must sign too.',
      ar: 'يجب أن يوقّع مسؤول المبيعات أيضاً.',
    }),
  }),
  output: created,
});

export const trashReceipt = endpoint({
  method: 'POST',
  path: '/receipts/:id/trash',
  summary: 'Move a wrong receipt to the trash, which undoes what it bought',
  roles: ['accounts', 'management'],
  topics: ['clientMoney', 'trash'],
  input: deletion,
  output: noOutput,
});
