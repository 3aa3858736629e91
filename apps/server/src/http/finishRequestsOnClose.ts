import type { FastifyInstance } from 'fastify';

/**
 * Fastify's `close` waits only for connections, and a handler runs on after its caller has hung up.
 * This makes it wait for the handlers too, so that the database can then be closed. Call it before adding routes.
 */
export function finishRequestsOnClose(app: FastifyInstance): void {
  const running = new Set<Promise<unknown>>();

  app.addHook('onRoute', (route) => {
    const { handler } = route;

    route.handler = function (request, reply) {
      const answer = handler.call(this, request, reply);
      const work: Promise<unknown> = Promise.allSettled([answer]).then(() => running.delete(work));
      running.add(work);
      return answer;
    };
  });

  app.addHook('onClose', async () => {
    await Promise.all(running);
  });
}
