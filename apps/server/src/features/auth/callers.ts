import type { Instant } from '@studio/domain/time/calendar';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Actor } from '../../context.ts';
import { batched } from '../../database/batched.ts';
import { compileOnce, type Given } from '../../database/compileOnce.ts';
import type { Database } from '../../database/connect.ts';
import type { DB } from '../../database/tables.ts';
import { ACCESS_TOKEN_MINUTES, hashToken } from './tokens.ts';

interface Caller extends Actor {
  mustChoosePassword: boolean;
  timeZone: string;
}

/** Read on every request and never cached, so that a deactivation takes effect at once. */
function activeCallers(db: Database): SelectQueryBuilder<DB, 'signIns' | 'users', Caller> {
  return db
    .selectFrom('signIns')
    .innerJoin('users', 'users.id', 'signIns.userId')
    .select([
      'users.id',
      'users.name',
      'users.role',
      'users.clientId',
      'signIns.id as signInId',
      sql<boolean>`users.password_expires_at is not null`.as('mustChoosePassword'),
      sql<string>`(select time_zone from company)`.as('timeZone'),
    ])
    .where('signIns.endedAt', 'is', null)
    .where('users.active', 'is', true);
}

const findTokenHolders = compileOnce((db, given: Given<{ accessHashes: readonly string[] }>) =>
  activeCallers(db)
    .innerJoin('tokens', 'tokens.signInId', 'signIns.id')
    .innerJoin(sql`unnest(${given('accessHashes')}::text[])`.as('shown'), (join) =>
      join.on('tokens.accessHash', '=', sql.ref('shown')),
    )
    .select([
      'tokens.accessHash',
      sql<Instant>`tokens.issued_at + make_interval(mins => ${ACCESS_TOKEN_MINUTES})`.as('expiresAt'),
    ]),
);

const holderOfToken = batched(async (db, accessHashes: readonly string[]) => {
  const holders = await findTokenHolders(db, { accessHashes });
  const byHash = new Map(holders.map((holder) => [holder.accessHash, holder]));
  return accessHashes.map((accessHash) => byHash.get(accessHash));
});

export async function callerWithToken(
  db: Database,
  accessToken: string,
  now: Instant,
): Promise<Caller | undefined> {
  const holder = await holderOfToken(db, hashToken(accessToken));
  return holder && holder.expiresAt > now ? holder : undefined;
}

export function callerWithSignIn(db: Database, signInId: string): Promise<Caller | undefined> {
  return activeCallers(db).where('signIns.id', '=', signInId).executeTakeFirst();
}
