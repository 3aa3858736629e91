import { describe, expect, test } from 'vitest';
import { dinars, dollars } from '../../../../test/builders/clientMoney.ts';
import { csv } from '../../../../test/builders/programs.ts';
import { workbook, workbookWithRows } from '../../../../test/workbooks.ts';
import { readCsv } from './readCsv.ts';
import { readTable } from './readTable.ts';
import { readWorkbook } from './readWorkbook.ts';

const CLEAN_ROWS = [
  { name: 'Reel', price: dinars(250_000) },
  { name: 'ستوري', price: dinars(75_000) },
];

function tableOf(text: string) {
  return readTable([readCsv(csv(text))]);
}

describe('a CSV file', () => {
  test.each([
    ['nothing unusual', 'name,price\nReel,250000\nستوري,75000\n'],
    ['a byte-order mark', '\ufeffname,price\nReel,250000\nستوري,75000'],
    ['semicolons', 'name;price\nReel;250,000\nستوري;75,000'],
    ['tabs', 'no\tname\tnote\tprice\n\tReel\t\t250,000\n2\tستوري\t\t75,000'],
    ['a sep= line', 'sep=;\r\nname;price\r\nReel;250000\r\nستوري;75000'],
    ['a title above the headings', 'Price list, January\n\nname;price\nReel;250000\nستوري;75000'],
    [
      'a title that reads like headings',
      'Sumer programs, prices for 2027\nname,price\nReel,250000\nستوري,75000',
    ],
    ['empty rows', '\nname,price\n\nReel,250000\n,\nستوري,75000\n,\n'],
    ['a padded heading in capitals', 'Name, PRICE \nReel, "250,000"\nستوري,75000'],
    ['Arabic headings', 'الاسم,السعر\nReel,250000\nستوري,75000'],
    ['its columns in another order', 'price,note,name\n250000,new,Reel\n75000,,ستوري'],
    ['a cost beside the price', 'name,cost,price\nReel,1,250000\nستوري,2,75000'],
    ['repeated headings', 'name,price\nReel,250000\nname,price\nستوري,75000'],
  ])('with %s gives the same rows as the clean file', (_quirk, text) => {
    expect(tableOf(text)).toMatchObject({ rows: CLEAN_ROWS, problems: [] });
  });

  test.each([
    ['its heading', 'name,Price (USD)\nReel,400'],
    ['an Arabic heading', 'الاسم,السعر بالدولار\nReel,400'],
    ['a row under the headings', 'name,price\n,$\nReel,400'],
    ['a currency column', 'name,price,currency\nReel,400,usd'],
    ['a note above the table', 'All prices in USD\nname,price\nReel,400'],
    ["a title's brackets", 'Sumer Studio packages (USD)\nname,price\nReel,400'],
    ['an Arabic title', 'قائمة الأسعار 2027 - دولار\nname,price\nReel,400'],
    ['a note under the table', 'name,price\nReel,400\n* All prices are in US dollars'],
    ['the cell after the price', 'name,price,unit\nReel,400,USD'],
  ])('takes the currency from %s', (_place, text) => {
    expect(tableOf(text).rows).toEqual([{ name: 'Reel', price: dollars(400) }]);
  });

  test.each([
    ['an exchange rate', 'سعر الدولار 1480\nname,price\nReel,400'],
    ['"call us"', 'For prices in bulk call us\nname,price\nReel,400'],
    ['an item that is spelled like a currency code', 'name,price\nPen,\nReel,400'],
    ['a way to pay', 'name,price\nReel,400\nPrices can be paid in dollars'],
  ])('does not take %s for its currency', (_words, text) => {
    expect(tableOf(text).rows).toEqual([{ name: 'Reel', price: dinars(400) }]);
  });

  test.each([
    ['a note', 'name,price\nReel,250000\nPrices in USD\nStory,50'],
    ['new headings', 'name,price\nReel,250000\nname,price (USD)\nStory,50'],
  ])('goes on in another currency under %s', (_place, text) => {
    expect(tableOf(text).rows.map(({ price }) => price)).toEqual([dinars(250_000), dollars(50)]);
  });

  test.each([
    ['other_currency', 'name,price_egp\nReel,400'],
    ['other_currency', 'الاسم,السعر (ر.س)\nReel,400'],
    ['other_currency', 'name,price,ccy\nReel,400,EUR'],
    ['split_cells', 'name,price,note\nReel,12,500,'],
    ['split_cells', 'name,price,note,code\nReel,1,250,000'],
    ['split_cells', 'name,price\nReel,1,250,000'],
    ['split_cells', 'name,price,note\nReel,250,000'],
    ['no_name', 'name,price\n,400'],
    ['total', 'name,price\nالمجموع,400'],
  ])('lists a row as %s: %j', (cause, text) => {
    expect(tableOf(text)).toMatchObject({ rows: [], problems: [{ row: 2, cause }] });
  });

  test.each([
    ['empty_file', ''],
    ['empty_file', 'name,price'],
    ['no_price_column', 'Price list\nname,quantity\nReel,4'],
    ['no_name_column', 'code;price\n17;400'],
    ['several_price_columns', 'name,old price,new price\nReel,400,500'],
    ['shortened_prices', 'الاسم,السعر بالألف\nReel,250'],
    ['broken_quotes', 'name,price\n"Reel,400\nStory,50'],
  ])('is refused as %s: %j', (code, text) => {
    expect(() => tableOf(text)).toThrow(code);
  });
});

describe('a workbook', () => {
  const HEADINGS = ['Name', 'Price'];

  async function tableWithPrice(format: string) {
    return readTable(
      await readWorkbook(await workbook({ Prices: [HEADINGS, ['Reel', { value: 400, format }]] })),
    );
  }

  test.each([
    ['#,##0', dinars(400)],
    ['#,##0.00\\ [$د.ع.‏-801]', dinars(400)],
    ['[$$-409]#,##0.00', dollars(400)],
    ['_($* #,##0.00_);_($* \\(#,##0.00\\)', dollars(400)],
  ])('reads the currency in the cell format %s', async (format, price) => {
    expect((await tableWithPrice(format)).rows).toEqual([{ name: 'Reel', price }]);
  });

  test('does not read a cell formatted in euros as dinars', async () => {
    expect((await tableWithPrice('#,##0.00 [$€-407]')).problems).toMatchObject([{ cause: 'other_currency' }]);
  });

  test('is read from its first sheet of prices, and names the others', async () => {
    const file = await workbook({
      Cover: [['Sumer Studio']],
      January: [HEADINGS, ['Reel', 400]],
      February: [HEADINGS, ['Reel', 500]],
    });

    expect(readTable(await readWorkbook(file))).toMatchObject({
      rows: [{ price: dinars(400) }],
      unreadSheets: ['February'],
    });
  });

  test("lists a failed formula under the sheet's own row number", async () => {
    const text = (address: string, value: string) =>
      `<c r="${address}" t="inlineStr"><is><t>${value}</t></is></c>`;
    const file = await workbookWithRows(`
      <row r="3">${text('B3', 'Name')}${text('C3', 'Price')}</row>
      <row r="7">${text('B7', 'Reel')}<c r="C7" t="e"><v>#N/A</v></c></row>`);

    expect(readTable(await readWorkbook(file)).problems).toMatchObject([{ row: 7, cause: 'no_price' }]);
  });
});

test("a currency in brackets after an item's name is its price's", () => {
  expect(tableOf('name,price\nReel (USD),400').rows).toEqual([
    { name: 'Reel (USD)', price: { amount: 40_000, currency: 'USD' } },
  ]);
});

test('a price under a heading that quotes a rate is not guessed at', () => {
  expect(tableOf('name,price (1 USD = 1480)\nReel,400').problems).toMatchObject([
    { cause: 'two_currencies' },
  ]);
});

test("the client's name is not taken for the item's", () => {
  expect(tableOf('Client name,Program,Price\nDijla,Reel,250000').rows).toEqual([CLEAN_ROWS[0]]);
});
