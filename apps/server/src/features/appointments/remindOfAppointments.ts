import { HOLDS_SLOT } from '@studio/domain/appointments/appointment';
import { addTime } from '@studio/domain/time/calendar';
import { inTransaction, type ChangeContext } from '../../context.ts';
import { EVERY_MINUTE, type Job } from '../../jobs/job.ts';
import { assigneeOrOperations, loginsOfClient } from '../people/directory.ts';
import { tellAbout } from './notices.ts';

const HOURS_AHEAD = 24;

async function remind(context: ChangeContext): Promise<void> {
  const { tx, now } = context;
  const coming = await tx
    .updateTable('appointments')
    .set(({ ref }) => ({ remindedFor: ref('startsAt') }))
    .where('status', 'in', HOLDS_SLOT)
    .where('startsAt', '>', now)
    .where('startsAt', '<=', addTime(now, { hours: HOURS_AHEAD }))
    .whereRef('remindedFor', 'is distinct from', 'startsAt')
    .returningAll()
    .execute();

  for (const appointment of coming) {
    const client = await loginsOfClient(tx, appointment.clientId);
    const staff = await assigneeOrOperations(tx, appointment.photographerId, 'photographer');

    await tellAbout(context, [...client, ...staff], 'appointment_coming', appointment);
  }
}

/** Once for each start, so an appointment that moves is reminded of again. */
export const remindOfAppointments: Job = {
  name: 'remind-of-appointments',
  cron: EVERY_MINUTE,
  run: (context) => inTransaction(context, remind),
};
