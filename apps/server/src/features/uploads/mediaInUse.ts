import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../database/connect.ts';

interface Column {
  tableName: string;
  columnName: string;
  isList: boolean;
}

/**
 * Every column of ids, except a row's own `id` and a foreign key to some other table. They are read from
 * PostgreSQL's catalog, so a new one counts without anyone remembering to list it.
 */
const columnsThatMayHoldMedia = sql<Column>`
  select relname as table_name, attname as column_name, atttypid = 'uuid[]'::regtype as is_list
  from pg_attribute
  join pg_class on pg_class.oid = attrelid
  left join pg_constraint on contype = 'f' and conrelid = attrelid and conkey = array[attnum]
  where relkind = 'r'
    and relnamespace = (select relnamespace from pg_class where oid = 'media'::regclass)
    and atttypid in ('uuid'::regtype, 'uuid[]'::regtype)
    and (confrelid = 'media'::regclass or (confrelid is null and attname <> 'id'))
`;

function idsIn({ tableName, columnName, isList }: Column): RawBuilder<unknown> {
  const column = sql.id(columnName);
  return sql`select ${isList ? sql`unnest(${column})` : column} as id from ${sql.id(tableName)}`;
}

/** A condition on `media`: some row points to it, even one that is in the trash. */
export async function mediaInUse(db: Database): Promise<RawBuilder<boolean>> {
  const { rows: columns } = await columnsThatMayHoldMedia.execute(db);
  const usedIds = sql.join(columns.map(idsIn), sql` union all `);

  return sql`exists (select from (${usedIds}) as used where used.id = media.id)`;
}
