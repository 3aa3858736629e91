import { WITH_DESIGNER } from '@studio/domain/designTasks/designTask';
import { untranslated } from '@studio/domain/language/language';
import type { Deletion } from '@studio/domain/trash/endpoints';
import type { WriteContext } from '../../context.ts';
import { refuseIfClientInTrash } from '../clients/trashClient.ts';
import { notify } from '../notifications/notify.ts';
import { moveToTrash, type TrashKind } from '../trash/moveToTrash.ts';
import { announceTask, changeTask, lockVisibleTask } from './access.ts';
import { designNotice } from './notices.ts';

export const trashedDesignTask: TrashKind = {
  name: 'design_task',
  label: { en: 'Design task', ar: 'مهمة تصميم' },
  bin: 'management',

  async restore({ tx }, id) {
    const task = await changeTask(tx, id, { deletedAt: null });

    await refuseIfClientInTrash(tx, task.clientId);
    await announceTask(tx, task);
  },
};

export async function trashDesignTask(context: WriteContext, deletion: Deletion): Promise<void> {
  const { tx, now } = context;
  const task = await lockVisibleTask(context, deletion.id);

  await changeTask(tx, task.id, { deletedAt: now });

  await moveToTrash(context, trashedDesignTask, deletion, untranslated(task.title));
  if (WITH_DESIGNER.includes(task.status))
    await notify(context, [task.designerId], designNotice('design_withdrawn', task));
  await announceTask(tx, task);
}
