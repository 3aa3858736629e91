import type { InputOf, OutputOf } from '@studio/domain/api/endpoint';
import type * as endpoints from '@studio/domain/auth/endpoints';
import { addTime, type Instant } from '@studio/domain/time/calendar';
import { inTransaction } from '../../context.ts';
import type { PublicContext } from '../../http/route.ts';
import { judgeGuess } from './guessing.ts';
import { readProfile } from './profile.ts';
import { refusal } from './refusals.ts';
import { openSignIn } from './signIns.ts';

// A one-use password outlives its use just long enough to try again when the reply was lost.
const ONE_USE_GRACE_MINUTES = 5;

function expiryAfterUse(expiresAt: Instant, now: Instant): Instant {
  const endOfGrace = addTime(now, { minutes: ONE_USE_GRACE_MINUTES });
  return endOfGrace < expiresAt ? endOfGrace : expiresAt;
}

export async function signIn(
  context: PublicContext,
  { username, password, accountType, language }: InputOf<typeof endpoints.signIn>,
): Promise<OutputOf<typeof endpoints.signIn>> {
  const { db, address, now } = context;

  const user = await db
    .selectFrom('users')
    .select(['id', 'passwordHash', 'passwordExpiresAt'])
    .where('username', '=', username)
    .where('role', accountType === 'client' ? '=' : '<>', 'client')
    .where('active', 'is', true)
    .executeTakeFirst();

  const isRight = await judgeGuess(context, { username, address }, user?.passwordHash, password);
  if (!user || !isRight) throw refusal('bad_credentials');
  if (user.passwordExpiresAt && user.passwordExpiresAt <= now) throw refusal('password_expired');

  const tokens = await inTransaction(context, async ({ tx }) => {
    // Matching the hash again keeps out a password that was reset while it was being checked.
    await tx
      .updateTable('users')
      .set({
        language,
        passwordExpiresAt: user.passwordExpiresAt && expiryAfterUse(user.passwordExpiresAt, now),
      })
      .where('id', '=', user.id)
      .where('passwordHash', '=', user.passwordHash)
      .where('active', 'is', true)
      .returning('id')
      .executeTakeFirstOrThrow(() => refusal('bad_credentials'));

    return openSignIn(tx, user.id, address, now);
  });

  return { ...tokens, user: await readProfile(context, user.id) };
}
