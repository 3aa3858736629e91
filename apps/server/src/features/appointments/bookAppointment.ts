import type { InputOf } from '@studio/domain/api/endpoint';
import type * as endpoints from '@studio/domain/appointments/endpoints';
import { isOffered, slotFrom } from '@studio/domain/appointments/slots';
import { subscriberStatus } from '@studio/domain/subscribers/status';
import { dayOf } from '@studio/domain/time/calendar';
import { recordAudit } from '../../audit/recordAudit.ts';
import type { WriteContext } from '../../context.ts';
import { onViolation } from '../../database/constraints.ts';
import { isRetry } from '../../database/isRetry.ts';
import { requireFuture } from '../../http/requireFuture.ts';
import { lockVisibleClient } from '../clients/access.ts';
import { loginsOfClient, operationsOrManagement } from '../people/directory.ts';
import { subscriptionEnd } from '../subscribers/subscription.ts';
import { announceAppointment } from './access.ts';
import { tellAbout } from './notices.ts';
import { refusal } from './refusals.ts';
import { lockSchedule } from './schedule.ts';

async function hasExpired({ tx, now, timeZone }: WriteContext, clientId: string): Promise<boolean> {
  const { endsOn } = await tx
    .selectFrom('clients')
    .select(subscriptionEnd.as('endsOn'))
    .where('id', '=', clientId)
    .executeTakeFirstOrThrow();

  return subscriberStatus(endsOn, dayOf(now, timeZone)) === 'expired';
}

export async function bookAppointment(
  context: WriteContext,
  input: InputOf<typeof endpoints.bookAppointment>,
): Promise<{ id: string }> {
  const { tx, actor, now } = context;
  const { id, clientId, startsAt, isCustom, note } = input;
  if (await isRetry(context, input)) return { id };

  const rules = await lockSchedule(tx);
  await lockVisibleClient(context, clientId);

  const isSelfBooking = actor.role === 'client';
  const isRequest = isSelfBooking && isCustom;
  requireFuture(startsAt, now);
  if (isSelfBooking && (await hasExpired(context, clientId))) throw refusal('subscription_expired');
  if (isSelfBooking && !isCustom && !isOffered(startsAt, now, rules)) throw refusal('slot_not_offered');

  const status = isRequest ? 'custom_requested' : 'booked';
  const appointment = await tx
    .insertInto('appointments')
    .values({ id, clientId, status, startsAt, endsAt: slotFrom(startsAt, rules).until, note, createdAt: now })
    .returningAll()
    .executeTakeFirstOrThrow()
    .catch(onViolation('slot_taken', refusal('slot_taken')));

  const otherSide = isSelfBooking ? await operationsOrManagement(tx) : await loginsOfClient(tx, clientId);
  await recordAudit(context, 'appointment_booked', id, { clientId, startsAt, status });
  await tellAbout(
    context,
    otherSide,
    isRequest ? 'appointment_requested' : 'appointment_booked',
    appointment,
  );
  await announceAppointment(tx, appointment);
  return { id };
}
