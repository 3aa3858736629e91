import type { InputOf } from '@studio/domain/api/endpoint';
import type * as endpoints from '@studio/domain/targets/endpoints';
import { monthPeriod } from '@studio/domain/time/calendar';
import { sql } from 'kysely';
import { recordAudit } from '../../audit/recordAudit.ts';
import type { RequestContext, WriteContext } from '../../context.ts';
import { announce } from '../../live/announce.ts';
import { requireRole } from '../people/directory.ts';

export function listTargets(
  { db, actor, timeZone }: RequestContext,
  { month }: InputOf<typeof endpoints.listTargets>,
): Promise<endpoints.PublisherTarget[]> {
  const { from, until } = monthPeriod(month, timeZone);

  const target = sql<number | null>`(
    select target from publisher_targets
    where publisher_id = users.id and from_month <= ${month} order by from_month desc limit 1
  )`;
  const delivered = sql<number>`(
    select count(*) from stage_events join episodes on episodes.id = stage_events.episode_id
    where by_id = users.id and stage_events.stage = 'results' and kind = 'finished'
      and at >= ${from} and at < ${until} and episodes.deleted_at is null
  )`;

  let publishers = db
    .selectFrom('users')
    .select(['id', 'name', target.as('target'), delivered.as('delivered')])
    .where('role', '=', 'publisher')
    .where('active', 'is', true)
    .orderBy('searchText');
  if (actor.role === 'publisher') publishers = publishers.where('id', '=', actor.id);

  return publishers.execute();
}

export async function setTarget(
  context: WriteContext,
  input: InputOf<typeof endpoints.setTarget>,
): Promise<void> {
  const { tx } = context;
  const { publisherId, fromMonth, target } = input;
  await requireRole(tx, publisherId, 'publisher');

  await tx
    .insertInto('publisherTargets')
    .values(input)
    .onConflict((conflict) => conflict.columns(['publisherId', 'fromMonth']).doUpdateSet({ target }))
    .execute();

  await recordAudit(context, 'target_set', publisherId, { fromMonth, target });
  await announce(tx, { topic: 'targets' }, { roles: ['operations', 'management'], userIds: [publisherId] });
}
