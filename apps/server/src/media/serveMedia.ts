import path from 'node:path';
import { id } from '@studio/domain/api/fields';
import { MASTER_PLAYLIST } from '@studio/domain/videos/video';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { parse as parseRange } from 'range-parser';
import { z } from 'zod';
import type { Runtime } from '../context.ts';
import { callerWithSignIn } from '../features/auth/callers.ts';
import { notFound, refusal } from '../http/refusals.ts';
import type { MediaStore } from '../services/MediaStore.ts';
import { signInOfLink } from './links.ts';
import { purposeNamed, type MediaPurpose } from './purpose.ts';

const CONTENT_TYPES: Record<string, string> = {
  '.webp': 'image/webp',
  '.m3u8': 'application/vnd.apple.mpegurl',
  '.m4a': 'audio/mp4',
  '.m4s': 'video/iso.segment',
  '.mp4': 'video/mp4',
};

const mediaAddress = z.object({
  mediaId: id,
  token: z.string(),
  fileName: z.string().regex(/^[\w-]+\.\w+$/),
});

async function sendFile(
  reply: FastifyReply,
  store: MediaStore,
  key: string,
  rangeHeader: string | undefined,
): Promise<FastifyReply> {
  const contentType = CONTENT_TYPES[path.extname(key)];
  const size = await store.sizeOf(key);
  if (!contentType || size === undefined) throw notFound();

  const [range] = rangeHeader ? parseRange(size, rangeHeader).ranges : [];
  if (rangeHeader && !range) return reply.status(416).header('content-range', `bytes */${size}`).send();

  // The master playlist is the one stored file that changes: it grows as renditions are made.
  const caching = path.basename(key) === MASTER_PLAYLIST ? 'no-store' : 'private, max-age=86400';

  const body = await store.read(key, range);
  reply.type(contentType).headers({ 'accept-ranges': 'bytes', 'cache-control': caching });
  if (!range) return reply.header('content-length', size).send(body);

  return reply
    .status(206)
    .header('content-range', `bytes ${range.start}-${range.end}/${size}`)
    .header('content-length', range.end - range.start + 1)
    .send(body);
}

export function serveMedia(
  app: FastifyInstance,
  { db, clock, secretKey, services }: Runtime,
  purposes: MediaPurpose[],
): void {
  app.get('/media/:mediaId/:token/:fileName', async (request, reply) => {
    const address = mediaAddress.safeParse(request.params);
    if (!address.success) throw notFound();
    const { mediaId, token, fileName } = address.data;

    const signInId = signInOfLink(secretKey, mediaId, token, clock.now());
    const caller = signInId ? await callerWithSignIn(db, signInId) : undefined;
    if (!caller) throw refusal('unauthenticated');

    const media = await db
      .selectFrom('media')
      .selectAll()
      .where('id', '=', mediaId)
      .executeTakeFirstOrThrow(notFound);
    const isVisible = await purposeNamed(purposes, media.purpose).isVisible(db, caller, media, fileName);
    if (!isVisible) throw notFound();

    return sendFile(reply, services.media, `${mediaId}/${fileName}`, request.headers.range);
  });
}
