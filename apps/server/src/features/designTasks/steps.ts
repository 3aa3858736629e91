import type { InputOf } from '@studio/domain/api/endpoint';
import { WITH_DESIGNER } from '@studio/domain/designTasks/designTask';
import type * as endpoints from '@studio/domain/designTasks/endpoints';
import { recordAudit } from '../../audit/recordAudit.ts';
import type { WriteContext } from '../../context.ts';
import { notify } from '../notifications/notify.ts';
import { announceTask, changeTask, lockTaskInStatus, type TaskRow } from './access.ts';
import { requireOwnImages } from './images.ts';
import { designerOrOperations, designNotice, requesterOrOperations } from './notices.ts';

interface Step {
  status: 'delivered' | 'returned' | 'accepted';
  note?: string;
  imageIds?: string[];
}

async function takeStep(
  context: WriteContext,
  task: TaskRow,
  { status, note = '', imageIds = [] }: Step,
): Promise<void> {
  const { tx, actor, now } = context;

  await changeTask(tx, task.id, { status });
  await tx
    .insertInto('designSteps')
    .values({ taskId: task.id, status, note, imageIds, byId: actor.id, at: now })
    .execute();

  const otherSide =
    status === 'delivered' ? await requesterOrOperations(tx, task) : await designerOrOperations(tx, task);
  await recordAudit(context, `design_${status}`, task.id);
  await notify(context, otherSide, designNotice(`design_${status}`, task));
  await announceTask(tx, task);
}

export async function deliverDesign(
  context: WriteContext,
  { id, imageIds, note }: InputOf<typeof endpoints.deliverDesign>,
): Promise<void> {
  const task = await lockTaskInStatus(context, id, [...WITH_DESIGNER, 'delivered']);

  // A retry after a lost reply carries the very same uploads.
  const earlierTry = await context.tx
    .selectFrom('designSteps')
    .select('id')
    .where('taskId', '=', id)
    .where((where) => where('imageIds', '=', where.val(imageIds)))
    .executeTakeFirst();
  if (earlierTry) return;

  await requireOwnImages(context, id, imageIds);
  await takeStep(context, task, { status: 'delivered', note, imageIds });
}

export async function acceptDesign(context: WriteContext, { id }: { id: string }): Promise<void> {
  const task = await lockTaskInStatus(context, id, ['delivered']);
  await takeStep(context, task, { status: 'accepted' });
}

export async function returnDesign(
  context: WriteContext,
  { id, note }: InputOf<typeof endpoints.returnDesign>,
): Promise<void> {
  const task = await lockTaskInStatus(context, id, ['delivered', 'accepted']);
  await takeStep(context, task, { status: 'returned', note });
}
