import type { Bilingual } from '@studio/domain/language/language';
import type { Feed } from '@studio/domain/notifications/endpoints';
import { sql } from 'kysely';
import type { ChangeContext } from '../../context.ts';
import { announce } from '../../live/announce.ts';
import { queuePushes } from '../push/sendPushes.ts';

/** Its text may show on a locked phone, so it holds no pay figure and no password. */
export interface Notice<Kind extends string = string> {
  kind: Kind;
  /** The record that a tap opens. */
  refId: string;
  title: Bilingual;
  body: Bilingual;
  /** The bell unless it is given. */
  feed?: Feed;
  /** The person who acted is told only when this is set. */
  tellsActor?: boolean;
  /** Replaces the person's unread notification of this kind about this record, as for a chat's messages. */
  isGrouped?: boolean;
}

/** Stores a notification for each person, queues its pushes and refreshes their open phones. */
export async function notify(context: ChangeContext, people: string[], notice: Notice): Promise<void> {
  const { tx, actor, now } = context;
  const { kind, refId, title, body, feed = 'bell', tellsActor = false, isGrouped = false } = notice;

  // Sorted, so that two writes that replace the same notifications lock them in one order.
  const userIds = [...new Set(people)].filter((userId) => tellsActor || userId !== actor?.id).sort();
  if (userIds.length === 0) return;

  const content = { titleEn: title.en, titleAr: title.ar, bodyEn: body.en, bodyAr: body.ar, createdAt: now };
  const stored = await tx
    .insertInto('notifications')
    .values(userIds.map((userId) => ({ userId, feed, kind, refId, isGrouped, ...content })))
    .onConflict((conflict) =>
      conflict
        .columns(['userId', 'kind', 'refId'])
        .where(sql<boolean>`is_grouped and read_at is null`)
        .doUpdateSet(content),
    )
    .returning('id')
    .execute();
  const notificationIds = stored.map((notification) => notification.id);

  await queuePushes(context, notificationIds);
  await announce(tx, { topic: 'notifications' }, { userIds });
}
