import type { InputOf } from '@studio/domain/api/endpoint';
import type { Page } from '@studio/domain/api/paging';
import {
  WITH_DESIGNER,
  type DesignTask,
  type DesignTaskSummary,
} from '@studio/domain/designTasks/designTask';
import type * as endpoints from '@studio/domain/designTasks/endpoints';
import type { MediaLink } from '@studio/domain/media/endpoints';
import { sql } from 'kysely';
import type { RequestContext } from '../../context.ts';
import { isOneOf } from '../../database/expressions.ts';
import { fetchPage, mapPage } from '../../database/paging.ts';
import { notFound } from '../../http/refusals.ts';
import { linkToMedia } from '../../media/links.ts';
import { holderOfRole } from '../people/directory.ts';
import { visibleTasks } from './access.ts';

const coverId = sql<string | null>`coalesce(
  (
    select design_steps.image_ids[1] from design_steps
    where task_id = design_tasks.id and design_steps.status = 'delivered' order by design_steps.id desc limit 1
  ),
  design_tasks.image_ids[1]
)`;

const SUMMARY_COLUMNS = [
  'clients.name as clientName',
  holderOfRole('designTasks.designerId', 'designer').as('designer'),
  coverId.as('coverId'),
] as const;

function coverOf(context: RequestContext, task: { coverId: string | null }): MediaLink | null {
  return task.coverId ? linkToMedia(context, task.coverId) : null;
}

function imagesOf(context: RequestContext, { imageIds }: { imageIds: string[] }): MediaLink[] {
  return imageIds.map((imageId) => linkToMedia(context, imageId));
}

export async function listDesignTasks(
  context: RequestContext,
  input: InputOf<typeof endpoints.listDesignTasks>,
): Promise<Page<DesignTaskSummary>> {
  const { view, episodeId } = input;
  let query = visibleTasks(context.db, context.actor)
    .innerJoin('clients', 'clients.id', 'designTasks.clientId')
    .selectAll('designTasks')
    .select(SUMMARY_COLUMNS);

  if (view) query = query.where(isOneOf('status', view === 'open' ? WITH_DESIGNER : [view]));
  if (episodeId) query = query.where('episodeId', '=', episodeId);

  const page = await fetchPage(
    query,
    input,
    ['dueAt', 'designTasks.id'],
    view === 'accepted' ? 'desc' : 'asc',
  );
  return mapPage(page, (task) => ({ ...task, cover: coverOf(context, task) }));
}

export async function getDesignTask(context: RequestContext, { id }: { id: string }): Promise<DesignTask> {
  const { db, actor } = context;
  const task = await visibleTasks(db, actor)
    .innerJoin('clients', 'clients.id', 'designTasks.clientId')
    .innerJoin('users', 'users.id', 'designTasks.requesterId')
    .leftJoin('episodes', 'episodes.id', 'designTasks.episodeId')
    .selectAll('designTasks')
    .select([...SUMMARY_COLUMNS, 'users.name as requesterName', 'episodes.title as episodeTitle'])
    .where('designTasks.id', '=', id)
    .executeTakeFirstOrThrow(notFound);

  const steps = await db
    .selectFrom('designSteps')
    .innerJoin('users', 'users.id', 'designSteps.byId')
    .selectAll('designSteps')
    .select('users.name as byName')
    .where('taskId', '=', id)
    .orderBy('designSteps.id', 'desc')
    .execute();

  return {
    ...task,
    cover: coverOf(context, task),
    images: imagesOf(context, task),
    steps: steps.map((step) => ({ ...step, images: imagesOf(context, step) })),
  };
}
