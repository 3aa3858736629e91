import type { InputOf } from '@studio/domain/api/endpoint';
import type { Page } from '@studio/domain/api/paging';
import type * as endpoints from '@studio/domain/programs/endpoints';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { RequestContext } from '../../context.ts';
import type { Database } from '../../database/connect.ts';
import { matchesSearch } from '../../database/expressions.ts';
import { fetchPage } from '../../database/paging.ts';
import type { DB } from '../../database/tables.ts';
import { notFound } from '../../http/refusals.ts';
import { livePrograms } from './access.ts';

const latestFile = sql<endpoints.PriceFile | null>`(
  select json_build_object(
    'fileName', file_name, 'ranges', ranges, 'confirmedByName', users.name, 'confirmedAt', confirmed_at
  )
  from price_files join users on users.id = price_files.confirmed_by_id
  where price_files.program_id = programs.id order by price_files.position desc limit 1
)`;

function programsWithFile(db: Database): SelectQueryBuilder<DB, 'programs', endpoints.Program> {
  return livePrograms(db).select(['description', latestFile.as('priceFile')]);
}

export function listPrograms(
  { db }: RequestContext,
  input: InputOf<typeof endpoints.listPrograms>,
): Promise<Page<endpoints.Program>> {
  const query = programsWithFile(db).where(matchesSearch('searchText', input.search));
  return fetchPage(query, input, ['searchText', 'id']);
}

export function getProgram(
  { db }: RequestContext,
  { programId }: { programId: string },
): Promise<endpoints.Program> {
  return programsWithFile(db).where('id', '=', programId).executeTakeFirstOrThrow(notFound);
}

export async function getLastPricedProgram({
  db,
}: RequestContext): Promise<{ program: endpoints.Program | null }> {
  const program = await programsWithFile(db)
    .innerJoin('priceFiles as files', 'files.programId', 'programs.id')
    .orderBy('files.position', 'desc')
    .limit(1)
    .executeTakeFirst();
  return { program: program ?? null };
}
