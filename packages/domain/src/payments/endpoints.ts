import { z } from 'zod';
import { endpoint } from '../api/endpoint.ts';
import { id, instant, noOutput, searchText } from '../api/fields.ts';
import { pageOf, pageRequest } from '../api/paging.ts';
import { MONEY_READERS } from '../contracts/endpoints.ts';
import { purpose } from '../contracts/pricing.ts';
import { money, positiveMoney } from '../money/money.ts';
import { deletion } from '../trash/endpoints.ts';

/** Where the browser is sent after the card page, which closes it and shows the app again. */
export const BACK_TO_APP_URL = 'studio://payment';

export const PAYMENT_STATUSES = ['pending', 'paid', 'failed'] as const;
export type PaymentStatus = (typeof PAYMENT_STATUSES)[number];

const status = z.enum(PAYMENT_STATUSES);
const onePayment = z.object({ paymentId: id });

const payment = money.extend({
  id,
  clientName: z.string(),
  purpose,
  status,
  /** The gateway is holding it, or took another sum, so a person must look at it there. */
  needsReview: z.boolean(),
  ref: z.string(),
  createdAt: instant,
});
export type Payment = z.infer<typeof payment>;

export const startPayment = endpoint({
  method: 'POST',
  path: '/payments',
  summary: "Open the gateway's card page. The server prices the remaining balance and the renewal",
  roles: ['client'],
  topics: ['clientMoney'],
  input: positiveMoney.partial().extend({ id: id.optional(), purpose, contractId: id.optional() }),
  output: z.object({ id, redirectUrl: z.string(), ref: z.string() }),
});

export const listPayments = endpoint({
  method: 'GET',
  path: '/payments',
  summary: 'List card payments, latest first',
  roles: MONEY_READERS,
  topics: ['clientMoney'],
  input: pageRequest.extend({ status: status.optional(), search: searchText }),
  output: pageOf(payment),
});

export const getPayment = endpoint({
  method: 'GET',
  path: '/payments/:paymentId',
  summary: 'Read a card payment. The payer also gets its card page, while that is open',
  roles: MONEY_READERS,
  topics: ['clientMoney'],
  input: onePayment,
  output: payment.extend({ redirectUrl: z.string().nullable() }),
});

export const recheckPayment = endpoint({
  method: 'POST',
  path: '/payments/:paymentId/recheck',
  summary: 'Ask the gateway what became of a payment',
  roles: MONEY_READERS,
  topics: ['clientMoney'],
  input: onePayment,
  output: noOutput,
});

export const trashPayment = endpoint({
  method: 'POST',
  path: '/payments/:id/trash',
  summary: 'Move a payment that was refunded at the gateway to the trash',
  roles: ['accounts', 'management'],
  topics: ['clientMoney', 'trash'],
  input: deletion,
  output: noOutput,
});
