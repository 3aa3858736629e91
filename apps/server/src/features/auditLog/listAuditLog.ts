import type { InputOf } from '@studio/domain/api/endpoint';
import type { Page } from '@studio/domain/api/paging';
import type * as endpoints from '@studio/domain/auditLog/endpoints';
import { money } from '@studio/domain/money/money';
import { dayPeriod } from '@studio/domain/time/calendar';
import { sql } from 'kysely';
import { actionsIn, wordingOf } from '../../audit/actions.ts';
import type { RequestContext } from '../../context.ts';
import { fetchPage, mapPage } from '../../database/paging.ts';
import { subjectName } from './subjectName.ts';

/** The `{ amount, currency }` in a money entry's details, wherever it stands. After a change it is the new one. */
const amountMoved = sql`case when action = any(${actionsIn('money')}) then
  jsonb_path_query_first(coalesce(details -> 'to', details), '$.** ? (exists(@.amount) && exists(@.currency))')
end`;

export async function listAuditLog(
  { db, language, timeZone }: RequestContext,
  input: InputOf<typeof endpoints.listAuditLog>,
): Promise<Page<endpoints.AuditEntry>> {
  const { area, actorId, day } = input;

  let query = db
    .selectFrom('auditLog')
    .leftJoin('users as actor', 'actor.id', 'auditLog.actorId')
    .select(['auditLog.id', 'action', 'at', 'actor.name as actorName'])
    .select([
      subjectName.as('subject'),
      amountMoved.as('amount'),
      sql<string | null>`details ->> 'reason'`.as('reason'),
    ]);
  if (area) query = query.where('action', 'in', actionsIn(area));
  if (actorId) query = query.where('actorId', '=', actorId);
  if (day) {
    const { from, until } = dayPeriod(day, timeZone);
    query = query.where('at', '>=', from).where('at', '<', until);
  }

  return mapPage(await fetchPage(query, input, ['at', 'auditLog.id'], 'desc'), (row) => ({
    ...row,
    title: wordingOf(row.action)[language],
    amount: money.safeParse(row.amount).data ?? null,
  }));
}
