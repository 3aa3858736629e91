import { OVERSEER_ROLES } from '@studio/domain/employment/employment';
import type { Role } from '@studio/domain/people/roles';
import { hasRole, type Actor, type WriteContext } from '../../context.ts';
import type { Database, Tx } from '../../database/connect.ts';
import { notFound } from '../../http/refusals.ts';
import { announce } from '../../live/announce.ts';
import { staffWithRole } from '../people/directory.ts';
import { readEmployee, type Employee } from './employees.ts';
import { refusal } from './refusals.ts';

export function requireOwnOrRole(actor: Actor, userId: string, roles: readonly Role[]): void {
  if (actor.id !== userId && !hasRole(actor, roles)) throw notFound();
}

export async function isSoleManager(db: Database, actor: Actor): Promise<boolean> {
  return actor.role === 'management' && (await staffWithRole(db, 'management')).length === 1;
}

/** Refuses a ruling on one's own employment. A company's only manager is exempt, having nobody to ask. */
export async function requireSomeoneElse({ tx, actor }: WriteContext, userId: string): Promise<void> {
  if (actor.id === userId && !(await isSoleManager(tx, actor))) throw refusal('own_record');
}

/** Issuing, paying, and whatever depends on what has been paid, take turns. Take it before a person's lock. */
export async function lockPayroll(tx: Tx): Promise<void> {
  await tx.selectFrom('staffPolicy').select('isOnlyRow').forNoKeyUpdate().execute();
}

/** Makes changes to one person's attendance, requests and pay take turns. */
export async function lockEmployee(tx: Tx, userId: string): Promise<Employee> {
  await tx.selectFrom('users').select('id').where('id', '=', userId).forNoKeyUpdate().execute();
  return readEmployee(tx, userId);
}

export function announceStaffRecord(
  db: Database,
  topic: 'attendance' | 'requests',
  userId: string,
): Promise<void> {
  return announce(db, { topic, about: { userId } }, { userIds: [userId], roles: OVERSEER_ROLES });
}
