import type { Files, LocalFile } from '../../../device/files.ts';
import type { QueuedMessage } from './outbox.ts';

/** The phone's player tells a local recording's format by its extension. */
export function keptNameOf({ id, type }: QueuedMessage): string {
  return type === 'voice' ? `${id}.m4a` : `${id}.jpg`;
}

export function keptFileOf(files: Files, message: QueuedMessage): LocalFile {
  return { uri: files.keptUri(keptNameOf(message)), size: message.fileSize ?? 0 };
}
