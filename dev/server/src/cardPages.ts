import { networkInterfaces } from 'node:os';
import { formatMoney } from '@studio/domain/money/money';
import type { createServer } from '@studio/server/createServer';
import { CALLBACK_PATH, RETURN_PATH, type Order } from '@studio/server/services/PaymentGateway';
import { z } from 'zod';
import type { FakePaymentGateway } from './fakePaymentGateway.ts';

const PAGES_PATH = '/dev/card';

const pageAddress = z.object({ paymentId: z.string(), outcome: z.enum(['paid', 'failed']).optional() });

/** Where a phone finds the pages: on the local network when the server listens there. */
export function cardPagesUrl(host: string, port: number): string {
  const onNetwork = Object.values(networkInterfaces())
    .flat()
    .find((network) => network?.family === 'IPv4' && !network.internal);

  return `http://${host === '0.0.0.0' && onNetwork ? onNetwork.address : host}:${port}${PAGES_PATH}`;
}

function cardPage({ paymentId, price, description }: Order): string {
  return `<!doctype html>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Test card page</title>
    <style>
      body { display: grid; gap: 12px; max-width: 360px; margin: 48px auto; padding: 16px; font: 16px system-ui; text-align: center }
      a { padding: 14px; border-radius: 12px; color: white; text-decoration: none }
    </style>
    <p>Test card page. No money moves.</p>
    <h1>${formatMoney(price, 'en')}</h1>
    <p>${description}</p>
    <a href="${PAGES_PATH}/${paymentId}/paid" style="background: #13703F">Pay with a test Mastercard</a>
    <a href="${PAGES_PATH}/${paymentId}/failed" style="background: #BE2633">Decline the card</a>`;
}

export function serveCardPages(
  app: Awaited<ReturnType<typeof createServer>>,
  gateway: FakePaymentGateway,
): void {
  app.get(`${PAGES_PATH}/:paymentId/:outcome?`, async (request, reply) => {
    const { paymentId, outcome } = pageAddress.parse(request.params);
    const order = gateway.orders.get(paymentId);
    if (!order) return reply.callNotFound();

    if (!outcome) return reply.type('text/html').send(cardPage(order));

    gateway.finish(paymentId, outcome);
    await app.inject({
      method: 'POST',
      url: CALLBACK_PATH,
      headers: { 'content-type': 'text/plain' },
      body: paymentId,
    });
    return reply.redirect(RETURN_PATH);
  });
}
