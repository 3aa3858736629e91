import type { InputOf } from '@studio/domain/api/endpoint';
import type * as endpoints from '@studio/domain/auth/endpoints';
import { recordAudit } from '../../audit/recordAudit.ts';
import { inTransaction, type RequestContext } from '../../context.ts';
import { announce } from '../../live/announce.ts';
import { judgeGuess } from './guessing.ts';
import { hashPassword, isRightPassword } from './passwords.ts';
import { refusal } from './refusals.ts';
import { endSignInsOf } from './signIns.ts';

export async function choosePassword(
  context: RequestContext,
  { currentPassword = '', newPassword }: InputOf<typeof endpoints.choosePassword>,
): Promise<void> {
  const { db, actor } = context;
  const user = await db
    .selectFrom('users')
    .select(['username', 'passwordHash', 'passwordExpiresAt'])
    .where('id', '=', actor.id)
    .executeTakeFirstOrThrow();

  const hasOwnPassword = user.passwordExpiresAt === null;
  if (hasOwnPassword) {
    const guesser = { username: user.username, address: actor.signInId };
    if (!(await judgeGuess(context, guesser, user.passwordHash, currentPassword)))
      throw refusal('wrong_password');
  }
  if (await isRightPassword(user.passwordHash, newPassword)) throw refusal('password_unchanged');

  const passwordHash = await hashPassword(newPassword);

  await inTransaction(context, async (writing) => {
    // Matching the old hash lets a reset that came in meanwhile win.
    await writing.tx
      .updateTable('users')
      .set({ passwordHash, passwordExpiresAt: null })
      .where('id', '=', actor.id)
      .where('passwordHash', '=', user.passwordHash)
      .returning('id')
      .executeTakeFirstOrThrow(() => refusal('sign_in_ended'));
    await endSignInsOf(writing, actor.id, actor.signInId);

    await recordAudit(writing, 'password_chosen', actor.id);
    await announce(writing.tx, { topic: 'people' }, { roles: ['management'] });
  });
}
