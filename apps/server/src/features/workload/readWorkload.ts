import type { InputOf, OutputOf } from '@studio/domain/api/endpoint';
import type { Page } from '@studio/domain/api/paging';
import type { Day, Instant } from '@studio/domain/time/calendar';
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

type Value<Type> = Type | Expression<Type>;

interface Bounds {
  from: Expression<Instant>;
  until: Expression<Instant>;
}

/** PostgreSQL finds these many times faster than `dayPeriod`. As subqueries they are found once, not for each row. */
function boundsOf(day: Value<Day>, timeZone: Value<string>): Bounds {
  return {
    from: sql`(select ${day}::timestamp at time zone ${timeZone})`,
    until: sql`(select (${day}::timestamp + '1 day') at time zone ${timeZone})`,
  };
}

/** A video counts for whoever uploaded it, even after its episode has gone to another editor. */
function uploadsWithin(db: Database, { from, until }: Bounds): SelectQueryBuilder<DB, 'videos', object> {
  const trashed = db.selectFrom('episodes').select('id').where('deletedAt', 'is not', null);

  return db
    .selectFrom('videos')
    .where('videos.uploadedAt', '>=', from)
    .where('videos.uploadedAt', '<', until)
    .where('videos.withdrawnAt', 'is', null)
    .where('videos.episodeId', 'not in', trashed);
}

const countPerEditor = compileOnce((db, given: Given<{ day: Day; timeZone: string; now: Instant }>) => {
  const { from, until } = boundsOf(given('day'), given('timeZone'));

  const uploads = uploadsWithin(db, { from, until })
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
    .where('dueAt', '<', sql<Instant>`greatest(${until}, ${given('now')})`)
    .groupBy('editorId');

  return db
    .with('uploads', () => uploads)
    .selectFrom('users')
    .leftJoin('uploads', 'uploads.editorId', 'users.id')
    .leftJoin(queues.as('queues'), 'queues.editorId', 'users.id')
    .select([
      'users.id',
      'users.name',
      sql<number>`coalesce(uploads.count, 0)`.as('uploaded'),
      sql<number>`coalesce(queues.due, 0)`.as('due'),
      sql<number>`coalesce(queues.overdue, 0)`.as('overdue'),
    ])
    .where(
      sql<boolean>`(users.role = 'editor' and users.active or users.id = any(array(select editor_id from uploads)))`,
    )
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

  const query = uploadsWithin(context.db, boundsOf(input.day, context.timeZone))
    .innerJoin('episodes', 'episodes.id', 'videos.episodeId')
    .innerJoin('clients', 'clients.id', 'episodes.clientId')
    .selectAll('videos')
    .select(['episodes.title', 'episodes.stage', 'clients.name as clientName'])
    .where('videos.editorId', '=', input.editorId);

  const page = await fetchPage(query, input, ['videos.uploadedAt', 'videos.id'], input.order);
  return mapPage(page, (video) => withLinks(context, video));
}
