import type { InputOf } from '@studio/domain/api/endpoint';
import type { Page } from '@studio/domain/api/paging';
import { untranslated } from '@studio/domain/language/language';
import { foldForSearch } from '@studio/domain/language/search';
import { STAFF_ROLES } from '@studio/domain/people/roles';
import type { Deletion } from '@studio/domain/trash/endpoints';
import type * as endpoints from '@studio/domain/zones/endpoints';
import { sql } from 'kysely';
import { recordAudit } from '../../audit/recordAudit.ts';
import type { RequestContext, WriteContext } from '../../context.ts';
import type { Database, Tx } from '../../database/connect.ts';
import { matchesSearch } from '../../database/expressions.ts';
import { fetchPage, mapPage } from '../../database/paging.ts';
import { defineRefusals, notFound, type Refusal } from '../../http/refusals.ts';
import { typedText } from '../../language/phrases.ts';
import { announce } from '../../live/announce.ts';
import { employees } from '../employment/employees.ts';
import { moveToTrash, type TrashKind } from '../trash/moveToTrash.ts';

const refusal = defineRefusals({
  zone_in_use: {
    en: 'People such as {{name}} still take their shift from this zone. Give them another one first, or edit this one.',
    ar: 'ما زال دوام بعض الموظفين، ومنهم {{name}}، يتبع هذا الموقع. انقلهم إلى موقع آخر أولاً، أو عدّل هذا الموقع.',
  },
});

function announceZones(tx: Tx): Promise<void> {
  return announce(tx, { topic: 'company' }, { roles: STAFF_ROLES });
}

export function lockZone(tx: Tx, zoneId: string): Promise<{ name: string }> {
  return tx
    .selectFrom('zones')
    .select('name')
    .where('id', '=', zoneId)
    .where('deletedAt', 'is', null)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(notFound);
}

export async function listZones(
  { db }: RequestContext,
  input: InputOf<typeof endpoints.listZones>,
): Promise<Page<endpoints.Zone>> {
  const zones = db
    .selectFrom('zones')
    .selectAll()
    .where('deletedAt', 'is', null)
    .where(matchesSearch('searchText', input.search));

  return mapPage(await fetchPage(zones, input, ['position']), ({ lat, lng, ...zone }) => ({
    ...zone,
    place: { lat, lng },
  }));
}

export async function saveZone(context: WriteContext, { id, place, ...zone }: endpoints.Zone): Promise<void> {
  const { tx } = context;
  const columns = { ...zone, ...place, searchText: foldForSearch(zone.name) };

  await tx
    .insertInto('zones')
    .values({ id, ...columns })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(columns).where('zones.deletedAt', 'is', null))
    .returning('id')
    .executeTakeFirstOrThrow(notFound);

  await recordAudit(context, 'zone_saved', id, { ...zone, ...place });
  await announceZones(tx);
}

export const trashedZone: TrashKind = {
  name: 'zone',
  label: { en: 'Zone', ar: 'موقع عمل' },
  bin: 'management',

  async restore({ tx }, id) {
    // It comes back as the newest, since people without a zone of their own take their shift from the oldest.
    await tx
      .updateTable('zones')
      .set({ deletedAt: null, position: sql`default` })
      .where('id', '=', id)
      .execute();
    await announceZones(tx);
  },
};

export async function obstacleToDeletingZone(db: Database, zoneId: string): Promise<Refusal | undefined> {
  const worker = await db
    .selectFrom(employees)
    .innerJoin('users', 'users.id', 'employees.id')
    .select('employees.name')
    .where('zoneId', '=', zoneId)
    .where('active', 'is', true)
    .orderBy('employees.searchText')
    .executeTakeFirst();

  return worker && refusal('zone_in_use', { name: typedText(worker.name) });
}

export async function trashZone(context: WriteContext, deletion: Deletion): Promise<void> {
  const { tx, now } = context;
  const { name } = await lockZone(tx, deletion.id);

  const obstacle = await obstacleToDeletingZone(tx, deletion.id);
  if (obstacle) throw obstacle;

  await tx.updateTable('zones').set({ deletedAt: now }).where('id', '=', deletion.id).execute();

  await moveToTrash(context, trashedZone, deletion, untranslated(name));
  await announceZones(tx);
}
