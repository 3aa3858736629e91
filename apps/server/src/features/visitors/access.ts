import * as endpoints from '@studio/domain/visitors/endpoints';
import type { Selectable } from 'kysely';
import type { Tx } from '../../database/connect.ts';
import type { DB } from '../../database/tables.ts';
import { notFound } from '../../http/refusals.ts';
import { announce } from '../../live/announce.ts';

export function lockVisitor(tx: Tx, visitorId: string): Promise<Selectable<DB['visitors']>> {
  return tx
    .selectFrom('visitors')
    .selectAll()
    .where('id', '=', visitorId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(notFound);
}

export function announceVisitors(tx: Tx): Promise<void> {
  return announce(tx, { topic: 'visitors' }, { roles: endpoints.VISITOR_READERS });
}
