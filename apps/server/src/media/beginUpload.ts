import { formatNumber } from '@studio/domain/language/typing';
import type { UploadTarget } from '@studio/domain/media/tus';
import { inTransaction, type RequestContext } from '../context.ts';
import { notFound } from '../http/refusals.ts';
import { bytesReceived, findOwnMedia } from './ownMedia.ts';
import type { MediaPurpose } from './purpose.ts';
import { refusal } from './refusals.ts';

const BYTES_PER_MEGABYTE = 1_000_000;

/** Decides whether tus may create this upload, and records whose it is. */
export async function beginUpload(
  context: RequestContext,
  purpose: MediaPurpose,
  target: UploadTarget,
  size: number,
): Promise<void> {
  const { actor, now, services } = context;
  const { maxBytes } = purpose.kind;
  const refId = target.refId ?? null;

  if (size === 0) throw refusal('file_empty');
  if (size > maxBytes)
    throw refusal('file_too_large', { megabytes: formatNumber(Math.floor(maxBytes / BYTES_PER_MEGABYTE)) });

  const hasBegun = (await bytesReceived(services.media, target.id)) !== undefined;
  const hasRoom = await services.media.hasRoomFor(size);

  await inTransaction(context, async (writing) => {
    const { tx } = writing;
    await purpose.checkUpload(writing, refId);

    await tx
      .insertInto('media')
      .values({ id: target.id, ownerId: actor.id, purpose: purpose.name, refId, size, createdAt: now })
      .onConflict((conflict) => conflict.column('id').doUpdateSet({ lastChunkAt: now }))
      .execute();

    const media = await findOwnMedia(tx, actor, target.id);
    if (media?.purpose !== purpose.name || media.refId !== refId || media.size !== size) throw notFound();
    if (media.storedAt) throw refusal('already_uploaded');
    // Creating it again would empty the file.
    if (hasBegun) throw refusal('upload_in_progress');
    if (!hasRoom) throw refusal('storage_full');
  });
}
