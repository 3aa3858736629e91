import type { IncomingHttpHeaders } from 'node:http';
import type { Language } from '@studio/domain/language/language';
import type { Money } from '@studio/domain/money/money';

/** Where on this server the gateway reports a result, and where it sends the payer's browser afterwards. */
export const CALLBACK_PATH = '/gateway/callback';
export const RETURN_PATH = '/gateway/return';

export const CARD_PAGE_MINUTES = 20;

export interface Order {
  paymentId: string;
  price: Money;
  description: string;
  language: Language;
}

/** The gateway's verified word about one payment. */
export interface GatewayReport {
  paymentId: string;
  outcome: 'paid' | 'held' | 'failed';
  /** What the card was charged. Null when that is not whole dinars or cents. */
  charged: Money | null;
}

export interface PaymentGateway {
  openCardPage(order: Order): Promise<{ redirectUrl: string; ref: string }>;
  /** Null while the gateway has no result. Throws when it cannot be asked. */
  lookUp(paymentId: string): Promise<GatewayReport | null>;
  /** Null for a genuine message that settles no payment, such as a refund's. */
  readCallback(body: Buffer, headers: IncomingHttpHeaders): GatewayReport | null | 'forged';
}
