import type { Bilingual } from '@studio/domain/language/language';
import type { Feed } from '@studio/domain/notifications/endpoints';
import type { NoticeKind } from '@studio/domain/notifications/kinds';
import type { Instant } from '@studio/domain/time/calendar';
import { sql } from 'kysely';
import type { ChangeContext } from '../../context.ts';
import { compileOnce, type Given } from '../../database/compileOnce.ts';
import { announcementOf, broadcasting } from '../../live/announce.ts';
import { enqueuePushes } from '../push/sendPushes.ts';
import { liveTokens } from '../push/tokens.ts';

/** Its text may show on a locked phone, so it holds no pay figure and no password. */
export interface Notice<Kind extends NoticeKind = NoticeKind> {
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

interface Delivery extends Required<Pick<Notice, 'kind' | 'refId' | 'feed' | 'isGrouped'>> {
  userIds: string[];
  titleEn: string;
  titleAr: string;
  bodyEn: string;
  bodyAr: string;
  announcement: string[];
  now: Instant;
}

/** One statement, since its callers hold locks while it runs. */
const deliver = compileOnce(
  (tx, given: Given<Delivery>) => sql<{ pushIds: number[] }>`
    with stored as (
      insert into notifications
        (user_id, feed, kind, ref_id, is_grouped, title_en, title_ar, body_en, body_ar, created_at)
      select user_id, ${given('feed')}, ${given('kind')}, ${given('refId')}, ${given('isGrouped')},
        ${given('titleEn')}, ${given('titleAr')}, ${given('bodyEn')}, ${given('bodyAr')}, ${given('now')}
      from unnest(${given('userIds')}::uuid[]) as user_id
      on conflict (user_id, kind, ref_id) where is_grouped and read_at is null do update set
        title_en = excluded.title_en, title_ar = excluded.title_ar,
        body_en = excluded.body_en, body_ar = excluded.body_ar, created_at = excluded.created_at
      returning id, user_id, created_at
    ),
    queued as (
      insert into pushes (notification_id, token, queued_at)
      select stored.id, phones.token, stored.created_at
      from stored join ${liveTokens(tx).select(['pushTokens.userId', 'token'])} as phones using (user_id)
      returning id
    )
    select coalesce(json_agg(id), '[]') as push_ids, ${broadcasting(given('announcement'))} from queued
  `,
);

/** Stores a notification for each person, queues its pushes and refreshes their open phones. */
export async function notify(context: ChangeContext, people: string[], notice: Notice): Promise<void> {
  const { tx, actor, now } = context;
  const { kind, refId, title, body, feed = 'bell', tellsActor = false, isGrouped = false } = notice;

  // Sorted, so that two writes that replace the same notifications lock them in one order.
  const userIds = [...new Set(people)].filter((userId) => tellsActor || userId !== actor?.id).sort();
  if (userIds.length === 0) return;

  const text = { titleEn: title.en, titleAr: title.ar, bodyEn: body.en, bodyAr: body.ar };
  const announcement = announcementOf({ topic: 'notifications' }, { userIds });

  const queued = await deliver(tx, { userIds, feed, kind, refId, isGrouped, ...text, announcement, now });
  for (const { pushIds } of queued) await enqueuePushes(context, pushIds);
}
