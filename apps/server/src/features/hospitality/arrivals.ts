import type { Named } from '@studio/domain/api/fields';
import type { Instant } from '@studio/domain/time/calendar';
import type { Selectable } from 'kysely';
import type { ChangeContext } from '../../context.ts';
import type { DB } from '../../database/tables.ts';
import { announceGuests } from './access.ts';

/** A client is expected while their shoot at the studio is confirmed. What PR has filled in survives a move. */
export async function followAppointment(
  { tx }: ChangeContext,
  { id, clientId, status, startsAt, placeName }: Selectable<DB['appointments']>,
): Promise<void> {
  if (status === 'confirmed' && placeName === null) {
    const name = tx.selectFrom('clients').select('name').where('id', '=', clientId);
    await tx
      .insertInto('guests')
      .values({ id, source: 'appointment', name, at: startsAt })
      .onConflict((conflict) => conflict.column('id').doUpdateSet({ at: startsAt, servedAt: null }))
      .execute();
  } else {
    await tx
      .deleteFrom('guests')
      .where('id', '=', id)
      .where('source', '=', 'appointment')
      .where('servedAt', 'is', null)
      .execute();
  }

  await announceGuests(tx);
}

export async function addVisitorAsGuest(
  { tx }: ChangeContext,
  { id, name, inAt }: Named & { inAt: Instant },
): Promise<void> {
  await tx.insertInto('guests').values({ id, source: 'visitor', name, at: inAt }).execute();

  await announceGuests(tx);
}

export async function renameVisitorAsGuest({ tx }: ChangeContext, { id, name }: Named): Promise<void> {
  await tx.updateTable('guests').set({ name }).where('id', '=', id).where('source', '=', 'visitor').execute();

  await announceGuests(tx);
}

export async function removeVisitorAsGuest({ tx }: ChangeContext, visitorId: string): Promise<void> {
  await tx.deleteFrom('guests').where('id', '=', visitorId).where('source', '=', 'visitor').execute();

  await announceGuests(tx);
}
