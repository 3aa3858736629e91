import type { ContractSummary } from '@studio/domain/contracts/contract';
import type { Day } from '@studio/domain/time/calendar';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../database/connect.ts';
import type { DB } from '../../database/tables.ts';

const liveCredits = sql`credits where credits.contract_id = contracts.id and credits.deleted_at is null`;

const termsBought = sql<number>`(select 1 + count(*) from ${liveCredits} and credits.purpose = 'renewal')`;

/** Amount + renewals − receipts − paid payments, for the row of `contracts` in the surrounding query. */
export const remaining = sql<number>`(
  contracts.amount * ${termsBought} - contracts.paid_before
  - (select coalesce(sum(credits.credited), 0) from ${liveCredits} and credits.purpose <> 'promotion')
)`;

const postsRequired = sql<number>`contracts.posts * ${termsBought}`;

const postsDone = sql<number>`(
  select contracts.posts_before + count(*) from episodes
  where episodes.contract_id = contracts.id and episodes.stage > 'publishing' and episodes.deleted_at is null
)`;

/** The posts still owed that would not fit in the days left, at the contract's own pace. */
export function postsBehindOn(today: Day): RawBuilder<number> {
  const daysLeft = sql`greatest(contracts.ends_on - ${today}::date + 1, 0)::numeric`;
  const termDays = sql`((contracts.start_day + make_interval(months => contracts.months))::date - contracts.start_day)`;
  const postsThatFit = sql`ceil(contracts.posts * ${daysLeft} / ${termDays})`;

  return sql`greatest(${postsRequired} - ${postsDone} - ${postsThatFit}, 0)`;
}

export function contractSummaries(db: Database): SelectQueryBuilder<DB, 'contracts', ContractSummary> {
  return db
    .selectFrom('contracts')
    .select([
      'id',
      'clientId',
      'number',
      'signedAt',
      'startDay',
      'months',
      'endsOn',
      'currency',
      'amount',
      'voidedAt',
    ])
    .select([remaining.as('remaining'), postsRequired.as('postsRequired'), postsDone.as('postsDone')]);
}

/** Oldest first, voided ones included. */
export function contractsOf(db: Database, clientId: string): Promise<ContractSummary[]> {
  return contractSummaries(db)
    .where('clientId', '=', clientId)
    .orderBy('startDay')
    .orderBy('position')
    .execute();
}
