import type { Profile } from '@studio/domain/auth/endpoints';
import type { Language } from '@studio/domain/language/language';
import type { Device } from '../device/device.ts';

const STORAGE_KEY = 'accounts.v1';

// Smaller differences are only the network's delay, and noting them would redraw the app for nothing.
const CLOCK_STEP_MS = 10_000;

/** All that the phone needs to open an account without a network. Its refresh token is kept apart. */
export interface SavedAccount extends Omit<Profile, 'serverTime'> {
  language: Language;
  /** The server's clock minus the phone's. */
  clockOffsetMs: number;
  /** The server has ended this sign-in, so the account needs its password again. */
  isSignedOut: boolean;
}

export interface SavedAccounts {
  accounts: SavedAccount[];
  activeId: string | null;
  /** The account that was left for the sign-in screen. */
  leftId?: string | null;
  unreadCounts: Record<string, number>;
  /** For the sign-in screen: the language that was last in use. */
  language: Language;
}

export function accountFrom({ serverTime, ...profile }: Profile, language: Language): SavedAccount {
  const clockOffsetMs = Math.round((Date.parse(serverTime) - Date.now()) / CLOCK_STEP_MS) * CLOCK_STEP_MS;
  return { ...profile, language, clockOffsetMs, isSignedOut: false };
}

export async function readSavedAccounts({ storage, locale }: Device): Promise<SavedAccounts> {
  const saved = await storage.getItem(STORAGE_KEY);
  return saved
    ? JSON.parse(saved)
    : { accounts: [], activeId: null, unreadCounts: {}, language: locale.phoneLanguage() };
}

export function writeSavedAccounts({ storage }: Device, saved: SavedAccounts): Promise<void> {
  return storage.setItem(STORAGE_KEY, JSON.stringify(saved));
}

/** Whatever the phone stores for one account goes under such a key, so that removing the account wipes it. */
export function accountStorageKey(accountId: string, name: string): string {
  return `account.${accountId}.${name}`;
}

/** The accounts that the server would answer. */
export function usableAccounts({ accounts }: SavedAccounts): SavedAccount[] {
  return accounts.filter((account) => !account.isSignedOut && !account.mustChoosePassword);
}
