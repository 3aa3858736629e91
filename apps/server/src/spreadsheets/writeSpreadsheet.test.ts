import { expect, test } from 'vitest';
import { rowsOf } from '../../test/spreadsheets.ts';
import { writeSpreadsheet, type Column } from './writeSpreadsheet.ts';

type Value = ReturnType<Column<never>['value']>;

const COLUMN = { title: { en: 'Name', ar: 'الاسم' }, value: (value: Value) => value };

test('text that looks like a formula or a number stays text', async () => {
  const file = await writeSpreadsheet('names', 'en', [COLUMN], ['=1+1', '007', '<b>A&B</b>']);

  expect(await rowsOf(file)).toEqual([['Name'], ['=1+1'], ['007'], ['<b>A&B</b>']]);
});

test('money is a number of dinars or dollars, which a spreadsheet can add up', async () => {
  const amounts: Value[] = [
    { amount: 250_000, currency: 'IQD' },
    { amount: 120_50, currency: 'USD' },
  ];

  const file = await writeSpreadsheet('amounts', 'ar', [COLUMN], amounts);

  expect(await rowsOf(file)).toEqual([['الاسم'], [250_000], [120.5]]);
});
