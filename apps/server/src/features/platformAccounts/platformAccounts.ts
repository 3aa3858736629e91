import type { InputOf } from '@studio/domain/api/endpoint';
import type * as endpoints from '@studio/domain/platformAccounts/endpoints';
import { sql } from 'kysely';
import { recordAudit } from '../../audit/recordAudit.ts';
import type { RequestContext, WriteContext } from '../../context.ts';
import { onViolation } from '../../database/constraints.ts';
import { isRetry } from '../../database/isRetry.ts';
import { notFound } from '../../http/refusals.ts';
import { lockVisibleClient } from '../clients/access.ts';
import { clientsWorkedFor } from '../clients/assigned.ts';
import { announceAccounts, lockVisibleAccount } from './access.ts';
import { refusal } from './refusals.ts';
import { digestPassword, sealPassword, unsealPassword } from './sealing.ts';

const LOGGED_AS = { reveal: 'platform_password_revealed', copy: 'platform_password_copied' } as const;

export async function listPlatformAccounts(
  { db, actor }: RequestContext,
  { clientId }: { clientId: string },
): Promise<endpoints.PlatformAccount[]> {
  // Marketing sees every client's handles, though none of their other details.
  const everyClient = db.selectFrom('clients').select('clients.id').where('deletedAt', 'is', null);
  const clients = actor.role === 'marketing' ? everyClient : clientsWorkedFor(db, actor);
  await clients.where('clients.id', '=', clientId).executeTakeFirstOrThrow(notFound);

  return db
    .selectFrom('platformAccounts')
    .select(['id', 'platform', 'handle', sql<boolean>`sealed_password is not null`.as('hasPassword')])
    .where('clientId', '=', clientId)
    .orderBy('platform')
    .orderBy('handle')
    .execute();
}

export async function addPlatformAccount(
  context: WriteContext,
  { password, ...account }: InputOf<typeof endpoints.addPlatformAccount>,
): Promise<{ id: string }> {
  const { tx, secretKey } = context;
  const { id, clientId } = account;

  // A request's plain hash is kept in the database, so the password itself must stay out of it.
  const request = { ...account, password: password && digestPassword(secretKey, id, password) };
  if (await isRetry(context, request)) return { id };

  await lockVisibleClient(context, clientId);

  await tx
    .insertInto('platformAccounts')
    .values({ ...account, sealedPassword: password ? sealPassword(secretKey, id, password) : null })
    .execute()
    .catch(onViolation('platform_account_listed', refusal('platform_account_listed')));

  await recordAudit(context, 'platform_account_added', id, account);
  await announceAccounts(tx, clientId);
  return { id };
}

export async function changePlatformAccount(
  context: WriteContext,
  { accountId, platform, handle, password }: InputOf<typeof endpoints.changePlatformAccount>,
): Promise<void> {
  const { tx, secretKey } = context;
  const { clientId, sealedPassword: before } = await lockVisibleAccount(context, accountId);

  const changesPassword = password !== undefined;
  const after = password ? sealPassword(secretKey, accountId, password) : null;
  await tx
    .updateTable('platformAccounts')
    .set({ platform, handle, sealedPassword: changesPassword ? after : before })
    .where('id', '=', accountId)
    .execute()
    .catch(onViolation('platform_account_listed', refusal('platform_account_listed')));

  await recordAudit(context, 'platform_account_changed', accountId, {
    clientId,
    platform,
    handle,
    changesPassword,
  });
  await announceAccounts(tx, clientId);
}

export async function removePlatformAccount(
  context: WriteContext,
  { accountId }: { accountId: string },
): Promise<void> {
  const { clientId, platform, handle } = await lockVisibleAccount(context, accountId);

  await context.tx.deleteFrom('platformAccounts').where('id', '=', accountId).execute();

  await recordAudit(context, 'platform_account_removed', accountId, { clientId, platform, handle });
  await announceAccounts(context.tx, clientId);
}

export async function takePlatformPassword(
  context: WriteContext,
  { accountId, use }: InputOf<typeof endpoints.takePlatformPassword>,
): Promise<{ password: string }> {
  const { clientId, platform, handle, sealedPassword } = await lockVisibleAccount(context, accountId);
  if (!sealedPassword) throw refusal('no_platform_password');

  await recordAudit(context, LOGGED_AS[use], accountId, { clientId, platform, handle });
  return { password: unsealPassword(context.secretKey, accountId, sealedPassword) };
}
