import { untranslated } from '@studio/domain/language/language';
import type { Deletion } from '@studio/domain/trash/endpoints';
import type { WriteContext } from '../../context.ts';
import { moveToTrash, type TrashKind } from '../trash/moveToTrash.ts';
import { announceCampaign, lockCampaign } from './access.ts';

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
