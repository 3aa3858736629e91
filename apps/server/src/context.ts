import type { Language } from '@studio/domain/language/language';
import type { Role } from '@studio/domain/people/roles';
import type { Instant } from '@studio/domain/time/calendar';
import type { PgBoss } from 'pg-boss';
import type { Logger } from 'pino';
import type { Database, Tx } from './database/connect.ts';
import type { Services } from './services/services.ts';

export interface Clock {
  now(): Instant;
}

/** What lives as long as the process. */
export interface Runtime {
  db: Database;
  clock: Clock;
  queue: PgBoss;
  services: Services;
  log: Logger;
  /** Kept outside the database. Each use derives its own key from it. */
  secretKey: string;
}

/** The person who is calling. */
export interface Actor {
  id: string;
  name: string;
  role: Role;
  clientId: string | null;
  signInId: string;
}

/** What one request or one job works with. A job has no actor. */
export interface Context extends Runtime {
  actor: Actor | null;
  now: Instant;
  timeZone: string;
}

export interface RequestContext extends Context {
  actor: Actor;
  language: Language;
}

/** Leaves `db` out, so that nothing in a transaction can take a second connection. */
type InTransaction<Outer extends Context> = Omit<Outer, 'db'> & { tx: Tx };

/** A change made by a person. */
export type WriteContext = InTransaction<RequestContext>;

/** A change made by a person or by a job. */
export type ChangeContext = InTransaction<Context>;

export function inTransaction<Outer extends Context, Result>(
  { db, ...context }: Outer,
  work: (context: InTransaction<Outer>) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute((tx) => work({ ...context, tx }));
}

/** The context of work that no signed-in person asked for. */
export async function systemContext(runtime: Runtime): Promise<Context> {
  const { timeZone } = await runtime.db.selectFrom('company').select('timeZone').executeTakeFirstOrThrow();
  return { ...runtime, actor: null, now: runtime.clock.now(), timeZone };
}

export function hasRole(actor: Actor, roles: readonly Role[]): boolean {
  return roles.includes(actor.role);
}
