import {
  errorBody,
  type Endpoint,
  type ErrorBody,
  type OutputOf,
  type RequestOf,
} from '@studio/domain/api/endpoint';
import { requestFor, type HttpRequest } from '@studio/domain/api/request';
import type { Language } from '@studio/domain/language/language';

const DEFAULT_TIMEOUT_MS = 20_000;

/** The server's own answer, with a message in the person's language. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: string;
  readonly fields: Record<string, string>;

  constructor(status: number, { code, message, fields = {} }: ErrorBody) {
    super(message);
    this.status = status;
    this.code = code;
    this.fields = fields;
  }
}

/** No answer came from our server: there is no network, it took too long, or something else answered. */
export class Unreachable extends Error {}

/** Whether the server said no, as opposed to a failure that trying again may cure. */
export function isRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && error.status < 500;
}

export interface SendOptions {
  timeoutMs?: number;
  signal?: AbortSignal;
}

export interface Reply<Body> {
  status: number;
  headers: Headers;
  body: Body;
}

/** Throws an `ApiError` for a refusal. The reply to a HEAD has no body to refuse with, so it is returned. */
export async function send<Body>(
  serverUrl: string,
  { path, ...request }: HttpRequest,
  { timeoutMs = DEFAULT_TIMEOUT_MS, signal }: SendOptions = {},
): Promise<Reply<Body>> {
  const attempt = new AbortController();
  const giveUp = (): void => attempt.abort();
  const timer = setTimeout(giveUp, timeoutMs);
  signal?.addEventListener('abort', giveUp);
  if (signal?.aborted) giveUp();

  try {
    const response = await fetch(serverUrl + path, { ...request, signal: attempt.signal });
    const { ok, status, headers } = response;
    const text = await response.text();
    const body = text ? JSON.parse(text) : undefined;

    if (!ok && request.method !== 'HEAD') throw new ApiError(status, errorBody.parse(body));
    return { status, headers, body };
  } catch (error) {
    throw error instanceof ApiError ? error : new Unreachable(undefined, { cause: error });
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', giveUp);
  }
}

export function withHeaders(request: HttpRequest, headers: Record<string, string>): HttpRequest {
  return { ...request, headers: { ...request.headers, ...headers } };
}

export async function callPublic<Declared extends Endpoint>(
  serverUrl: string,
  language: Language,
  endpoint: Declared,
  input: RequestOf<Declared>,
): Promise<OutputOf<Declared>> {
  const request = withHeaders(requestFor(endpoint, input), { 'accept-language': language });
  return (await send<OutputOf<Declared>>(serverUrl, request)).body;
}
