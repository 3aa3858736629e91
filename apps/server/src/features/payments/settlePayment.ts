import { PURPOSE_NAMES } from '@studio/domain/contracts/pricing';
import { addTime, dayOf, type Instant } from '@studio/domain/time/calendar';
import { recordAudit } from '../../audit/recordAudit.ts';
import { inTransaction, type ChangeContext, type Context } from '../../context.ts';
import { lineOf, moneyText } from '../../language/phrases.ts';
import type { GatewayReport } from '../../services/PaymentGateway.ts';
import type { ClientRow } from '../clients/access.ts';
import { announceMoney, lockMoneyOf } from '../contracts/access.ts';
import { addCredit } from '../contracts/credits.ts';
import { salespersonOrOperations, tellClient, tellStaff } from '../contracts/notices.ts';
import { staffOrOperations } from '../people/directory.ts';
import type { PaymentRow } from './access.ts';

/** A hold that nobody captures lapses without a word from the gateway, and may still be reported as held. */
export const HOLD_LAPSES_AFTER = { days: 30 };

const CHANGES = {
  payment_paid: { status: 'paid', needsReview: false },
  payment_failed: { status: 'failed', needsReview: false },
  payment_needs_review: { status: 'pending', needsReview: true },
} as const;
type Change = keyof typeof CHANGES;

/** Paid is final. Failed is not, since the gateway may still report that it took the money. */
function changeFor(
  payment: PaymentRow,
  { outcome, charged }: GatewayReport,
  now: Instant,
): Change | undefined {
  const isThePrice = charged?.amount === payment.amount && charged.currency === payment.currency;
  const hasLapsed = now > addTime(payment.createdAt, HOLD_LAPSES_AFTER);

  if (payment.status === 'paid') return undefined;
  if (outcome === 'paid' && isThePrice) return 'payment_paid';
  if (outcome === 'failed' || hasLapsed) return payment.status === 'failed' ? undefined : 'payment_failed';
  return payment.needsReview ? undefined : 'payment_needs_review';
}

async function tellOf(
  context: ChangeContext,
  change: Change,
  payment: PaymentRow,
  client: ClientRow,
): Promise<void> {
  const { tx } = context;
  const notice = {
    kind: change,
    refId: payment.id,
    body: lineOf(client.name, PURPOSE_NAMES[payment.purpose], moneyText(payment)),
  };

  if (change !== 'payment_needs_review') await tellClient(context, client.id, notice);
  if (change === 'payment_failed') return;

  const accounts = await staffOrOperations(tx, 'accounts');
  const salesperson = change === 'payment_paid' ? await salespersonOrOperations(tx, client) : [];
  await tellStaff(context, [...accounts, ...salesperson], notice);
}

export async function applyReport(context: ChangeContext, report: GatewayReport): Promise<void> {
  const { tx, now, timeZone } = context;
  const thePayment = tx.selectFrom('payments').selectAll().where('id', '=', report.paymentId);

  const known = await thePayment.executeTakeFirst();
  if (!known) return;
  const client = await lockMoneyOf(tx, known.clientId);
  const payment = await thePayment.executeTakeFirstOrThrow();

  const change = changeFor(payment, report, now);
  if (!change) return;

  const { id, clientId, contractId, purpose, amount, currency, rate, credited } = payment;
  await tx.updateTable('payments').set(CHANGES[change]).where('id', '=', id).execute();
  if (change === 'payment_paid') {
    const quote = { clientId, contractId, purpose, amount, currency, rate, credited };
    await addCredit(tx, {
      ...quote,
      id,
      source: 'payment',
      salespersonId: client.salespersonId,
      paidOn: dayOf(now, timeZone),
    });
  }

  await recordAudit(context, change, id, { charged: report.charged });
  await tellOf(context, change, payment, client);
  await announceMoney(tx, clientId);
}

/** Whoever prompted the report, the gateway is the one that acts, so the payer is told too. */
export function settlePayment(context: Context, report: GatewayReport): Promise<void> {
  return inTransaction({ ...context, actor: null }, (changing) => applyReport(changing, report));
}
