import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import type { Runtime } from '../context.ts';

export function serveHealth(app: FastifyInstance, { db }: Runtime): void {
  app.get('/health', async (_request, reply) => {
    try {
      await sql`select 1`.execute(db);
      return { status: 'ok' };
    } catch {
      return reply.status(503).send({ status: 'database_unreachable' });
    }
  });
}
