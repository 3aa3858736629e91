import type { Spreadsheet } from '@studio/domain/spreadsheets/spreadsheet';
import { readSheet } from 'read-excel-file/node';

export function rowsOf({ base64 }: Spreadsheet) {
  return readSheet(Buffer.from(base64, 'base64'));
}
