import { listOnlineConversations } from '@studio/domain/chat/endpoints';
import { useIsOnline } from '../../api/api.ts';
import { useRead } from '../../api/queries.ts';

/** A phone that is offline itself cannot tell, so it shows nobody as online. */
export function useIsOtherSideOnline(conversationId: string): boolean {
  const { data } = useRead(listOnlineConversations, {});
  return useIsOnline() && Boolean(data?.conversationIds.includes(conversationId));
}
