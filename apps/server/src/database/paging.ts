import type { Page, PageRequest } from '@studio/domain/api/paging';
import { sql, type SelectQueryBuilder, type StringReference } from 'kysely';
import { z } from 'zod';
import { refusal } from '../http/refusals.ts';

const sortValues = z.array(z.union([z.string(), z.number(), z.boolean()]));

function readCursor(cursor: string, columnCount: number): unknown[] {
  try {
    return sortValues.length(columnCount).parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw refusal('bad_cursor');
  }
}

/**
 * Fetches the rows that follow the cursor, so a late page costs no more than the first and rows added
 * meanwhile shift nothing. No sort column may be null, and together they must be unique.
 */
export async function fetchPage<Tables, From extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, From, Row>,
  { cursor, limit }: PageRequest,
  sortBy: StringReference<Tables, From>[],
  direction: 'asc' | 'desc' = 'asc',
): Promise<Page<Row>> {
  const columns = sql.join(sortBy.map((column) => sql.ref(column)));

  let sorted = query.select(sql<string>`json_build_array(${columns})::text`.as('sortKey'));
  for (const column of sortBy) sorted = sorted.orderBy(sql.ref(column), direction);

  if (cursor) {
    const comesAfter = sql.raw(direction === 'asc' ? '>' : '<');
    const lastSeen = sql.join(readCursor(cursor, sortBy.length));
    sorted = sorted.where(sql<boolean>`(${columns}) ${comesAfter} (${lastSeen})`);
  }

  const rows = await sorted
    // A limit in the text, and not a parameter, lets PostgreSQL keep one plan for the statement.
    .limit(sql.lit(limit + 1))
    .$castTo<Row & { sortKey: string }>()
    .execute();
  const items = rows.slice(0, limit);
  const last = rows.length > limit ? items.at(-1) : undefined;
  return { items, nextCursor: last ? Buffer.from(last.sortKey).toString('base64url') : null };
}

export function mapPage<Row, Item>(page: Page<Row>, toItem: (row: Row) => Item): Page<Item> {
  return { items: page.items.map(toItem), nextCursor: page.nextCursor };
}
