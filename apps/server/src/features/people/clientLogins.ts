import { recordAudit } from '../../audit/recordAudit.ts';
import type { WriteContext } from '../../context.ts';
import type { Tx } from '../../database/connect.ts';
import { endSignInsOf } from '../auth/signIns.ts';
import { isClientInTrash } from '../clients/access.ts';
import { retractNotices } from '../notifications/retractNotices.ts';
import { refusal } from './refusals.ts';

export async function requireLiveClient(tx: Tx, clientId: string): Promise<void> {
  if (await isClientInTrash(tx, clientId)) throw refusal('login_client_in_trash');
}

/** Sockets, media links and pushes end with the sign-ins. Notifications go too, since they quote records. */
export async function cutOffFromFormerClient(context: WriteContext, userId: string): Promise<void> {
  await endSignInsOf(context, userId);
  await retractNotices(context.tx, { userId });
  await recordAudit(context, 'login_moved', userId);
}
