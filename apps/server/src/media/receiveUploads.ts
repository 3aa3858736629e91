import { finishUpload } from '@studio/domain/media/endpoints';
import { UPLOADS_PATH, uploadTarget } from '@studio/domain/media/tus';
import { ALL_ROLES } from '@studio/domain/people/roles';
import { Metadata, Server } from '@tus/server';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Runtime } from '../context.ts';
import { authorize } from '../http/authorize.ts';
import { validate } from '../http/input.ts';
import { notFound, refusal } from '../http/refusals.ts';
import { beginUpload } from './beginUpload.ts';
import { findOwnMedia } from './ownMedia.ts';
import { purposeNamed, type MediaPurpose } from './purpose.ts';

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

/** The tus protocol, behind our own checks. GET is not routed, because tus would answer it with the file. */
export function receiveUploads(app: FastifyInstance, runtime: Runtime, purposes: MediaPurpose[]): void {
  const tus = new Server({
    path: UPLOADS_PATH,
    datastore: runtime.services.media.uploads,
    relativeLocation: true,
    namingFunction: (_request, metadata) => uploadTarget.parse(metadata).id,
  });

  // Tus takes the upload's id from the end of the whole address, so it is given only the path that was checked.
  function handOver(request: FastifyRequest, reply: FastifyReply, checkedPath: string): Promise<void> {
    request.raw.url = checkedPath;
    reply.hijack();
    return tus.handle(request.raw, reply.raw);
  }

  // Tus streams the body to the store itself.
  app.addContentTypeParser('application/offset+octet-stream', (_request, _body, done) => done(null));

  app.post(UPLOADS_PATH, async (request, reply) => {
    const context = await authorize(runtime, request, ALL_ROLES);
    const headers = validate(creationHeaders, request.headers, context.language);
    const target = validate(uploadTarget, readMetadata(headers['upload-metadata']), context.language);

    await beginUpload(context, purposeNamed(purposes, target.purpose), target, headers['upload-length']);
    await handOver(request, reply, UPLOADS_PATH);
  });

  app.route({
    method: ['HEAD', 'PATCH', 'DELETE'],
    url: `${UPLOADS_PATH}/:mediaId`,
    async handler(request, reply) {
      const { db, actor, language } = await authorize(runtime, request, ALL_ROLES);
      const { mediaId } = validate(finishUpload.input, request.params, language);

      const media = await findOwnMedia(db, actor, mediaId);
      if (!media || media.storedAt) throw notFound();
      await handOver(request, reply, `${UPLOADS_PATH}/${media.id}`);
    },
  });
}
