import { addTime } from '@studio/domain/time/calendar';
import type { Context, RequestContext } from '../../context.ts';
import { notFound } from '../../http/refusals.ts';
import { EVERY_MINUTE, type Job } from '../../jobs/job.ts';
import { visiblePayments, type PaymentRow } from './access.ts';
import { askGateway } from './gateway.ts';
import { settlePayment } from './settlePayment.ts';

const ABANDONED_AFTER = { hours: 1 };
// A hold that nobody captures lapses without a word from the gateway.
const HOLD_LAPSES_AFTER = { days: 30 };

async function recheck(
  context: Context,
  { id: paymentId, createdAt, needsReview }: PaymentRow,
): Promise<void> {
  const report = await askGateway(context, (gateway) => gateway.lookUp(paymentId));
  if (report) await settlePayment(context, report);

  // Giving up changes nothing for a payment that the report has just settled.
  const patience = report || needsReview ? HOLD_LAPSES_AFTER : ABANDONED_AFTER;
  if (context.now > addTime(createdAt, patience))
    await settlePayment(context, { paymentId, outcome: 'failed', charged: null });
}

export async function recheckPayment(
  context: RequestContext,
  { paymentId }: { paymentId: string },
): Promise<void> {
  const payment = await visiblePayments(context.db, context.actor)
    .selectAll()
    .where('id', '=', paymentId)
    .executeTakeFirstOrThrow(notFound);

  if (payment.status !== 'paid') await recheck(context, payment);
}

/** Finds the results whose callbacks were lost. While the gateway cannot be asked, a payment stays pending. */
export const recheckPendingPayments: Job = {
  name: 'recheck-pending-payments',
  cron: EVERY_MINUTE,

  async run(context) {
    const pending = await context.db
      .selectFrom('payments')
      .selectAll()
      .where('status', '=', 'pending')
      .execute();

    for (const payment of pending) {
      await recheck(context, payment).catch((error: unknown) =>
        context.log.warn({ err: error, paymentId: payment.id }, 'payment not rechecked'),
      );
    }
  },
};
