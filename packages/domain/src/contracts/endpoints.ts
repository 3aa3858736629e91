import { z } from 'zod';
import { endpoint } from '../api/endpoint.ts';
import { created, day, id, longText, noOutput } from '../api/fields.ts';
import { positiveMoney } from '../money/money.ts';
import { deletionReason } from '../trash/endpoints.ts';
import { contract, contractSummary, statementLine } from './contract.ts';
import { clientSignature } from './signature.ts';

export const MONEY_READERS = ['client', 'operations', 'sales', 'accounts', 'management'] as const;
const WRITERS = ['operations', 'management'] as const;

const MAX_MONTHS = 60;
const MAX_POSTS = 5000;

const oneContract = z.object({ contractId: id });

export const getContract = endpoint({
  method: 'GET',
  path: '/contracts/:contractId',
  summary: 'Read a signed contract',
  roles: MONEY_READERS,
  topics: ['clientMoney'],
  input: oneContract,
  output: contract,
});

export const getStatement = endpoint({
  method: 'GET',
  path: '/contracts/:contractId/statement',
  summary: "Read a contract's every charge and credit, oldest first",
  roles: MONEY_READERS,
  topics: ['clientMoney'],
  input: oneContract,
  output: z.object({ contract: contractSummary, lines: z.array(statementLine) }),
});

export const signContract = endpoint({
  method: 'POST',
  path: '/contracts',
  summary: 'Save a contract that the client has signed, and void the one that it replaces, if any',
  roles: WRITERS,
  topics: ['clientMoney', 'episodes'],
  input: z.object({
    id,
    clientId: id,
    startDay: day,
    months: z.int().min(1).max(MAX_MONTHS),
    price: positiveMoney,
    posts: z.int().min(1).max(MAX_POSTS),
    terms: longText.default(''),
    /** For a contract that was under way before the app: what was paid, in its currency, and posted. */
    paidBefore: z.int().min(0).nullish(),
    postsBefore: z.int().min(0).nullish(),
    replaces: oneContract.extend({ reason: deletionReason }).optional(),
    clientSignature,
  }),
  output: created,
});

export const voidContract = endpoint({
  method: 'POST',
  path: '/contracts/:contractId/void',
  summary: 'Void a mistaken contract. Its credits and episodes move to the replacement',
  roles: WRITERS,
  topics: ['clientMoney', 'episodes'],
  input: oneContract.extend({ reason: deletionReason, replacementId: id.nullable().default(null) }),
  output: noOutput,
});
