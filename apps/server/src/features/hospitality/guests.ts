import type { InputOf } from '@studio/domain/api/endpoint';
import type { Page } from '@studio/domain/api/paging';
import type * as endpoints from '@studio/domain/hospitality/endpoints';
import { dayPeriod } from '@studio/domain/time/calendar';
import { recordAudit } from '../../audit/recordAudit.ts';
import type { RequestContext, WriteContext } from '../../context.ts';
import type { Tx } from '../../database/connect.ts';
import { namedBy } from '../../database/expressions.ts';
import { isRetry } from '../../database/isRetry.ts';
import { fetchPage } from '../../database/paging.ts';
import { areActiveStaff } from '../people/directory.ts';
import { announceGuests, lockGuest } from './access.ts';
import { refusal } from './refusals.ts';

async function requireHost(tx: Tx, hostId: string): Promise<void> {
  if (!(await areActiveStaff(tx, [hostId]))) throw refusal('host_not_staff');
}

export function listGuests(
  { db, timeZone }: RequestContext,
  input: InputOf<typeof endpoints.listGuests>,
): Promise<Page<endpoints.Guest>> {
  const { from, until } = dayPeriod(input.day, timeZone);
  const query = db
    .selectFrom('guests')
    .selectAll()
    .select(namedBy('users', 'guests.hostId').as('host'))
    .where('at', '>=', from)
    .where('at', '<', until);

  return fetchPage(query, input, ['at', 'id']);
}

export async function addGuest(
  context: WriteContext,
  guest: InputOf<typeof endpoints.addGuest>,
): Promise<{ id: string }> {
  const { tx } = context;
  const { id, hostId } = guest;
  if (await isRetry(context, guest)) return { id };

  if (hostId) await requireHost(tx, hostId);

  await tx
    .insertInto('guests')
    .values({ ...guest, source: 'by_hand' })
    .execute();

  await recordAudit(context, 'guest_added', id, { name: guest.name });
  await announceGuests(tx);
  return { id };
}

export async function updateGuest(
  context: WriteContext,
  { id, ...details }: InputOf<typeof endpoints.updateGuest>,
): Promise<void> {
  const { tx } = context;
  const before = await lockGuest(tx, id);

  if (details.hostId && details.hostId !== before.hostId) await requireHost(tx, details.hostId);

  await tx.updateTable('guests').set(details).where('id', '=', id).execute();

  await recordAudit(context, 'guest_changed', id, details);
  await announceGuests(tx);
}

export async function markGuestServed(
  context: WriteContext,
  { id, isServed }: InputOf<typeof endpoints.markGuestServed>,
): Promise<void> {
  const { tx, now } = context;
  const { servedAt } = await lockGuest(tx, id);

  await tx
    .updateTable('guests')
    .set({ servedAt: isServed ? (servedAt ?? now) : null })
    .where('id', '=', id)
    .execute();

  await recordAudit(context, 'guest_changed', id, { isServed });
  await announceGuests(tx);
}

export async function removeGuest(context: WriteContext, { id }: { id: string }): Promise<void> {
  const { tx } = context;
  const { name, at } = await lockGuest(tx, id);

  await tx.deleteFrom('guests').where('id', '=', id).execute();

  await recordAudit(context, 'guest_removed', id, { name, at });
  await announceGuests(tx);
}
