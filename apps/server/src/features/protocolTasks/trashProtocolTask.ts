import { untranslated } from '@studio/domain/language/language';
import type { Deletion } from '@studio/domain/trash/endpoints';
import type { WriteContext } from '../../context.ts';
import { moveToTrash, type TrashKind } from '../trash/moveToTrash.ts';
import { announceTask, lockVisibleTask } from './access.ts';

export const trashedProtocolTask: TrashKind = {
  name: 'protocol_task',
  label: { en: 'Protocol task', ar: 'مهمة بروتوكول' },
  bin: 'management',

  async restore({ tx }, id) {
    const { assigneeId } = await tx
      .updateTable('protocolTasks')
      .set({ deletedAt: null })
      .where('id', '=', id)
      .returning('assigneeId')
      .executeTakeFirstOrThrow();
    await announceTask(tx, id, assigneeId);
  },
};

export async function trashProtocolTask(context: WriteContext, deletion: Deletion): Promise<void> {
  const { tx, now } = context;
  const { id, title, assigneeId } = await lockVisibleTask(context, deletion.id);

  await tx.updateTable('protocolTasks').set({ deletedAt: now }).where('id', '=', id).execute();

  await moveToTrash(context, trashedProtocolTask, deletion, untranslated(title));
  await announceTask(tx, id, assigneeId);
}
