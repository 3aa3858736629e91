import { z } from 'zod';
import { id } from '../api/fields.ts';
import type { HttpRequest } from '../api/request.ts';

export const UPLOADS_PATH = '/uploads';

const TUS_VERSION = { 'tus-resumable': '1.0.0' };

/** The tus metadata of an upload: its phone-made id, what it is for, and the record that it belongs to. */
export const uploadTarget = z.object({ id, purpose: z.string().max(60), refId: id.optional() });
export type UploadTarget = z.infer<typeof uploadTarget>;

export function createUploadRequest({ id, purpose, refId }: UploadTarget, size: number): HttpRequest {
  const metadata = [`id ${btoa(id)}`, `purpose ${btoa(purpose)}`];
  if (refId) metadata.push(`refId ${btoa(refId)}`);

  const headers = { ...TUS_VERSION, 'upload-length': String(size), 'upload-metadata': metadata.join(',') };
  return { method: 'POST', path: UPLOADS_PATH, headers };
}

export function uploadOffsetRequest(mediaId: string): HttpRequest {
  return { method: 'HEAD', path: `${UPLOADS_PATH}/${mediaId}`, headers: TUS_VERSION };
}

export function uploadChunkRequest(
  mediaId: string,
  offset: number,
  body: Uint8Array<ArrayBuffer>,
): HttpRequest {
  const headers = {
    ...TUS_VERSION,
    'upload-offset': String(offset),
    'content-type': 'application/offset+octet-stream',
  };
  return { method: 'PATCH', path: `${UPLOADS_PATH}/${mediaId}`, headers, body };
}

export function cancelUploadRequest(mediaId: string): HttpRequest {
  return { method: 'DELETE', path: `${UPLOADS_PATH}/${mediaId}`, headers: TUS_VERSION };
}
