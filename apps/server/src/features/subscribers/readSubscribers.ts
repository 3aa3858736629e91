import type { InputOf } from '@studio/domain/api/endpoint';
import type { Page } from '@studio/domain/api/paging';
import { totalsByCurrency } from '@studio/domain/money/arithmetic';
import type { Money } from '@studio/domain/money/money';
import type * as endpoints from '@studio/domain/subscribers/endpoints';
import { EXPIRING_DAYS, subscriberStatus } from '@studio/domain/subscribers/status';
import { addDays, dayOf, type Day } from '@studio/domain/time/calendar';
import { sql, type Expression, type RawBuilder, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { RequestContext } from '../../context.ts';
import { matchesSearch } from '../../database/expressions.ts';
import { fetchPage, mapPage } from '../../database/paging.ts';
import type { DB } from '../../database/tables.ts';
import { notFound } from '../../http/refusals.ts';
import { visibleClients } from '../clients/access.ts';
import { contractsOf, postsBehindOn, remaining } from '../contracts/figures.ts';
import { salesRateOn } from '../dollarRates/rateOn.ts';
import { standingContracts, subscriptionEnd } from './subscription.ts';

type SubscriberRow = Omit<endpoints.Subscriber, 'status' | 'debts'> & {
  searchText: string;
  balances: Money[];
};

const balances = sql<Money[]>`(
  select coalesce(json_agg(json_build_object('amount', ${remaining}, 'currency', contracts.currency)), '[]')
  from ${standingContracts}
)`;

/** The contract with which each client's subscription ends. Unlike `subscriptionEnd`, an index holds it in order. */
const lastContracts = sql<{ clientId: string; lastDay: Day }>`(
  select client_id, ends_on as last_day from contracts
  where voided_at is null and not exists (
    select from contracts as later
    where later.client_id = contracts.client_id and later.voided_at is null
      and (later.ends_on, later.position) > (contracts.ends_on, contracts.position)
  )
)`.as('lastContracts');

function postsBehind(today: Day): RawBuilder<number> {
  return sql`(select coalesce(sum(${postsBehindOn(today)}), 0) from ${standingContracts})`;
}

function subscribers(
  { db, actor }: RequestContext,
  today: Day,
): SelectQueryBuilder<DB, 'clients', SubscriberRow> {
  return visibleClients(db, actor)
    .select(['id', 'name', 'searchText'])
    .select([subscriptionEnd.as('endsOn'), balances.as('balances'), postsBehind(today).as('postsBehind')]);
}

function toSubscriber(row: SubscriberRow, today: Day): endpoints.Subscriber {
  const debts = totalsByCurrency(row.balances.filter((balance) => balance.amount > 0));
  return { ...row, debts, status: subscriberStatus(row.endsOn, today) };
}

function filtersOn(today: Day): Record<endpoints.SubscriberFilter, Expression<SqlBool>> {
  return {
    expiring: sql`last_day between ${today} and ${addDays(today, EXPIRING_DAYS)}`,
    expired: sql`last_day < ${today}`,
    no_contract: sql`not exists (select from ${standingContracts})`,
    in_debt: sql`exists (select from ${standingContracts} and ${remaining} > 0)`,
    behind: sql`${postsBehind(today)} > 0`,
  };
}

export async function listSubscribers(
  context: RequestContext,
  input: InputOf<typeof endpoints.listSubscribers>,
): Promise<Page<endpoints.Subscriber>> {
  const { filter, search } = input;
  const today = dayOf(context.now, context.timeZone);

  let matching = subscribers(context, today).where(matchesSearch('searchText', search));
  if (filter) matching = matching.where(filtersOn(today)[filter]);

  const listed = (page: Page<SubscriberRow>): Page<endpoints.Subscriber> =>
    mapPage(page, (row) => toSubscriber(row, today));

  if (filter === 'expiring' || filter === 'expired') {
    const ending = matching.innerJoin(lastContracts, 'lastContracts.clientId', 'clients.id');
    return listed(
      await fetchPage(ending, input, ['lastDay', 'clientId'], filter === 'expired' ? 'desc' : 'asc'),
    );
  }
  return listed(await fetchPage(matching, input, ['searchText', 'id']));
}

export async function getSubscription(
  context: RequestContext,
  { clientId }: { clientId: string },
): Promise<endpoints.Subscription> {
  const { db, now, timeZone } = context;
  const today = dayOf(now, timeZone);

  const row = await subscribers(context, today).where('id', '=', clientId).executeTakeFirstOrThrow(notFound);
  return {
    ...toSubscriber(row, today),
    contracts: await contractsOf(db, clientId),
    rate: await salesRateOn(db, today),
    takesCards: context.services.paymentGateway !== undefined,
  };
}
