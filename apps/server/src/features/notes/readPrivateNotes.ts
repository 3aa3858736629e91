import type { InputOf } from '@studio/domain/api/endpoint';
import type { Page, PageRequest } from '@studio/domain/api/paging';
import type * as endpoints from '@studio/domain/notes/privateNotes';
import { dayOf, dayPeriod } from '@studio/domain/time/calendar';
import type { SelectQueryBuilder } from 'kysely';
import type { RequestContext } from '../../context.ts';
import { fetchPage } from '../../database/paging.ts';
import type { DB } from '../../database/tables.ts';
import { notFound } from '../../http/refusals.ts';

function ownNotes({
  db,
  actor,
}: RequestContext): SelectQueryBuilder<DB, 'privateNotes' | 'clients', endpoints.PrivateNote> {
  return db
    .selectFrom('privateNotes')
    .innerJoin('clients', 'clients.id', 'privateNotes.clientId')
    .selectAll('privateNotes')
    .select(({ selectFrom }) => [
      'clients.name as clientName',
      selectFrom('episodes')
        .select('title')
        .whereRef('episodes.id', '=', 'privateNotes.episodeId')
        .as('episodeTitle'),
    ])
    .where('authorId', '=', actor.id);
}

export function listPrivateNotes(
  context: RequestContext,
  input: InputOf<typeof endpoints.listPrivateNotes>,
): Promise<Page<endpoints.PrivateNote>> {
  const { day, clientId, episodeId, order } = input;
  let query = ownNotes(context);

  if (clientId) query = query.where('clientId', '=', clientId);
  if (episodeId)
    query = query.where((where) => where('episodeId', 'is', null).or('episodeId', '=', episodeId));
  if (day) {
    const { from, until } = dayPeriod(day, context.timeZone);
    query = query.where((where) =>
      where.or([
        where('privateNotes.createdAt', '>=', from).and('privateNotes.createdAt', '<', until),
        where('remindAt', '>=', from).and('remindAt', '<', until),
      ]),
    );
  }

  return fetchPage(query, input, ['privateNotes.createdAt', 'privateNotes.position'], order);
}

export function listNoteReminders(
  context: RequestContext,
  page: PageRequest,
): Promise<Page<endpoints.PrivateNote>> {
  const { now, timeZone } = context;
  const query = ownNotes(context).where('remindAt', '>=', dayPeriod(dayOf(now, timeZone), timeZone).from);

  return fetchPage(query, page, ['remindAt', 'privateNotes.position']);
}

export function getPrivateNote(
  context: RequestContext,
  { id }: { id: string },
): Promise<endpoints.PrivateNote> {
  return ownNotes(context).where('privateNotes.id', '=', id).executeTakeFirstOrThrow(notFound);
}
