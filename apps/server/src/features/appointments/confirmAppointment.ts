import type { InputOf } from '@studio/domain/api/endpoint';
import { AWAITS_CONFIRMATION } from '@studio/domain/appointments/appointment';
import type * as endpoints from '@studio/domain/appointments/endpoints';
import { slotFrom } from '@studio/domain/appointments/slots';
import { recordAudit } from '../../audit/recordAudit.ts';
import type { WriteContext } from '../../context.ts';
import { requireFuture } from '../../http/requireFuture.ts';
import { followAppointment } from '../hospitality/arrivals.ts';
import { loginsOfClient, requireRole } from '../people/directory.ts';
import {
  announceAppointment,
  changeAppointment,
  lockAppointmentInStatus,
  type AppointmentRow,
} from './access.ts';
import { linkEpisodes, makeFilmingDueAtEnd, unlinkEpisodes } from './linkedEpisodes.ts';
import { emailConfirmation, photographerOf, tellAbout } from './notices.ts';
import { lockSchedule } from './schedule.ts';

const TIME_AND_PLACE = ['startsAt', 'placeName', 'lat', 'lng'] as const;

async function tellWhatChanged(
  context: WriteContext,
  before: AppointmentRow,
  after: AppointmentRow,
): Promise<void> {
  const { tx } = context;
  const wasConfirmed = before.status === 'confirmed';
  const hasMoved = TIME_AND_PLACE.some((column) => before[column] !== after[column]);

  if (!wasConfirmed || hasMoved) {
    const kind = wasConfirmed ? 'appointment_changed' : 'appointment_confirmed';
    await tellAbout(context, await loginsOfClient(tx, after.clientId), kind, after);
    await emailConfirmation(context, after);
    await followAppointment(context, after);
  }

  if (before.photographerId !== after.photographerId) {
    await tellAbout(context, await photographerOf(tx, before), 'shoot_unassigned', before);
    await tellAbout(context, await photographerOf(tx, after), 'shoot_assigned', after);
  } else if (hasMoved) {
    await tellAbout(context, await photographerOf(tx, after), 'appointment_changed', after);
  }
}

export async function confirmAppointment(
  context: WriteContext,
  { appointmentId, ...plan }: InputOf<typeof endpoints.confirmAppointment>,
): Promise<void> {
  const { tx, now } = context;
  const { startsAt, photographerId, location, episodeIds } = plan;
  const rules = await lockSchedule(tx);
  const before = await lockAppointmentInStatus(context, appointmentId, [...AWAITS_CONFIRMATION, 'confirmed']);

  // A shoot that is under way can still be confirmed or changed.
  const endsAt = startsAt === before.startsAt ? before.endsAt : slotFrom(startsAt, rules).until;
  requireFuture(endsAt, now);
  await requireRole(tx, photographerId, 'photographer');

  const after = await changeAppointment(tx, appointmentId, {
    status: 'confirmed',
    startsAt,
    endsAt,
    photographerId,
    placeName: location?.name ?? null,
    lat: location?.place.lat ?? null,
    lng: location?.place.lng ?? null,
    reason: '',
  });
  await unlinkEpisodes(context, appointmentId);
  await linkEpisodes(context, after, episodeIds);
  await makeFilmingDueAtEnd(context, after);

  await recordAudit(context, 'appointment_confirmed', appointmentId, plan);
  await tellWhatChanged(context, before, after);
  // Both are announced, so that the shoot also leaves the phone of a photographer who lost it.
  await announceAppointment(tx, before);
  await announceAppointment(tx, after);
}
