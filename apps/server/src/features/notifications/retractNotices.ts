import type { Tx } from '../../database/connect.ts';
import { announce } from '../../live/announce.ts';

/** Takes back what these people were told about a record that is gone, since a tap would open nothing. */
export async function retractNotices(tx: Tx, userIds: string[], refId: string): Promise<void> {
  if (userIds.length === 0) return;

  const notices = tx
    .selectFrom('notifications')
    .select('id')
    .where('userId', 'in', userIds)
    .where('refId', '=', refId);
  await tx.deleteFrom('pushes').where('notificationId', 'in', notices).execute();
  await tx.deleteFrom('notifications').where('id', 'in', notices).execute();

  await announce(tx, { topic: 'notifications' }, { userIds });
}

export async function retractEveryNotice(tx: Tx, userId: string): Promise<void> {
  const notices = tx.selectFrom('notifications').select('id').where('userId', '=', userId);

  await tx.deleteFrom('pushes').where('notificationId', 'in', notices).execute();
  await tx.deleteFrom('notifications').where('userId', '=', userId).execute();
}
