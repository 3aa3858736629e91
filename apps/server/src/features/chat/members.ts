import type { Tx } from '../../database/connect.ts';
import { areActiveStaff } from '../people/directory.ts';
import { refusal } from './refusals.ts';

export async function addMembers(tx: Tx, conversationId: string, userIds: string[]): Promise<void> {
  if (userIds.length === 0) return;

  await tx
    .insertInto('participants')
    .values([...new Set(userIds)].map((userId) => ({ conversationId, userId, isMember: true })))
    .onConflict((conflict) => conflict.columns(['conversationId', 'userId']).doUpdateSet({ isMember: true }))
    .execute();
}

export async function requireColleagues(tx: Tx, userIds: string[]): Promise<void> {
  if (!(await areActiveStaff(tx, userIds))) throw refusal('not_a_colleague');
}
