import type { Named } from '@studio/domain/api/fields';
import { foldForSearch } from '@studio/domain/language/search';
import { sql, type Expression, type RawBuilder, type SqlBool } from 'kysely';

export const EVERY_ROW = sql<SqlBool>`true`;
export const NO_ROW = sql<SqlBool>`false`;

/** For a column that holds `foldForSearch` text. An empty search matches every row. */
export function matchesSearch(column: string, search: string | undefined): RawBuilder<SqlBool> {
  return search ? sql`strpos(${sql.ref(column)}, ${foldForSearch(search)}) > 0` : EVERY_ROW;
}

/** Writes the code's own constants into the statement, where PostgreSQL can match them to a partial index. */
export function isOneOf(column: string, constants: readonly string[]): RawBuilder<SqlBool> {
  return sql`${sql.ref(column)} in (${sql.join(constants.map((constant) => sql.lit(constant)))})`;
}

/** `is true` makes PostgreSQL run the subquery once. It would turn a plain `in` into a lookup for each row. */
export function isAmong(column: string, subquery: Expression<unknown>): RawBuilder<SqlBool> {
  return sql`(${sql.ref(column)} in ${subquery}) is true`;
}

/** The `{ id, name }` of the row that a nullable column points to. */
export function namedBy(
  table: 'users' | 'clients' | 'departments',
  column: string,
): RawBuilder<Named | null> {
  return sql`(
    select json_build_object('id', named.id, 'name', named.name)
    from ${sql.table(table)} as named where named.id = ${sql.ref(column)}
  )`;
}
