import { daysLeft, EXPIRING_DAYS } from '@studio/domain/subscribers/status';
import { addDays, dayOf, inZone, type Day } from '@studio/domain/time/calendar';
import { formatDay } from '@studio/domain/time/format';
import { inTransaction, type ChangeContext } from '../../context.ts';
import { EVERY_HOUR, type Job } from '../../jobs/job.ts';
import { lineOf } from '../../language/phrases.ts';
import type { ClientRow } from '../clients/access.ts';
import { salespersonOrOperations, tellClient, tellStaff } from '../contracts/notices.ts';
import { subscriptionEnd } from './subscription.ts';

const LAST_CALL_DAYS = 1;
// A new day begins at midnight, when nobody wants a notification.
const FIRST_HOUR = 9;

async function remind(
  context: ChangeContext,
  client: ClientRow & { endsOn: Day },
  today: Day,
): Promise<void> {
  const { tx } = context;
  const { id: clientId, endsOn } = client;
  const daysBefore = daysLeft(endsOn, today) <= LAST_CALL_DAYS ? LAST_CALL_DAYS : EXPIRING_DAYS;

  const isNew = await tx
    .insertInto('subscriptionReminders')
    .values({ clientId, endsOn, daysBefore })
    .onConflict((conflict) => conflict.doNothing())
    .returning('clientId')
    .executeTakeFirst();
  if (!isNew) return;

  const lastDay = {
    en: `The last day is ${formatDay(endsOn, 'en')}`,
    ar: `آخر يوم ${formatDay(endsOn, 'ar')}`,
  };
  const notice = {
    kind: 'subscription_ending',
    refId: clientId,
    body: lineOf(client.name, lastDay),
  } as const;
  await tellClient(context, clientId, notice);
  await tellStaff(context, await salespersonOrOperations(tx, client), notice);
}

/** Once when a week is left and once when a day is, for each end date. */
export const remindOfEndingSubscriptions: Job = {
  name: 'remind-of-ending-subscriptions',
  cron: EVERY_HOUR,

  async run(context) {
    const { db, now, timeZone } = context;
    if (inZone(now, timeZone).hour < FIRST_HOUR) return;

    const today = dayOf(now, timeZone);
    const ending = await db
      .selectFrom('clients')
      .selectAll()
      .select(subscriptionEnd.$notNull().as('endsOn'))
      .where('deletedAt', 'is', null)
      .where((where) => where.between(subscriptionEnd, today, addDays(today, EXPIRING_DAYS)))
      .execute();

    for (const client of ending) await inTransaction(context, (changing) => remind(changing, client, today));
  },
};
