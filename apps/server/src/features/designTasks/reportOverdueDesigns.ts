import { WITH_DESIGNER } from '@studio/domain/designTasks/designTask';
import { inTransaction, type ChangeContext } from '../../context.ts';
import { EVERY_MINUTE, type Job } from '../../jobs/job.ts';
import { notify } from '../notifications/notify.ts';
import { designerOrOperations, designNotice, requesterOrOperations } from './notices.ts';

async function report(context: ChangeContext): Promise<void> {
  const { tx, now } = context;
  const overdue = await tx
    .updateTable('designTasks')
    .set(({ ref }) => ({ overdueToldFor: ref('dueAt') }))
    .where('status', 'in', WITH_DESIGNER)
    .where('deletedAt', 'is', null)
    .where('dueAt', '<', now)
    .whereRef('overdueToldFor', 'is distinct from', 'dueAt')
    .returningAll()
    .execute();

  for (const task of overdue) {
    const people = [...(await designerOrOperations(tx, task)), ...(await requesterOrOperations(tx, task))];
    await notify(context, people, designNotice('design_overdue', task));
  }
}

/** Tells the designer and the requester, once for each deadline that passes. */
export const reportOverdueDesigns: Job = {
  name: 'report-overdue-designs',
  cron: EVERY_MINUTE,
  run: (context) => inTransaction(context, report),
};
