import { useIsFocused } from '@react-navigation/native';
import { markConversationRead } from '@studio/domain/chat/messageEndpoints';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useApi, useIsOnline } from '../../../api/api.ts';
import type { Thread } from './thread.ts';

export function useMarkRead(conversationId: string, { items, revision, readPosition }: Thread): void {
  const api = useApi();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();

  // The server's own event refreshes the inbox, so this refreshes nothing a second time.
  const { mutate: markRead } = useMutation({
    mutationFn: (position: number) => api.call(markConversationRead, { conversationId, position }),
  });

  // A message that was just sent may lie beyond others that have not been fetched yet.
  const newestShown = items.find((message) => message.position <= revision)?.position ?? 0;
  const shouldMark = isFocused && isOnline && newestShown > readPosition;

  useEffect(() => {
    if (shouldMark) markRead(newestShown);
  }, [markRead, newestShown, shouldMark]);
}
