import { hash, timingSafeEqual } from 'node:crypto';
import type { MediaLink } from '@studio/domain/media/endpoints';
import type { Instant } from '@studio/domain/time/calendar';
import type { RequestContext } from '../context.ts';

const DAY_MS = 24 * 60 * 60 * 1000;
const SIGNATURE_LENGTH = 22;

function dayNumber(now: Instant): number {
  return Math.floor(Date.parse(now) / DAY_MS);
}

function tokenFor(secretKey: string, mediaId: string, signInId: string, day: number): string {
  // Unlike SHA-256, this hash cannot be extended, so it needs no HMAC, which is far slower to set up.
  const signature = hash('sha512-256', `${secretKey} media-link ${mediaId} ${signInId} ${day}`, 'base64url');
  return `${signInId}.${signature.slice(0, SIGNATURE_LENGTH)}`;
}

/**
 * The token is in the path because video players send neither headers nor the query to a playlist's
 * children. It only says who is asking: whether they may see the media is checked on each request.
 */
export function linkToMedia(
  { secretKey, actor, now }: Pick<RequestContext, 'secretKey' | 'actor' | 'now'>,
  mediaId: string,
): MediaLink {
  return {
    id: mediaId,
    path: `/media/${mediaId}/${tokenFor(secretKey, mediaId, actor.signInId, dayNumber(now))}`,
  };
}

/** The sign-in that a link was made for, if it was made today or yesterday. */
export function signInOfLink(
  secretKey: string,
  mediaId: string,
  token: string,
  now: Instant,
): string | undefined {
  const [signInId = ''] = token.split('.');
  const given = Buffer.from(token);

  const isGenuine = [dayNumber(now), dayNumber(now) - 1].some((day) => {
    const expected = Buffer.from(tokenFor(secretKey, mediaId, signInId, day));
    return expected.length === given.length && timingSafeEqual(expected, given);
  });
  return isGenuine ? signInId : undefined;
}
