import type { InputOf } from '@studio/domain/api/endpoint';
import { foldForSearch } from '@studio/domain/language/search';
import type * as endpoints from '@studio/domain/people/endpoints';
import { STAFF_ROLES } from '@studio/domain/people/roles';
import { recordAudit } from '../../audit/recordAudit.ts';
import type { ChangeContext, WriteContext } from '../../context.ts';
import type { Tx } from '../../database/connect.ts';
import { onViolation } from '../../database/constraints.ts';
import { notFound } from '../../http/refusals.ts';
import { announce, disconnect } from '../../live/announce.ts';
import { issuePassword } from '../auth/issuePassword.ts';
import { endSignInsOf } from '../auth/signIns.ts';
import { cutOffFromFormerClient, requireLiveClient } from './clientLogins.ts';
import { refusal } from './refusals.ts';

/** Locks every manager, so that two cannot remove each other at the same moment. */
async function refuseIfLastManager(tx: Tx, userId: string): Promise<void> {
  const managers = await tx
    .selectFrom('users')
    .select('id')
    .where('role', '=', 'management')
    .where('active', 'is', true)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();

  if (managers.length === 1 && managers[0]?.id === userId) throw refusal('last_manager');
}

/** A person who leaves or changes role empties their seats, so episodes change too. */
async function announceChange(tx: Tx, userId: string): Promise<void> {
  await announce(tx, { topic: 'people' }, { roles: STAFF_ROLES, userIds: [userId] });
  await announce(tx, { topic: 'episodes' }, { roles: ['operations', 'management'] });
}

export async function updateLogin(
  context: WriteContext,
  { userId, ...changes }: InputOf<typeof endpoints.updateLogin>,
): Promise<void> {
  const { tx } = context;
  const isClient = changes.role === 'client';
  const clientId = isClient ? changes.clientId : null;

  if (changes.role !== 'management') await refuseIfLastManager(tx, userId);
  const before = await tx
    .selectFrom('users')
    .select(['name', 'username', 'role', 'departmentId', 'clientId'])
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(notFound);
  if ((before.role === 'client') !== isClient) throw refusal('account_type_fixed');

  const isMoving = clientId !== null && clientId !== before.clientId;
  if (isMoving) await requireLiveClient(tx, clientId);

  await tx
    .updateTable('users')
    .set({
      ...changes,
      searchText: foldForSearch(changes.name),
      departmentId: isClient ? null : changes.departmentId,
      clientId,
    })
    .where('id', '=', userId)
    .execute()
    .catch(onViolation('username_taken', refusal('username_taken')));

  if (isMoving) await cutOffFromFormerClient(context, userId);

  await recordAudit(context, 'login_changed', userId, { from: before, to: changes });
  await announceChange(tx, userId);
  if (changes.role !== before.role) await disconnect(tx, userId);
}

export async function setLoginActive(
  context: ChangeContext,
  { userId, active }: InputOf<typeof endpoints.setLoginActive>,
): Promise<void> {
  const { tx } = context;
  if (!active) await refuseIfLastManager(tx, userId);

  const { clientId } = await tx
    .updateTable('users')
    .set((user) => ({
      active,
      deactivatedAt: active ? null : user.fn.coalesce('deactivatedAt', user.val(context.now)),
    }))
    .where('id', '=', userId)
    .returning('clientId')
    .executeTakeFirstOrThrow(notFound);
  if (active && clientId) await requireLiveClient(tx, clientId);
  if (!active) await endSignInsOf(context, userId);

  await recordAudit(context, active ? 'login_reactivated' : 'login_deactivated', userId);
  await announceChange(tx, userId);
}

export async function resetPassword(
  context: WriteContext,
  { userId }: { userId: string },
): Promise<endpoints.IssuedPassword> {
  // A reset ends the person's sign-ins, so a manager would be thrown out before reading their own.
  if (userId === context.actor.id) throw refusal('own_password');

  return issuePassword(context, { userId });
}
