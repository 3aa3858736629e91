import type { Context } from '../../context.ts';
import { defineRefusals } from '../../http/refusals.ts';
import type { PaymentGateway } from '../../services/PaymentGateway.ts';

const refusal = defineRefusals({
  card_payment_not_set_up: {
    en: 'Card payment is not set up yet. Please pay the sales team in person.',
    ar: 'الدفع بالبطاقة غير مفعّل بعد. يرجى الدفع لدى قسم المبيعات.',
  },
  gateway_unavailable: {
    status: 502,
    en: 'The card service is not answering. Try again in a few minutes.',
    ar: 'بوابة الدفع لا تستجيب. حاول مجدداً بعد دقائق.',
  },
});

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
