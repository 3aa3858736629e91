import type { DesignStatus } from '@studio/domain/designTasks/designTask';
import type { Role } from '@studio/domain/people/roles';
import type { Selectable, SelectQueryBuilder, Updateable } from 'kysely';
import type { Actor, WriteContext } from '../../context.ts';
import type { Database, Tx } from '../../database/connect.ts';
import { NO_ROW } from '../../database/expressions.ts';
import type { DB } from '../../database/tables.ts';
import { notFound } from '../../http/refusals.ts';
import { announce } from '../../live/announce.ts';
import { refusal } from './refusals.ts';

export type TaskRow = Selectable<DB['designTasks']>;

const SEE_EVERY_TASK: Role[] = ['operations', 'management'];
const SEE_OWN_REQUESTS: Role[] = ['publisher', 'marketing'];

export function visibleTasks(db: Database, actor: Actor): SelectQueryBuilder<DB, 'designTasks', object> {
  const tasks = db.selectFrom('designTasks').where('designTasks.deletedAt', 'is', null);

  if (SEE_EVERY_TASK.includes(actor.role)) return tasks;
  if (SEE_OWN_REQUESTS.includes(actor.role)) return tasks.where('requesterId', '=', actor.id);
  if (actor.role === 'designer') return tasks.where('designerId', '=', actor.id);
  return tasks.where(NO_ROW);
}

export function lockVisibleTask({ tx, actor }: WriteContext, id: string): Promise<TaskRow> {
  return visibleTasks(tx, actor)
    .selectAll()
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(notFound);
}

export async function lockTaskInStatus(
  context: WriteContext,
  id: string,
  statuses: DesignStatus[],
): Promise<TaskRow> {
  const task = await lockVisibleTask(context, id);

  if (!statuses.includes(task.status)) throw refusal('design_task_moved_on');
  return task;
}

export function changeTask(tx: Tx, id: string, changes: Updateable<DB['designTasks']>): Promise<TaskRow> {
  return tx
    .updateTable('designTasks')
    .set(changes)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function announceTask(db: Database, { designerId, requesterId }: TaskRow): Promise<void> {
  return announce(
    db,
    { topic: 'designTasks' },
    { roles: SEE_EVERY_TASK, userIds: [designerId, requesterId] },
  );
}
