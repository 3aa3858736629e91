import { expect } from 'vitest';
import { test } from '../../../test/companyTest.ts';
import { operationsOrManagement } from './directory.ts';

test('management is left alone while someone works in operations', async ({ company }) => {
  const operations = await company.hire('operations');
  await company.hire('management');

  expect(await operationsOrManagement(company.db)).toEqual([operations.id]);
});

test('management stands in once everyone in operations has left', async ({ company }) => {
  await company.hire('operations', { active: false });
  const manager = await company.hire('management');

  expect(await operationsOrManagement(company.db)).toEqual([manager.id]);
});
