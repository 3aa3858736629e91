import { createJSONStorage } from 'zustand/middleware';
import type { Device } from '../../../device/device.ts';
import type { Files, LocalFile } from '../../../device/files.ts';
import { outboxKeyOf, type QueuedMessage } from './outbox.ts';

/** The phone's player tells a local recording's format by its extension. */
export function keptNameOf({ id, type }: QueuedMessage): string {
  return type === 'voice' ? `${id}.m4a` : `${id}.jpg`;
}

export function keptFileOf(files: Files, message: QueuedMessage): LocalFile {
  return { uri: files.keptUri(keptNameOf(message)), size: message.fileSize ?? 0 };
}

/** Call it before the account's storage is wiped, since only its outbox names the files. */
export async function discardQueuedFiles({ files, storage }: Device, accountId: string): Promise<void> {
  const outboxes = createJSONStorage<{ queue: QueuedMessage[] }>(() => storage);
  const outbox = await outboxes?.getItem(outboxKeyOf(accountId));

  for (const message of outbox?.state.queue ?? []) {
    if (message.type !== 'text') files.discard(keptNameOf(message));
  }
}
