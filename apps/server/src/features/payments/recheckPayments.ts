import { addTime } from '@studio/domain/time/calendar';
import type { Context, RequestContext } from '../../context.ts';
import { notFound } from '../../http/refusals.ts';
import { EVERY_MINUTE, type Job } from '../../jobs/job.ts';
import { visiblePayments, type PaymentRow } from './access.ts';
import { askGateway } from './gateway.ts';
import { HOLD_LAPSES_AFTER, settlePayment } from './settlePayment.ts';

const ABANDONED_AFTER = { hours: 1 };

async function recheck(context: Context, payment: PaymentRow): Promise<void> {
  const { id: paymentId, createdAt, needsReview } = payment;

  const report = await askGateway(context, (gateway) => gateway.lookUp(paymentId));
  if (report) return settlePayment(context, report);

  if (context.now > addTime(createdAt, needsReview ? HOLD_LAPSES_AFTER : ABANDONED_AFTER))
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
