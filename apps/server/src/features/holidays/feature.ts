import type { InputOf } from '@studio/domain/api/endpoint';
import type { Named } from '@studio/domain/api/fields';
import type { Page, PageRequest } from '@studio/domain/api/paging';
import * as endpoints from '@studio/domain/holidays/endpoints';
import { STAFF_ROLES } from '@studio/domain/people/roles';
import { daysIn } from '@studio/domain/time/spans';
import { recordAudit } from '../../audit/recordAudit.ts';
import type { RequestContext, WriteContext } from '../../context.ts';
import { fetchPage } from '../../database/paging.ts';
import type { Feature } from '../../feature.ts';
import { notFound } from '../../http/refusals.ts';
import { route, writeRoute } from '../../http/route.ts';
import { announce } from '../../live/announce.ts';

function listHolidays({ db }: RequestContext, page: PageRequest): Promise<Page<Named>> {
  return fetchPage(db.selectFrom('holidays').select(['day as id', 'name']), page, ['day'], 'desc');
}

async function addHoliday(
  context: WriteContext,
  holiday: InputOf<typeof endpoints.addHoliday>,
): Promise<void> {
  const { tx } = context;
  const { name } = holiday;

  await tx
    .insertInto('holidays')
    .values(daysIn(holiday).map((day) => ({ day, name })))
    .onConflict((conflict) => conflict.column('day').doUpdateSet({ name }))
    .execute();

  await recordAudit(context, 'holiday_added', null, holiday);
  await announce(tx, { topic: 'company' }, { roles: STAFF_ROLES });
}

async function removeHoliday(context: WriteContext, { day }: { day: string }): Promise<void> {
  const { tx } = context;
  const holiday = await tx
    .deleteFrom('holidays')
    .where('day', '=', day)
    .returningAll()
    .executeTakeFirstOrThrow(notFound);

  await recordAudit(context, 'holiday_removed', null, holiday);
  await announce(tx, { topic: 'company' }, { roles: STAFF_ROLES });
}

export const holidays: Feature = {
  routes: [
    route(endpoints.listHolidays, listHolidays),
    writeRoute(endpoints.addHoliday, addHoliday),
    writeRoute(endpoints.removeHoliday, removeHoliday),
  ],
};
