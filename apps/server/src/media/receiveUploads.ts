import type { IncomingMessage } from 'node:http';
import { Readable } from 'node:stream';
import { finishUpload } from '@studio/domain/media/endpoints';
import { UPLOADS_PATH, uploadTarget } from '@studio/domain/media/tus';
import { ALL_ROLES } from '@studio/domain/people/roles';
import { addTime } from '@studio/domain/time/calendar';
import { ERRORS, Metadata, Server } from '@tus/server';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { RequestContext, Runtime } from '../context.ts';
import { authorize } from '../http/authorize.ts';
import { languageFromHeader, validate } from '../http/input.ts';
import { notFound, refusal, type Refusal } from '../http/refusals.ts';
import { beginUpload } from './beginUpload.ts';
import { findOwnMedia } from './ownMedia.ts';
import { purposeNamed, type Media, type MediaPurpose } from './purpose.ts';
import { refusal as mediaRefusal } from './refusals.ts';
import { openUploadLocker } from './uploadLocker.ts';

/** A chunk that has gone silent is cut off, so that it lets go of the upload's lock. */
const SILENCE_LIMIT_MS = 60_000;

const creationHeaders = z.object({
  'upload-length': z.string().regex(/^\d+$/).transform(Number),
  'upload-metadata': z.string(),
});

function readMetadata(header: string): unknown {
  try {
    return Metadata.parse(header);
  } catch {
    throw refusal('bad_request');
  }
}

/** Tus words its errors as plain text, which the phone could not tell from a proxy's. */
function refusalFor(error: Error | { status_code: number }): Refusal {
  if (error === ERRORS.FILE_WRITE_ERROR) return mediaRefusal('storage_full');
  if (error === ERRORS.INVALID_OFFSET || error === ERRORS.ABORTED) return mediaRefusal('upload_out_of_step');
  if (!('status_code' in error) || error.status_code >= 500) return refusal('server_error');
  if (error.status_code === 413) return refusal('too_large');
  return [404, 410].includes(error.status_code) ? notFound() : refusal('bad_request');
}

/** Ends quietly when the phone hangs up, so that what has arrived is kept. */
async function* bodyOf(request: IncomingMessage): AsyncGenerator<Buffer> {
  try {
    yield* request;
  } catch {
    return;
  }
}

/**
 * Tus's own `handle` copies every byte. Tus takes the upload's id from the end of the whole address, so it is
 * given only the path that was checked.
 */
async function passTo(
  tus: Server,
  { method, headers, raw }: FastifyRequest,
  checkedPath: string,
): Promise<Response> {
  const body = bodyOf(raw);
  const response = await tus.handleWeb(
    new Request(new URL(checkedPath, 'http://localhost'), {
      method,
      headers: Object.entries(headers).map(([name, value]) => [name, String(value)]),
      body: method === 'PATCH' ? ReadableStream.from(body) : null,
      duplex: 'half',
    }),
  );

  // Whatever tus left unread is thrown away, since a phone may not look at the reply until it has sent everything.
  Readable.from(body).resume();
  return response;
}

async function noteActivity({ db, now }: RequestContext, media: Media): Promise<void> {
  const isNoted = (media.lastChunkAt ?? media.createdAt) > addTime(now, { hours: -1 });
  if (!isNoted) await db.updateTable('media').set({ lastChunkAt: now }).where('id', '=', media.id).execute();
}

/** The tus protocol, behind our own checks. GET is not routed, because tus would answer it with the file. */
export function receiveUploads(
  app: FastifyInstance,
  runtime: Runtime,
  purposes: MediaPurpose[],
  databaseUrl: string,
): void {
  const locker = openUploadLocker(databaseUrl, runtime.log);
  app.addHook('onClose', locker.close);

  const tus = new Server({
    path: UPLOADS_PATH,
    datastore: runtime.services.media.uploads,
    locker,
    // A chunk that has lost its lock stops at once, since another server may already be taking the next.
    lockDrainTimeout: 1,
    relativeLocation: true,
    namingFunction: (_request, metadata) => uploadTarget.parse(metadata).id,

    onResponseError(request, error) {
      const answer = refusalFor(error);
      if (answer.status >= 500) runtime.log.warn({ err: error }, 'upload chunk failed');

      const language = languageFromHeader(request.headers.get('accept-language'));
      return { status_code: answer.status, body: JSON.stringify(answer.bodyIn(language)) };
    },
  });

  // Tus streams the body to the store itself.
  app.addContentTypeParser('application/offset+octet-stream', (_request, _body, done) => done(null));

  app.post(UPLOADS_PATH, async (request) => {
    const context = await authorize(runtime, request, ALL_ROLES);
    const headers = validate(creationHeaders, request.headers, context.language);
    const target = validate(uploadTarget, readMetadata(headers['upload-metadata']), context.language);

    await beginUpload(context, purposeNamed(purposes, target.purpose), target, headers['upload-length']);
    return passTo(tus, request, UPLOADS_PATH);
  });

  app.route({
    method: ['HEAD', 'PATCH', 'DELETE'],
    url: `${UPLOADS_PATH}/:mediaId`,
    async handler(request) {
      const context = await authorize(runtime, request, ALL_ROLES);
      const { mediaId } = validate(finishUpload.input, request.params, context.language);

      const media = await findOwnMedia(context.db, context.actor, mediaId);
      if (!media || media.storedAt) throw notFound();

      await noteActivity(context, media);
      request.raw.setTimeout(SILENCE_LIMIT_MS);
      return passTo(tus, request, `${UPLOADS_PATH}/${media.id}`);
    },
  });
}
