import type { InputOf, OutputOf } from '@studio/domain/api/endpoint';
import type { Page } from '@studio/domain/api/paging';
import type * as endpoints from '@studio/domain/payments/endpoints';
import { minutesBetween } from '@studio/domain/time/calendar';
import type { RequestContext } from '../../context.ts';
import { fetchPage } from '../../database/paging.ts';
import { notFound } from '../../http/refusals.ts';
import { CARD_PAGE_MINUTES } from '../../services/PaymentGateway.ts';
import { isClientNamedLike } from '../clients/search.ts';
import { visiblePayments } from './access.ts';

const RENAMED_COLUMNS = ['clients.name as clientName', 'gatewayRef as ref'] as const;

export function listPayments(
  { db, actor }: RequestContext,
  input: InputOf<typeof endpoints.listPayments>,
): Promise<Page<endpoints.Payment>> {
  let query = visiblePayments(db, actor)
    .innerJoin('clients', 'clients.id', 'payments.clientId')
    .selectAll('payments')
    .select(RENAMED_COLUMNS);
  if (input.search) query = query.where(isClientNamedLike('payments.clientId', input.search));
  if (input.status) query = query.where('status', '=', input.status);

  return fetchPage(query, input, ['payments.position'], 'desc');
}

export async function getPayment(
  { db, actor, now }: RequestContext,
  { paymentId }: { paymentId: string },
): Promise<OutputOf<typeof endpoints.getPayment>> {
  const payment = await visiblePayments(db, actor)
    .where('payments.id', '=', paymentId)
    .innerJoin('clients', 'clients.id', 'payments.clientId')
    .selectAll('payments')
    .select(RENAMED_COLUMNS)
    .executeTakeFirstOrThrow(notFound);

  const isPageOpen =
    payment.status === 'pending' &&
    !payment.needsReview &&
    minutesBetween(payment.createdAt, now) < CARD_PAGE_MINUTES;
  return { ...payment, redirectUrl: isPageOpen && actor.role === 'client' ? payment.redirectUrl : null };
}
