import type { Context } from '../../context.ts';
import type { PaymentGateway } from '../../services/PaymentGateway.ts';
import { refusal } from './refusals.ts';

/** Turns a missing or a failing gateway into a refusal that the payer can understand. */
export async function askGateway<Answer>(
  { services: { paymentGateway }, log }: Context,
  ask: (gateway: PaymentGateway) => Promise<Answer>,
): Promise<Answer> {
  if (!paymentGateway) throw refusal('card_payment_not_set_up');

  try {
    return await ask(paymentGateway);
  } catch (error) {
    log.warn({ err: error }, 'payment gateway failed');
    throw refusal('gateway_unavailable');
  }
}
