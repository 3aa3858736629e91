import type { IssuedPassword } from '@studio/domain/people/endpoints';
import type { ChangeContext } from '../../context.ts';
import { StartupProblem } from '../../startup/StartupProblem.ts';
import { issuePassword } from '../auth/issuePassword.ts';
import { setLoginActive } from './changeLogin.ts';
import { insertLogin, type NewLogin } from './createLogin.ts';

/** Creates a manager from the server's command line, or lets a locked-out one back in. */
export async function appointManager(context: ChangeContext, manager: NewLogin): Promise<IssuedPassword> {
  const existing = await context.tx
    .selectFrom('users')
    .select(['id', 'role'])
    .where('username', '=', manager.username)
    .executeTakeFirst();

  if (existing && existing.role !== 'management') {
    throw new StartupProblem(`${manager.username} exists and is not a manager: choose another username.`);
  }

  if (existing) await setLoginActive(context, { userId: existing.id, active: true });
  else await insertLogin(context, manager);

  return issuePassword(context, { userId: existing?.id ?? manager.id });
}
