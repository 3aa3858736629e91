import { parentPort, workerData } from 'node:worker_threads';
import { UnreadableFile, type FileFault } from './faults.ts';
import { readCsv } from './readCsv.ts';
import { readTable, type PriceTable } from './readTable.ts';
import { readWorkbook } from './readWorkbook.ts';
import type { Sheet } from './sheet.ts';

const SIGNATURE_BYTES = 4;
const ZIP_SIGNATURE = '504b0304';
const OLD_OFFICE_SIGNATURE = 'd0cf11e0';

export type Outcome = { table: PriceTable } | { fault: FileFault };

async function sheetsOf(bytes: Uint8Array): Promise<Sheet[]> {
  const signature = Buffer.from(bytes.subarray(0, SIGNATURE_BYTES)).toString('hex');

  if (signature === OLD_OFFICE_SIGNATURE) throw new UnreadableFile('old_excel_file');
  return signature === ZIP_SIGNATURE ? readWorkbook(bytes) : [readCsv(bytes)];
}

async function outcomeOf(bytes: Uint8Array): Promise<Outcome> {
  try {
    return { table: readTable(await sheetsOf(bytes)) };
  } catch (error) {
    if (error instanceof UnreadableFile) return { fault: error.fault };
    throw error;
  }
}

parentPort?.postMessage(await outcomeOf(workerData));
