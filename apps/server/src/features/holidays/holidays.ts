import type { InputOf } from '@studio/domain/api/endpoint';
import type { Named } from '@studio/domain/api/fields';
import type { Page, PageRequest } from '@studio/domain/api/paging';
import type * as endpoints from '@studio/domain/holidays/endpoints';
import { daysIn } from '@studio/domain/time/spans';
import { recordAudit } from '../../audit/recordAudit.ts';
import type { RequestContext, WriteContext } from '../../context.ts';
import { fetchPage } from '../../database/paging.ts';
import { notFound } from '../../http/refusals.ts';
import { announceCompany } from '../company/access.ts';

export function listHolidays({ db }: RequestContext, page: PageRequest): Promise<Page<Named>> {
  return fetchPage(db.selectFrom('holidays').select(['day as id', 'name']), page, ['day'], 'desc');
}

export async function addHoliday(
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
  await announceCompany(tx);
}

export async function removeHoliday(context: WriteContext, { day }: { day: string }): Promise<void> {
  const { tx } = context;
  const holiday = await tx
    .deleteFrom('holidays')
    .where('day', '=', day)
    .returningAll()
    .executeTakeFirstOrThrow(notFound);

  await recordAudit(context, 'holiday_removed', null, holiday);
  await announceCompany(tx);
}
