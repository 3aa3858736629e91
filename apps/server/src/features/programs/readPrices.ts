import type { InputOf, OutputOf } from '@studio/domain/api/endpoint';
import type { Money } from '@studio/domain/money/money';
import type * as endpoints from '@studio/domain/programs/endpoints';
import type { PriceRow } from '@studio/domain/programs/prices';
import type { Spreadsheet } from '@studio/domain/spreadsheets/spreadsheet';
import { dayOf } from '@studio/domain/time/calendar';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { RequestContext } from '../../context.ts';
import type { Database } from '../../database/connect.ts';
import { matchesSearch } from '../../database/expressions.ts';
import { fetchPage } from '../../database/paging.ts';
import type { DB } from '../../database/tables.ts';
import { writeSpreadsheet, type Column } from '../../spreadsheets/writeSpreadsheet.ts';
import { requireProgram } from './access.ts';

const COLUMNS: Column<PriceRow>[] = [
  { title: { en: 'Name', ar: 'الاسم' }, value: ({ name }) => name, width: 44 },
  { title: { en: 'Price', ar: 'السعر' }, value: ({ price }) => price },
  { title: { en: 'Currency', ar: 'العملة' }, value: ({ price }) => price.currency },
];

function currentPrices(
  db: Database,
  programId: string,
): SelectQueryBuilder<DB, 'prices', PriceRow & { id: number }> {
  const latestFileId = db
    .selectFrom('priceFiles')
    .select('priceFiles.id')
    .where('programId', '=', programId)
    .orderBy('priceFiles.position', 'desc')
    .limit(1);

  return db
    .selectFrom('prices')
    .select(['position as id', 'name'])
    .select(sql<Money>`json_build_object('amount', amount, 'currency', currency)`.as('price'))
    .where('fileId', '=', latestFileId);
}

export async function everyPriceOf(db: Database, programId: string): Promise<PriceRow[]> {
  await requireProgram(db, programId);
  return currentPrices(db, programId).orderBy('position').execute();
}

export async function listPrices(
  { db }: RequestContext,
  input: InputOf<typeof endpoints.listPrices>,
): Promise<OutputOf<typeof endpoints.listPrices>> {
  const { programId, search } = input;
  await requireProgram(db, programId);

  return fetchPage(currentPrices(db, programId).where(matchesSearch('searchText', search)), input, [
    'position',
  ]);
}

export async function exportPrices(
  { db, language, now, timeZone }: RequestContext,
  { programId }: { programId: string },
): Promise<Spreadsheet> {
  return writeSpreadsheet(
    `prices-${dayOf(now, timeZone)}`,
    language,
    COLUMNS,
    await everyPriceOf(db, programId),
  );
}
