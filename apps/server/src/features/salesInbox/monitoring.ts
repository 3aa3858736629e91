import type { InputOf, OutputOf } from '@studio/domain/api/endpoint';
import type * as endpoints from '@studio/domain/salesInbox/monitoring';
import { addDays, dayOf, dayPeriod, type Instant } from '@studio/domain/time/calendar';
import { sql, type RawBuilder } from 'kysely';
import { recordAudit } from '../../audit/recordAudit.ts';
import type { RequestContext, WriteContext } from '../../context.ts';
import { announce } from '../../live/announce.ts';

type Settings = InputOf<typeof endpoints.updateSalesInboxSettings>;

const FIGURES = sql`
  count(waits.minutes) as replies,
  percentile_cont(0.5) within group (order by waits.minutes) as median_minutes,
  max(waits.minutes) as slowest_minutes,
  count(*) filter (where waits.is_open) as waiting_now`;

/** A wait that ended counts for whoever replied, and one that is still open for the lead's owner. */
function waitsSince(from: Instant): RawBuilder<unknown> {
  return sql`(
    select answered_by_id as person_id, extract(epoch from answered_at - since) / 60 as minutes, false as is_open
    from lead_waits where answered_at >= ${from}
    union all
    select coalesce(clients.salesperson_id, leads.owner_id), null, true
    from lead_waits
    join leads on leads.id = lead_waits.lead_id
    left join clients on clients.id = leads.client_id
    where lead_waits.answered_at is null and leads.dismissed_at is null and clients.deleted_at is null
  ) as waits`;
}

export async function getResponseTimes(
  { db, now, timeZone }: RequestContext,
  { days }: InputOf<typeof endpoints.getResponseTimes>,
): Promise<OutputOf<typeof endpoints.getResponseTimes>> {
  const waits = waitsSince(dayPeriod(addDays(dayOf(now, timeZone), 1 - days), timeZone).from);

  const everyone = await db
    .selectFrom(sql<endpoints.ResponseTimes>`(select ${FIGURES} from ${waits})`.as('figures'))
    .selectAll()
    .executeTakeFirstOrThrow();

  const { rows: people } = await sql<endpoints.ResponseTimes & { id: string; name: string }>`
    select users.id, users.name, ${FIGURES}
    from users left join ${waits} on waits.person_id = users.id
    where (users.role = 'sales' and users.active) or not waits.is_open
    group by users.id order by users.search_text
  `.execute(db);

  return { everyone, people };
}

export function getSalesInboxSettings({ db }: RequestContext): Promise<Settings> {
  return db.selectFrom('salesInbox').select('reminderMinutes').executeTakeFirstOrThrow();
}

export async function updateSalesInboxSettings(context: WriteContext, settings: Settings): Promise<void> {
  await context.tx.updateTable('salesInbox').set(settings).execute();

  await recordAudit(context, 'sales_inbox_settings_changed', null, settings);
  await announce(context.tx, { topic: 'leads' }, { roles: ['sales', 'management'] });
}
