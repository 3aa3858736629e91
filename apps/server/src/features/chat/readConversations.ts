import type { InputOf } from '@studio/domain/api/endpoint';
import type { Page } from '@studio/domain/api/paging';
import type { Conversation, ConversationSummary } from '@studio/domain/chat/conversation';
import type * as endpoints from '@studio/domain/chat/endpoints';
import type { Role } from '@studio/domain/people/roles';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Actor, RequestContext } from '../../context.ts';
import { EVERY_ROW, isOneOf, matchesSearch } from '../../database/expressions.ts';
import { fetchPage } from '../../database/paging.ts';
import { notFound } from '../../http/refusals.ts';
import { visibleConversation, visibleConversations } from './access.ts';
import { lastMessageOfConversation } from './readMessages.ts';

const MOST_UNREAD_COUNTED = 100;

type Listed = Pick<ConversationSummary, 'id' | 'activeAt'>;

/** The conversations that are in a person's inbox because of their job, even before they have written there. */
const OWN_BY_ROLE: Partial<Record<Role, (actor: Actor) => RawBuilder<SqlBool>>> = {
  client: ({ clientId }) => sql`client_id = ${clientId}`,
  operations: () => sql`kind = 'client'`,
  publisher: ({ id }) => sql`kind = 'publisher' and client_id = any(array(
    select distinct client_id from episodes where publisher_id = ${id} and deleted_at is null
  ))`,
  preparer: ({ id }) => sql`kind = 'preparation' and episode_id in (
    select id from episodes where preparer_id = ${id}
  )`,
  sales: ({ id }) => sql`kind = 'sales' and id in (
    select leads.id from leads
    left join clients on clients.id = leads.client_id
    left join users as owner on owner.id = coalesce(clients.salesperson_id, leads.owner_id)
      and owner.active and owner.role = 'sales'
    where leads.dismissed_at is null and (owner.id is null or owner.id = ${id})
  )`,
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
  const isAbout = (
    table: 'clients' | 'episodes' | 'leads',
    column: string,
  ): RawBuilder<SqlBool> => sql`exists (
    select from ${sql.table(table)} as topic
    where topic.id = ${sql.ref(column)} and ${matchesSearch('topic.searchText', search)}
  )`;
  const withSuchAColleague = sql`
    select conversation_id from participants join users on users.id = participants.user_id
    where users.id <> ${actor.id} and users.client_id is null and ${matchesSearch('users.searchText', search)}`;

  return sql`(
    ${matchesSearch('conversations.searchText', search)}
    or ${isAbout('clients', 'conversations.clientId')}
    or ${isAbout('episodes', 'conversations.episodeId')}
    or (conversations.kind = 'direct' and conversations.id in (${withSuchAColleague}))
    or ${isAbout('leads', 'conversations.id')}
  )`;
}

/** In the list's own order, so that PostgreSQL checks and reads only as many as fill a page. */
function newestFirst(condition: RawBuilder<unknown>): RawBuilder<Listed> {
  return sql`(
    select id, active_at from conversations
    where active_at is not null and ${condition} order by active_at desc, id desc
  )`;
}

function inboxOf(actor: Actor, isWanted: RawBuilder<unknown>): RawBuilder<Listed> {
  const joined = sql`select conversation_id from participants where user_id = ${actor.id} and is_member`;
  // Given an array, PostgreSQL looks these up. Given a subquery, it walks everyone's chats to find them.
  const asMember = newestFirst(sql`id = any(array(${joined})) and ${isWanted}`);

  const isOwnByRole = OWN_BY_ROLE[actor.role]?.(actor);
  if (!isOwnByRole) return asMember;

  const byRole = newestFirst(sql`${isOwnByRole} and id not in (${joined}) and ${isWanted}`);
  return sql`(${asMember} union all ${byRole} order by active_at desc, id desc)`;
}

export function listConversations(
  { db, actor }: RequestContext,
  { filter, search, kind, episodeId, ...page }: InputOf<typeof endpoints.listConversations>,
): Promise<Page<ConversationSummary>> {
  const conditions = [EVERY_ROW];
  if (search) conditions.push(isNamedLike(search, actor));
  if (kind) conditions.push(isOneOf('kind', [kind]));
  if (episodeId) conditions.push(sql`episode_id = ${episodeId}`);
  const isWanted = sql.join(conditions, sql` and `);

  // All that a client may read is in their inbox.
  const listed = filter === 'readable' && !actor.clientId ? newestFirst(isWanted) : inboxOf(actor, isWanted);

  let summary = visibleConversations(db, actor)
    .select(HEADING)
    .select([
      lastMessageOfConversation.as('lastMessage'),
      unreadCount.as('unreadCount'),
      isUnanswered.as('isUnanswered'),
    ])
    .where('conversations.id', '=', sql.ref<string>('listed.id'))
    // Without a limit PostgreSQL folds this into a join, and checks every chat before it takes a page.
    .limit(sql.lit(1));
  if (filter === 'unread') summary = summary.where(unreadCount, '>', 0);

  const summaries = db
    .selectFrom(listed.as('listed'))
    .crossJoinLateral(summary.as('summary'))
    .selectAll('summary')
    .select('listed.activeAt');
  return fetchPage(summaries, page, ['listed.activeAt', 'listed.id'], 'desc');
}

export function countUnreadConversations({ db, actor }: RequestContext): Promise<{ count: number }> {
  return visibleConversations(db, actor)
    .innerJoin(inboxOf(actor, EVERY_ROW).as('listed'), 'listed.id', 'conversations.id')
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
