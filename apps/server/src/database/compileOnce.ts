import { sql, type CompiledQuery, type RawBuilder } from 'kysely';
import type { Database } from './connect.ts';

/** Marks the place of a value that differs from call to call. */
export type Given<Values> = <Name extends keyof Values>(name: Name) => RawBuilder<Values[Name]>;

/** For the few queries that run so often that building their SQL costs more than running it. */
export function compileOnce<Values, Row>(
  build: (db: Database, given: Given<Values>) => { compile(db: Database): CompiledQuery<Row> },
): (db: Database, values: Values) => Promise<Row[]> {
  const places = new Map<unknown, keyof Values>();
  let compiled: CompiledQuery<Row> | undefined;

  const given: Given<Values> = (name) => {
    const place = Symbol();
    places.set(place, name);
    return sql`${place}`;
  };

  return async (db, values) => {
    compiled ??= build(db, given).compile(db);

    const parameters = compiled.parameters.map((parameter) => {
      const name = places.get(parameter);
      return name === undefined ? parameter : values[name];
    });
    return (await db.executeQuery<Row>({ ...compiled, parameters })).rows;
  };
}
