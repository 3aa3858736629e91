import { generate, PostgresDialect } from 'kysely-codegen';
import {
  createDatabase,
  dropDatabase,
  localDatabaseUrl,
  siblingDatabaseUrl,
} from '@studio/dev-server/databases';
import { connect } from '@studio/server/database/connect';
import { migrate } from '@studio/server/database/migrate';
import { createLog } from '@studio/server/startup/createLog';

const databaseUrl = siblingDatabaseUrl(localDatabaseUrl(), `studio_types_${process.pid}`);
await createDatabase(databaseUrl);
const db = connect(databaseUrl, createLog('error'));

try {
  await migrate(db);
  await generate({
    db: db.withoutPlugins(),
    dialect: new PostgresDialect(),
    camelCase: true,
    // These match the parsers in connect.ts.
    typeMapping: { timestamptz: 'string', date: 'string', int8: 'number', numeric: 'number' },
    outFile: 'apps/server/src/database/tables.ts',
  });
} finally {
  await db.destroy();
  await dropDatabase(databaseUrl);
}
