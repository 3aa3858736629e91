import { sql } from 'kysely';
import { expect } from 'vitest';
import { test } from '../../test/companyTest.ts';

test.for([
  ['2027-01-10 10:00:00+03', '2027-01-10T07:00:00.000Z'],
  ['2027-01-10 07:00:00.5+00', '2027-01-10T07:00:00.500Z'],
  ['2027-01-10 07:00:00.123456+00', '2027-01-10T07:00:00.123Z'],
])('the time %s is read as the instant %s', async ([stored, instant], { company }) => {
  const { rows } = await sql`select ${stored}::timestamptz as instant`.execute(company.db);

  expect(rows).toEqual([{ instant }]);
});
