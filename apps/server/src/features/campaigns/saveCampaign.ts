import type { CampaignFields } from '@studio/domain/campaigns/endpoints';
import { foldForSearch } from '@studio/domain/language/search';
import type { Insertable } from 'kysely';
import { recordAudit } from '../../audit/recordAudit.ts';
import type { WriteContext } from '../../context.ts';
import { isRetry } from '../../database/isRetry.ts';
import type { DB } from '../../database/tables.ts';
import { announceCampaign, lockCampaign } from './access.ts';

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
