import type { Endpoint, InputOf, OutputOf } from '@studio/domain/api/endpoint';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';
import {
  inTransaction,
  systemContext,
  type Context,
  type RequestContext,
  type Runtime,
  type WriteContext,
} from '../context.ts';
import { authorize } from './authorize.ts';
import { readInput } from './input.ts';

export interface Route {
  endpoint: Endpoint;
  handle(runtime: Runtime, request: FastifyRequest): Promise<unknown>;
}

export interface PublicContext extends Context {
  /** The caller's network address. */
  address: string;
}

type Handler<HandlerContext, Declared extends Endpoint> = (
  context: HandlerContext,
  input: InputOf<Declared>,
) => Promise<OutputOf<Declared>>;

/** For a read, or for work that opens its own transactions because it calls the network between them. */
export function route<Declared extends Endpoint>(
  endpoint: Declared,
  handler: Handler<RequestContext, NoInfer<Declared>>,
): Route {
  const { roles } = endpoint;
  if (roles === 'public') throw new Error(`${endpoint.path} is public, so it needs publicRoute.`);

  return {
    endpoint,
    async handle(runtime, request) {
      const context = await authorize(runtime, request, roles);
      return handler(context, readInput<Declared['input']>(endpoint.input, request));
    },
  };
}

/** Runs the handler in one transaction. */
export function writeRoute<Declared extends Endpoint>(
  endpoint: Declared,
  handler: Handler<WriteContext, NoInfer<Declared>>,
): Route {
  return route(endpoint, (context, input) => inTransaction(context, (writing) => handler(writing, input)));
}

export function publicRoute<Declared extends Endpoint>(
  endpoint: Declared,
  handler: Handler<PublicContext, NoInfer<Declared>>,
): Route {
  if (endpoint.roles !== 'public') throw new Error(`${endpoint.path} lists roles, so it cannot be public.`);

  return {
    endpoint,
    async handle(runtime, request) {
      const input = readInput<Declared['input']>(endpoint.input, request);
      return handler({ ...(await systemContext(runtime)), address: request.ip }, input);
    },
  };
}

export function serveRoutes(app: FastifyInstance, runtime: Runtime, routes: Route[]): void {
  for (const { endpoint, handle } of routes) {
    // Compiled on first use, so that an endpoint costs no memory until it is called.
    let outputSchema: z.ZodType | undefined;

    app.route({
      method: endpoint.method,
      url: endpoint.path,
      bodyLimit: endpoint.maxFileBytes,
      async handler(request, reply) {
        outputSchema ??= z.compile(endpoint.output);

        // Parsing drops every field that the endpoint does not declare.
        const output = outputSchema.parse(await handle(runtime, request));
        return reply
          .status(output === undefined ? 204 : 200)
          .header('cache-control', 'no-store')
          .send(output);
      },
    });
  }
}
