import { HEARTBEAT_MS } from '@studio/domain/api/live';
import { addTime, type Instant } from '@studio/domain/time/calendar';
import type { NotNull } from 'kysely';
import type { RequestContext } from '../../context.ts';
import type { Database } from '../../database/connect.ts';
import { isStaffOrItsClient, visibleConversations } from './access.ts';

const HEARTBEATS_OF_GRACE = 2.5;

/** A connection that its server process has not confirmed since then is taken to be gone. */
export function oldestLiveConfirmation(now: Instant): Instant {
  return addTime(now, { milliseconds: -HEARTBEATS_OF_GRACE * HEARTBEAT_MS });
}

/** Who has the app open on the other side of a conversation that both have opened. Groups do not count. */
export function onlineContactsOf(
  db: Database,
  person: { id: string },
  now: Instant,
): Promise<{ userId: string; conversationId: string }[]> {
  const online = db
    .selectFrom('liveConnections')
    .select('userId')
    .where('confirmedAt', '>=', oldestLiveConfirmation(now));

  return visibleConversations(db, person)
    .innerJoin('participants as theirs', 'theirs.conversationId', 'conversations.id')
    .innerJoin('users as other', 'other.id', 'theirs.userId')
    .select(['theirs.userId', 'theirs.conversationId'])
    .where('participants.userId', '=', person.id)
    .where('other.id', '<>', person.id)
    .where('other.id', 'in', online)
    .where(isStaffOrItsClient('other'))
    .where((where) =>
      where('conversations.kind', '=', 'direct').or(
        'other.clientId',
        'is distinct from',
        where.ref('reader.clientId'),
      ),
    )
    .$narrowType<{ userId: NotNull; conversationId: NotNull }>()
    .execute();
}

export async function listOnlineConversations({
  db,
  actor,
  now,
}: RequestContext): Promise<{ conversationIds: string[] }> {
  const contacts = await onlineContactsOf(db, actor, now);
  return { conversationIds: [...new Set(contacts.map((contact) => contact.conversationId))] };
}
