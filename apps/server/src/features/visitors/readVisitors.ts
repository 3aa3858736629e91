import type { InputOf, OutputOf } from '@studio/domain/api/endpoint';
import type { Page } from '@studio/domain/api/paging';
import { dayOf, dayPeriod } from '@studio/domain/time/calendar';
import type * as endpoints from '@studio/domain/visitors/endpoints';
import type { Selectable, SelectQueryBuilder } from 'kysely';
import type { RequestContext } from '../../context.ts';
import type { Database } from '../../database/connect.ts';
import { fetchPage, mapPage } from '../../database/paging.ts';
import type { DB } from '../../database/tables.ts';
import { notFound } from '../../http/refusals.ts';
import { linkToMedia } from '../../media/links.ts';

type Visit = Selectable<DB['visitors']> & { loggedByName: string };

function visits(db: Database): SelectQueryBuilder<DB, 'visitors' | 'users', Visit> {
  return db
    .selectFrom('visitors')
    .innerJoin('users', 'users.id', 'visitors.loggedById')
    .selectAll('visitors')
    .select('users.name as loggedByName');
}

function withPhoto(context: RequestContext, visit: Visit): endpoints.Visitor {
  return { ...visit, photo: visit.photoId ? linkToMedia(context, visit.photoId) : null };
}

export async function listVisitors(
  context: RequestContext,
  input: InputOf<typeof endpoints.listVisitors>,
): Promise<Page<endpoints.Visitor>> {
  let query = visits(context.db);

  if (input.inside) query = query.where('outAt', 'is', null);
  if (input.day) {
    const { from, until } = dayPeriod(input.day, context.timeZone);
    query = query.where('inAt', '>=', from).where('inAt', '<', until);
  }

  const page = await fetchPage(query, input, ['inAt', 'visitors.position'], 'desc');
  return mapPage(page, (visit) => withPhoto(context, visit));
}

export async function getVisitor(
  context: RequestContext,
  { visitorId }: { visitorId: string },
): Promise<endpoints.Visitor> {
  const visit = await visits(context.db)
    .where('visitors.id', '=', visitorId)
    .executeTakeFirstOrThrow(notFound);
  return withPhoto(context, visit);
}

export function countVisitors({
  db,
  now,
  timeZone,
}: RequestContext): Promise<OutputOf<typeof endpoints.countVisitors>> {
  const midnight = dayPeriod(dayOf(now, timeZone), timeZone).from;

  return db
    .selectFrom('visitors')
    .select(({ fn }) => [
      fn.countAll<number>().filterWhere('outAt', 'is', null).as('inside'),
      fn.countAll<number>().filterWhere('inAt', '>=', midnight).as('today'),
    ])
    .where((where) => where('outAt', 'is', null).or('inAt', '>=', midnight))
    .executeTakeFirstOrThrow();
}
