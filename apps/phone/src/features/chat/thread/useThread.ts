import { listMessages } from '@studio/domain/chat/messageEndpoints';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useApi } from '../../../api/api.ts';
import {
  changeThread,
  newestPageOf,
  PAGE_SIZE,
  threadKey,
  withChanges,
  withOlder,
  type Thread,
} from './thread.ts';

// The links to photos and recordings last at least a day, and only a fresh page renews them.
const RELOAD_AFTER_MS = 12 * 60 * 60 * 1000;

/** Fetches the newest page once. From then on one request brings what changed, however much is loaded. */
export function useThread(conversationId: string): UseQueryResult<Thread> {
  const api = useApi();
  const client = useQueryClient();
  const loadedAt = useRef(0);

  async function fetchThread(): Promise<Thread> {
    const held = (): Thread | undefined => client.getQueryData(threadKey(conversationId));
    const thread = held();

    if (thread && Date.now() - loadedAt.current < RELOAD_AFTER_MS) {
      const changes = await api.call(listMessages, { conversationId, changedAfter: thread.revision });
      // Read again, since an older page or a sent message may have been added meanwhile.
      if (!changes.hasMore) return withChanges(held() ?? thread, changes);
    }

    const newest = await api.call(listMessages, { conversationId, limit: PAGE_SIZE });
    loadedAt.current = Date.now();
    return newest;
  }

  // The cache is saved whole, so history that was scrolled through is not left in it.
  useEffect(() => () => changeThread(client, conversationId, newestPageOf), [client, conversationId]);

  return useQuery({
    queryKey: threadKey(conversationId),
    queryFn: fetchThread,
    staleTime: 0,
    structuralSharing: false,
  });
}

/** Takes the position of the oldest message that is held. */
export function useOlderMessages(conversationId: string): UseMutationResult<void, Error, number> {
  const api = useApi();
  const client = useQueryClient();

  return useMutation({
    async mutationFn(before) {
      const page = await api.call(listMessages, { conversationId, before, limit: PAGE_SIZE });

      changeThread(client, conversationId, (thread) => {
        const stillJoinsOn = thread.items.at(-1)?.position === before;
        return stillJoinsOn ? withOlder(thread, page) : thread;
      });
    },
  });
}
