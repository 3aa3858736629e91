import type { SelectQueryBuilder } from 'kysely';
import type { Context, WriteContext } from '../../context.ts';
import type { Database } from '../../database/connect.ts';
import type { DB } from '../../database/tables.ts';
import type { PushFailure } from '../../services/PushSender.ts';

/** Signing out, a reset and a deactivation all end the sign-in, and so its pushes. */
export function liveTokens(db: Database): SelectQueryBuilder<DB, 'pushTokens' | 'signIns', object> {
  return db
    .selectFrom('pushTokens')
    .innerJoin('signIns', 'signIns.id', 'pushTokens.signInId')
    .where('signIns.endedAt', 'is', null);
}

export async function registerPushToken(
  { tx, actor }: WriteContext,
  { token }: { token: string },
): Promise<void> {
  const { id: userId, signInId } = actor;

  await tx
    .deleteFrom('pushTokens')
    .where('userId', '=', userId)
    .where('signInId', '=', signInId)
    .where('token', '<>', token)
    .execute();
  await tx
    .insertInto('pushTokens')
    .values({ token, userId, signInId })
    .onConflict((conflict) => conflict.columns(['token', 'userId']).doUpdateSet({ signInId }))
    .execute();
}

/** A dead token is dead for every account on that phone. No other failure says anything about the token. */
export async function noteFailure(
  { db, log }: Context,
  token: string,
  { status, reason }: PushFailure,
): Promise<void> {
  if (status === 'dead') await db.deleteFrom('pushTokens').where('token', '=', token).execute();
  else log.warn({ reason }, 'push not delivered');
}
