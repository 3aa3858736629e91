import type { Campaign } from '@studio/domain/campaigns/campaign';
import { CAMPAIGN_READERS } from '@studio/domain/campaigns/endpoints';
import type { Money } from '@studio/domain/money/money';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database, Tx } from '../../database/connect.ts';
import type { DB } from '../../database/tables.ts';
import { notFound } from '../../http/refusals.ts';
import { announce } from '../../live/announce.ts';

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

export function lockCampaign(tx: Tx, campaignId: string): Promise<Campaign> {
  return liveCampaigns(tx).where('id', '=', campaignId).forNoKeyUpdate().executeTakeFirstOrThrow(notFound);
}

export function announceCampaign(tx: Tx, campaignId: string): Promise<void> {
  return announce(tx, { topic: 'campaigns', about: { campaignId } }, { roles: CAMPAIGN_READERS });
}
