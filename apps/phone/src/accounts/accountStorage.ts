import type { Storage } from '../device/storage.ts';

const ACCOUNT_KEY = /^account\.([^.]+)\./;

type IsSaved = (accountId: string) => boolean;

function isOrphan(key: string, isSaved: IsSaved): boolean {
  const [, accountId] = ACCOUNT_KEY.exec(key) ?? [];
  return accountId !== undefined && !isSaved(accountId);
}

export async function wipeRemovedAccounts(storage: Storage, isSaved: IsSaved): Promise<void> {
  const keys = await storage.getAllKeys();
  await Promise.all(keys.filter((key) => isOrphan(key, isSaved)).map((key) => storage.removeItem(key)));
}

/** A save that was under way when its account was removed must not bring the account's data back. */
export function ignoringRemovedAccounts(storage: Storage, isSaved: IsSaved): Storage {
  return {
    getItem: (key) => storage.getItem(key),
    getAllKeys: () => storage.getAllKeys(),
    removeItem: (key) => storage.removeItem(key),

    async setItem(key, value) {
      if (!isOrphan(key, isSaved)) await storage.setItem(key, value);
    },
  };
}
