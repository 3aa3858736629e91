import { createHmac } from 'node:crypto';
import Fastify from 'fastify';
import { onTestFinished } from 'vitest';

const PROFILE_ID = 98_765;
const SERVER_KEY = 'a-test-server-key';

/** A transaction as PayTabs words it: by default an authorised sale of 1,000,000 dinars. */
export function transaction(cartId: string, status = 'A', changes: object = {}) {
  return {
    tran_ref: 'TST2701000000001',
    cart_id: cartId,
    tran_type: 'Sale',
    cart_currency: 'IQD',
    cart_amount: '1000000.000',
    tran_currency: 'IQD',
    tran_total: '1000000.000',
    payment_result: { response_status: status },
    ...changes,
  };
}

export function signedCallback(message: object, key = SERVER_KEY) {
  const body = JSON.stringify({ profile_id: PROFILE_ID, ...message }, null, 1);
  const signature = createHmac('sha256', key).update(body).digest('hex');
  return { body, headers: { 'content-type': 'application/json', signature } };
}

/** A local server that speaks PayTabs' documented wire format, for the length of one test. */
export async function startMockPayTabs() {
  const mock = { pageRequests: [], transactions: [], isDown: false };
  const app = Fastify({ forceCloseConnections: true });

  app.addHook('preHandler', async ({ headers, body }, reply) => {
    if (mock.isDown) return reply.status(502).type('text/html').send('<h1>Bad Gateway</h1>');
    if (headers.authorization !== SERVER_KEY || body.profile_id !== PROFILE_ID)
      return reply.status(401).send({ code: 1, message: 'Authentication failed' });
  });
  app.post('/payment/request', async ({ body }) => {
    mock.pageRequests.push(body);
    return { tran_ref: 'TST2701000000001', tran_type: 'Sale', redirect_url: 'https://cards.example/page' };
  });
  app.post('/payment/query', async ({ body }, reply) => {
    const found = mock.transactions.filter((known) => known.cart_id === body.cart_id);
    return found.length > 0 ? found : reply.status(400).send({ code: 2, message: 'No entries found' });
  });

  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  onTestFinished(() => app.close());
  return Object.assign(mock, { settings: { url, profileId: PROFILE_ID, serverKey: SERVER_KEY } });
}
