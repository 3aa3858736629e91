import type { Feed } from '@studio/domain/notifications/endpoints';
import type { WriteContext } from '../../context.ts';
import { notFound } from '../../http/refusals.ts';
import { announce } from '../../live/announce.ts';

export async function markRead(
  { tx, actor, now }: WriteContext,
  { notificationId }: { notificationId: string },
): Promise<void> {
  await tx
    .updateTable('notifications')
    .set(({ fn, val }) => ({ readAt: fn.coalesce('readAt', val(now)) }))
    .where('id', '=', notificationId)
    .where('userId', '=', actor.id)
    .returning('id')
    .executeTakeFirstOrThrow(notFound);

  await announce(tx, { topic: 'notifications' }, { userIds: [actor.id] });
}

export async function markAllRead({ tx, actor, now }: WriteContext, { feed }: { feed: Feed }): Promise<void> {
  await tx
    .updateTable('notifications')
    .set({ readAt: now })
    .where('userId', '=', actor.id)
    .where('feed', '=', feed)
    .where('readAt', 'is', null)
    .execute();

  await announce(tx, { topic: 'notifications' }, { userIds: [actor.id] });
}
