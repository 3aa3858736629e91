import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { gunzipSync } from 'node:zlib';
import { expect, onTestFinished, test } from 'vitest';
import { expoPushSender } from './expoPushSender.ts';

const data = { accountKey: randomUUID(), kind: 'assigned', refId: randomUUID() };
const message = { to: 'ExponentPushToken[phone]', title: 'حلقة جديدة', body: 'Oud night', data };

const ok = (id: string) => ({ status: 'ok', id });
const error = (code: string) => ({ status: 'error', message: 'It failed.', details: { error: code } });

/** Answers as Expo's service would, at the local address that the test run gives the SDK. */
async function startMockService(...replies: { status?: number; body: object }[]) {
  const requests = [];

  const service = createServer(async (request, response) => {
    const bytes = await buffer(request);
    const json = request.headers['content-encoding'] === 'gzip' ? gunzipSync(bytes) : bytes;
    requests.push({
      path: request.url,
      authorization: request.headers.authorization,
      body: JSON.parse(json.toString()),
    });

    const { status = 200, body } = replies.shift();
    response
      .writeHead(status, { 'content-type': 'application/json', connection: 'close' })
      .end(JSON.stringify(body));
  });

  const { hostname, port } = new URL(process.env.EXPO_BASE_URL);
  await once(service.listen(Number(port), hostname), 'listening');
  onTestFinished(async () => void (await once(service.close(), 'close')));
  return requests;
}

test("a push goes out in Expo's format", async () => {
  const requests = await startMockService({ body: { data: [ok('one')] } });

  await expoPushSender('access-token').send([message]);

  expect(requests).toMatchObject([
    {
      path: '/--/api/v2/push/send',
      authorization: 'Bearer access-token',
      body: [{ ...message, sound: 'default', priority: 'high', channelId: 'studio' }],
    },
  ]);
});

test('a full batch is one request', async () => {
  const requests = await startMockService({ body: { data: Array(100).fill(ok('one')) } });

  await expoPushSender().send(Array(100).fill(message));

  expect(requests.map((request) => request.body.length)).toEqual([100]);
});

test.each([
  ['DeviceNotRegistered', 'dead'],
  ['MessageRateExceeded', 'busy'],
  ['InvalidCredentials', 'failed'],
])('a ticket with %s counts as %s', async (code, status) => {
  await startMockService({ body: { data: [error(code)] } });

  expect(await expoPushSender().send([message])).toEqual([{ status, reason: code }]);
});

test("a malformed token does not cost the batch's other messages", async () => {
  await startMockService({ body: { data: [ok('one')] } });

  const tickets = await expoPushSender().send([{ ...message, to: 'nonsense' }, message]);

  expect(tickets).toMatchObject([{ status: 'dead' }, { status: 'ok', ticketId: 'one' }]);
});

test('a request that is told to slow down is sent again', async () => {
  await startMockService(
    { status: 429, body: { errors: [{ code: 'TOO_MANY_REQUESTS', message: 'Slow down.' }] } },
    { body: { data: [ok('one')] } },
  );

  expect(await expoPushSender().send([message])).toEqual([{ status: 'ok', ticketId: 'one' }]);
});

test('an outage is thrown, for the job to retry', async () => {
  await startMockService({ status: 503, body: { errors: [{ code: 'INTERNAL', message: 'Down.' }] } });

  await expect(expoPushSender().send([message])).rejects.toMatchObject({ statusCode: 503 });
});

test('a receipt can report a dead token', async () => {
  await startMockService({ body: { data: { one: { status: 'ok' }, two: error('DeviceNotRegistered') } } });

  expect(await expoPushSender().receipts(['one', 'two', 'not-ready'])).toEqual({
    one: { status: 'ok' },
    two: { status: 'dead', reason: 'DeviceNotRegistered' },
  });
});
