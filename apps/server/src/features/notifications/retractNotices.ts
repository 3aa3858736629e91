import type { NoticeKind } from '@studio/domain/notifications/kinds';
import type { Tx } from '../../database/connect.ts';
import { announce } from '../../live/announce.ts';

/** Takes back, with their unsent pushes, the notifications about a record that is gone, or all of one person's. */
export async function retractNotices(
  tx: Tx,
  which: { kind: NoticeKind; refId: string } | { userId: string },
): Promise<void> {
  const notices = tx
    .selectFrom('notifications')
    .select('id')
    .where((where) => where.and(which));

  await tx.deleteFrom('pushes').where('notificationId', 'in', notices).execute();
  const retracted = await tx
    .deleteFrom('notifications')
    .where('id', 'in', notices)
    .returning('userId')
    .execute();

  const userIds = [...new Set(retracted.map((notice) => notice.userId))];
  await announce(tx, { topic: 'notifications' }, { userIds });
}
