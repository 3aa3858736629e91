import { normalizeTyped } from '@studio/domain/language/typing';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { isAmong, matchesSearch } from '../../database/expressions.ts';

/** For a column that holds a client's id. */
export function isClientNamedLike(column: string, search: string): RawBuilder<SqlBool> {
  return isAmong(column, sql`(select id from clients where ${matchesSearch('searchText', search)})`);
}

/** People type 0770 123…, and the number is stored as +964770123…. */
export function asPhoneSearch(search: string): string {
  return normalizeTyped(search).replace(/^0+|\s/g, '');
}
