import type { InputOf, OutputOf } from '@studio/domain/api/endpoint';
import type { Page, PageRequest } from '@studio/domain/api/paging';
import { AWAITS_CONFIRMATION, HOLDS_SLOT, type Appointment } from '@studio/domain/appointments/appointment';
import type * as endpoints from '@studio/domain/appointments/endpoints';
import { addTime, dayPeriod, type Instant } from '@studio/domain/time/calendar';
import { expressionBuilder, sql, type Expression, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { RequestContext } from '../../context.ts';
import { isOneOf } from '../../database/expressions.ts';
import { fetchPage } from '../../database/paging.ts';
import type { DB } from '../../database/tables.ts';
import { notFound } from '../../http/refusals.ts';
import { visibleEpisodes } from '../episodes/access.ts';
import { holderOfRole } from '../people/directory.ts';
import { visibleAppointments } from './access.ts';
import { placeOfAppointment } from './places.ts';

function appointments({
  db,
  actor,
}: RequestContext): SelectQueryBuilder<DB, 'appointments' | 'clients', Appointment> {
  const linkedEpisodes = visibleEpisodes(db, actor)
    .innerJoin('appointmentEpisodes', 'appointmentEpisodes.episodeId', 'episodes.id')
    .select(['episodes.id', 'episodes.title', 'episodes.stage', 'episodes.filmingStartedAt'])
    .where('appointmentEpisodes.appointmentId', '=', sql.ref<string>('appointments.id'))
    .orderBy('episodes.position');

  return visibleAppointments(db, actor)
    .innerJoin('clients', 'clients.id', 'appointments.clientId')
    .selectAll('appointments')
    .select([
      'clients.name as clientName',
      holderOfRole('appointments.photographerId', 'photographer').as('photographer'),
      placeOfAppointment.as('place'),
      jsonArrayFrom(linkedEpisodes).as('episodes'),
    ]);
}

function isInView(view: endpoints.AppointmentView, now: Instant): Expression<SqlBool> {
  const where = expressionBuilder<DB, 'appointments'>();

  return {
    // No shoot lasts longer than a day, and saying so spares PostgreSQL all the earlier ones.
    upcoming: where('appointments.startsAt', '>', addTime(now, { days: -1 }))
      .and('appointments.endsAt', '>', now)
      .and('appointments.status', '<>', 'cancelled'),
    past: where('appointments.endsAt', '<=', now).or('appointments.status', '=', 'cancelled'),
    to_confirm: isOneOf('appointments.status', AWAITS_CONFIRMATION),
    postponements: where('appointments.status', '=', 'postpone_requested'),
  }[view];
}

export function listAppointments(
  context: RequestContext,
  input: InputOf<typeof endpoints.listAppointments>,
): Promise<Page<Appointment>> {
  const query = appointments(context).where(isInView(input.view, context.now));
  return fetchPage(
    query,
    input,
    ['appointments.startsAt', 'appointments.id'],
    input.view === 'past' ? 'desc' : 'asc',
  );
}

export function listAgenda(
  context: RequestContext,
  input: InputOf<typeof endpoints.listAgenda>,
): Promise<Page<Appointment>> {
  const { from, until } = dayPeriod(input.day, context.timeZone);
  const query = appointments(context)
    .where('appointments.status', 'in', HOLDS_SLOT)
    .where('appointments.startsAt', '>=', from)
    .where('appointments.startsAt', '<', until);

  return fetchPage(query, input, ['appointments.startsAt', 'appointments.id']);
}

export function getAppointment(
  context: RequestContext,
  { appointmentId }: { appointmentId: string },
): Promise<Appointment> {
  return appointments(context).where('appointments.id', '=', appointmentId).executeTakeFirstOrThrow(notFound);
}

export function countBookingRequests({
  db,
  actor,
  now,
}: RequestContext): Promise<OutputOf<typeof endpoints.countBookingRequests>> {
  return visibleAppointments(db, actor)
    .select(({ fn }) => [
      fn.countAll<number>().filterWhere(isInView('to_confirm', now)).as('toConfirm'),
      fn.countAll<number>().filterWhere(isInView('postponements', now)).as('postponements'),
    ])
    .where('status', 'in', [...AWAITS_CONFIRMATION, 'postpone_requested'])
    .executeTakeFirstOrThrow();
}

/** A preparer may not read appointments, so this gives nothing of one but its time. */
export function listUnpreparedEpisodes(
  { db, actor }: RequestContext,
  page: PageRequest,
): Promise<OutputOf<typeof endpoints.listUnpreparedEpisodes>> {
  const query = visibleEpisodes(db, actor)
    .innerJoin('clients', 'clients.id', 'episodes.clientId')
    .innerJoin('appointmentEpisodes', 'appointmentEpisodes.episodeId', 'episodes.id')
    .innerJoin('appointments', 'appointments.id', 'appointmentEpisodes.appointmentId')
    .select([
      'episodes.id',
      'episodes.title',
      'clients.name as clientName',
      'appointments.startsAt as shootAt',
    ])
    .where('episodes.stage', '=', 'prep')
    .where('episodes.completedAt', 'is', null);

  return fetchPage(query, page, ['appointments.startsAt', 'episodes.position']);
}
