import { untranslated } from '@studio/domain/language/language';
import type { Deletion } from '@studio/domain/trash/endpoints';
import type { WriteContext } from '../../context.ts';
import { moveToTrash, type TrashKind } from '../trash/moveToTrash.ts';
import { announceProgram, lockProgram } from './access.ts';

export const trashedProgram: TrashKind = {
  name: 'program',
  label: { en: 'Program', ar: 'برنامج' },
  bin: 'management',

  async restore({ tx }, id) {
    await tx.updateTable('programs').set({ deletedAt: null }).where('id', '=', id).execute();
    await announceProgram(tx, id);
  },
};

export async function trashProgram(context: WriteContext, deletion: Deletion): Promise<void> {
  const { tx, now } = context;
  const { id, name } = await lockProgram(tx, deletion.id);

  await tx.updateTable('programs').set({ deletedAt: now }).where('id', '=', id).execute();

  await moveToTrash(context, trashedProgram, deletion, untranslated(name));
  await announceProgram(tx, id);
}
