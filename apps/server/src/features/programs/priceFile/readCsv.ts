import { MAX_PRICE_ROWS } from '@studio/domain/programs/prices';
import { CsvError, parse, type Options } from 'csv-parse/sync';
import { UnreadableFile } from './faults.ts';
import { findHeadingRow, MAX_ROWS_ABOVE_HEADINGS } from './headings.ts';
import { hasContent, type Sheet, type SheetRow } from './sheet.ts';

const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_ROWS = 200;
/** Excel obeys this line and does not number it as a row. */
const SEPARATOR_LINE = /^"?sep=."?[,;\t]*(?:\r\n|\r|\n)/i;

const AS_PEOPLE_WRITE_IT = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
} satisfies Options;

function decode(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new UnreadableFile('not_utf8');
  }
}

/** Counting separators would be misled by titles and by the commas in prices, so the headings decide. */
function revealsHeadings(text: string, delimiter: string): boolean {
  const sample = parse(text, {
    ...AS_PEOPLE_WRITE_IT,
    delimiter,
    to: SAMPLE_ROWS,
    skip_records_with_error: true,
  });
  const rows = sample.map((cells, index) => ({ number: index + 1, cells }));
  return findHeadingRow(rows.filter(hasContent)) !== undefined;
}

export function readCsv(bytes: Uint8Array): Sheet {
  const text = decode(bytes).replace(SEPARATOR_LINE, '').trimEnd();
  if (text.includes('\0')) throw new UnreadableFile('not_utf8');

  // Without headings every separator splits, so that the refusal can tell which column is missing.
  const delimiter = DELIMITERS.find((candidate) => revealsHeadings(text, candidate)) ?? DELIMITERS;
  const rows: SheetRow[] = [];
  let number = 0;

  function keep(cells: string[]): null {
    number += 1;
    if (hasContent({ number, cells })) rows.push({ number, cells });
    if (rows.length > MAX_ROWS_ABOVE_HEADINGS + 1 + MAX_PRICE_ROWS) throw new UnreadableFile('too_many_rows');
    return null;
  }

  try {
    parse(text, { ...AS_PEOPLE_WRITE_IT, delimiter, on_record: keep });
  } catch (error) {
    throw error instanceof CsvError ? new UnreadableFile('broken_quotes', { row: number + 1 }) : error;
  }
  return { name: '', rows };
}
