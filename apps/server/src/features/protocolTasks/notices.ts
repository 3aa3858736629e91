import { untranslated, type Bilingual } from '@studio/domain/language/language';
import type { ProtocolNoticeKind } from '@studio/domain/protocolTasks/endpoints';
import { inTransaction, type ChangeContext } from '../../context.ts';
import { EVERY_MINUTE, type Job } from '../../jobs/job.ts';
import { notify, type Notice } from '../notifications/notify.ts';
import { staffOrManagement } from '../people/directory.ts';

const TITLES: Record<ProtocolNoticeKind, Bilingual> = {
  protocol_task_assigned: { en: 'A protocol task for you', ar: 'مهمة بروتوكول لك' },
  protocol_task_changed: { en: 'Your protocol task changed', ar: 'تم تعديل مهمة البروتوكول' },
  protocol_task_overdue: { en: 'A protocol task is overdue', ar: 'مهمة بروتوكول متأخرة' },
  protocol_task_done: { en: 'A protocol task is done', ar: 'أُنجزت مهمة بروتوكول' },
};

export function taskNotice(kind: ProtocolNoticeKind, { id, title }: { id: string; title: string }): Notice {
  return { kind, refId: id, title: TITLES[kind], body: untranslated(title), isGrouped: true };
}

async function tellOfOverdueTasks(context: ChangeContext): Promise<void> {
  const { tx, now } = context;
  const overdue = await tx
    .updateTable('protocolTasks')
    .set(({ ref }) => ({ overdueToldFor: ref('dueAt') }))
    .where('completedAt', 'is', null)
    .where('deletedAt', 'is', null)
    .where('dueAt', '<', now)
    .whereRef('overdueToldFor', 'is distinct from', 'dueAt')
    .returning(['id', 'title', 'assigneeId'])
    .execute();
  const hr = await staffOrManagement(tx, 'hr');

  for (const task of overdue) {
    await notify(context, [task.assigneeId, ...hr], taskNotice('protocol_task_overdue', task));
  }
}

export const reportOverdueTasks: Job = {
  name: 'report-overdue-protocol-tasks',
  cron: EVERY_MINUTE,
  run: (context) => inTransaction(context, tellOfOverdueTasks),
};
