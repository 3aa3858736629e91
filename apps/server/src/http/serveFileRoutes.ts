import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Runtime } from '../context.ts';
import { authorize } from './authorize.ts';
import { defineRefusals } from './refusals.ts';
import { serveRoutes, type Route } from './route.ts';

const BYTES_PER_MEGABYTE = 1024 * 1024;

const refusal = defineRefusals({
  too_large: {
    status: 413,
    en: 'The file is larger than {{megabytes}} MB.',
    ar: 'حجم الملف أكبر من {{megabytes}} ميغابايت.',
  },
});

async function asInput(request: FastifyRequest, file: Buffer): Promise<object> {
  return Object.assign({}, request.query, { file });
}

/** Serves those of the routes whose body is a file, each in a scope that parses no JSON. */
export async function serveFileRoutes(
  app: FastifyInstance,
  runtime: Runtime,
  routes: Route[],
): Promise<void> {
  for (const route of routes) {
    const { roles, maxFileBytes } = route.endpoint;
    if (!maxFileBytes) continue;

    await app.register(async (scope) => {
      // Before the body is read, so that no memory is spent on a file that will be refused.
      scope.addHook('onRequest', async (request) => {
        if (roles !== 'public') await authorize(runtime, request, roles);
        if (Number(request.headers['content-length']) > maxFileBytes) {
          throw refusal('too_large', { megabytes: maxFileBytes / BYTES_PER_MEGABYTE });
        }
      });

      scope.removeAllContentTypeParsers();
      scope.addContentTypeParser('*', { parseAs: 'buffer' }, asInput);
      serveRoutes(scope, runtime, [route]);
    });
  }
}
