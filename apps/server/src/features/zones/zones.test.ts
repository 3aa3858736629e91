import { randomUUID } from 'node:crypto';
import { setEmployment } from '@studio/domain/employment/endpoints';
import { restoreFromTrash } from '@studio/domain/trash/endpoints';
import { trashZone } from '@studio/domain/zones/endpoints';
import { expect } from 'vitest';
import { openStudio } from '../../../test/builders/staff.ts';
import { test } from '../../../test/companyTest.ts';

const ANNEX = { id: randomUUID(), name: 'Annex', shiftStart: '07:00' };
const SINCE_JANUARY = { joinedOn: '2027-01-02', leftOn: null };

test('a zone that someone was given cannot be deleted', async ({ company }) => {
  const { hr, userId, changeZone } = await openStudio(company);
  await changeZone(ANNEX);
  await hr.call(setEmployment, { userId, zoneId: ANNEX.id, ...SINCE_JANUARY });

  await expect(hr.call(trashZone, { id: ANNEX.id, reason: 'We moved' })).rejects.toMatchObject({
    code: 'zone_in_use',
  });
});

test('the zone that people fall back on cannot be deleted', async ({ company }) => {
  const { hr, zoneId, changeZone } = await openStudio(company);
  await changeZone(ANNEX);

  await expect(hr.call(trashZone, { id: zoneId, reason: 'We moved' })).rejects.toMatchObject({
    code: 'zone_in_use',
  });
});

test("restoring an older zone changes nobody's shift", async ({ company }) => {
  const { manager, userId, zoneId, changeZone, arrive, dayOfWork } = await openStudio(company);
  await changeZone(ANNEX);
  const staff = await company.db.selectFrom('users').select('id').where('role', '<>', 'client').execute();
  for (const { id } of staff)
    await manager.call(setEmployment, { userId: id, zoneId: ANNEX.id, ...SINCE_JANUARY });
  await manager.call(trashZone, { id: zoneId, reason: 'We moved' });
  await manager.call(setEmployment, { userId, zoneId: null, ...SINCE_JANUARY });

  await manager.call(restoreFromTrash, { id: zoneId });
  await arrive('2027-01-03');

  expect(await dayOfWork('2027-01-03')).toMatchObject({ lateMinutes: 120 });
});
