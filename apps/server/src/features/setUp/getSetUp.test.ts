import { getBookingSettings, updateBookingSettings } from '@studio/domain/appointments/settings';
import { getSetUp, SET_UP_STEPS } from '@studio/domain/setUp/endpoints';
import { expect } from 'vitest';
import { dinars, openOffice } from '../../../test/builders/clientMoney.ts';
import { test } from '../../../test/companyTest.ts';

test('on day one everything is still to set up', async ({ company }) => {
  const manager = await company.hire('management');

  expect((await manager.call(getSetUp)).missing).toEqual(SET_UP_STEPS);
});

test('what has been set up leaves the list', async ({ company }) => {
  const manager = await company.hire('management');

  await openOffice(company);

  expect((await manager.call(getSetUp)).missing).toEqual(['zone', 'salaries', 'studioPlace']);
});

test("the studio's location leaves the list once the booking settings have it", async ({ company }) => {
  const manager = await company.hire('management');
  const settings = await manager.call(getBookingSettings);

  await manager.call(updateBookingSettings, { ...settings, studioPlace: { lat: 33.3152, lng: 44.3661 } });

  expect((await manager.call(getSetUp)).missing).not.toContain('studioPlace');
});

test('salaries come back on the list when someone joins without one', async ({ company }) => {
  const manager = await company.hire('management');
  const { id: userId } = await company.hire('editor');
  const salary = { userId, fromMonth: '2027-01', commissionBasisPoints: 0, ...dinars(900_000) };

  await company.db.insertInto('salaries').values(salary).execute();
  expect((await manager.call(getSetUp)).missing).not.toContain('salaries');

  await company.hire('guard');
  expect((await manager.call(getSetUp)).missing).toContain('salaries');
});
