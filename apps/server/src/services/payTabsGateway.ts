import { createHmac, timingSafeEqual } from 'node:crypto';
import { id } from '@studio/domain/api/fields';
import { parseTypedNumber } from '@studio/domain/language/typing';
import { CURRENCIES, CURRENCY_DECIMALS, inMajorUnits, type Money } from '@studio/domain/money/money';
import { z } from 'zod';
import {
  CALLBACK_PATH,
  CARD_PAGE_MINUTES,
  RETURN_PATH,
  type GatewayReport,
  type PaymentGateway,
} from './PaymentGateway.ts';

// Below the time for which the phone waits for us.
const TIMEOUT_MS = 15_000;
/** Declined, error, cancelled and expired. */
const DECLINED_STATUSES = ['D', 'E', 'C', 'X'];
/** How a query is answered for a cart that has no transaction yet. */
const NOTHING_FOUND_STATUSES = [400, 404];

export interface PayTabsSettings {
  url: string;
  profileId: number;
  serverKey: string;
  /** This server's address, as the internet sees it. */
  publicUrl: string;
}

const cardPage = z.object({ tran_ref: z.string(), redirect_url: z.url({ protocol: /^https?$/ }) });

const finishedTransaction = z.object({
  cart_id: id,
  tran_type: z.string().toLowerCase(),
  tran_currency: z.string(),
  tran_total: z.coerce.string(),
  payment_result: z.object({ response_status: z.string() }),
});
type Transaction = z.infer<typeof finishedTransaction>;

/** A cart can have several transactions. Voiding ends a hold, but another card being declined does not. */
const RESULTS_BY_PRECEDENCE = ['paid', 'voided', 'held', 'declined'] as const;
const OUTCOMES = { paid: 'paid', voided: 'failed', held: 'held', declined: 'failed' } as const;

/** "25000", "25000.00" and "25000.000" are all 25,000 dinars. */
function readMoney(total: string, currencyCode: string): Money | null {
  const currency = CURRENCIES.find((candidate) => candidate === currencyCode);
  if (!currency) return null;

  const amount = parseTypedNumber(String(Number(total)), CURRENCY_DECIMALS[currency]);
  return Number.isNaN(amount) ? null : { amount, currency };
}

function resultOf(transaction: Transaction): keyof typeof OUTCOMES | undefined {
  const type = transaction.tran_type;
  const status = transaction.payment_result.response_status;

  // Refunds and voids are "authorised" too, so the type decides what that means.
  if (status === 'A' && (type === 'sale' || type === 'capture')) return 'paid';
  if (status === 'A' && (type === 'void' || type === 'release')) return 'voided';
  if (type !== 'sale' && type !== 'auth') return undefined;

  if (status === 'V') return 'voided';
  if (status === 'A' || status === 'H') return 'held';
  return DECLINED_STATUSES.includes(status) ? 'declined' : undefined;
}

/** Takes one transaction or a list of them, and leaves out those that have no result yet. */
function transactionsIn(message: unknown): Transaction[] {
  return [message].flat().flatMap((item) => finishedTransaction.safeParse(item).data ?? []);
}

function reportOf(transactions: Transaction[]): GatewayReport | null {
  for (const result of RESULTS_BY_PRECEDENCE) {
    const deciding = transactions.find((transaction) => resultOf(transaction) === result);
    if (!deciding) continue;

    const charged = readMoney(deciding.tran_total, deciding.tran_currency);
    return { paymentId: deciding.cart_id, outcome: OUTCOMES[result], charged };
  }
  return null;
}

/** PayTabs' hosted payment page. Our payment's id is its cart id. */
export function payTabsGateway({ url, profileId, serverKey, publicUrl }: PayTabsSettings): PaymentGateway {
  const ownUrl = publicUrl.replace(/\/$/, '');

  function post(path: string, fields: object): Promise<Response> {
    return fetch(new URL(path, url), {
      method: 'POST',
      headers: { authorization: serverKey, 'content-type': 'application/json' },
      body: JSON.stringify({ profile_id: profileId, ...fields }),
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
  }

  async function accepted(response: Response): Promise<unknown> {
    if (!response.ok) throw new Error(`PayTabs answered ${response.status}: ${await response.text()}`);
    return response.json();
  }

  return {
    async openCardPage({ paymentId, price, description, language }) {
      const response = await post('/payment/request', {
        tran_type: 'sale',
        tran_class: 'ecom',
        cart_id: paymentId,
        cart_description: description,
        cart_currency: price.currency,
        cart_amount: inMajorUnits(price),
        callback: ownUrl + CALLBACK_PATH,
        return: ownUrl + RETURN_PATH,
        paypage_lang: language,
        paypage_ttl: CARD_PAGE_MINUTES,
        hide_shipping: true,
      });

      const page = cardPage.parse(await accepted(response));
      return { redirectUrl: page.redirect_url, ref: page.tran_ref };
    },

    // By cart and not by reference, since the capture of a held payment has a reference of its own.
    async lookUp(paymentId) {
      const response = await post('/payment/query', { cart_id: paymentId });
      if (NOTHING_FOUND_STATUSES.includes(response.status)) return null;

      const transactions = transactionsIn(await accepted(response));
      return reportOf(transactions.filter((transaction) => transaction.cart_id === paymentId));
    },

    readCallback(body, headers) {
      const expected = Buffer.from(createHmac('sha256', serverKey).update(body).digest('hex'));
      const given = Buffer.from(String(headers.signature));
      if (given.length !== expected.length || !timingSafeEqual(given, expected)) return 'forged';

      const message: unknown = JSON.parse(body.toString());
      const isForOurProfile = z.object({ profile_id: z.literal(profileId) }).safeParse(message).success;
      return isForOurProfile ? reportOf(transactionsIn(message)) : null;
    },
  };
}
