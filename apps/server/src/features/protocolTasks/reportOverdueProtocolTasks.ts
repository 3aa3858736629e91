import { inTransaction, type ChangeContext } from '../../context.ts';
import { EVERY_MINUTE, type Job } from '../../jobs/job.ts';
import { notify } from '../notifications/notify.ts';
import { staffOrManagement } from '../people/directory.ts';
import { taskNotice } from './notices.ts';

async function report(context: ChangeContext): Promise<void> {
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

export const reportOverdueProtocolTasks: Job = {
  name: 'report-overdue-protocol-tasks',
  cron: EVERY_MINUTE,
  run: (context) => inTransaction(context, report),
};
