import type { ProtocolTaskFields } from '@studio/domain/protocolTasks/endpoints';
import { recordAudit } from '../../audit/recordAudit.ts';
import type { WriteContext } from '../../context.ts';
import type { Tx } from '../../database/connect.ts';
import { isRetry } from '../../database/isRetry.ts';
import { requireFuture } from '../../http/requireFuture.ts';
import { notify } from '../notifications/notify.ts';
import { areActiveStaff } from '../people/directory.ts';
import { announceTask, lockVisibleTask } from './access.ts';
import { replaceSteps, settleCompletion } from './checklist.ts';
import { taskNotice } from './notices.ts';
import { refusal } from './refusals.ts';

async function requireStaff(tx: Tx, userId: string): Promise<void> {
  if (!(await areActiveStaff(tx, [userId]))) throw refusal('not_staff');
}

export async function createProtocolTask(
  context: WriteContext,
  input: ProtocolTaskFields,
): Promise<{ id: string }> {
  const { tx, now } = context;
  const { steps, ...task } = input;
  const { id, assigneeId } = task;
  if (await isRetry(context, input)) return { id };

  await requireStaff(tx, assigneeId);
  requireFuture(task.dueAt, now, 'dueAt');

  await tx.insertInto('protocolTasks').values(task).execute();
  await replaceSteps(tx, id, steps);

  await recordAudit(context, 'protocol_task_created', id, task);
  await notify(context, [assigneeId], taskNotice('protocol_task_assigned', task));
  await announceTask(tx, id, assigneeId);
  return { id };
}

export async function updateProtocolTask(
  context: WriteContext,
  { id, steps, ...changes }: ProtocolTaskFields,
): Promise<void> {
  const { tx, now } = context;
  const before = await lockVisibleTask(context, id);
  const task = { ...before, ...changes };

  await requireStaff(tx, task.assigneeId);
  if (task.dueAt !== before.dueAt) requireFuture(task.dueAt, now, 'dueAt');

  await tx.updateTable('protocolTasks').set(changes).where('id', '=', id).execute();
  await replaceSteps(tx, id, steps);
  await settleCompletion(context, task);

  const kind = task.assigneeId === before.assigneeId ? 'protocol_task_changed' : 'protocol_task_assigned';
  await recordAudit(context, 'protocol_task_changed', id, changes);
  await notify(context, [task.assigneeId], taskNotice(kind, task));
  await announceTask(tx, id, before.assigneeId, task.assigneeId);
}
