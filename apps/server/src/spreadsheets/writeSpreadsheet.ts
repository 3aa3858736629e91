import type { Bilingual, Language } from '@studio/domain/language/language';
import { inMajorUnits, type Money } from '@studio/domain/money/money';
import type { Spreadsheet } from '@studio/domain/spreadsheets/spreadsheet';
import type { Cell } from 'write-excel-file/node';

const COLUMN_WIDTH = 18;
const MONEY_FORMATS = { IQD: '#,##0', USD: '$#,##0.00' };

type Value = string | number | Money | null;

export interface Column<Row> {
  title: Bilingual;
  value(row: Row): Value;
  /** In characters. */
  width?: number;
}

/** Text is typed as text, so a name such as "=1+1" is never run as a formula. */
function cellOf(value: Value): Cell {
  if (value === null) return null;
  if (typeof value === 'string') return { type: String, value };
  if (typeof value === 'number') return { type: Number, value };
  return { type: Number, value: inMajorUnits(value), format: MONEY_FORMATS[value.currency] };
}

/** One sheet under a row of titles. `name` is the file's, in Latin letters, digits and dashes. */
export async function writeSpreadsheet<Row>(
  name: string,
  language: Language,
  columns: Column<Row>[],
  rows: Row[],
): Promise<Spreadsheet> {
  const titles = columns.map(({ title }): Cell => ({
    type: String,
    value: title[language],
    fontWeight: 'bold',
  }));
  const cells = rows.map((row) => columns.map((column) => cellOf(column.value(row))));

  // Loaded on first use, to keep the server small until then.
  const { default: writeXlsxFile } = await import('write-excel-file/node');
  const file = await writeXlsxFile([titles, ...cells], {
    columns: columns.map(({ width = COLUMN_WIDTH }) => ({ width })),
    stickyRowsCount: 1,
    rightToLeft: language === 'ar',
  }).toBuffer();
  return { fileName: `${name}.xlsx`, base64: file.toString('base64') };
}
