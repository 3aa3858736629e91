import { strFromU8, unzipSync, zipSync, type Unzipped } from 'fflate';
import readExcelFile from 'read-excel-file/node';
import { columnCountTo, columnLetters, unitsByAddress } from './cellUnits.ts';
import { UnreadableFile } from './faults.ts';
import { hasContent, type Cell, type Sheet } from './sheet.ts';

const MAX_UNPACKED_BYTES = 100 * 1024 * 1024;
const MAX_GRID_CELLS = 10_000_000;
const ROW_OR_CELL_ADDRESS = / r="([A-Z]*)(\d+)"/g;

/** Unpacked bytes do not count towards the thread's memory limit, so they get a limit of their own. */
function unpack(bytes: Uint8Array): Unzipped {
  let unpackedBytes = 0;

  return unzipSync(bytes, {
    filter({ name, size, originalSize }) {
      if (!/\.(?:xml|rels)$/.test(name)) return false;

      unpackedBytes += Math.max(size, originalSize);
      if (unpackedBytes > MAX_UNPACKED_BYTES) throw new UnreadableFile('sheet_too_large');
      return true;
    },
  });
}

/** The reader fills in every cell up to the furthest one, however few of them the file holds. */
function gridSizeOf(part: Uint8Array): number {
  let rows = 0;
  let columns = 1;

  for (const [, letters = '', row] of strFromU8(part).matchAll(ROW_OR_CELL_ADDRESS)) {
    rows = Math.max(rows, Number(row));
    columns = Math.max(columns, columnCountTo(letters));
  }
  return rows * columns;
}

function cellOf(value: unknown, unit = ''): Cell {
  if (typeof value === 'number') return { number: value, unit };
  if (value instanceof Date) return value.toLocaleDateString('en-GB', { timeZone: 'UTC' });
  return String(value ?? '');
}

async function sheetsIn(parts: Unzipped): Promise<Sheet[]> {
  if (Object.values(parts).some((part) => gridSizeOf(part) > MAX_GRID_CELLS)) {
    throw new UnreadableFile('sheet_too_large');
  }

  // Packed again from the parts that were measured, since the original may understate its sizes.
  const sheets = await readExcelFile(Buffer.from(zipSync(parts, { level: 0 })));

  return sheets.map(({ sheet: name, data }) => {
    const units = unitsByAddress(parts, name);
    const rows = data.map((values, index) => ({
      number: index + 1,
      cells: values.map((value, column) => cellOf(value, units.get(`${columnLetters(column)}${index + 1}`))),
    }));
    return { name, rows: rows.filter(hasContent) };
  });
}

export async function readWorkbook(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    return await sheetsIn(unpack(bytes));
  } catch (error) {
    throw error instanceof UnreadableFile ? error : new UnreadableFile('broken_workbook');
  }
}
