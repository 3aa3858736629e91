import { signOut } from '@studio/domain/auth/endpoints';
import { randomUUID } from 'expo-crypto';
import { callPublic } from '../api/http.ts';
import type { Device } from '../device/device.ts';

// Secure storage cannot list its keys, so ordinary storage holds an empty entry under each.
const KEY_PREFIX = 'farewell.';

/** Keeps a removed account's token just until the server has been told, since its pushes go on till then. */
export async function queueFarewell({ storage, secrets }: Device, refreshToken: string): Promise<void> {
  const key = KEY_PREFIX + randomUUID();

  await secrets.setItem(key, refreshToken);
  await storage.setItem(key, '');
}

/** Whatever cannot be sent now stays queued. */
export async function sendFarewells(serverUrl: string, { storage, secrets }: Device): Promise<void> {
  async function sendOne(key: string): Promise<void> {
    const refreshToken = await secrets.getItem(key);
    if (refreshToken) await callPublic(serverUrl, 'en', signOut, { refreshToken });

    await secrets.removeItem(key);
    await storage.removeItem(key);
  }

  const keys = await storage.getAllKeys();
  await Promise.allSettled(keys.filter((key) => key.startsWith(KEY_PREFIX)).map(sendOne));
}
