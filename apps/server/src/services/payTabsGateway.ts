import { createHmac, timingSafeEqual } from 'node:crypto';
import { id } from '@studio/domain/api/fields';
import { parseTypedNumber } from '@studio/domain/language/typing';
import { CURRENCIES, CURRENCY_DECIMALS, type Money } from '@studio/domain/money/money';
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
/** Declined, error, cancelled, expired and voided. */
const FAILED_STATUSES = ['D', 'E', 'C', 'X', 'V'];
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

/** "25000", "25000.00" and "25000.000" are all 25,000 dinars. */
function readMoney(total: string, currencyCode: string): Money | null {
  const currency = CURRENCIES.find((candidate) => candidate === currencyCode);
  if (!currency) return null;

  const amount = parseTypedNumber(String(Number(total)), CURRENCY_DECIMALS[currency]);
  return Number.isNaN(amount) ? null : { amount, currency };
}

function outcomeOf(type: string, status: string): GatewayReport['outcome'] | undefined {
  const isAttempt = type === 'sale' || type === 'auth';

  // Refunds and voids are "authorised" too, so the type decides what that means.
  if (status === 'A' && (type === 'sale' || type === 'capture')) return 'paid';
  if (status === 'A' && (type === 'void' || type === 'release')) return 'failed';
  if (isAttempt && (status === 'A' || status === 'H')) return 'held';
  if (isAttempt && FAILED_STATUSES.includes(status)) return 'failed';
  return undefined;
}

function reportOf(message: unknown): GatewayReport | null {
  const { data: transaction } = finishedTransaction.safeParse(message);
  const outcome = transaction && outcomeOf(transaction.tran_type, transaction.payment_result.response_status);
  if (!outcome) return null;

  return {
    paymentId: transaction.cart_id,
    outcome,
    charged: readMoney(transaction.tran_total, transaction.tran_currency),
  };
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
        cart_amount: price.amount / 10 ** CURRENCY_DECIMALS[price.currency],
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

      const reports = [await accepted(response)].flat().map(reportOf);
      const withOutcome = (outcome: GatewayReport['outcome']): GatewayReport | null =>
        reports.find((report) => report?.paymentId === paymentId && report.outcome === outcome) ?? null;
      return withOutcome('paid') ?? withOutcome('failed') ?? withOutcome('held');
    },

    readCallback(body, headers) {
      const expected = Buffer.from(createHmac('sha256', serverKey).update(body).digest('hex'));
      const given = Buffer.from(String(headers.signature));
      if (given.length !== expected.length || !timingSafeEqual(given, expected)) return 'forged';

      const message: unknown = JSON.parse(body.toString());
      const isForOurProfile = z.object({ profile_id: z.literal(profileId) }).safeParse(message).success;
      return isForOurProfile ? reportOf(message) : null;
    },
  };
}
