import type { Bilingual } from '@studio/domain/language/language';
import type { Feed } from '@studio/domain/notifications/endpoints';
import type { ChangeContext } from '../../context.ts';
import { announce } from '../../live/announce.ts';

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
}

export async function notify(
  { tx, actor, now }: ChangeContext,
  people: string[],
  notice: Notice,
): Promise<void> {
  const { kind, refId, title, body, feed = 'bell', tellsActor = false } = notice;

  const userIds = [...new Set(people)].filter((userId) => tellsActor || userId !== actor?.id);
  if (userIds.length === 0) return;

  const text = { titleEn: title.en, titleAr: title.ar, bodyEn: body.en, bodyAr: body.ar };
  await tx
    .insertInto('notifications')
    .values(userIds.map((userId) => ({ userId, feed, kind, refId, ...text, createdAt: now })))
    .execute();

  await announce(tx, { topic: 'notifications' }, { userIds });
}
