import type { InputOf } from '@studio/domain/api/endpoint';
import { HOLDS_SLOT } from '@studio/domain/appointments/appointment';
import type * as endpoints from '@studio/domain/appointments/endpoints';
import { recordAudit } from '../../audit/recordAudit.ts';
import type { WriteContext } from '../../context.ts';
import { followAppointment } from '../hospitality/arrivals.ts';
import { operationsOrManagement } from '../people/directory.ts';
import { announceAppointment, changeAppointment, lockAppointmentInStatus } from './access.ts';
import { unlinkEpisodes } from './linkedEpisodes.ts';
import { attendeesOf, tellAbout } from './notices.ts';
import { refusal } from './refusals.ts';

export async function cancelAppointment(
  context: WriteContext,
  { appointmentId, reason }: InputOf<typeof endpoints.cancelAppointment>,
): Promise<void> {
  const { tx, actor, now } = context;
  const { startsAt } = await lockAppointmentInStatus(context, appointmentId, [
    ...HOLDS_SLOT,
    'custom_requested',
  ]);

  if (actor.role === 'client' && startsAt <= now) throw refusal('appointment_started');

  const cancelled = await changeAppointment(tx, appointmentId, {
    status: 'cancelled',
    requestedStart: null,
    reason,
  });
  await unlinkEpisodes(context, appointmentId);
  await followAppointment(context, cancelled);

  const people = [...(await attendeesOf(tx, cancelled)), ...(await operationsOrManagement(tx))];
  await recordAudit(context, 'appointment_cancelled', appointmentId, { reason });
  await tellAbout(context, people, 'appointment_cancelled', cancelled);
  await announceAppointment(tx, cancelled);
}
