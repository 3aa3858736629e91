import type { RequestOf } from '@studio/domain/api/endpoint';
import { signIn, type Profile } from '@studio/domain/auth/endpoints';
import type { Language } from '@studio/domain/language/language';
import { Image } from 'expo-image';
import { shallow } from 'zustand/shallow';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { callPublic } from '../api/http.ts';
import type { Device } from '../device/device.ts';
import { discardQueuedFiles } from '../features/chat/unsent/keptFile.ts';
import { ignoringRemovedAccounts, wipeRemovedAccounts } from './accountStorage.ts';
import {
  accountFrom,
  readSavedAccounts,
  writeSavedAccounts,
  type SavedAccount,
  type SavedAccounts,
} from './savedAccounts.ts';
import { createTokenStore, type TokenStore } from './tokenStore.ts';

/** Every account on this phone. It sits above the per-account scope and outlives a switch. */
export interface Accounts {
  serverUrl: string;
  store: StoreApi<SavedAccounts>;
  tokens: TokenStore;
  /** The device as the rest of the app gets it, whose storage keeps nothing for a removed account. */
  device: Device;
  signIn(credentials: RequestOf<typeof signIn>): Promise<void>;
  /** Null, or an account that needs its password again, shows the sign-in screen. */
  switchTo(accountId: string | null): Promise<void>;
  remove(accountId: string): Promise<void>;
  /** For the active account, or for the sign-in screen when there is none. */
  setLanguage(language: Language): Promise<void>;
  noteProfile(profile: Profile): Promise<void>;
  noteUnread(accountId: string, count: number): Promise<void>;
}

export async function openAccounts(serverUrl: string, device: Device): Promise<Accounts> {
  const saved = await readSavedAccounts(device);
  const store = createStore(() => saved);
  const tokens = createTokenStore(serverUrl, device, markSignedOut);
  await device.locale.setRightToLeft(saved.language === 'ar');

  async function change(changes: Partial<SavedAccounts>): Promise<void> {
    store.setState(changes);
    await writeSavedAccounts(device, store.getState());
    await device.locale.setRightToLeft(store.getState().language === 'ar');
  }

  function find(accountId: string | null): SavedAccount | undefined {
    return store.getState().accounts.find((account) => account.id === accountId);
  }

  function isSaved(accountId: string): boolean {
    return find(accountId) !== undefined;
  }

  function without(accountId: string): SavedAccount[] {
    return store.getState().accounts.filter((account) => account.id !== accountId);
  }

  function withChanged(accountId: string | null, changes: Partial<SavedAccount>): SavedAccount[] {
    return store
      .getState()
      .accounts.map((account) => (account.id === accountId ? { ...account, ...changes } : account));
  }

  function activeIdAfterLosing(accountId: string): string | null {
    const { activeId } = store.getState();
    return activeId === accountId ? null : activeId;
  }

  function markSignedOut(accountId: string): Promise<void> {
    return change({
      accounts: withChanged(accountId, { isSignedOut: true }),
      activeId: activeIdAfterLosing(accountId),
    });
  }

  return {
    serverUrl,
    store,
    tokens,
    device: { ...device, storage: ignoringRemovedAccounts(device.storage, isSaved) },

    async signIn(credentials) {
      const { language } = store.getState();
      const { user, ...issued } = await callPublic(serverUrl, language, signIn, { ...credentials, language });

      await tokens.discard(user.id);
      await tokens.save(user.id, issued);
      await change({ accounts: [...without(user.id), accountFrom(user, language)], activeId: user.id });
    },

    switchTo(accountId) {
      const account = find(accountId);
      if (!account || account.isSignedOut)
        return change({ activeId: null, leftId: store.getState().activeId });
      return change({ activeId: account.id, language: account.language });
    },

    async remove(accountId) {
      await tokens.discard(accountId);
      await change({ accounts: without(accountId), activeId: activeIdAfterLosing(accountId) });
      await discardQueuedFiles(device, accountId);
      await wipeRemovedAccounts(device.storage, isSaved);
      await device.videos.discard(accountId);
      // The image cache cannot be emptied for one account alone.
      await Image.clearDiskCache();
    },

    setLanguage: (language) =>
      change({ language, accounts: withChanged(store.getState().activeId, { language }) }),

    noteUnread: (accountId, count) =>
      change({ unreadCounts: { ...store.getState().unreadCounts, [accountId]: count } }),

    async noteProfile(profile) {
      const account = find(profile.id);
      if (!account || account.isSignedOut) return;

      const updated = accountFrom(profile, account.language);
      if (!shallow(account, updated)) await change({ accounts: withChanged(profile.id, updated) });
    },
  };
}
