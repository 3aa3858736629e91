import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryCache, QueryClient, type Query } from '@tanstack/react-query';
import type { PersistQueryClientProviderProps } from '@tanstack/react-query-persist-client';
import { accountStorageKey, type SavedAccount } from '../accounts/savedAccounts.ts';
import type { Storage } from '../device/storage.ts';
import { isRefusal } from './http.ts';

const KEEP_FOR_MS = 14 * 24 * 60 * 60 * 1000;
const FRESH_FOR_MS = 30_000;
const READ_RETRIES = 2;

/** Raise this when a reply's shape changes, so that saved copies of the old shape are fetched afresh. */
const REPLY_FORMAT = 1;

/** The default would drop a list whose last refetch failed, which is when it is needed most. */
function isWorthSaving({ state }: Query): boolean {
  return Date.now() - state.dataUpdatedAt < KEEP_FOR_MS;
}

/** A saved copy outlasts any failure, except the server's word that it may no longer be seen. */
function forgetIfRefused(error: Error, query: Query<unknown, unknown>): void {
  if (isRefusal(error)) query.setState({ data: undefined, dataUpdatedAt: 0 });
}

export function createQueryCache(storage: Storage, account: SavedAccount): PersistQueryClientProviderProps {
  const client = new QueryClient({
    queryCache: new QueryCache({ onError: forgetIfRefused }),
    defaultOptions: {
      queries: {
        networkMode: 'always',
        staleTime: FRESH_FOR_MS,
        // Old copies are dropped when the cache is saved, since a timer would start again at each launch.
        gcTime: Infinity,
        retry: (failures, error) => !isRefusal(error) && failures < READ_RETRIES,
      },
      // The default would hold a write made offline and send it later, unasked.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });

  return {
    client,
    persistOptions: {
      persister: createAsyncStoragePersister({ storage, key: accountStorageKey(account.id, 'cache') }),
      maxAge: KEEP_FOR_MS,
      buster: `${REPLY_FORMAT} ${account.role} ${account.clientId}`,
      dehydrateOptions: { shouldDehydrateQuery: isWorthSaving },
    },
  };
}
