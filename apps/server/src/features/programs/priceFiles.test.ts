import { randomUUID } from 'node:crypto';
import * as endpoints from '@studio/domain/programs/endpoints';
import { MAX_PRICE_FILE_BYTES, MAX_PRICE_ROWS } from '@studio/domain/programs/prices';
import { restoreFromTrash } from '@studio/domain/trash/endpoints';
import { describe, expect } from 'vitest';
import { dinars, dollars } from '../../../test/builders/clientMoney.ts';
import { addProgram, csv } from '../../../test/builders/programs.ts';
import { test } from '../../../test/companyTest.ts';
import type { Company } from '../../../test/startCompany.ts';
import { workbookWithRows } from '../../../test/workbooks.ts';

const JANUARY = csv('name,price', 'Reel,250000', 'Film,$1200');
const ENDLESS_ROWS = '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>';

async function analyse(company: Company, file: Uint8Array<ArrayBuffer>, programId?: string) {
  const pr = await company.hire('pr');
  return pr.call(endpoints.analysePriceFile, { file, programId });
}

describe('analysing', () => {
  const PARTLY_READABLE = csv('name,price', 'Reel,"1,250,000"', 'Drone,call us', '', 'Logo,#N/A', 'Story,');

  test('unreadable rows are listed by number, with their cause', async ({ company }) => {
    expect((await analyse(company, PARTLY_READABLE)).problems).toMatchObject([
      { row: 3, cause: 'not_a_number', message: 'The price is not a number.', value: 'call us' },
      { row: 5, cause: 'not_a_number' },
      { row: 6, cause: 'no_price' },
    ]);
  });

  test('unreadable rows do not keep the rest from being read', async ({ company }) => {
    expect((await analyse(company, PARTLY_READABLE)).rows).toEqual([
      { name: 'Reel', price: dinars(1_250_000) },
    ]);
  });

  test("a file is compared with the program's last", async ({ company }) => {
    const { programId, confirm } = await addProgram(company);
    await confirm(JANUARY);

    const { changes } = await analyse(company, csv('name,price', 'Reel,275000', 'Film,$1200'), programId);

    expect(changes).toEqual([{ name: 'Reel', from: dinars(250_000), to: dinars(275_000) }]);
  });

  test('it stores nothing', async ({ company }) => {
    const { programId, prices } = await addProgram(company);

    await analyse(company, JANUARY, programId);

    expect(await prices()).toEqual([]);
  });

  test.for([
    { code: 'no_price_column', advice: 'heading "Price"', file: csv('name,quantity', 'Reel,4') },
    { code: 'old_excel_file', advice: '(.xlsx)', file: Uint8Array.of(0xd0, 0xcf, 0x11, 0xe0, 0xa1, 0xb1) },
    {
      code: 'not_utf8',
      advice: 'CSV UTF-8',
      file: Uint8Array.of(...csv('name,price', ''), 0xd1, 0xed, 0xe1),
    },
    { code: 'broken_workbook', advice: '(.xlsx)', file: csv('PK\x03\x04 cut short') },
  ])('$code says how to save the file', async ({ code, advice, file }, { company }) => {
    await expect(analyse(company, file)).rejects.toMatchObject({
      code,
      message: expect.stringContaining(advice),
    });
  });

  test("the API's description asks for the file's bytes", async ({ company }) => {
    const { paths } = await (await fetch(`${company.url}/openapi.json`)).json();

    expect(Object.keys(paths['/price-files'].post.requestBody.content)).toEqual(['application/octet-stream']);
  });
});

describe('the limits', () => {
  const withRows = (count: number) => csv('name,price', 'A studio reel,250000\n'.repeat(count));

  test('100,000 rows are read', async ({ company }) => {
    expect((await analyse(company, withRows(MAX_PRICE_ROWS))).rows).toHaveLength(MAX_PRICE_ROWS);
  });

  test('one row more is refused', async ({ company }) => {
    await expect(analyse(company, withRows(MAX_PRICE_ROWS + 1))).rejects.toMatchObject({
      code: 'too_many_rows',
    });
  });

  test('a file above 10 MB is refused', async ({ company }) => {
    await expect(analyse(company, new Uint8Array(MAX_PRICE_FILE_BYTES + 1))).rejects.toMatchObject({
      code: 'too_large',
      message: 'The file is larger than 10 MB.',
    });
  });

  test('a workbook that unpacks to over 100 MB is refused', async ({ company }) => {
    const padded = await workbookWithRows(' '.repeat(101 * 1024 * 1024));

    await expect(analyse(company, padded)).rejects.toMatchObject({
      code: 'sheet_too_large',
    });
  });

  test('a sheet that expands without bound is refused', async ({ company }) => {
    const endless = await workbookWithRows(ENDLESS_ROWS);

    await expect(analyse(company, endless)).rejects.toMatchObject({ code: 'sheet_too_large' });
  });

  test('a refused sheet does not hold up the next file', async ({ company }) => {
    const endless = await workbookWithRows(ENDLESS_ROWS);

    await Promise.allSettled([analyse(company, endless)]);

    expect((await analyse(company, JANUARY)).rows).toHaveLength(2);
  });
});

describe('confirming', () => {
  test("the latest file's readable rows are the program's prices", async ({ company }) => {
    const { confirm, prices } = await addProgram(company);
    await confirm(JANUARY);

    await confirm(csv('name,price', 'Reel,275000', 'Drone,call us'));

    expect(await prices()).toMatchObject([{ name: 'Reel', price: dinars(275_000) }]);
  });

  test('a confirmation that is sent again does not undo a later file', async ({ company }) => {
    const { confirm, prices } = await addProgram(company);
    const id = randomUUID();
    await confirm(JANUARY, id);
    await confirm(csv('name,price', 'Reel,275000'));

    await confirm(JANUARY, id);

    expect(await prices()).toMatchObject([{ price: dinars(275_000) }]);
  });

  test('a file with no readable row is refused', async ({ company }) => {
    const { confirm } = await addProgram(company);

    await expect(confirm(csv('name,price', 'Reel,€200'))).rejects.toMatchObject({ code: 'no_readable_row' });
  });

  test('the last price file is shown with its range in each currency', async ({ company }) => {
    await (await addProgram(company)).confirm(csv('name,price', 'Story,1'));
    const { pr, confirm } = await addProgram(company);
    await confirm(JANUARY);

    const { program } = await pr.call(endpoints.getLastPricedProgram);

    expect(program?.priceFile?.ranges).toMatchObject([{ mean: 250_000 }, { mean: 1200_00 }]);
  });

  test('an export reads back the same, even a name of =1+1', async ({ company }) => {
    const { pr, programId, confirm } = await addProgram(company);
    await confirm(csv('name,price', '=1+1,250000', 'Film,"$1,250.50"'));

    const { base64 } = await pr.call(endpoints.exportPrices, { programId });

    expect((await analyse(company, Buffer.from(base64, 'base64'))).rows).toEqual([
      { name: '=1+1', price: dinars(250_000) },
      { name: 'Film', price: dollars(1250.5) },
    ]);
  });

  test("a deleted program's prices are gone until it is restored", async ({ company }) => {
    const { pr, programId: id, confirm, prices } = await addProgram(company);
    const manager = await company.hire('management');
    await confirm(JANUARY);

    await pr.call(endpoints.trashProgram, { id, reason: 'No longer sold' });
    await expect(prices()).rejects.toMatchObject({ code: 'not_found' });

    await manager.call(restoreFromTrash, { id });
    expect(await prices()).toHaveLength(2);
  });
});
