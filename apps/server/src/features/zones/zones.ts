import type { InputOf } from '@studio/domain/api/endpoint';
import type { Page } from '@studio/domain/api/paging';
import { foldForSearch } from '@studio/domain/language/search';
import type * as endpoints from '@studio/domain/zones/endpoints';
import { recordAudit } from '../../audit/recordAudit.ts';
import type { RequestContext, WriteContext } from '../../context.ts';
import { matchesSearch } from '../../database/expressions.ts';
import { fetchPage, mapPage } from '../../database/paging.ts';
import { notFound } from '../../http/refusals.ts';
import { announceCompany } from '../company/access.ts';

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
  await announceCompany(tx);
}
