import { listNotifications, type Feed } from '@studio/domain/notifications/endpoints';
import type { Person } from './startCompany.ts';

/** The kinds of notification that a person has had, newest first. */
export async function noticeKindsOf(person: Person, feed: Feed = 'bell') {
  const { items } = await person.call(listNotifications, { feed });
  return items.map((notification) => notification.kind);
}
