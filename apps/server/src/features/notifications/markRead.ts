import type { Feed } from '@studio/domain/notifications/endpoints';
import type { WriteContext } from '../../context.ts';
import { announce } from '../../live/announce.ts';

/** Marks those of the caller's notifications that match every field given. */
export async function markRead(
  { tx, actor, now }: WriteContext,
  which: { feed?: Feed; kind?: string; refId?: string },
): Promise<void> {
  const { numUpdatedRows } = await tx
    .updateTable('notifications')
    .set({ readAt: now })
    .where((where) => where.and({ ...which, userId: actor.id }))
    .where('readAt', 'is', null)
    .executeTakeFirst();

  if (numUpdatedRows > 0) await announce(tx, { topic: 'notifications' }, { userIds: [actor.id] });
}
