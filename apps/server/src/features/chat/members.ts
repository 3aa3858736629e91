import type { Tx } from '../../database/connect.ts';
import { refusal } from './refusals.ts';

export async function addMembers(tx: Tx, conversationId: string, userIds: string[]): Promise<void> {
  if (userIds.length === 0) return;

  await tx
    .insertInto('participants')
    .values([...new Set(userIds)].map((userId) => ({ conversationId, userId, isMember: true })))
    .onConflict((conflict) => conflict.columns(['conversationId', 'userId']).doUpdateSet({ isMember: true }))
    .execute();
}

export async function requireActiveStaff(tx: Tx, userIds: string[]): Promise<void> {
  const staff = await tx
    .selectFrom('users')
    .select('id')
    .where('id', 'in', userIds)
    .where('role', '<>', 'client')
    .where('active', 'is', true)
    .execute();
  if (staff.length !== new Set(userIds).size) throw refusal('not_a_colleague');
}
