import { strToU8, unzipSync, zipSync } from 'fflate';
import writeXlsxFile, { type SheetData } from 'write-excel-file/node';

export async function workbook(sheets: Record<string, SheetData>) {
  const file = writeXlsxFile(Object.entries(sheets).map(([sheet, data]) => ({ sheet, data })));
  return new Uint8Array(await file.toBuffer());
}

/** A workbook whose one sheet has this XML for its rows. */
export async function workbookWithRows(rowsXml: string) {
  const parts = unzipSync(await workbook({ Prices: [['Name', 'Price']] }));
  const sheet = strToU8(`<worksheet><sheetData>${rowsXml}</sheetData></worksheet>`);

  return new Uint8Array(zipSync({ ...parts, 'xl/worksheets/sheet1.xml': sheet }));
}
