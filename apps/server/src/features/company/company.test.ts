import { randomUUID } from 'node:crypto';
import * as endpoints from '@studio/domain/company/endpoints';
import { getEpisode } from '@studio/domain/episodes/endpoints';
import { finishPreparation } from '@studio/domain/episodes/steps';
import { expect } from 'vitest';
import { addEpisode } from '../../../test/builders/episodes.ts';
import { test } from '../../../test/companyTest.ts';
import { picture } from '../../../test/pictures.ts';

const SETTINGS = {
  name: 'Sumer Studio',
  timeZone: 'Asia/Baghdad',
  weekdaysOff: [5, 6],
  stageDays: { prep: 2, filming: 5, editing: 3, publishing: 1, promotion: 7, results: 2 },
  directorId: null,
  stampId: null,
};

test("staff read the company's name, stamp and zone", async ({ company }) => {
  const manager = await company.hire('management');
  const guard = await company.hire('guard');
  const stampId = await manager.upload(endpoints.STAMP_UPLOAD, undefined, await picture().png().toBuffer());

  await manager.call(endpoints.updateSettings, { ...SETTINGS, stampId });

  expect(await guard.call(endpoints.getSettings)).toMatchObject({
    name: 'Sumer Studio',
    timeZone: 'Asia/Baghdad',
    stamp: { id: stampId, path: expect.any(String) },
  });
});

test("a new deadline follows the company's stage lengths and days off", async ({ company }) => {
  const manager = await company.hire('management');
  const { episodeId } = await addEpisode(company);
  await manager.call(endpoints.updateSettings, SETTINGS);

  await manager.call(finishPreparation, { episodeId });

  expect((await manager.call(getEpisode, { episodeId })).dueAt).toBe('2027-01-17T07:00:00.000Z');
});

test('an unknown time zone is refused', async ({ company }) => {
  const manager = await company.hire('management');

  await expect(
    manager.call(endpoints.updateSettings, { ...SETTINGS, timeZone: 'Asia/Nowhere' }),
  ).rejects.toHaveProperty('fields.timeZone');
});

test('the executive director must be a manager', async ({ company }) => {
  const manager = await company.hire('management');
  const guard = await company.hire('guard');

  await expect(
    manager.call(endpoints.updateSettings, { ...SETTINGS, directorId: guard.id }),
  ).rejects.toMatchObject({ code: 'wrong_role' });
});

test('only management uploads a stamp', async ({ company }) => {
  const sales = await company.hire('sales');

  await expect(
    sales.upload(endpoints.STAMP_UPLOAD, undefined, await picture().png().toBuffer()),
  ).rejects.toMatchObject({ code: 'forbidden' });
});

test('two departments cannot share a name', async ({ company }) => {
  const manager = await company.hire('management');
  await manager.call(endpoints.createDepartment, { id: randomUUID(), name: 'Sales' });
  const { id } = await manager.call(endpoints.createDepartment, { id: randomUUID(), name: 'Editing' });

  await expect(
    manager.call(endpoints.renameDepartment, { departmentId: id, name: 'sales' }),
  ).rejects.toMatchObject({ code: 'department_name_taken' });
});

test('a department counts its active staff', async ({ company }) => {
  const manager = await company.hire('management');
  const { id } = await manager.call(endpoints.createDepartment, { id: randomUUID(), name: 'Editing' });
  await company.hire('editor', { departmentId: id });
  await company.hire('editor', { departmentId: id, active: false });

  expect((await manager.call(endpoints.listDepartments)).items).toEqual([
    { id, name: 'Editing', staffCount: 1 },
  ]);
});
