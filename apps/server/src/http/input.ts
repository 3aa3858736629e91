import type { ErrorBody } from '@studio/domain/api/endpoint';
import { explainIssuesIn } from '@studio/domain/api/explainIssue';
import type { Language } from '@studio/domain/language/language';
import type { FastifyRequest } from 'fastify';
import type { z } from 'zod';

const MAX_FIELDS_REPORTED = 20;
const NOT_ACCEPTED = { en: 'One of the details was not accepted.', ar: 'لم تُقبل إحدى المعلومات.' };

export class InvalidInput extends Error {
  readonly body: ErrorBody;

  constructor(issues: z.core.$ZodIssue[], language: Language) {
    const fields: Record<string, string> = {};
    for (const issue of issues.slice(0, MAX_FIELDS_REPORTED)) fields[issue.path.join('.')] ??= issue.message;

    // People read the message, so the fields' code names go only in `fields`.
    super(`${NOT_ACCEPTED[language]} ${issues[0]?.message}`);
    this.body = { code: 'invalid_input', message: this.message, fields };
  }
}

export function languageFromHeader(acceptLanguage: string | null | undefined): Language {
  return acceptLanguage?.startsWith('ar') ? 'ar' : 'en';
}

export function languageOf(request: FastifyRequest): Language {
  return languageFromHeader(request.headers['accept-language']);
}

export function validate<Schema extends z.ZodType>(
  schema: Schema,
  value: unknown,
  language: Language,
): z.output<Schema> {
  const result = schema.safeParse(value, explainIssuesIn(language));
  if (!result.success) throw new InvalidInput(result.error.issues, language);
  return result.data;
}

/** Reads the path's parameters together with a GET's query or another method's body. */
export function readInput<Schema extends z.ZodType>(
  schema: Schema,
  request: FastifyRequest,
): z.output<Schema> {
  const sent = request.body === undefined ? request.query : request.body;
  const fields = typeof sent === 'object' ? sent : {};
  return validate(schema, Object.assign({}, fields, request.params), languageOf(request));
}
