import { hash } from 'node:crypto';
import type { InputOf } from '@studio/domain/api/endpoint';
import { foldForSearch } from '@studio/domain/language/search';
import type * as endpoints from '@studio/domain/programs/endpoints';
import { changesBetween, rangesOf, type PriceRow } from '@studio/domain/programs/prices';
import { recordAudit } from '../../audit/recordAudit.ts';
import { inTransaction, type RequestContext, type WriteContext } from '../../context.ts';
import { isRetry } from '../../database/isRetry.ts';
import { announceProgram, lockProgram } from './access.ts';
import { ROW_FAULTS } from './priceFile/faults.ts';
import { readPriceFile } from './priceFile/readPriceFile.ts';
import { everyPriceOf } from './readPrices.ts';
import { refusal } from './refusals.ts';

// A statement takes at most 65,535 values.
const ROWS_PER_INSERT = 2000;

type Confirmation = InputOf<typeof endpoints.confirmPriceFile>;

export async function analysePriceFile(
  { db, language }: RequestContext,
  { file, programId }: InputOf<typeof endpoints.analysePriceFile>,
): Promise<endpoints.PriceAnalysis> {
  const { rows, problems, unreadSheets } = await readPriceFile(file);
  const before = programId ? await everyPriceOf(db, programId) : [];

  return {
    rows,
    problems: problems.map((problem) => ({ ...problem, message: ROW_FAULTS[problem.cause][language] })),
    ranges: rangesOf(rows),
    changes: before.length > 0 ? changesBetween(before, rows) : null,
    unreadSheets,
  };
}

export async function storePrices(
  context: WriteContext,
  details: Omit<Confirmation, 'file'>,
  rows: PriceRow[],
): Promise<void> {
  const { tx, actor, now } = context;
  const { id: fileId, programId, fileName } = details;
  await lockProgram(tx, programId);
  if (rows.length === 0) throw refusal('no_readable_row');

  await tx
    .insertInto('priceFiles')
    .values({ ...details, ranges: JSON.stringify(rangesOf(rows)), confirmedById: actor.id, confirmedAt: now })
    .execute();

  for (let start = 0; start < rows.length; start += ROWS_PER_INSERT) {
    const batch = rows.slice(start, start + ROWS_PER_INSERT).map(({ name, price }, index) => ({
      fileId,
      position: start + index,
      name,
      searchText: foldForSearch(name),
      ...price,
    }));
    await tx.insertInto('prices').values(batch).execute();
  }

  await recordAudit(context, 'price_file_confirmed', programId, { fileName, rowCount: rows.length });
  await announceProgram(tx, programId);
}

/** The file is sent again and read again, so an analysis that nobody confirms leaves nothing behind. */
export async function confirmPriceFile(
  context: RequestContext,
  { file, ...details }: Confirmation,
): Promise<{ id: string }> {
  const { rows } = await readPriceFile(file);
  const creation = { ...details, fileHash: hash('sha256', file) };

  await inTransaction(context, async (writing) => {
    if (!(await isRetry(writing, creation))) await storePrices(writing, details, rows);
  });
  return { id: details.id };
}
