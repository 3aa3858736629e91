import { countUnread } from '@studio/domain/notifications/endpoints';
import { useEffect } from 'react';
import { createApi } from '../api/api.ts';
import { useAccounts, useSavedAccounts } from './hooks.ts';
import { usableAccounts } from './savedAccounts.ts';

/** What one saved account has not read, in both feeds. Without a network it is the last count known. */
export function useUnreadCount(accountId: string): number {
  const accounts = useAccounts();
  const saved = useSavedAccounts();
  const isUsable = usableAccounts(saved).some(({ id }) => id === accountId);

  useEffect(() => {
    async function refresh(): Promise<void> {
      const { bell, assistant } = await createApi(accounts, accountId).call(countUnread, {});
      await accounts.noteUnread(accountId, bell + assistant);
    }

    if (isUsable) refresh().catch(() => undefined);
  }, [accounts, accountId, isUsable]);

  return isUsable ? (saved.unreadCounts[accountId] ?? 0) : 0;
}
