import type { LiveEvent } from '@studio/domain/api/topics';
import type { Role } from '@studio/domain/people/roles';
import { sql } from 'kysely';
import type { Database } from '../database/connect.ts';

export const LIVE_CHANNEL = 'live';

// NOTIFY refuses a payload of 8,000 bytes, and an id takes 39.
const IDS_PER_NOTIFY = 150;

/** Whoever matches any of these is told. */
export interface Audience {
  userIds?: readonly (string | null)[];
  roles?: readonly Role[];
  /** Every login of this client. */
  clientId?: string | null;
}

export type Broadcast = { event: LiveEvent; audience: Audience } | { disconnectUserId: string };

async function broadcast(db: Database, message: Broadcast): Promise<void> {
  await sql`select pg_notify(${LIVE_CHANNEL}, ${JSON.stringify(message)})`.execute(db);
}

/** Tells open phones, on every server process, to refetch. PostgreSQL holds it back until the commit. */
export async function announce(
  db: Database,
  event: LiveEvent,
  { userIds = [], ...groups }: Audience,
): Promise<void> {
  await broadcast(db, { event, audience: { ...groups, userIds: userIds.slice(0, IDS_PER_NOTIFY) } });

  for (let start = IDS_PER_NOTIFY; start < userIds.length; start += IDS_PER_NOTIFY) {
    await broadcast(db, { event, audience: { userIds: userIds.slice(start, start + IDS_PER_NOTIFY) } });
  }
}

/** Closes a person's sockets. Those whose sign-in still holds come back, with the person's present role. */
export async function disconnect(db: Database, userId: string): Promise<void> {
  await broadcast(db, { disconnectUserId: userId });
}
