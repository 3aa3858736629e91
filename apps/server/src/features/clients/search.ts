import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { isAmong, matchesSearch } from '../../database/expressions.ts';

/** For a column that holds a client's id. */
export function isClientNamedLike(column: string, search: string): RawBuilder<SqlBool> {
  return isAmong(column, sql`(select id from clients where ${matchesSearch('searchText', search)})`);
}
