import type { IssuedPassword } from '@studio/domain/people/endpoints';
import { addTime } from '@studio/domain/time/calendar';
import { recordAudit } from '../../audit/recordAudit.ts';
import type { ChangeContext } from '../../context.ts';
import { notFound } from '../../http/refusals.ts';
import { announce } from '../../live/announce.ts';
import { hashPassword, randomPassword } from './passwords.ts';
import { endSignInsOf } from './signIns.ts';

const ONE_USE_PASSWORD_DAYS = 3;

/** Replaces a person's password with a one-use one, ends their sign-ins and lifts any lock-out. */
export async function issuePassword(
  context: ChangeContext,
  { userId }: { userId: string },
): Promise<IssuedPassword> {
  const { tx, now } = context;
  const password = randomPassword();
  const expiresAt = addTime(now, { days: ONE_USE_PASSWORD_DAYS });

  const { username } = await tx
    .updateTable('users')
    .set({ passwordHash: await hashPassword(password), passwordExpiresAt: expiresAt })
    .where('id', '=', userId)
    .returning('username')
    .executeTakeFirstOrThrow(notFound);
  await tx.deleteFrom('failedGuesses').where('username', '=', username).execute();
  await endSignInsOf(context, userId);

  await recordAudit(context, 'password_issued', userId);
  await announce(tx, { topic: 'people' }, { roles: ['management'] });
  return { id: userId, username, password, expiresAt };
}
