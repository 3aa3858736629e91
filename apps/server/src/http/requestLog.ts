import type { FastifyInstance } from 'fastify';
import type { Logger } from 'pino';

/** Logs the route's pattern and never the address as it was asked for, which may hold a media token. */
export function logRequests(app: FastifyInstance, log: Logger): void {
  app.addHook('onResponse', (request, reply, done) => {
    const { method, routeOptions } = request;
    log.info(
      { method, route: routeOptions.url, status: reply.statusCode, ms: Math.round(reply.elapsedTime) },
      'request',
    );
    done();
  });
}
