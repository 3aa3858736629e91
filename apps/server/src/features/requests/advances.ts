import { GRANTED } from '@studio/domain/requests/request';
import { sql } from 'kysely';
import type { Database } from '../../database/connect.ts';

/** For a row of `requests`: how much of it paid payslips have taken back, in its own currency. */
export const recovered = sql<number>`(
  select coalesce(sum((line -> 'original' ->> 'amount')::bigint), 0)
  from payslips, jsonb_path_query_first(
    payslips.figures, '$.lines[*] ? (@.requestId == $id)', jsonb_build_object('id', requests.id)
  ) as line
  where payslips.user_id = requests.user_id and requests.paid_out_on is not null
)`;

export const awaitsPayingOut = sql<boolean>`(kind = 'advance' and verdict = any(${GRANTED}) and paid_out_on is null)`;

export async function hasOpenAdvance(db: Database, userId: string): Promise<boolean> {
  const open = await db
    .selectFrom('requests')
    .select('id')
    .where('userId', '=', userId)
    .where('kind', '=', 'advance')
    .where('verdict', 'in', GRANTED)
    .where('amount', '>', recovered)
    .executeTakeFirst();
  return open !== undefined;
}
