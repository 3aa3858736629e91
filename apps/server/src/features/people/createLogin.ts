import type { InputOf } from '@studio/domain/api/endpoint';
import { foldForSearch } from '@studio/domain/language/search';
import type * as endpoints from '@studio/domain/people/endpoints';
import { STAFF_ROLES } from '@studio/domain/people/roles';
import { recordAudit } from '../../audit/recordAudit.ts';
import type { ChangeContext, WriteContext } from '../../context.ts';
import { onViolation } from '../../database/constraints.ts';
import { isRetry } from '../../database/isRetry.ts';
import { announce } from '../../live/announce.ts';
import { issuePassword } from '../auth/issuePassword.ts';
import { requireLiveClient } from './clientLogins.ts';
import { refusal } from './refusals.ts';

export type NewLogin = InputOf<typeof endpoints.createLogin>;

export async function insertLogin(context: ChangeContext, input: NewLogin): Promise<void> {
  const { tx, now } = context;
  const { id, name, username, role } = input;
  const clientId = role === 'client' ? input.clientId : null;
  const departmentId = role === 'client' ? null : input.departmentId;

  if (clientId) await requireLiveClient(tx, clientId);

  await tx
    .insertInto('users')
    .values({
      id,
      name,
      searchText: foldForSearch(name),
      username,
      role,
      clientId,
      departmentId,
      createdAt: now,
    })
    .execute()
    .catch(onViolation('username_taken', refusal('username_taken')));

  await recordAudit(context, 'login_created', id, { name, username, role });
  await announce(tx, { topic: 'people' }, { roles: STAFF_ROLES });
}

export async function createLogin(context: WriteContext, input: NewLogin): Promise<endpoints.IssuedPassword> {
  if (await isRetry(context, input)) {
    // The first reply's password is stored only as a hash, so a retry is given a new one.
    const login = await context.tx
      .selectFrom('users')
      .select('passwordExpiresAt')
      .where('id', '=', input.id)
      .executeTakeFirstOrThrow();
    if (login.passwordExpiresAt === null) throw refusal('login_in_use');
  } else {
    await insertLogin(context, input);
  }

  return issuePassword(context, { userId: input.id });
}
