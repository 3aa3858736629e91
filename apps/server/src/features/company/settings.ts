import { isDeepStrictEqual } from 'node:util';
import type { InputOf } from '@studio/domain/api/endpoint';
import * as endpoints from '@studio/domain/company/endpoints';
import { ALL_ROLES } from '@studio/domain/people/roles';
import { recordAudit } from '../../audit/recordAudit.ts';
import type { RequestContext, WriteContext } from '../../context.ts';
import { announce } from '../../live/announce.ts';
import { linkToMedia } from '../../media/links.ts';
import { requireOwnUpload } from '../../media/ownMedia.ts';
import { holderOfRole, requireRole } from '../people/directory.ts';
import { keepFormerWeek } from './workCalendar.ts';

export async function getSettings(context: RequestContext): Promise<endpoints.CompanySettings> {
  const { stampId, stageDays, ...company } = await context.db
    .selectFrom('company')
    .select(['name', 'timeZone', 'weekdaysOff', 'stageDays', 'stampId'])
    .select(holderOfRole('company.directorId', 'management').as('director'))
    .executeTakeFirstOrThrow();

  return {
    ...company,
    stageDays: endpoints.stageDays.parse(stageDays),
    stamp: stampId ? linkToMedia(context, stampId) : null,
  };
}

export async function updateSettings(
  context: WriteContext,
  input: InputOf<typeof endpoints.updateSettings>,
): Promise<void> {
  const { tx } = context;
  const before = await tx
    .selectFrom('company')
    .select(['name', 'timeZone', 'weekdaysOff', 'stageDays', 'directorId', 'stampId'])
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();

  if (input.directorId) await requireRole(tx, input.directorId, 'management');
  if (input.stampId && input.stampId !== before.stampId)
    await requireOwnUpload(context, input.stampId, endpoints.STAMP_UPLOAD);

  if (!isDeepStrictEqual(input.weekdaysOff, before.weekdaysOff))
    await keepFormerWeek(context, before.weekdaysOff);
  await tx
    .updateTable('company')
    .set({ ...input, stageDays: JSON.stringify(input.stageDays) })
    .execute();

  await recordAudit(context, 'settings_changed', null, { from: before, to: input });
  await announce(tx, { topic: 'company' }, { roles: ALL_ROLES });
}
