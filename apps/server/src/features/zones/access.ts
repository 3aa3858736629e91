import type { Tx } from '../../database/connect.ts';
import { notFound } from '../../http/refusals.ts';

export function lockZone(tx: Tx, zoneId: string): Promise<{ name: string }> {
  return tx
    .selectFrom('zones')
    .select('name')
    .where('id', '=', zoneId)
    .where('deletedAt', 'is', null)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(notFound);
}
