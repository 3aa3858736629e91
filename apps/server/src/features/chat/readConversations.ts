import type { InputOf } from '@studio/domain/api/endpoint';
import type { Page } from '@studio/domain/api/paging';
import type { Conversation, ConversationSummary } from '@studio/domain/chat/conversation';
import type * as endpoints from '@studio/domain/chat/endpoints';
import type { Role } from '@studio/domain/people/roles';
import { sql, type NotNull, type RawBuilder, type SqlBool } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Actor, RequestContext } from '../../context.ts';
import type { Database } from '../../database/connect.ts';
import { matchesSearch } from '../../database/expressions.ts';
import { fetchPage } from '../../database/paging.ts';
import { notFound } from '../../http/refusals.ts';
import { visibleConversation, visibleConversations, type Readings } from './access.ts';
import { lastMessageOfConversation } from './readMessages.ts';

const MOST_UNREAD_COUNTED = 100;

/** The conversations that are in a person's inbox because of their job, even before they have written there. */
const OWN_BY_ROLE: Partial<Record<Role, (actor: Actor) => RawBuilder<unknown>>> = {
  client: ({ clientId }) => sql`select id from conversations where client_id = ${clientId}`,
  operations: () => sql`select id from conversations where kind = 'client'`,
  publisher: ({ id }) => sql`
    select id from conversations
    where kind = 'publisher' and client_id in (select client_id from episodes where publisher_id = ${id})`,
  preparer: ({ id }) => sql`
    select id from conversations
    where kind = 'preparation' and episode_id in (select id from episodes where preparer_id = ${id})`,
  sales: ({ id }) => sql`
    select leads.id from leads
    left join clients on clients.id = leads.client_id
    left join users as owner on owner.id = coalesce(clients.salesperson_id, leads.owner_id)
      and owner.active and owner.role = 'sales'
    where leads.dismissed_at is null and (owner.id is null or owner.id = ${id})`,
};

const colleagueName = sql`
  select colleague.name
  from participants as theirs join users as colleague on colleague.id = theirs.user_id
  where conversations.kind = 'direct' and theirs.conversation_id = conversations.id
    and colleague.id <> reader.id`;

const name = sql<string>`coalesce(
  conversations.title, clients.name,
  (${colleagueName}), (select name from leads where leads.id = conversations.id)
)`;

const HEADING = [
  'conversations.id',
  'conversations.kind',
  name.as('name'),
  'episodes.title as episodeTitle',
] as const;

/** What was said before a person had a login is not news to them. */
const unreadCount = sql<number>`case
  when conversations.last_position <= coalesce(participants.read_position, 0) then 0
  when conversations.active_at < reader.created_at then 0
  else (
    select count(*) from (
      select sender_id, created_at, deleted_at from messages
      where conversation_id = conversations.id and position > coalesce(participants.read_position, 0)
      order by position desc limit ${MOST_UNREAD_COUNTED}
    ) as newest
    where newest.sender_id is distinct from reader.id
      and newest.deleted_at is null and newest.created_at >= reader.created_at
  )
end`;

const isUnanswered = sql<boolean>`reader.role <> 'client' and (
  exists (select from lead_waits where lead_id = conversations.id and answered_at is null)
  or exists (
    select from quick_questions join messages using (id)
    where id = conversations.id and answered_at is null and deleted_at is null
  )
)`;

function isNamedLike(search: string, actor: Actor): RawBuilder<SqlBool> {
  const withSuchAColleague = sql`
    select conversation_id from participants join users on users.id = participants.user_id
    where users.id <> ${actor.id} and users.client_id is null and ${matchesSearch('users.searchText', search)}`;

  return sql`(
    ${matchesSearch('conversations.searchText', search)}
    or ${matchesSearch('clients.searchText', search)}
    or ${matchesSearch('episodes.searchText', search)}
    or (conversations.kind = 'direct' and conversations.id in (${withSuchAColleague}))
    or conversations.id in (select id from leads where ${matchesSearch('leads.searchText', search)})
  )`;
}

function inboxOf(db: Database, actor: Actor): Readings {
  const joined = sql`select conversation_id from participants where user_id = ${actor.id} and is_member`;
  const ownByRole = OWN_BY_ROLE[actor.role]?.(actor);
  const own = ownByRole ? sql`${joined} union ${ownByRole}` : joined;

  return visibleConversations(db, actor).where(sql<SqlBool>`conversations.id in (${own})`);
}

export function listConversations(
  { db, actor }: RequestContext,
  { filter, search, kind, episodeId, ...page }: InputOf<typeof endpoints.listConversations>,
): Promise<Page<ConversationSummary>> {
  let conversations = filter === 'readable' ? visibleConversations(db, actor) : inboxOf(db, actor);

  if (filter === 'unread') conversations = conversations.where(unreadCount, '>', 0);
  if (search) conversations = conversations.where(isNamedLike(search, actor));
  if (kind) conversations = conversations.where('conversations.kind', '=', kind);
  if (episodeId) conversations = conversations.where('conversations.episodeId', '=', episodeId);

  const summaries = conversations
    .select(HEADING)
    .select([
      'conversations.activeAt',
      lastMessageOfConversation.as('lastMessage'),
      unreadCount.as('unreadCount'),
      isUnanswered.as('isUnanswered'),
    ])
    .where('conversations.activeAt', 'is not', null)
    .$narrowType<{ activeAt: NotNull }>();
  return fetchPage(summaries, page, ['conversations.activeAt', 'conversations.id'], 'desc');
}

export function countUnreadConversations({ db, actor }: RequestContext): Promise<{ count: number }> {
  return inboxOf(db, actor)
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where(unreadCount, '>', 0)
    .executeTakeFirstOrThrow();
}

export function getConversation(
  { db, actor }: RequestContext,
  { conversationId }: InputOf<typeof endpoints.getConversation>,
): Promise<Conversation> {
  const members = db
    .selectFrom('participants as membership')
    .innerJoin('users', 'users.id', 'membership.userId')
    .select(['users.id', 'users.name', 'users.role'])
    .where('membership.conversationId', '=', conversationId)
    .where('users.active', 'is', true)
    .where(sql<SqlBool>`conversations.kind in ('direct', 'group')`)
    .orderBy('users.searchText');

  return visibleConversation(db, actor, conversationId)
    .select(HEADING)
    .select(jsonArrayFrom(members).as('members'))
    .executeTakeFirstOrThrow(notFound);
}
