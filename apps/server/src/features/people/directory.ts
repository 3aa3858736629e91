import type { Named } from '@studio/domain/api/fields';
import { ROLE_NAMES, type StaffRole } from '@studio/domain/people/roles';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../database/connect.ts';
import { refusal } from './refusals.ts';

/** The `{ id, name }` of the person that a column points to, or null once they have left or changed role. */
export function holderOfRole(column: string, role: StaffRole): RawBuilder<Named | null> {
  return sql`(
    select json_build_object('id', holder.id, 'name', holder.name)
    from users as holder where holder.id = ${sql.ref(column)} and holder.active and holder.role = ${role}
  )`;
}

export async function staffWithRole(db: Database, ...roles: StaffRole[]): Promise<string[]> {
  const staff = await db
    .selectFrom('users')
    .select('id')
    .where('role', 'in', roles)
    .where('active', 'is', true)
    .execute();
  return staff.map((person) => person.id);
}

/** Whoever is told what a role should know: management, while nobody holds it. */
export async function staffOrManagement(db: Database, role: StaffRole): Promise<string[]> {
  const staff = await staffWithRole(db, role);
  return staff.length > 0 ? staff : staffWithRole(db, 'management');
}

export function operationsOrManagement(db: Database): Promise<string[]> {
  return staffOrManagement(db, 'operations');
}

/** For news that operations may read too, which falls to them while nobody holds any of these roles. */
export async function staffOrOperations(db: Database, ...roles: StaffRole[]): Promise<string[]> {
  const staff = await staffWithRole(db, ...roles);
  return staff.length > 0 ? staff : operationsOrManagement(db);
}

export async function loginsOfClient(db: Database, clientId: string): Promise<string[]> {
  const logins = await db
    .selectFrom('users')
    .select('id')
    .where('clientId', '=', clientId)
    .where('active', 'is', true)
    .execute();
  return logins.map((login) => login.id);
}

export async function holdsRole(db: Database, userId: string, role: StaffRole): Promise<boolean> {
  const person = await db
    .selectFrom('users')
    .select(['role', 'active'])
    .where('id', '=', userId)
    .executeTakeFirst();
  return person?.role === role && person.active;
}

export async function requireRole(db: Database, userId: string, role: StaffRole): Promise<void> {
  if (!(await holdsRole(db, userId, role))) throw refusal('wrong_role', { role: ROLE_NAMES[role] });
}

/** Whoever was given the work, or operations once they have left or changed role. */
export async function assigneeOrOperations(
  db: Database,
  userId: string | null,
  role: StaffRole,
): Promise<string[]> {
  return userId && (await holdsRole(db, userId, role)) ? [userId] : operationsOrManagement(db);
}

export async function areActiveStaff(db: Database, userIds: string[]): Promise<boolean> {
  const staff = await db
    .selectFrom('users')
    .select('id')
    .where('id', 'in', userIds)
    .where('role', '<>', 'client')
    .where('active', 'is', true)
    .execute();

  return staff.length === new Set(userIds).size;
}
