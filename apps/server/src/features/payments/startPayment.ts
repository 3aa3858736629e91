import { randomUUID } from 'node:crypto';
import type { InputOf, OutputOf } from '@studio/domain/api/endpoint';
import { creditFor, priceOf, PURPOSE_NAMES } from '@studio/domain/contracts/pricing';
import { convert } from '@studio/domain/money/arithmetic';
import type * as endpoints from '@studio/domain/payments/endpoints';
import { addTime, dayOf } from '@studio/domain/time/calendar';
import type { SelectQueryBuilder } from 'kysely';
import { recordAudit } from '../../audit/recordAudit.ts';
import { inTransaction, type RequestContext, type WriteContext } from '../../context.ts';
import { isRetry } from '../../database/isRetry.ts';
import type { DB } from '../../database/tables.ts';
import { notFound } from '../../http/refusals.ts';
import { moneyText } from '../../language/phrases.ts';
import { CARD_PAGE_MINUTES } from '../../services/PaymentGateway.ts';
import { announceMoney, lockMoneyOf } from '../contracts/access.ts';
import { contractToPay } from '../contracts/credits.ts';
import { requireSalesRateOn } from '../dollarRates/rateOn.ts';
import { visiblePayments, type PaymentRow } from './access.ts';
import { askGateway } from './gateway.ts';
import { refusal } from './refusals.ts';

type Request = InputOf<typeof endpoints.startPayment> & { id: string };
type CardPage = OutputOf<typeof endpoints.startPayment>;
type Quote = Pick<
  PaymentRow,
  'clientId' | 'contractId' | 'purpose' | 'amount' | 'currency' | 'rate' | 'credited'
>;

// Leaves the payer time to finish before the page dies.
const REUSE_PAGE_MINUTES = CARD_PAGE_MINUTES - 5;

export async function quoteFor(
  { tx, actor: { clientId }, now, timeZone }: WriteContext,
  request: Request,
): Promise<Quote> {
  if (!clientId) throw notFound();
  const contract = await contractToPay(tx, { ...request, clientId });
  const rate = await requireSalesRateOn(tx, dayOf(now, timeZone));

  const { purpose, currency = contract.currency } = request;
  const ownPrice = priceOf(purpose, contract);
  const price = ownPrice && convert(ownPrice, currency, rate);
  const amount = request.amount ?? price?.amount;

  if (amount === undefined) throw refusal('amount_needed');
  if (price && amount !== price.amount) throw refusal('not_the_price', { price: moneyText(price) });
  if (amount === 0) throw refusal('too_small_for_dollars');

  const credited = creditFor({ amount, currency }, purpose, contract, rate);
  return { clientId, contractId: contract.id, purpose, amount, currency, rate, credited };
}

function cardPages({ tx, actor }: WriteContext): SelectQueryBuilder<DB, 'payments', CardPage> {
  return visiblePayments(tx, actor).select(['id', 'redirectUrl', 'gatewayRef as ref']);
}

/** Asking again for the same thing gives the page that is still open, so that it cannot be paid twice. */
function openPageFor(context: WriteContext, quote: Quote): Promise<CardPage | undefined> {
  return cardPages(context)
    .where((where) => where.and({ ...quote, status: 'pending', needsReview: false }))
    .where('createdAt', '>', addTime(context.now, { minutes: -REUSE_PAGE_MINUTES }))
    .executeTakeFirst();
}

async function earlierPageOrQuote(context: WriteContext, request: Request): Promise<CardPage | Quote> {
  const sameId = await cardPages(context).where('id', '=', request.id).executeTakeFirst();
  if (sameId && (await isRetry(context, request))) return sameId;

  const quote = await quoteFor(context, request);
  return (await openPageFor(context, quote)) ?? quote;
}

export async function keepPayment(
  context: WriteContext,
  request: Request,
  quote: Quote,
  page: CardPage,
): Promise<CardPage> {
  const { tx, now } = context;
  await lockMoneyOf(tx, quote.clientId);

  // Of two requests that arrived together, the second gives its own page up. Nobody has seen it.
  const rival = await openPageFor(context, quote);
  if (rival) return rival;
  if (await isRetry(context, request))
    return cardPages(context).where('id', '=', page.id).executeTakeFirstOrThrow(notFound);

  await tx
    .insertInto('payments')
    .values({ ...quote, id: page.id, gatewayRef: page.ref, redirectUrl: page.redirectUrl, createdAt: now })
    .execute();

  await recordAudit(context, 'payment_started', page.id, quote);
  await announceMoney(tx, quote.clientId);
  return page;
}

export async function startPayment(
  context: RequestContext,
  input: InputOf<typeof endpoints.startPayment>,
): Promise<CardPage> {
  const { language } = context;
  const request = { ...input, id: input.id ?? randomUUID() };

  const found = await inTransaction(context, (reading) => earlierPageOrQuote(reading, request));
  if ('redirectUrl' in found) return found;

  const { purpose, amount, currency } = found;
  const order = {
    paymentId: request.id,
    price: { amount, currency },
    description: PURPOSE_NAMES[purpose][language],
    language,
  };
  const page = await askGateway(context, (gateway) => gateway.openCardPage(order));

  return inTransaction(context, (writing) =>
    keepPayment(writing, request, found, { ...page, id: request.id }),
  );
}
