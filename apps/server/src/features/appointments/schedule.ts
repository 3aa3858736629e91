import { HOLDS_SLOT } from '@studio/domain/appointments/appointment';
import { suggestSlots, type FreeDay, type SlotRules } from '@studio/domain/appointments/slots';
import type { Instant } from '@studio/domain/time/calendar';
import type { RequestContext } from '../../context.ts';
import type { Database, Tx } from '../../database/connect.ts';
import { readWorkCalendar } from '../company/workCalendar.ts';
import { readBookingSettings } from './settings.ts';

async function readSlotRules(db: Database): Promise<SlotRules> {
  return { ...(await readBookingSettings(db)), calendar: await readWorkCalendar(db) };
}

/**
 * Makes the writes that take a slot queue up. The exclusion constraint is what stops a double booking, but
 * two writes that reach it together can deadlock, and the loser would get an error instead of a refusal.
 */
export async function lockSchedule(tx: Tx): Promise<SlotRules> {
  await tx.selectFrom('bookingSettings').select('isOnlyRow').forNoKeyUpdate().execute();
  return readSlotRules(tx);
}

export async function listFreeSlots(
  { db, now }: RequestContext,
  { after }: { after?: Instant },
): Promise<FreeDay[]> {
  const taken = await db
    .selectFrom('appointments')
    .select(['startsAt as from', 'endsAt as until'])
    .where('status', 'in', HOLDS_SLOT)
    .where('endsAt', '>', now)
    .execute();

  return suggestSlots(now, taken, await readSlotRules(db), after);
}
