import { BACK_TO_APP_URL } from '@studio/domain/payments/endpoints';
import type { FastifyInstance } from 'fastify';
import { systemContext, type Runtime } from '../../context.ts';
import { refusal } from '../../http/refusals.ts';
import { CALLBACK_PATH, RETURN_PATH } from '../../services/PaymentGateway.ts';
import { settlePayment } from './settlePayment.ts';

// The link is for browsers that only open an app after a tap.
const RETURN_PAGE = `<!doctype html>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<meta http-equiv="refresh" content="0; url=${BACK_TO_APP_URL}">
<title>Back to the app</title>
<body style="display: grid; place-content: center; min-height: 90vh; font: 18px/1.6 system-ui; text-align: center">
  <a href="${BACK_TO_APP_URL}" style="padding: 16px 32px; border-radius: 12px; background: #4A46D6; color: white; text-decoration: none">
    <span lang="ar" dir="rtl">ارجع إلى التطبيق لترى النتيجة</span><br>See the result in the app
  </a>
</body>`;

export function serveGatewayRoutes(app: FastifyInstance, runtime: Runtime): void {
  // The signature is of the exact bytes, so they must arrive unparsed.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));

  app.post<{ Body: Buffer | undefined }>(CALLBACK_PATH, async ({ body, headers }, reply) => {
    const { paymentGateway } = runtime.services;
    const report = paymentGateway && body ? paymentGateway.readCallback(body, headers) : 'forged';
    if (report === 'forged') throw refusal('forbidden');

    if (report) await settlePayment(await systemContext(runtime), report);
    return reply.send();
  });

  // What a browser brings back proves nothing, so this changes nothing.
  app.route({
    method: ['GET', 'POST'],
    url: RETURN_PATH,
    handler: (_request, reply) => reply.type('text/html; charset=utf-8').send(RETURN_PAGE),
  });
}
