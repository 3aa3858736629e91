import type { InputOf } from '@studio/domain/api/endpoint';
import type { Named } from '@studio/domain/api/fields';
import type { Page } from '@studio/domain/api/paging';
import type * as endpoints from '@studio/domain/protocolTasks/endpoints';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { RequestContext } from '../../context.ts';
import { fetchPage } from '../../database/paging.ts';
import type { DB } from '../../database/tables.ts';
import { notFound } from '../../http/refusals.ts';
import { visibleTasks } from './access.ts';

const assignee = sql<Named | null>`(
  select json_build_object('id', users.id, 'name', users.name)
  from users where users.id = protocol_tasks.assignee_id and users.active
)`;

const steps = sql<endpoints.ProtocolStep[]>`(
  select json_agg(json_build_object('id', steps.id, 'text', steps.text, 'doneAt', steps.done_at) order by steps.position)
  from protocol_steps as steps where steps.task_id = protocol_tasks.id
)`;

function tasksWithSteps({
  db,
  actor,
}: RequestContext): SelectQueryBuilder<DB, 'protocolTasks', endpoints.ProtocolTask> {
  return visibleTasks(db, actor)
    .select(['id', 'title', 'dueAt', 'completedAt'])
    .select([assignee.as('assignee'), steps.as('steps')]);
}

export function listProtocolTasks(
  context: RequestContext,
  input: InputOf<typeof endpoints.listProtocolTasks>,
): Promise<Page<endpoints.ProtocolTask>> {
  let query = tasksWithSteps(context).where('completedAt', input.done ? 'is not' : 'is', null);
  if (input.mine) query = query.where('assigneeId', '=', context.actor.id);

  return fetchPage(query, input, ['dueAt', 'id'], input.done ? 'desc' : 'asc');
}

export function getProtocolTask(
  context: RequestContext,
  { taskId }: { taskId: string },
): Promise<endpoints.ProtocolTask> {
  return tasksWithSteps(context).where('id', '=', taskId).executeTakeFirstOrThrow(notFound);
}
