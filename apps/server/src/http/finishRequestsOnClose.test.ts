import { once } from 'node:events';
import { PassThrough } from 'node:stream';
import { setImmediate as nextTurn } from 'node:timers/promises';
import Fastify from 'fastify';
import { expect, test } from 'vitest';
import { finishRequestsOnClose } from './finishRequestsOnClose.ts';

test('closing waits for a handler whose connection is gone', async () => {
  const app = Fastify();
  let isFinished = false;
  finishRequestsOnClose(app);
  app.get('/', async (request, reply) => {
    request.socket.destroy();
    await once(app.server, 'close');
    await nextTurn();
    isFinished = true;
    return reply.send('too late');
  });
  await expect(fetch(await app.listen({ host: '127.0.0.1', port: 0 }))).rejects.toThrow();

  await app.close();

  expect(isFinished).toBe(true);
});

test('closing does not wait for a download that was abandoned', async () => {
  const app = Fastify({ forceCloseConnections: true });
  const unfinishedFile = new PassThrough();
  unfinishedFile.write('the first bytes');
  finishRequestsOnClose(app);
  app.get('/', async (_request, reply) => reply.send(unfinishedFile));
  const download = await fetch(await app.listen({ host: '127.0.0.1', port: 0 }));

  await download.body.cancel();

  await expect(app.close()).resolves.toBeUndefined();
});
