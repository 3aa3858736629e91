import { untranslated } from '@studio/domain/language/language';
import type { Deletion } from '@studio/domain/trash/endpoints';
import type { WriteContext } from '../../context.ts';
import { moveToTrash, type TrashKind } from '../trash/moveToTrash.ts';
import { announceNotes, lockOwnNote } from './access.ts';

export const trashedNote: TrashKind = {
  name: 'note',
  label: { en: 'Note', ar: 'ملاحظة' },
  bin: 'management',

  async restore({ tx }, id) {
    const { clientId } = await tx
      .updateTable('notes')
      .set({ deletedAt: null })
      .where('id', '=', id)
      .returning('clientId')
      .executeTakeFirstOrThrow();
    await announceNotes(tx, clientId);
  },
};

export async function trashNote(context: WriteContext, deletion: Deletion): Promise<void> {
  const { tx, now } = context;
  const { id, text, clientId } = await lockOwnNote(context, deletion.id);

  await tx.updateTable('notes').set({ deletedAt: now }).where('id', '=', id).execute();

  await moveToTrash(context, trashedNote, deletion, untranslated(text));
  await announceNotes(tx, clientId);
}
