import type { Profile } from '@studio/domain/auth/endpoints';
import type { Language } from '@studio/domain/language/language';
import type { Context, WriteContext } from '../../context.ts';

export async function readProfile({ db, now, timeZone }: Context, userId: string): Promise<Profile> {
  const { passwordExpiresAt, ...user } = await db
    .selectFrom('users')
    .select(['id', 'name', 'username', 'role', 'clientId', 'passwordExpiresAt'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();

  return { ...user, mustChoosePassword: passwordExpiresAt !== null, timeZone, serverTime: now };
}

export async function chooseLanguage(
  { tx, actor }: WriteContext,
  { language }: { language: Language },
): Promise<void> {
  await tx.updateTable('users').set({ language }).where('id', '=', actor.id).execute();
}
