import { finishUpload } from '@studio/domain/media/endpoints';
import { inTransaction, type RequestContext, type WriteContext } from '../context.ts';
import { notFound, Refusal } from '../http/refusals.ts';
import { route, type Route } from '../http/route.ts';
import { bytesReceived, findOwnMedia, removeUpload } from './ownMedia.ts';
import { purposeNamed, type Media, type MediaPurpose } from './purpose.ts';
import { refusal } from './refusals.ts';

/** Does nothing when another request got there first. */
async function markStored(context: WriteContext, purpose: MediaPurpose, mediaId: string): Promise<void> {
  const media = await context.tx
    .updateTable('media')
    .set({ storedAt: context.now })
    .where('id', '=', mediaId)
    .where('storedAt', 'is', null)
    .returningAll()
    .executeTakeFirst();

  if (media) await purpose.onStored?.(context, media);
}

async function keepUpload(context: RequestContext, purpose: MediaPurpose, media: Media): Promise<void> {
  const store = context.services.media;
  if ((await bytesReceived(store, media.id)) !== media.size) throw refusal('upload_incomplete');

  try {
    await store.withUpload(media.id, (file) => purpose.kind.keep(store, media.id, file));
  } catch (error) {
    // A repeat of this request may have finished, and removed the upload, while this one was reading it.
    const current = await findOwnMedia(context.db, context.actor, media.id);
    if (current?.storedAt) return;

    if (error instanceof Refusal) await removeUpload(store, media.id);
    throw error;
  }

  await inTransaction(context, (writing) => markStored(writing, purpose, media.id));
}

export function finishUploadRoute(purposes: MediaPurpose[]): Route {
  return route(finishUpload, async (context, { mediaId }) => {
    const media = await findOwnMedia(context.db, context.actor, mediaId);
    if (!media) throw notFound();

    if (!media.storedAt) await keepUpload(context, purposeNamed(purposes, media.purpose), media);
    // Last, so that after a crash at any step the same request finishes the job.
    await removeUpload(context.services.media, media.id);
  });
}
