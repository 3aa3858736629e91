import * as endpoints from '@studio/domain/hospitality/endpoints';
import type { Selectable } from 'kysely';
import type { Database, Tx } from '../../database/connect.ts';
import type { DB } from '../../database/tables.ts';
import { notFound } from '../../http/refusals.ts';
import { announce } from '../../live/announce.ts';

export function lockGuest(tx: Tx, id: string): Promise<Selectable<DB['guests']>> {
  return tx
    .selectFrom('guests')
    .selectAll()
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(notFound);
}

export function announceGuests(db: Database): Promise<void> {
  return announce(db, { topic: 'hospitality' }, { roles: endpoints.GUEST_READERS });
}
