import { PROTOCOL_KEEPERS } from '@studio/domain/protocolTasks/endpoints';
import type { Selectable, SelectQueryBuilder } from 'kysely';
import { hasRole, type Actor, type WriteContext } from '../../context.ts';
import type { Database, Tx } from '../../database/connect.ts';
import type { DB } from '../../database/tables.ts';
import { notFound } from '../../http/refusals.ts';
import { announce } from '../../live/announce.ts';

export type TaskRow = Selectable<DB['protocolTasks']>;

export function visibleTasks(db: Database, actor: Actor): SelectQueryBuilder<DB, 'protocolTasks', object> {
  const tasks = db.selectFrom('protocolTasks').where('deletedAt', 'is', null);

  return hasRole(actor, PROTOCOL_KEEPERS) ? tasks : tasks.where('assigneeId', '=', actor.id);
}

export function lockVisibleTask({ tx, actor }: WriteContext, taskId: string): Promise<TaskRow> {
  return visibleTasks(tx, actor)
    .selectAll()
    .where('id', '=', taskId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(notFound);
}

export function announceTask(tx: Tx, taskId: string, ...assigneeIds: string[]): Promise<void> {
  return announce(
    tx,
    { topic: 'protocolTasks', about: { taskId } },
    { roles: PROTOCOL_KEEPERS, userIds: assigneeIds },
  );
}
