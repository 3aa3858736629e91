import { choosePassword, getProfile } from '@studio/domain/auth/endpoints';
import type { Role } from '@studio/domain/people/roles';
import type { FastifyRequest } from 'fastify';
import type { RequestContext, Runtime } from '../context.ts';
import { callerWithToken } from '../features/auth/callers.ts';
import { languageOf } from './input.ts';
import { refusal } from './refusals.ts';

const OPEN_TO_ONE_USE_PASSWORDS: (string | undefined)[] = [getProfile.path, choosePassword.path];

/** Answers "who is calling, are they still active, and may their role do this?" on every request. */
export async function authorize(
  runtime: Runtime,
  request: FastifyRequest,
  roles: readonly Role[],
): Promise<RequestContext> {
  const now = runtime.clock.now();
  const [, accessToken] = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '') ?? [];

  const caller = accessToken ? await callerWithToken(runtime.db, accessToken, now) : undefined;
  if (!caller) throw refusal('unauthenticated');
  if (!roles.includes(caller.role)) throw refusal('forbidden');
  if (caller.mustChoosePassword && !OPEN_TO_ONE_USE_PASSWORDS.includes(request.routeOptions.url)) {
    throw refusal('password_change_required');
  }

  return { ...runtime, actor: caller, now, timeZone: caller.timeZone, language: languageOf(request) };
}
