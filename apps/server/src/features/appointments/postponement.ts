import type { InputOf } from '@studio/domain/api/endpoint';
import { MAY_BE_POSTPONED, type AppointmentStatus } from '@studio/domain/appointments/appointment';
import type * as endpoints from '@studio/domain/appointments/postponement';
import { slotFrom } from '@studio/domain/appointments/slots';
import { recordAudit } from '../../audit/recordAudit.ts';
import type { WriteContext } from '../../context.ts';
import { requireFuture } from '../../http/requireFuture.ts';
import { followAppointment } from '../hospitality/arrivals.ts';
import { loginsOfClient, operationsOrManagement } from '../people/directory.ts';
import {
  announceAppointment,
  changeAppointment,
  lockAppointmentInStatus,
  type AppointmentRow,
} from './access.ts';
import { makeFilmingDueAtEnd } from './linkedEpisodes.ts';
import { attendeesOf, emailConfirmation, tellAbout } from './notices.ts';
import { refusal } from './refusals.ts';
import { lockSchedule } from './schedule.ts';

/** Only confirming gives an appointment a photographer, so one that has a photographer was confirmed. */
function statusBeforeRequest({ photographerId }: AppointmentRow): AppointmentStatus {
  return photographerId ? 'confirmed' : 'booked';
}

export async function requestPostponement(
  context: WriteContext,
  { appointmentId, requestedStart, reason }: InputOf<typeof endpoints.requestPostponement>,
): Promise<void> {
  const { tx, now } = context;
  const { startsAt } = await lockAppointmentInStatus(context, appointmentId, MAY_BE_POSTPONED);

  if (startsAt <= now) throw refusal('appointment_started');
  if (requestedStart <= startsAt) throw refusal('start_not_later');

  const asked = await changeAppointment(tx, appointmentId, {
    status: 'postpone_requested',
    requestedStart,
    reason,
  });

  await recordAudit(context, 'postponement_requested', appointmentId, { from: startsAt, to: requestedStart });
  await tellAbout(context, await operationsOrManagement(tx), 'postponement_requested', asked);
  await announceAppointment(tx, asked);
}

export async function approvePostponement(
  context: WriteContext,
  { appointmentId, requestedStart }: InputOf<typeof endpoints.approvePostponement>,
): Promise<void> {
  const { tx, now } = context;
  const rules = await lockSchedule(tx);
  const asked = await lockAppointmentInStatus(context, appointmentId, ['postpone_requested']);

  if (requestedStart !== asked.requestedStart) throw refusal('appointment_changed');
  requireFuture(requestedStart, now);

  const moved = await changeAppointment(tx, appointmentId, {
    status: statusBeforeRequest(asked),
    startsAt: requestedStart,
    endsAt: slotFrom(requestedStart, rules).until,
    requestedStart: null,
    reason: '',
  });
  await makeFilmingDueAtEnd(context, moved);
  await followAppointment(context, moved);

  await recordAudit(context, 'postponement_approved', appointmentId, {
    from: asked.startsAt,
    to: requestedStart,
  });
  await tellAbout(context, await attendeesOf(tx, moved), 'postponement_approved', moved);
  if (moved.status === 'confirmed') await emailConfirmation(context, moved);
  await announceAppointment(tx, moved);
}

async function keepPresentTime(
  context: WriteContext,
  appointmentId: string,
  reason: string,
): Promise<AppointmentRow> {
  const asked = await lockAppointmentInStatus(context, appointmentId, ['postpone_requested']);
  return changeAppointment(context.tx, appointmentId, {
    status: statusBeforeRequest(asked),
    requestedStart: null,
    reason,
  });
}

export async function rejectPostponement(
  context: WriteContext,
  { appointmentId, reason }: InputOf<typeof endpoints.rejectPostponement>,
): Promise<void> {
  const kept = await keepPresentTime(context, appointmentId, reason);

  await recordAudit(context, 'postponement_rejected', appointmentId, { reason });
  await tellAbout(context, await loginsOfClient(context.tx, kept.clientId), 'postponement_rejected', kept);
  await announceAppointment(context.tx, kept);
}

export async function withdrawPostponement(
  context: WriteContext,
  { appointmentId }: { appointmentId: string },
): Promise<void> {
  const kept = await keepPresentTime(context, appointmentId, '');

  await recordAudit(context, 'postponement_withdrawn', appointmentId);
  await tellAbout(context, await operationsOrManagement(context.tx), 'postponement_withdrawn', kept);
  await announceAppointment(context.tx, kept);
}
