import type { AppointmentStatus } from '@studio/domain/appointments/appointment';
import type { Role } from '@studio/domain/people/roles';
import type { Selectable, SelectQueryBuilder, Updateable } from 'kysely';
import type { Actor, WriteContext } from '../../context.ts';
import type { Database, Tx } from '../../database/connect.ts';
import { onViolation } from '../../database/constraints.ts';
import { NO_ROW } from '../../database/expressions.ts';
import type { DB } from '../../database/tables.ts';
import { notFound } from '../../http/refusals.ts';
import { announce } from '../../live/announce.ts';
import { refusal } from './refusals.ts';

export type AppointmentRow = Selectable<DB['appointments']>;

const SEE_EVERY_APPOINTMENT: Role[] = ['operations', 'sales', 'management'];

export function visibleAppointments(
  db: Database,
  actor: Actor,
): SelectQueryBuilder<DB, 'appointments', object> {
  const appointments = db.selectFrom('appointments');

  if (SEE_EVERY_APPOINTMENT.includes(actor.role)) return appointments;
  if (actor.clientId) return appointments.where('appointments.clientId', '=', actor.clientId);
  if (actor.role === 'photographer') return appointments.where('appointments.photographerId', '=', actor.id);
  return appointments.where(NO_ROW);
}

export async function lockAppointmentInStatus(
  { tx, actor }: WriteContext,
  appointmentId: string,
  statuses: AppointmentStatus[],
): Promise<AppointmentRow> {
  const appointment = await visibleAppointments(tx, actor)
    .selectAll()
    .where('id', '=', appointmentId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(notFound);

  if (!statuses.includes(appointment.status)) throw refusal('appointment_changed');
  return appointment;
}

export function changeAppointment(
  tx: Tx,
  appointmentId: string,
  changes: Updateable<DB['appointments']>,
): Promise<AppointmentRow> {
  return tx
    .updateTable('appointments')
    .set(changes)
    .where('id', '=', appointmentId)
    .returningAll()
    .executeTakeFirstOrThrow()
    .catch(onViolation('slot_taken', refusal('slot_taken')));
}

export function announceAppointment(
  db: Database,
  { id, clientId, photographerId }: AppointmentRow,
): Promise<void> {
  const audience = { roles: SEE_EVERY_APPOINTMENT, clientId, userIds: [photographerId] };
  return announce(db, { topic: 'appointments', about: { appointmentId: id } }, audience);
}
