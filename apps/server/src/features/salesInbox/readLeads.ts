import type { InputOf } from '@studio/domain/api/endpoint';
import type { Named } from '@studio/domain/api/fields';
import type { Page } from '@studio/domain/api/paging';
import { foldForSearch } from '@studio/domain/language/search';
import type * as endpoints from '@studio/domain/salesInbox/endpoints';
import { replyRouteFor, type Lead, type LeadSummary } from '@studio/domain/salesInbox/lead';
import type { Instant } from '@studio/domain/time/calendar';
import { sql, type Nullable, type RawBuilder, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { Context, RequestContext } from '../../context.ts';
import type { Database } from '../../database/connect.ts';
import { isAmong } from '../../database/expressions.ts';
import { fetchPage } from '../../database/paging.ts';
import type { DB } from '../../database/tables.ts';
import { notFound } from '../../http/refusals.ts';
import { lastMessageOfConversation } from '../chat/readMessages.ts';
import { asPhoneSearch } from '../clients/search.ts';
import { holderOfRole } from '../people/directory.ts';

type LeftJoined = 'clients' | 'leadWaits';
type Leads = SelectQueryBuilder<
  Omit<DB, LeftJoined> & { [Table in LeftJoined]: Nullable<DB[Table]> },
  'leads' | 'conversations' | LeftJoined,
  LeadSummary
>;

const phone = sql<string | null>`coalesce(clients.phone, leads.phone)`;
const email = sql<string | null>`case when clients.id is null then leads.email else clients.email end`;
const owner = sql<Named | null>`case
  when clients.salesperson_id is null then ${holderOfRole('leads.ownerId', 'sales')}
  else ${holderOfRole('clients.salespersonId', 'sales')}
end`;
const hasLogin = sql<boolean>`exists (select from users where users.client_id = leads.client_id and users.active)`;

/** Whether a row of `lead_waits` has lasted long enough for the automatic reminder. */
export function hasWaitedTooLong(now: Instant): RawBuilder<boolean> {
  return sql`(lead_waits.since + make_interval(mins => (select reminder_minutes from sales_inbox)) <= ${now}) is true`;
}

function leadSummaries(db: Database, now: Instant): Leads {
  return db
    .selectFrom('leads')
    .innerJoin('conversations', 'conversations.id', 'leads.id')
    .leftJoin('clients', 'clients.id', 'leads.clientId')
    .leftJoin('leadWaits', (join) =>
      join.onRef('leadWaits.leadId', '=', 'leads.id').on('leadWaits.answeredAt', 'is', null),
    )
    .select(['leads.id', 'leads.clientId', 'leads.remindAt', 'leads.remindNote', 'leads.dismissedAt'])
    .select([
      sql<string>`coalesce(clients.name, leads.name)`.as('name'),
      owner.as('owner'),
      'leadWaits.since as waitingSince',
      hasWaitedTooLong(now).as('isOverdue'),
      lastMessageOfConversation.as('lastMessage'),
    ])
    .where('clients.deletedAt', 'is', null);
}

function isFoundBy(search: string): RawBuilder<SqlBool> {
  const folded = foldForSearch(search);
  const digits = asPhoneSearch(search);

  const found = sql`(
    select leads.id from leads left join clients on clients.id = leads.client_id
    where strpos(coalesce(clients.search_text, leads.search_text), ${folded}) > 0
      or strpos(${email}, ${folded}) > 0 or strpos(${phone}, ${digits}) > 0
  )`;
  return isAmong('conversations.id', found);
}

function isOwnedBy(userId: string): RawBuilder<SqlBool> {
  return sql`(
    leads.client_id = any(array(select id from clients where salesperson_id = ${userId}))
    or (clients.salesperson_id is null and leads.owner_id = ${userId})
  )`;
}

export function listLeads(
  { db, actor, now }: RequestContext,
  { filter, search, ...page }: InputOf<typeof endpoints.listLeads>,
): Promise<Page<LeadSummary>> {
  let leads = leadSummaries(db, now).where(
    'leads.dismissedAt',
    filter === 'dismissed' ? 'is not' : 'is',
    null,
  );
  if (search) leads = leads.where(isFoundBy(search));

  if (filter === 'unanswered') {
    return fetchPage(leads.where('leadWaits.id', 'is not', null), page, ['leadWaits.since', 'leads.id']);
  }
  if (filter === 'followUps') {
    return fetchPage(leads.where('leads.remindAt', 'is not', null), page, ['leads.remindAt', 'leads.id']);
  }
  if (filter === 'mine') leads = leads.where(isOwnedBy(actor.id));

  const started = leads
    .where('conversations.kind', '=', sql.lit('sales'))
    .where('conversations.activeAt', 'is not', null);
  return fetchPage(started, page, ['conversations.activeAt', 'conversations.id'], 'desc');
}

export async function findLead(
  db: Database,
  { now, services }: Pick<Context, 'now' | 'services'>,
  leadId: string,
): Promise<Lead> {
  const lead = await leadSummaries(db, now)
    .select([phone.as('phone'), email.as('email'), hasLogin.as('hasLogin'), 'leads.lastWroteByEmail'])
    .where('leads.id', '=', leadId)
    .executeTakeFirstOrThrow(notFound);

  const canBeEmailed = lead.email !== null && services.messageChannel !== undefined;
  return { ...lead, replyRoute: replyRouteFor({ ...lead, canBeEmailed }) };
}
