import { z } from 'zod';
import { endpoint } from '../api/endpoint.ts';
import { derivedDay, id, named, noInput, searchText } from '../api/fields.ts';
import { pageOf, pageRequest } from '../api/paging.ts';
import { contractSummary } from '../contracts/contract.ts';
import { MONEY_READERS } from '../contracts/endpoints.ts';
import { dollarRate } from '../money/arithmetic.ts';
import { money } from '../money/money.ts';
import { SUBSCRIBER_STATUSES } from './status.ts';

const OFFICE = ['operations', 'sales', 'accounts', 'management'] as const;

export const SUBSCRIBER_FILTERS = ['expiring', 'in_debt', 'behind', 'expired', 'no_contract'] as const;
export type SubscriberFilter = (typeof SUBSCRIBER_FILTERS)[number];

/** One total for each currency that has any. */
const totals = z.array(money);

const subscriber = named.extend({
  status: z.enum(SUBSCRIBER_STATUSES),
  endsOn: derivedDay.nullable(),
  debts: totals,
  postsBehind: z.int(),
});
export type Subscriber = z.infer<typeof subscriber>;

const subscription = subscriber.extend({
  /** Oldest first, voided ones included. */
  contracts: z.array(contractSummary),
  /** What money paid today would be converted at. */
  rate: dollarRate.nullable(),
  /** False on a server without a card gateway. */
  takesCards: z.boolean(),
});
export type Subscription = z.infer<typeof subscription>;

export const listSubscribers = endpoint({
  method: 'GET',
  path: '/subscribers',
  summary: 'List clients with their subscription: by name, or by its end when expiring or expired',
  roles: OFFICE,
  topics: ['clientMoney', 'clients'],
  input: pageRequest.extend({ search: searchText, filter: z.enum(SUBSCRIBER_FILTERS).optional() }),
  output: pageOf(subscriber),
});

export const getSubscription = endpoint({
  method: 'GET',
  path: '/clients/:clientId/subscription',
  summary: "Read a client's status, debts and contracts",
  roles: MONEY_READERS,
  topics: ['clientMoney', 'clients', 'dollarRates', 'episodes'],
  input: z.object({ clientId: id }),
  output: subscription,
});

export const getIncome = endpoint({
  method: 'GET',
  path: '/income',
  summary: "Total this month's takings, which for a salesperson are their own clients', and all debts",
  roles: OFFICE,
  topics: ['clientMoney'],
  input: noInput,
  output: z.object({ collected: totals, promotion: totals, debts: totals }),
});

export const getPromotionMoney = endpoint({
  method: 'GET',
  path: '/promotion-money',
  summary: "Total the promotion money of one client, or of all the caller's clients",
  roles: ['client', 'publisher', 'operations', 'accounts', 'management'],
  topics: ['clientMoney', 'episodes'],
  input: z.object({ clientId: id.optional() }),
  output: z.object({ thisMonth: totals, total: totals, budgeted: totals }),
});
