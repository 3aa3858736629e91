import type { InputOf } from '@studio/domain/api/endpoint';
import type { Page } from '@studio/domain/api/paging';
import type { Campaign } from '@studio/domain/campaigns/campaign';
import type * as endpoints from '@studio/domain/campaigns/endpoints';
import type { Money } from '@studio/domain/money/money';
import { dayOf } from '@studio/domain/time/calendar';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { RequestContext } from '../../context.ts';
import type { Database } from '../../database/connect.ts';
import { matchesSearch } from '../../database/expressions.ts';
import { fetchPage } from '../../database/paging.ts';
import type { DB } from '../../database/tables.ts';
import { notFound } from '../../http/refusals.ts';

/** Leaves out a client's own sales thread, what sales set aside, and a lead whose client was deleted. */
export const isRealLead = sql<boolean>`(
  leads.source <> 'existing_client' and leads.dismissed_at is null
  and not exists (select from clients where clients.id = leads.client_id and clients.deleted_at is not null)
)`;

const itsLeads = sql`leads where leads.campaign_id = campaigns.id and ${isRealLead}`;

export function liveCampaigns(db: Database): SelectQueryBuilder<DB, 'campaigns', Campaign> {
  return db
    .selectFrom('campaigns')
    .select(['id', 'name', 'platform', 'startsOn', 'endsOn'])
    .select([
      sql<Money>`json_build_object('amount', budget, 'currency', currency)`.as('budget'),
      sql<Money>`json_build_object('amount', spend, 'currency', currency)`.as('spend'),
      sql<number>`(select count(*) from ${itsLeads})`.as('leadCount'),
      sql<number>`(select count(leads.client_id) from ${itsLeads})`.as('clientCount'),
    ])
    .where('deletedAt', 'is', null);
}

export function findCampaign(db: Database, campaignId: string): Promise<Campaign> {
  return liveCampaigns(db).where('id', '=', campaignId).executeTakeFirstOrThrow(notFound);
}

export function listCampaigns(
  { db, now, timeZone }: RequestContext,
  input: InputOf<typeof endpoints.listCampaigns>,
): Promise<Page<Campaign>> {
  const today = dayOf(now, timeZone);

  let query = liveCampaigns(db).where(matchesSearch('searchText', input.search));
  if (input.live) query = query.where('startsOn', '<=', today).where('endsOn', '>=', today);

  return fetchPage(query, input, ['endsOn', 'id'], 'desc');
}

export async function listCampaignLeads(
  { db }: RequestContext,
  input: InputOf<typeof endpoints.listCampaignLeads>,
): Promise<Page<endpoints.CampaignLead>> {
  const campaign = await findCampaign(db, input.campaignId);

  const query = db
    .selectFrom('leads')
    .leftJoin('clients as client', 'client.id', 'leads.clientId')
    .select(['leads.id', 'leads.createdAt'])
    .select([
      sql<string>`coalesce(client.name, leads.name)`.as('name'),
      sql<boolean>`client.id is not null`.as('isClient'),
    ])
    .where('leads.campaignId', '=', campaign.id)
    .where(isRealLead);
  return fetchPage(query, input, ['leads.createdAt', 'leads.id'], 'desc');
}
