import type { InputOf, OutputOf } from '@studio/domain/api/endpoint';
import type * as endpoints from '@studio/domain/campaigns/endpoints';
import { recordAudit } from '../../audit/recordAudit.ts';
import type { WriteContext } from '../../context.ts';
import type { Database } from '../../database/connect.ts';
import { notFound } from '../../http/refusals.ts';
import { changeLead, lockLead } from '../salesInbox/access.ts';
import { findCampaign, liveCampaigns } from './access.ts';
import { refusal } from './refusals.ts';

export async function campaignOfLead(
  db: Database,
  leadId: string,
): Promise<OutputOf<typeof endpoints.getLeadCampaign>> {
  const { source, campaignId } = await db
    .selectFrom('leads')
    .select(['source', 'campaignId'])
    .where('id', '=', leadId)
    .executeTakeFirstOrThrow(notFound);
  const campaign = await liveCampaigns(db).where('id', '=', campaignId).executeTakeFirst();

  return { campaign: campaign ?? null, wasAlreadyClient: source === 'existing_client' };
}

export async function setLeadCampaign(
  context: WriteContext,
  { leadId, campaignId }: InputOf<typeof endpoints.setLeadCampaign>,
): Promise<void> {
  const { tx } = context;
  await lockLead(context, leadId);

  const before = await campaignOfLead(tx, leadId);
  if (before.wasAlreadyClient) throw refusal('was_already_client');
  const campaign = campaignId ? await findCampaign(tx, campaignId) : null;

  await changeLead(tx, leadId, { campaignId });
  await recordAudit(context, 'lead_campaign_set', leadId, {
    from: before.campaign?.name,
    to: campaign?.name,
  });
}
