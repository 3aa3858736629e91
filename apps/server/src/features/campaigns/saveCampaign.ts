import type { Campaign } from '@studio/domain/campaigns/campaign';
import { CAMPAIGN_READERS, type CampaignFields } from '@studio/domain/campaigns/endpoints';
import { untranslated } from '@studio/domain/language/language';
import { foldForSearch } from '@studio/domain/language/search';
import type { Deletion } from '@studio/domain/trash/endpoints';
import type { Insertable } from 'kysely';
import { recordAudit } from '../../audit/recordAudit.ts';
import type { WriteContext } from '../../context.ts';
import type { Tx } from '../../database/connect.ts';
import { isRetry } from '../../database/isRetry.ts';
import type { DB } from '../../database/tables.ts';
import { notFound } from '../../http/refusals.ts';
import { announce } from '../../live/announce.ts';
import { moveToTrash, type TrashKind } from '../trash/moveToTrash.ts';
import { liveCampaigns } from './readCampaigns.ts';

function lockCampaign(tx: Tx, campaignId: string): Promise<Campaign> {
  return liveCampaigns(tx).where('id', '=', campaignId).forNoKeyUpdate().executeTakeFirstOrThrow(notFound);
}

function announceCampaign(tx: Tx, campaignId: string): Promise<void> {
  return announce(tx, { topic: 'campaigns', about: { campaignId } }, { roles: CAMPAIGN_READERS });
}

function rowOf({ budget, spend, ...details }: CampaignFields): Insertable<DB['campaigns']> {
  return {
    ...details,
    searchText: foldForSearch(details.name),
    currency: budget.currency,
    budget: budget.amount,
    spend: spend?.amount ?? 0,
  };
}

export async function createCampaign(context: WriteContext, input: CampaignFields): Promise<{ id: string }> {
  const { tx } = context;
  const { id } = input;
  if (await isRetry(context, input)) return { id };

  await tx.insertInto('campaigns').values(rowOf(input)).execute();

  await recordAudit(context, 'campaign_created', id, input);
  await announceCampaign(tx, id);
  return { id };
}

export async function updateCampaign(context: WriteContext, input: CampaignFields): Promise<void> {
  const { tx } = context;
  const { id } = input;
  const before = await lockCampaign(tx, id);

  await tx.updateTable('campaigns').set(rowOf(input)).where('id', '=', id).execute();

  await recordAudit(context, 'campaign_changed', id, { from: before, to: input });
  await announceCampaign(tx, id);
}

export const trashedCampaign: TrashKind = {
  name: 'campaign',
  label: { en: 'Campaign', ar: 'حملة' },
  bin: 'management',

  async restore({ tx }, id) {
    await tx.updateTable('campaigns').set({ deletedAt: null }).where('id', '=', id).execute();
    await announceCampaign(tx, id);
  },
};

export async function trashCampaign(context: WriteContext, deletion: Deletion): Promise<void> {
  const { tx, now } = context;
  const { id, name } = await lockCampaign(tx, deletion.id);

  await tx.updateTable('campaigns').set({ deletedAt: now }).where('id', '=', id).execute();

  await moveToTrash(context, trashedCampaign, deletion, untranslated(name));
  await announceCampaign(tx, id);
}
