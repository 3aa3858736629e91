import { test } from '@studio/server/test/companyTest';
import { expect } from 'vitest';
import { seedDemoCompany } from './seedDemoCompany.ts';

test.for([
  ['in the first minute of a year that starts on a Friday', '2027-01-01T00:00:30+03:00'],
  ['on the morning before payday', '2027-03-02T08:30:00+03:00'],
  ['in the last minute of a leap day', '2028-02-29T23:59:30+03:00'],
])('the demo company can be created %s', async ([, time], { company }) => {
  company.clock.set(time);

  await seedDemoCompany(company.runtime);

  const episodes = await company.db.selectFrom('episodes').select('title').execute();
  expect(episodes).toContainEqual({ title: 'The winter menu' });
});
