import { mayCall, type Endpoint } from '@studio/domain/api/endpoint';
import { createContext } from 'react';
import { useStore } from 'zustand';
import { useProvided } from '../useProvided.ts';
import type { Accounts } from './accounts.ts';
import type { SavedAccount, SavedAccounts } from './savedAccounts.ts';

export const AccountsContext = createContext<Accounts | undefined>(undefined);
export const AccountContext = createContext<SavedAccount | undefined>(undefined);

export function useAccounts(): Accounts {
  return useProvided(AccountsContext);
}

export function useSavedAccounts(): SavedAccounts {
  return useStore(useAccounts().store);
}

/** The account that this part of the app belongs to. */
export function useAccount(): SavedAccount {
  return useProvided(AccountContext);
}

/** For hiding what the server would refuse this role. */
export function useMayCall(endpoint: Endpoint): boolean {
  return mayCall(useAccount().role, endpoint);
}
