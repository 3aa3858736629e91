import type { InputOf, OutputOf } from '@studio/domain/api/endpoint';
import { dayPeriod } from '@studio/domain/time/calendar';
import type * as endpoints from '@studio/domain/workload/endpoints';
import type { RequestContext } from '../../context.ts';
import { withLinks } from '../videos/readVideos.ts';

/** A video counts for whoever uploaded it, even after its episode has gone to another editor. */
export async function getWorkload(
  context: RequestContext,
  { day, order }: InputOf<typeof endpoints.getWorkload>,
): Promise<OutputOf<typeof endpoints.getWorkload>> {
  const { db, actor, now, timeZone } = context;
  const { from, until } = dayPeriod(day, timeZone);
  const isOwnOnly = actor.role === 'editor';

  const uploads = db
    .selectFrom('videos')
    .innerJoin('episodes', 'episodes.id', 'videos.episodeId')
    .where('videos.uploadedAt', '>=', from)
    .where('videos.uploadedAt', '<', until)
    .where('videos.withdrawnAt', 'is', null)
    .where('episodes.deletedAt', 'is', null)
    .$if(isOwnOnly, (query) => query.where('videos.editorId', '=', actor.id));

  const videos = await uploads
    .innerJoin('clients', 'clients.id', 'episodes.clientId')
    .selectAll('videos')
    .select(['episodes.title', 'episodes.stage', 'clients.name as clientName'])
    .orderBy('videos.uploadedAt', order)
    .orderBy('videos.version', order)
    .execute();

  const editors = await db
    .selectFrom('users')
    .leftJoin('episodes as queued', (join) =>
      join
        .onRef('queued.editorId', '=', 'users.id')
        .on('queued.stage', '=', 'editing')
        .on('queued.completedAt', 'is', null)
        .on('queued.deletedAt', 'is', null),
    )
    .select(({ fn }) => [
      'users.id',
      'users.name',
      fn
        .countAll<number>()
        .filterWhere('queued.dueAt', '>=', from)
        .filterWhere('queued.dueAt', '<', until)
        .as('due'),
      fn.countAll<number>().filterWhere('queued.dueAt', '<', now).as('overdue'),
    ])
    .where((where) =>
      where.or([
        where('users.role', '=', 'editor').and('users.active', 'is', true),
        where('users.id', 'in', uploads.select('videos.editorId')),
      ]),
    )
    .$if(isOwnOnly, (query) => query.where('users.id', '=', actor.id))
    .groupBy('users.id')
    .orderBy('users.name')
    .execute();

  const videosByEditor = Map.groupBy(
    videos.map((video) => withLinks(context, video)),
    (video) => video.editorId,
  );
  return { editors: editors.map((editor) => ({ ...editor, videos: videosByEditor.get(editor.id) ?? [] })) };
}
