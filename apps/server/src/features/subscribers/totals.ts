import type { InputOf, OutputOf } from '@studio/domain/api/endpoint';
import { totalsByCurrency } from '@studio/domain/money/arithmetic';
import type { Money } from '@studio/domain/money/money';
import type * as endpoints from '@studio/domain/subscribers/endpoints';
import { dayOf, monthOf, type Day } from '@studio/domain/time/calendar';
import { monthSpan } from '@studio/domain/time/spans';
import { sql, type NotNull, type SelectQueryBuilder } from 'kysely';
import type { RequestContext } from '../../context.ts';
import type { DB } from '../../database/tables.ts';
import { notFound } from '../../http/refusals.ts';
import { clientsWorkedFor } from '../clients/assigned.ts';
import { remaining } from '../contracts/figures.ts';

function firstOfMonth({ now, timeZone }: RequestContext): Day {
  return monthSpan(monthOf(dayOf(now, timeZone))).firstDay;
}

function creditTotals({ db }: RequestContext): SelectQueryBuilder<DB, 'credits', Money> {
  return db
    .selectFrom('credits')
    .select(['currency', sql<number>`sum(amount)`.as('amount')])
    .where('deletedAt', 'is', null)
    .groupBy('currency')
    .orderBy('currency');
}

export async function getIncome(context: RequestContext): Promise<OutputOf<typeof endpoints.getIncome>> {
  const { db, actor } = context;

  let takings = creditTotals(context).where('paidOn', '>=', firstOfMonth(context));
  if (actor.role === 'sales') takings = takings.where('salespersonId', '=', actor.id);

  const debts = await db
    .selectFrom('contracts')
    .select(['currency', sql<number>`sum(greatest(${remaining}, 0))`.as('amount')])
    .where('voidedAt', 'is', null)
    .groupBy('currency')
    .execute();

  return {
    collected: await takings.where('purpose', '<>', 'promotion').execute(),
    promotion: await takings.where('purpose', '=', 'promotion').execute(),
    debts: totalsByCurrency(debts),
  };
}

export async function getPromotionMoney(
  context: RequestContext,
  { clientId }: InputOf<typeof endpoints.getPromotionMoney>,
): Promise<OutputOf<typeof endpoints.getPromotionMoney>> {
  const { db, actor } = context;

  let clients = clientsWorkedFor(db, actor);
  if (clientId) {
    clients = clients.where('clients.id', '=', clientId);
    await clients.executeTakeFirstOrThrow(notFound);
  }

  const received = creditTotals(context).where('purpose', '=', 'promotion').where('clientId', 'in', clients);
  const budgeted = await db
    .selectFrom('episodes')
    .select(['promoCurrency as currency', sql<number>`sum(promo_amount)`.as('amount')])
    .where('clientId', 'in', clients)
    .where('deletedAt', 'is', null)
    .where('promoCurrency', 'is not', null)
    .groupBy('promoCurrency')
    .orderBy('promoCurrency')
    .$narrowType<{ currency: NotNull }>()
    .execute();

  return {
    thisMonth: await received.where('paidOn', '>=', firstOfMonth(context)).execute(),
    total: await received.execute(),
    budgeted,
  };
}
