import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useState, type ReactElement } from 'react';
import { ApiContext, createApi } from '../api/api.ts';
import { KeepFresh } from '../api/KeepFresh.ts';
import { createQueryCache } from '../api/queryCache.ts';
import { useDevice } from '../device/device.ts';
import { UnsentProvider } from '../features/chat/unsent/UnsentProvider.tsx';
import { PushRegistration } from '../features/push/PushRegistration.ts';
import type { TappedPush } from '../features/push/useTappedPush.ts';
import { UploadsProvider } from '../features/uploads/UploadsProvider.tsx';
import { Navigator } from '../navigation/Navigator.tsx';
import { OfflineAnnouncer } from '../ui/OfflineAnnouncer.ts';
import { FirstPasswordScreen } from './FirstPasswordScreen.tsx';
import { AccountContext, useAccounts } from './hooks.ts';
import { ProfileWatcher } from './ProfileWatcher.ts';
import type { SavedAccount } from './savedAccounts.ts';

interface AccountScopeProps {
  account: SavedAccount;
  tappedPush: TappedPush | undefined;
}

/**
 * Owns everything that belongs to one account. Each account gets a new one, which keeps a reply that
 * arrives after a switch out of the next account's cache.
 */
export function AccountScope({ account, tappedPush }: AccountScopeProps): ReactElement {
  const accounts = useAccounts();
  const { storage } = useDevice();
  const [api] = useState(() => createApi(accounts, account.id));
  const [cache] = useState(() => createQueryCache(storage, account));

  return (
    <AccountContext value={account}>
      <ApiContext value={api}>
        <PersistQueryClientProvider {...cache}>
          <ProfileWatcher />
          {account.mustChoosePassword ? (
            <FirstPasswordScreen />
          ) : (
            <>
              <KeepFresh />
              <OfflineAnnouncer />
              <PushRegistration />
              <UploadsProvider>
                <UnsentProvider>
                  <Navigator tappedPush={tappedPush} />
                </UnsentProvider>
              </UploadsProvider>
            </>
          )}
        </PersistQueryClientProvider>
      </ApiContext>
    </AccountContext>
  );
}
