import { sql, type Selectable, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { Actor } from '../../context.ts';
import type { Database } from '../../database/connect.ts';
import type { DB } from '../../database/tables.ts';
import { visibleClients } from '../clients/access.ts';

export type PaymentRow = Selectable<DB['payments']>;

const isOutOfTrash = sql<SqlBool>`not exists (
  select from credits where credits.id = payments.id and credits.deleted_at is not null
)`;

export function visiblePayments(db: Database, actor: Actor): SelectQueryBuilder<DB, 'payments', object> {
  return db
    .selectFrom('payments')
    .where('payments.clientId', 'in', visibleClients(db, actor).select('clients.id'))
    .where(isOutOfTrash);
}
