import type { InputOf, OutputOf } from '@studio/domain/api/endpoint';
import type { Page } from '@studio/domain/api/paging';
import { dayPeriod, type Day, type Instant } from '@studio/domain/time/calendar';
import type * as endpoints from '@studio/domain/workload/endpoints';
import { sql, type Expression, type SelectQueryBuilder } from 'kysely';
import type { Actor, RequestContext } from '../../context.ts';
import { compileOnce, type Given } from '../../database/compileOnce.ts';
import type { Database } from '../../database/connect.ts';
import { fetchPage, mapPage } from '../../database/paging.ts';
import type { DB } from '../../database/tables.ts';
import { notFound } from '../../http/refusals.ts';
import { withLinks } from '../videos/readVideos.ts';

function maySeeWorkOf(actor: Actor, editorId: string): boolean {
  return actor.role !== 'editor' || actor.id === editorId;
}

/** A video counts for whoever uploaded it, even after its episode has gone to another editor. */
function uploadsBetween(
  db: Database,
  from: Instant | Expression<Instant>,
  until: Instant | Expression<Instant>,
): SelectQueryBuilder<DB, 'videos' | 'episodes', object> {
  return db
    .selectFrom('videos')
    .innerJoin('episodes', 'episodes.id', 'videos.episodeId')
    .where('videos.uploadedAt', '>=', from)
    .where('videos.uploadedAt', '<', until)
    .where('videos.withdrawnAt', 'is', null)
    .where('episodes.deletedAt', 'is', null);
}

const countPerEditor = compileOnce((db, given: Given<{ day: Day; timeZone: string; now: Instant }>) => {
  // As subqueries these are worked out once, and not for each row.
  const from = sql<Instant>`(select ${given('day')}::timestamp at time zone ${given('timeZone')})`;
  const until = sql<Instant>`(select (${given('day')}::timestamp + '1 day') at time zone ${given('timeZone')})`;

  const uploads = uploadsBetween(db, from, until)
    .select(({ fn }) => ['videos.editorId', fn.countAll().as('count')])
    .groupBy('videos.editorId');

  const queues = db
    .selectFrom('episodes')
    .select(({ fn }) => [
      'editorId',
      fn.countAll().filterWhere('dueAt', '>=', from).filterWhere('dueAt', '<', until).as('due'),
      fn.countAll().filterWhere('dueAt', '<', given('now')).as('overdue'),
    ])
    .where('stage', '=', sql.lit('editing'))
    .where('deletedAt', 'is', null)
    .groupBy('editorId');

  return db
    .selectFrom('users')
    .leftJoin(uploads.as('uploads'), 'uploads.editorId', 'users.id')
    .leftJoin(queues.as('queues'), 'queues.editorId', 'users.id')
    .select([
      'users.id',
      'users.name',
      sql<number>`coalesce(uploads.count, 0)`.as('uploaded'),
      sql<number>`coalesce(queues.due, 0)`.as('due'),
      sql<number>`coalesce(queues.overdue, 0)`.as('overdue'),
    ])
    .where('users.clientId', 'is', null)
    .where(sql<boolean>`(users.role = 'editor' and users.active or uploads.count > 0)`)
    .orderBy('users.name');
});

export async function getWorkload(
  { db, actor, now, timeZone }: RequestContext,
  { day }: InputOf<typeof endpoints.getWorkload>,
): Promise<OutputOf<typeof endpoints.getWorkload>> {
  const editors = await countPerEditor(db, { day, timeZone, now });
  return { editors: editors.filter((editor) => maySeeWorkOf(actor, editor.id)) };
}

export async function listUploadedVideos(
  context: RequestContext,
  input: InputOf<typeof endpoints.listUploadedVideos>,
): Promise<Page<endpoints.UploadedVideo>> {
  if (!maySeeWorkOf(context.actor, input.editorId)) throw notFound();
  const { from, until } = dayPeriod(input.day, context.timeZone);

  const query = uploadsBetween(context.db, from, until)
    .innerJoin('clients', 'clients.id', 'episodes.clientId')
    .selectAll('videos')
    .select(['episodes.title', 'episodes.stage', 'clients.name as clientName'])
    .where('videos.editorId', '=', input.editorId);

  const page = await fetchPage(query, input, ['videos.uploadedAt', 'videos.id'], input.order);
  return mapPage(page, (video) => withLinks(context, video));
}
