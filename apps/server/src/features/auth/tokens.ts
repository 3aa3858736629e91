import { hash, randomBytes } from 'node:crypto';
import type { Tokens } from '@studio/domain/auth/endpoints';
import type { Instant } from '@studio/domain/time/calendar';
import type { Database } from '../../database/connect.ts';

export const ACCESS_TOKEN_MINUTES = 15;
export const REFRESH_TOKEN_DAYS = 180;

const TOKEN_BYTES = 32;

export function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}

export async function issueTokens(
  db: Database,
  signInId: string,
  predecessorHash: string | null,
  now: Instant,
): Promise<Tokens> {
  const accessToken = randomBytes(TOKEN_BYTES).toString('base64url');
  const refreshToken = randomBytes(TOKEN_BYTES).toString('base64url');

  await db
    .insertInto('tokens')
    .values({
      accessHash: hashToken(accessToken),
      refreshHash: hashToken(refreshToken),
      signInId,
      predecessorHash,
      issuedAt: now,
    })
    .execute();

  return { accessToken, refreshToken };
}
