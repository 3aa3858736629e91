import type { InputOf } from '@studio/domain/api/endpoint';
import type * as endpoints from '@studio/domain/protocolTasks/endpoints';
import { recordAudit } from '../../audit/recordAudit.ts';
import type { WriteContext } from '../../context.ts';
import type { Tx } from '../../database/connect.ts';
import { notFound } from '../../http/refusals.ts';
import { notify } from '../notifications/notify.ts';
import { staffOrManagement } from '../people/directory.ts';
import { announceTask, lockVisibleTask, type TaskRow } from './access.ts';
import { taskNotice } from './notices.ts';

export async function replaceSteps(
  tx: Tx,
  taskId: string,
  steps: endpoints.ProtocolTaskFields['steps'],
): Promise<void> {
  const before = await tx.deleteFrom('protocolSteps').where('taskId', '=', taskId).returningAll().execute();
  const ticks = new Map(before.map(({ id, doneAt }) => [id, doneAt]));

  await tx
    .insertInto('protocolSteps')
    .values(
      steps.map((step, position) => ({ ...step, taskId, position, doneAt: ticks.get(step.id) ?? null })),
    )
    .execute();
}

/** Completes the task when no step is left, and reopens it when one is. */
export async function settleCompletion(context: WriteContext, task: TaskRow): Promise<void> {
  const { tx, now } = context;
  const openStep = await tx
    .selectFrom('protocolSteps')
    .select('id')
    .where('taskId', '=', task.id)
    .where('doneAt', 'is', null)
    .executeTakeFirst();
  const completedAt = openStep ? null : (task.completedAt ?? now);

  await tx.updateTable('protocolTasks').set({ completedAt }).where('id', '=', task.id).execute();

  if (completedAt && !task.completedAt) {
    await notify(context, await staffOrManagement(tx, 'hr'), taskNotice('protocol_task_done', task));
  }
}

export async function tickProtocolStep(
  context: WriteContext,
  { taskId, stepId, isDone }: InputOf<typeof endpoints.tickProtocolStep>,
): Promise<void> {
  const { tx, now } = context;
  const task = await lockVisibleTask(context, taskId);

  const step = await tx
    .updateTable('protocolSteps')
    .set({ doneAt: isDone ? now : null })
    .where('taskId', '=', taskId)
    .where('id', '=', stepId)
    .returning('text')
    .executeTakeFirstOrThrow(notFound);
  await settleCompletion(context, task);

  await recordAudit(context, isDone ? 'protocol_step_ticked' : 'protocol_step_unticked', taskId, step);
  await announceTask(tx, taskId, task.assigneeId);
}
