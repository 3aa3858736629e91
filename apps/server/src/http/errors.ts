import type { ErrorBody } from '@studio/domain/api/endpoint';
import type { Language } from '@studio/domain/language/language';
import type { FastifyInstance } from 'fastify';
import pg from 'pg';
import type { Logger } from 'pino';
import { InvalidInput, languageOf } from './input.ts';
import { notFound, Refusal, refusal } from './refusals.ts';

/** A NUL character in text or in JSON, and a cursor value that does not fit its column. */
const UNREADABLE_VALUE_CODES = ['22021', '22P05', '22P02', '22003', '22007', '22008', '22009'];

/** The input pointed at a record that does not exist. */
const FOREIGN_KEY_VIOLATION = '23503';

function refusalFor(error: unknown): Refusal | undefined {
  if (error instanceof Refusal) return error;

  const sqlState = error instanceof pg.DatabaseError ? error.code : undefined;
  if (sqlState === FOREIGN_KEY_VIOLATION) return notFound();
  if (sqlState && UNREADABLE_VALUE_CODES.includes(sqlState)) return refusal('bad_request');

  const status = error instanceof Error && 'statusCode' in error ? Number(error.statusCode) : 500;
  if (status === 413) return refusal('too_large');
  return status < 500 ? refusal('bad_request') : undefined;
}

function answerTo(error: unknown, language: Language, log: Logger): { status: number; body: ErrorBody } {
  if (error instanceof InvalidInput) return { status: 400, body: error.body };

  const expected = refusalFor(error);
  if (!expected) log.error({ err: error }, 'request failed');

  const answer = expected ?? refusal('server_error');
  return { status: answer.status, body: answer.bodyIn(language) };
}

export function answerErrors(app: FastifyInstance, log: Logger): void {
  app.setNotFoundHandler(() => {
    throw notFound();
  });

  app.setErrorHandler((error, request, reply) => {
    const { status, body } = answerTo(
      error,
      languageOf(request),
      log.child({ route: request.routeOptions.url }),
    );
    return reply.status(status).type('application/json').send(body);
  });
}
