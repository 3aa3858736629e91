import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../database/connect.ts';

/** The ids of the contract, of those that it replaced, of those that they replaced, and so on. */
function withPredecessors(contractId: string): RawBuilder<string> {
  return sql`(
    with recursive found (id) as (
      select ${contractId}::uuid
      union select contracts.id from contracts join found on contracts.replacement_id = found.id
    )
    select id from found
  )`;
}

export async function holdsMoney(db: Database, contractId: string): Promise<boolean> {
  const credits = db
    .selectFrom('credits')
    .select('id')
    .where('contractId', '=', contractId)
    .where('deletedAt', 'is', null);
  // A card payment stays on the contract that it was quoted on, and reaches the replacement only once it is paid.
  const pending = db
    .selectFrom('payments')
    .select('id')
    .where('contractId', 'in', withPredecessors(contractId))
    .where('status', '=', 'pending');

  return Boolean(await credits.unionAll(pending).executeTakeFirst());
}
