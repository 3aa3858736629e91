import type { PushMessage } from '@studio/domain/push/endpoints';

const COLLECT_EVERY_MS = 3000;

/** Collects this device's pushes from the dev server while the app runs, and gives the token that it goes by. */
export function collectPushes(serverUrl: string, show: (message: PushMessage) => void): string {
  const token = `local-${Math.random().toString(36).slice(2)}`;

  async function collect(): Promise<void> {
    const response = await fetch(`${serverUrl}/dev/pushes/${token}`, { method: 'POST' });
    const messages: PushMessage[] = await response.json();
    messages.forEach(show);
  }

  // A round fails while the device is offline, and the next one makes up for it.
  setInterval(() => collect().catch(() => undefined), COLLECT_EVERY_MS);
  return token;
}
