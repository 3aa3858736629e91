import type { InputOf } from '@studio/domain/api/endpoint';
import type { Page } from '@studio/domain/api/paging';
import type { Campaign } from '@studio/domain/campaigns/campaign';
import type * as endpoints from '@studio/domain/campaigns/endpoints';
import { dayOf } from '@studio/domain/time/calendar';
import { sql } from 'kysely';
import type { RequestContext } from '../../context.ts';
import { matchesSearch } from '../../database/expressions.ts';
import { fetchPage } from '../../database/paging.ts';
import { findCampaign, isRealLead, liveCampaigns } from './access.ts';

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
