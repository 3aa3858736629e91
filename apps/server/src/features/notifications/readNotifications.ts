import type { InputOf } from '@studio/domain/api/endpoint';
import type { Page } from '@studio/domain/api/paging';
import type * as endpoints from '@studio/domain/notifications/endpoints';
import type { RequestContext } from '../../context.ts';
import { fetchPage } from '../../database/paging.ts';

const TEXT_COLUMNS = {
  en: ['titleEn as title', 'bodyEn as body'],
  ar: ['titleAr as title', 'bodyAr as body'],
} as const;

export function listNotifications(
  { db, actor, language }: RequestContext,
  input: InputOf<typeof endpoints.listNotifications>,
): Promise<Page<endpoints.Notification>> {
  const query = db
    .selectFrom('notifications')
    .select(['id', 'kind', 'refId', 'createdAt', 'readAt', ...TEXT_COLUMNS[language]])
    .where('userId', '=', actor.id)
    .where('feed', '=', input.feed);

  return fetchPage(query, input, ['createdAt', 'position'], 'desc');
}

export function countUnread({ db, actor }: RequestContext): Promise<Record<endpoints.Feed, number>> {
  return db
    .selectFrom('notifications')
    .select(({ fn }) => [
      fn.countAll<number>().filterWhere('feed', '=', 'bell').as('bell'),
      fn.countAll<number>().filterWhere('feed', '=', 'assistant').as('assistant'),
    ])
    .where('userId', '=', actor.id)
    .where('readAt', 'is', null)
    .executeTakeFirstOrThrow();
}
