import type { Money } from '@studio/domain/money/money';
import {
  MAX_PRICE_ROWS,
  type PriceProblem,
  type PriceRow,
  type ProblemCause,
} from '@studio/domain/programs/prices';
import { isOnlyCurrency, type NamedCurrency } from './currencies.ts';
import { MAX_NAME_LENGTH, UnreadableFile } from './faults.ts';
import { columnsHeaded, findHeadingRow, rowsWithPriceHeading } from './headings.ts';
import {
  currencyDeclaredBy,
  currencyOfHeading,
  currencyOfTitle,
  unitInBrackets,
  unitNotedIn,
} from './notes.ts';
import { readPrice } from './readPrice.ts';
import { lineOf, textOf, wordsOf, type Cell, type Sheet, type SheetRow } from './sheet.ts';

const QUOTED_LENGTH = 80;
const ABSENT = -1;
const TOTAL = /^(?:(?:grand |sub ?)?total|(?:مجموع|اجمالي)(?: كلي)?)$/;
const SHORTENED = /(?:^| )(?:thousands?|millions?|000|k|الف|الاف|مليون|ملايين)(?: |$)/;
/** Of a grouped number, as in "$1,250". */
const FIRST_TWO_GROUPS = /^\D*\d{1,3},\d{3}\D*$/;

export interface PriceTable {
  rows: PriceRow[];
  problems: Omit<PriceProblem, 'message'>[];
  unreadSheets: string[];
}

interface Layout {
  width: number;
  nameColumn: number;
  priceColumn: number;
  currencyColumn: number;
  currency: NamedCurrency | undefined;
}

function quoted(cell: Cell | undefined): string {
  return textOf(cell).slice(0, QUOTED_LENGTH);
}

/** A heading may go on in the row below it, with a unit such as "$" and no name beside it. */
function unitIn(row: SheetRow | undefined, nameColumn: number, priceColumn: number): string {
  const text = textOf(row?.cells[priceColumn]);
  return textOf(row?.cells[nameColumn]) === '' && !/\p{N}/u.test(text) ? text : '';
}

function footnotesOf(body: SheetRow[], priceColumn: number): SheetRow[] {
  return body.slice(body.findLastIndex(({ cells }) => /\p{N}/u.test(textOf(cells[priceColumn]))) + 1);
}

function layoutOf(headingRow: SheetRow, titles: SheetRow[], body: SheetRow[]): Layout {
  const { cells } = headingRow;
  const priceColumns = columnsHeaded('price', headingRow);
  if (priceColumns.length > 1) {
    const headings = priceColumns.map((column) => quoted(cells[column])).join(', ');
    throw new UnreadableFile('several_price_columns', { headings });
  }

  const [priceColumn = ABSENT] = priceColumns;
  const [nameColumn = ABSENT] = columnsHeaded('name', headingRow);
  const [currencyColumn = ABSENT] = columnsHeaded('currency', headingRow);

  const heading = `${textOf(cells[priceColumn])} ${unitIn(body[0], nameColumn, priceColumn)}`;
  const footnotes = footnotesOf(body, priceColumn);
  const notes = [...titles, ...footnotes].map(unitNotedIn).join(' ');
  if (SHORTENED.test(wordsOf(`${heading} ${notes}`).join(' '))) throw new UnreadableFile('shortened_prices');

  const currency =
    currencyOfHeading(heading) ??
    titles.map(currencyOfTitle).findLast(Boolean) ??
    footnotes.map(currencyDeclaredBy).find(Boolean);
  return { width: cells.length, nameColumn, priceColumn, currencyColumn, currency };
}

/** In a CSV file, an unquoted 250,000 falls into two cells and would be read as 250. */
function isSplit(cells: Cell[], { width, priceColumn }: Layout): boolean {
  const [price, next, afterNext] = cells.slice(priceColumn).map(textOf);
  if (next === '000' || cells.slice(width).some((cell) => textOf(cell) !== '')) return true;

  return FIRST_TWO_GROUPS.test(`${price},${next}`) && (afterNext === '000' || cells.length > width);
}

/** Without a currency column, the cell after the price counts when it holds a currency and nothing else. */
function currencyCellOf(cells: Cell[], { nameColumn, priceColumn, currencyColumn }: Layout): string {
  if (currencyColumn !== ABSENT) return textOf(cells[currencyColumn]);

  const next = textOf(cells[priceColumn + 1]);
  return nameColumn !== priceColumn + 1 && isOnlyCurrency(next) ? next : '';
}

function priceOfRow(name: string, cells: Cell[], layout: Layout): Money | ProblemCause {
  if (name === '') return 'no_name';
  if (name.length > MAX_NAME_LENGTH) return 'long_name';
  if (TOTAL.test(wordsOf(name).join(' '))) return 'total';
  if (isSplit(cells, layout)) return 'split_cells';

  const currencyOfRow = `${currencyCellOf(cells, layout)} ${unitInBrackets(name)}`;
  return readPrice(cells[layout.priceColumn] ?? '', currencyOfRow, layout.currency);
}

function whyNoTable(sheets: Sheet[]): UnreadableFile {
  if (sheets.every(({ rows }) => rows.length === 0)) return new UnreadableFile('empty_file');

  // A title such as "Price list" is alone in its row, and is no column's heading.
  const hasPriceColumn = sheets
    .flatMap(({ rows }) => rowsWithPriceHeading(rows))
    .some(({ cells }) => cells.filter((cell) => textOf(cell) !== '').length > 1);
  return new UnreadableFile(hasPriceColumn ? 'no_name_column' : 'no_price_column');
}

/** Reads the first sheet that has a name column and a price column. */
export function readTable(sheets: Sheet[]): PriceTable {
  const [sheet, ...others] = sheets.filter(({ rows }) => findHeadingRow(rows));
  const headingRow = sheet && findHeadingRow(sheet.rows);
  if (!sheet || !headingRow) throw whyNoTable(sheets);

  // A list that was laid out for printing repeats its headings on every page.
  const start = sheet.rows.indexOf(headingRow);
  const headingLine = lineOf(headingRow);
  const body = sheet.rows.slice(start).filter((row) => lineOf(row) !== headingLine);
  if (body.length === 0) throw new UnreadableFile('empty_file');
  if (body.length > MAX_PRICE_ROWS) throw new UnreadableFile('too_many_rows');

  const table: PriceTable = { rows: [], problems: [], unreadSheets: others.map(({ name }) => name) };
  let layout = layoutOf(headingRow, sheet.rows.slice(0, start), body);

  for (const row of body) {
    const { number, cells } = row;
    const name = textOf(cells[layout.nameColumn]);
    const price = priceOfRow(name, cells, layout);

    if (typeof price !== 'string') {
      table.rows.push({ name, price });
      continue;
    }

    table.problems.push({
      row: number,
      cause: price,
      name: quoted(name),
      value: quoted(cells[layout.priceColumn]),
    });
    // A list may go on in another currency, under a note or under new headings.
    layout = { ...layout, currency: currencyDeclaredBy(row) ?? layout.currency };
  }
  return table;
}
