import type { Actor, WriteContext } from '../context.ts';
import type { Database } from '../database/connect.ts';
import type { MediaStore } from '../services/MediaStore.ts';
import type { Media } from './purpose.ts';
import { refusal } from './refusals.ts';

export function findOwnMedia(db: Database, actor: Actor, mediaId: string): Promise<Media | undefined> {
  return db
    .selectFrom('media')
    .selectAll()
    .where('id', '=', mediaId)
    .where('ownerId', '=', actor.id)
    .executeTakeFirst();
}

/**
 * Call this before a record points at media, so that nobody attaches a file that is not theirs. It also marks
 * the file as used, under a lock, so that it cannot be let go while the record is being saved.
 */
export async function requireOwnUpload(
  { tx, actor }: WriteContext,
  mediaId: string,
  purpose: string,
  refId: string | null = null,
): Promise<void> {
  const media = await tx
    .updateTable('media')
    .set({ unusedSince: null })
    .where('id', '=', mediaId)
    .where('ownerId', '=', actor.id)
    .returningAll()
    .executeTakeFirst();

  if (!media?.storedAt || media.purpose !== purpose || media.refId !== refId) throw refusal('upload_missing');
}

function ifGone(error: { status_code?: number }): undefined {
  if (error.status_code === 404 || error.status_code === 410) return undefined;
  throw error;
}

/** Undefined when tus holds no such upload. */
export function bytesReceived(store: MediaStore, mediaId: string): Promise<number | undefined> {
  return store.uploads.getUpload(mediaId).then((upload) => upload.offset, ifGone);
}

/** Safe to repeat. */
export function removeUpload(store: MediaStore, mediaId: string): Promise<void> {
  return store.uploads.remove(mediaId).catch(ifGone);
}
