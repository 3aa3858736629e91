import Fastify, { type FastifyInstance } from 'fastify';
import type { Runtime } from './context.ts';
import { features } from './features/index.ts';
import { trashRoutes } from './features/trash/routes.ts';
import { answerErrors } from './http/errors.ts';
import { finishRequestsOnClose } from './http/finishRequestsOnClose.ts';
import { serveHealth } from './http/health.ts';
import { serveOpenApi } from './http/openApi.ts';
import { logRequests } from './http/requestLog.ts';
import { serveRoutes, type Route } from './http/route.ts';
import { sendSecurityHeaders } from './http/securityHeaders.ts';
import { serveFileRoutes } from './http/serveFileRoutes.ts';
import { serveLiveSockets } from './live/sockets.ts';
import { finishUploadRoute } from './media/finishUpload.ts';
import { receiveUploads } from './media/receiveUploads.ts';
import { serveMedia } from './media/serveMedia.ts';

const MAX_JSON_BYTES = 1024 * 1024;
const IDLE_CONNECTION_MS = 5 * 60_000;

const mediaPurposes = features.flatMap((feature) => feature.mediaPurposes ?? []);

export const allRoutes: Route[] = [
  ...features.flatMap((feature) => feature.routes),
  finishUploadRoute(mediaPurposes),
  ...trashRoutes(features.flatMap((feature) => feature.trashKinds ?? [])),
];
const jsonRoutes = allRoutes.filter(({ endpoint }) => !endpoint.maxFileBytes);

export interface ServerOptions {
  databaseUrl: string;
  /** The addresses of the proxies whose X-Forwarded-For header is believed. */
  trustedProxies?: string;
}

export async function createServer(runtime: Runtime, options: ServerOptions): Promise<FastifyInstance> {
  const app = Fastify({
    bodyLimit: MAX_JSON_BYTES,
    connectionTimeout: IDLE_CONNECTION_MS,
    trustProxy: options.trustedProxies ?? false,
  });

  sendSecurityHeaders(app);
  answerErrors(app, runtime.log);
  logRequests(app, runtime.log);
  finishRequestsOnClose(app);

  await serveLiveSockets(app, runtime, options.databaseUrl);
  serveHealth(app, runtime);
  serveOpenApi(app, allRoutes);
  serveRoutes(app, runtime, jsonRoutes);
  serveMedia(app, runtime, mediaPurposes);

  // Each of these gets a scope of its own, in which it may change how bodies are parsed.
  await serveFileRoutes(app, runtime, allRoutes);
  await app.register(async (scope) => receiveUploads(scope, runtime, mediaPurposes, options.databaseUrl));
  for (const { rawRoutes } of features) {
    if (rawRoutes) await app.register(async (scope) => rawRoutes(scope, runtime));
  }

  return app;
}
