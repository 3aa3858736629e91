import type { Tokens } from '@studio/domain/auth/endpoints';
import type { Instant } from '@studio/domain/time/calendar';
import { inTransaction, type ChangeContext, type Context } from '../../context.ts';
import type { Database } from '../../database/connect.ts';
import { disconnect } from '../../live/announce.ts';
import { hashToken, issueTokens } from './tokens.ts';

export async function openSignIn(
  db: Database,
  userId: string,
  address: string,
  now: Instant,
): Promise<Tokens> {
  const signIn = await db
    .insertInto('signIns')
    .values({ userId, address, createdAt: now })
    .returning('id')
    .executeTakeFirstOrThrow();
  return issueTokens(db, signIn.id, null, now);
}

export async function endSignIn({ tx, now }: ChangeContext, signInId: string): Promise<void> {
  const ended = await tx
    .updateTable('signIns')
    .set({ endedAt: now })
    .where('id', '=', signInId)
    .where('endedAt', 'is', null)
    .returning('userId')
    .executeTakeFirst();

  if (ended) await disconnect(tx, ended.userId);
}

export async function endSignInsOf(
  { tx, now }: ChangeContext,
  userId: string,
  exceptSignInId: string | null = null,
): Promise<void> {
  await tx
    .updateTable('signIns')
    .set({ endedAt: now })
    .where('userId', '=', userId)
    .where('id', 'is distinct from', exceptSignInId)
    .where('endedAt', 'is', null)
    .execute();

  await disconnect(tx, userId);
}

export async function signOut(context: Context, { refreshToken }: { refreshToken: string }): Promise<void> {
  const token = await context.db
    .selectFrom('tokens')
    .select('signInId')
    .where('refreshHash', '=', hashToken(refreshToken))
    .executeTakeFirst();

  if (token) await inTransaction(context, (changing) => endSignIn(changing, token.signInId));
}
