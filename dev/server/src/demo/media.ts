import { randomUUID } from 'node:crypto';
import { stat } from 'node:fs/promises';
import path from 'node:path';
import type { WriteContext } from '@studio/server/context';
import type { MediaPurpose } from '@studio/server/media/purpose';
import { withScratchFolder } from '@studio/server/media/scratchFolder';
import sharp from 'sharp';

/** Stores a local file as if the person had uploaded it, and gives its media id. */
export async function storeFile(
  context: WriteContext,
  purpose: MediaPurpose,
  refId: string | null,
  file: string,
): Promise<string> {
  const { tx, actor, now, services } = context;
  const id = randomUUID();
  const { size } = await stat(file);

  await purpose.kind.keep(services.media, id, file);
  const media = await tx
    .insertInto('media')
    .values({ id, ownerId: actor.id, purpose: purpose.name, refId, size, createdAt: now, storedAt: now })
    .returningAll()
    .executeTakeFirstOrThrow();

  await purpose.onStored?.(context, media);
  return id;
}

export function storeDrawing(
  context: WriteContext,
  purpose: MediaPurpose,
  refId: string | null,
  svg: string,
): Promise<string> {
  return withScratchFolder(async (folder) => {
    const file = path.join(folder, 'drawing.png');
    await sharp(Buffer.from(svg)).toFile(file);
    return storeFile(context, purpose, refId, file);
  });
}
