import type { LiveEvent } from '@studio/domain/api/topics';
import type { Role } from '@studio/domain/people/roles';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../database/connect.ts';

export const LIVE_CHANNEL = 'live';

// An id takes 39 bytes, and a whole NOTIFY must stay under 8,000.
const IDS_PER_NOTIFY = 150;

/** Whoever matches any of these is told. */
export interface Audience {
  userIds?: readonly (string | null)[];
  roles?: readonly Role[];
  /** Every login of this client. */
  clientId?: string | null;
}

export type Broadcast = { event: LiveEvent; audience: Audience } | { disconnectUserId: string };

/** The payloads that together reach the whole audience. */
export function announcementOf(event: LiveEvent, { userIds = [], ...groups }: Audience): string[] {
  const audiences: Audience[] = [{ ...groups, userIds: userIds.slice(0, IDS_PER_NOTIFY) }];

  for (let start = IDS_PER_NOTIFY; start < userIds.length; start += IDS_PER_NOTIFY) {
    audiences.push({ userIds: userIds.slice(start, start + IDS_PER_NOTIFY) });
  }
  return audiences.map((audience) => JSON.stringify({ event, audience } satisfies Broadcast));
}

/** A statement that selects this sends the payloads too, which saves it a round trip. */
export function broadcasting(payloads: string[] | RawBuilder<string[]>): RawBuilder<number> {
  return sql`(select count(pg_notify(${LIVE_CHANNEL}, payload)) from unnest(${payloads}::text[]) as payload)`;
}

/** Tells open phones, on every server process, to refetch. PostgreSQL holds it back until the commit. */
export async function announce(db: Database, event: LiveEvent, audience: Audience): Promise<void> {
  await sql`select ${broadcasting(announcementOf(event, audience))}`.execute(db);
}

/** Closes a person's sockets. Those whose sign-in still holds come back, with the person's present role. */
export async function disconnect(db: Database, userId: string): Promise<void> {
  const payload = JSON.stringify({ disconnectUserId: userId } satisfies Broadcast);
  await sql`select ${broadcasting([payload])}`.execute(db);
}
