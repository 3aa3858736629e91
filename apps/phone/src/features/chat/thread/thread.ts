import type { Message } from '@studio/domain/chat/message';
import { listMessages, type MessagePage } from '@studio/domain/chat/messageEndpoints';
import type { QueryClient, QueryKey } from '@tanstack/react-query';
import { queryKeyOf } from '../../../api/queryKeys.ts';

export const PAGE_SIZE = 30;

/** All that the phone holds of a conversation: one unbroken run of messages, from the newest back. */
export type Thread = MessagePage;

export function threadKey(conversationId: string): QueryKey {
  return queryKeyOf(listMessages, { conversationId });
}

/** Keeps the time of the last fetch, which the offline strip shows. */
export function changeThread(
  client: QueryClient,
  conversationId: string,
  change: (thread: Thread) => Thread,
): void {
  const key = threadKey(conversationId);
  const updatedAt = client.getQueryState(key)?.dataUpdatedAt;
  client.setQueryData<Thread>(key, (thread) => thread && change(thread), { updatedAt });
}

/** A message that did not change stays the same object, so its row is not drawn again. */
function merged(earlier: Message[], later: Message[]): Message[] {
  const byId = new Map([...earlier, ...later].map((message) => [message.id, message]));
  return [...byId.values()].sort((first, second) => second.position - first.position);
}

export function withChanges(thread: Thread, changes: MessagePage): Thread {
  const oldestHeld = thread.hasMore ? (thread.items.at(-1)?.position ?? 0) : 0;
  const inReach = changes.items.filter((message) => message.position >= oldestHeld);

  return { ...changes, items: merged(thread.items, inReach), hasMore: thread.hasMore };
}

/** The lower revision is kept, so that the next look for changes covers an edit that crossed this page. */
export function withOlder(thread: Thread, page: MessagePage): Thread {
  return {
    ...thread,
    items: merged(page.items, thread.items),
    hasMore: page.hasMore,
    revision: Math.min(thread.revision, page.revision),
  };
}

export function withSent(thread: Thread, sent: Message): Thread {
  return { ...thread, items: merged([sent], thread.items) };
}

export function newestPageOf(thread: Thread): Thread {
  return {
    ...thread,
    items: thread.items.slice(0, PAGE_SIZE),
    hasMore: thread.hasMore || thread.items.length > PAGE_SIZE,
  };
}
