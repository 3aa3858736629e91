import { HAS_MONEY_HISTORY } from '@studio/domain/clients/endpoints';
import { untranslated } from '@studio/domain/language/language';
import type { Deletion } from '@studio/domain/trash/endpoints';
import { sql } from 'kysely';
import type { WriteContext } from '../../context.ts';
import type { Database, Tx } from '../../database/connect.ts';
import type { Refusal } from '../../http/refusals.ts';
import { announce } from '../../live/announce.ts';
import { setLoginActive } from '../people/changeLogin.ts';
import { loginsOfClient } from '../people/directory.ts';
import { moveToTrash, type TrashKind } from '../trash/moveToTrash.ts';
import { audienceOfClient, isClientInTrash, lockVisibleClient } from './access.ts';
import { refusal } from './refusals.ts';

export async function refuseIfClientInTrash(tx: Tx, clientId: string): Promise<void> {
  if (await isClientInTrash(tx, clientId)) throw refusal('client_in_trash');
}

export async function obstacleToDeletingClient(
  db: Database,
  { actor, now }: Pick<WriteContext, 'actor' | 'now'>,
  clientId: string,
): Promise<Refusal | undefined> {
  const theirs = sql`where client_id = ${clientId}`;

  // Every receipt and payment belongs to a contract, and a voided contract is history too.
  const { hasContract, hasWork, hasAppointment } = await db
    .selectNoFrom([
      sql<boolean>`exists (select from contracts ${theirs})`.as('hasContract'),
      sql<boolean>`exists (select from episodes ${theirs} and deleted_at is null)
        or exists (select from design_tasks ${theirs} and deleted_at is null)`.as('hasWork'),
      sql<boolean>`exists (select from appointments ${theirs} and status <> 'cancelled' and ends_at > ${now})`.as(
        'hasAppointment',
      ),
    ])
    .executeTakeFirstOrThrow();

  if (hasContract) return refusal(HAS_MONEY_HISTORY);
  if (actor.role !== 'management' && (await loginsOfClient(db, clientId)).length > 0)
    return refusal('has_login');
  if (hasWork) return refusal('has_work');
  return hasAppointment ? refusal('has_appointment') : undefined;
}

/** The client's chats and sales thread go and come back with them. */
async function announceClientWithChats(tx: Tx, clientId: string): Promise<void> {
  for (const topic of ['clients', 'conversations', 'inbox'] as const) {
    await announce(tx, { topic, about: { clientId } }, audienceOfClient(clientId));
  }
}

export const trashedClient: TrashKind = {
  name: 'client',
  label: { en: 'Client', ar: 'عميل' },
  bin: 'management',

  async restore(context, id) {
    const { tx } = context;
    await tx.updateTable('clients').set({ deletedAt: null }).where('id', '=', id).execute();

    // A login may have been moved to another client meanwhile.
    const logins = await tx
      .selectFrom('trashedClientLogins')
      .innerJoin('users', 'users.id', 'trashedClientLogins.userId')
      .select('userId')
      .where('trashedClientLogins.clientId', '=', id)
      .where('users.clientId', '=', id)
      .execute();
    await tx.deleteFrom('trashedClientLogins').where('clientId', '=', id).execute();
    for (const { userId } of logins) await setLoginActive(context, { userId, active: true });

    await announceClientWithChats(tx, id);
  },
};

export async function trashClient(context: WriteContext, deletion: Deletion): Promise<void> {
  const { tx, now } = context;
  const { id: clientId, name } = await lockVisibleClient(context, deletion.id);

  const obstacle = await obstacleToDeletingClient(tx, context, clientId);
  if (obstacle) throw obstacle;

  await tx.updateTable('clients').set({ deletedAt: now }).where('id', '=', clientId).execute();
  for (const userId of await loginsOfClient(tx, clientId)) {
    await setLoginActive(context, { userId, active: false });
    await tx.insertInto('trashedClientLogins').values({ userId, clientId }).execute();
  }

  await moveToTrash(context, trashedClient, deletion, untranslated(name));
  await announceClientWithChats(tx, clientId);
}
