import { recordAudit } from '../../audit/recordAudit.ts';
import type { WriteContext } from '../../context.ts';
import type { Tx } from '../../database/connect.ts';
import { notFound } from '../../http/refusals.ts';
import { endSignInsOf } from '../auth/signIns.ts';
import { retractNotices } from '../notifications/retractNotices.ts';
import { refusal } from './refusals.ts';

/** The lock keeps the client out of the trash until the login is saved. */
export async function requireLiveClient(tx: Tx, clientId: string): Promise<void> {
  const { deletedAt } = await tx
    .selectFrom('clients')
    .select('deletedAt')
    .where('id', '=', clientId)
    .forShare()
    .executeTakeFirstOrThrow(notFound);

  if (deletedAt) throw refusal('login_client_in_trash');
}

/** Sockets, media links and pushes end with the sign-ins. Notifications go too, since they quote records. */
export async function cutOffFromFormerClient(context: WriteContext, userId: string): Promise<void> {
  await endSignInsOf(context, userId);
  await retractNotices(context.tx, { userId });
  await recordAudit(context, 'login_moved', userId);
}
