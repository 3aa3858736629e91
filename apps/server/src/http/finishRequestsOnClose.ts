import type { FastifyInstance, FastifyRequest } from 'fastify';

/**
 * Fastify's `close` waits only for connections, and a handler runs on after its caller has hung up.
 * This makes it wait for the handlers too, so that the database can then be closed. Call it before adding routes.
 */
export function finishRequestsOnClose(app: FastifyInstance): void {
  const running = new Map<FastifyRequest, PromiseWithResolvers<undefined>>();

  function finish(request: FastifyRequest): void {
    running.get(request)?.resolve(undefined);
    running.delete(request);
  }

  app.addHook('onRoute', (route) => {
    const { handler } = route;

    route.handler = function (request, reply) {
      running.set(request, Promise.withResolvers());
      const answer = handler.call(this, request, reply);
      void Promise.allSettled([answer]).then(() => finish(request));
      return answer;
    };
  });

  // A handler that returns its reply never settles if the caller hangs up before the last byte.
  app.addHook('onSend', (request, _reply, _payload, done) => {
    finish(request);
    done();
  });

  app.addHook('onClose', async () => {
    await Promise.all(running.values().map(({ promise }) => promise));
  });
}
