import type { GatewayReport, Order, PaymentGateway } from '@studio/server/services/PaymentGateway';

export interface FakePaymentGateway extends PaymentGateway {
  orders: ReadonlyMap<string, Order>;
  /** What the payer did on the card page. The server learns of it when it next asks. */
  finish(paymentId: string, outcome: GatewayReport['outcome']): void;
}

/** Takes no card and moves no money. A payment's card page is `<pagesUrl>/<payment id>`. */
export function fakePaymentGateway(pagesUrl: string): FakePaymentGateway {
  const orders = new Map<string, Order>();
  const reports = new Map<string, GatewayReport>();

  return {
    orders,
    lookUp: async (paymentId) => reports.get(paymentId) ?? null,
    readCallback: (body) => reports.get(body.toString()) ?? 'forged',

    async openCardPage(order) {
      orders.set(order.paymentId, order);
      return {
        redirectUrl: `${pagesUrl}/${order.paymentId}`,
        ref: `TST${order.paymentId.slice(0, 8).toUpperCase()}`,
      };
    },

    finish(paymentId, outcome) {
      reports.set(paymentId, { paymentId, outcome, charged: orders.get(paymentId)?.price ?? null });
    },
  };
}
