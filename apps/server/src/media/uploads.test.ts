import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { request } from 'node:http';
import type { HttpRequest } from '@studio/domain/api/request';
import { STAMP_UPLOAD } from '@studio/domain/company/endpoints';
import { finishUpload } from '@studio/domain/media/endpoints';
import { createUploadRequest, uploadChunkRequest, uploadOffsetRequest } from '@studio/domain/media/tus';
import { ERRORS } from '@tus/server';
import { expect, vi } from 'vitest';
import { beginUpload } from '../../test/builders/uploads.ts';
import { test } from '../../test/companyTest.ts';
import { picture } from '../../test/pictures.ts';
import type { Company } from '../../test/startCompany.ts';
import { bytesReceived } from './ownMedia.ts';

const LARGEST_CHUNK_BYTES = 16 * 1024 * 1024;

const jpeg = await picture().jpeg().toBuffer();

async function sendFirstBytes(company: Company, byteCount: number) {
  const manager = await company.hire('management');
  const target = { id: randomUUID(), purpose: STAMP_UPLOAD };

  await manager.send(createUploadRequest(target, jpeg.length));
  await manager.send(uploadChunkRequest(target.id, 0, jpeg.subarray(0, byteCount)));

  const offset = async () =>
    (await manager.send(uploadOffsetRequest(target.id))).headers.get('upload-offset');
  return { manager, target, mediaId: target.id, offset };
}

/** Leaves the body for the test to write. */
function openChunk(company: Company, accessToken: string, { method, path, headers, body }: HttpRequest) {
  return request(company.url + path, {
    method,
    headers: { ...headers, authorization: `Bearer ${accessToken}`, 'content-length': body.length },
  });
}

/** After the first 100 bytes, begins a chunk with all the rest, and goes silent 50 bytes into it. */
async function stallInSecondChunk(company: Company) {
  const upload = await sendFirstBytes(company, 100);
  const chunk = uploadChunkRequest(upload.mediaId, 100, jpeg.subarray(100));

  const stalled = openChunk(company, upload.manager.accessToken, chunk);
  stalled.write(jpeg.subarray(100, 150));
  await expect.poll(() => bytesReceived(company.services.media, upload.mediaId)).toBe(150);

  return { ...upload, stalled };
}

test('what arrived before the phone hung up is kept', async ({ company }) => {
  const { stalled, offset } = await stallInSecondChunk(company);

  await once(stalled.destroy(), 'error');

  expect(await offset()).toBe('150');
});

test('a chunk that has stalled gives way to its retry', async ({ company }) => {
  const { manager, mediaId } = await stallInSecondChunk(company);

  await manager.send(uploadChunkRequest(mediaId, 150, jpeg.subarray(150)));

  expect(await company.services.media.withUpload(mediaId, (file) => readFile(file))).toEqual(jpeg);
});

test('a large chunk that runs past the end of the file is refused', async ({ company }) => {
  const { manager, mediaId } = await sendFirstBytes(company, 100);

  const response = await manager.send(uploadChunkRequest(mediaId, 100, Buffer.alloc(LARGEST_CHUNK_BYTES)));

  expect(await response.json()).toMatchObject({ code: 'too_large' });
});

test('the server tells how many bytes it holds', async ({ company }) => {
  const { offset } = await sendFirstBytes(company, 100);

  expect(await offset()).toBe('100');
});

test('creating an upload again keeps the bytes that arrived', async ({ company }) => {
  const { manager, target, offset } = await sendFirstBytes(company, 100);

  await manager.send(createUploadRequest(target, jpeg.length));

  expect(await offset()).toBe('100');
});

test('an upload needs a sign-in', async ({ company }) => {
  await expect(company.stranger.upload(STAMP_UPLOAD, undefined, jpeg)).rejects.toMatchObject({
    code: 'unauthenticated',
  });
});

test("nobody can add to another person's upload", async ({ company }) => {
  const { mediaId } = await sendFirstBytes(company, 100);
  const colleague = await company.hire('management');

  const response = await colleague.send(uploadChunkRequest(mediaId, 100, jpeg.subarray(100)));

  expect(response.status).toBe(404);
});

test("naming another person's upload in the query does not reach it", async ({ company }) => {
  const theirs = await sendFirstBytes(company, 100);
  const mine = await sendFirstBytes(company, 100);

  await mine.manager.send(
    uploadChunkRequest(`${mine.mediaId}?/${theirs.mediaId}`, 100, jpeg.subarray(100, 200)),
  );

  expect(await theirs.offset()).toBe('100');
});

test('an upload cannot be finished before its last byte', async ({ company }) => {
  const { manager, mediaId } = await sendFirstBytes(company, 100);

  await expect(manager.call(finishUpload, { mediaId })).rejects.toMatchObject({ code: 'upload_incomplete' });
});

test('finishing an upload is safe to repeat', async ({ company }) => {
  const { manager, mediaId } = await sendFirstBytes(company, jpeg.length);
  await manager.call(finishUpload, { mediaId });

  await expect(manager.call(finishUpload, { mediaId })).resolves.toBeUndefined();
});

test('a file over the limit is refused before any of it is sent', async ({ company }) => {
  const manager = await company.hire('management');

  const response = await manager.send(
    createUploadRequest({ id: randomUUID(), purpose: STAMP_UPLOAD }, 30_000_001),
  );

  expect(await response.json()).toEqual({
    code: 'file_too_large',
    message: 'This file is too large. The limit is 30 MB.',
  });
});

test.for([
  ['text', Buffer.from('not a picture')],
  ['an SVG drawing', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
  ['half a JPEG', jpeg.subarray(0, jpeg.length / 2)],
] as const)('%s is not taken as an image', async ([, bytes], { company }) => {
  const manager = await company.hire('management');

  await expect(manager.upload(STAMP_UPLOAD, undefined, bytes)).rejects.toMatchObject({
    code: 'not_an_image',
  });
});

test('a chunk at the wrong offset is refused in words that the phone can read', async ({ company }) => {
  const upload = await beginUpload(company);

  expect(await (await upload.sendAt(50)).json()).toMatchObject({ code: 'upload_out_of_step' });
});

test('an upload that would not fit on the disk is refused at once', async ({ company }) => {
  company.services.media.hasRoomFor = async () => false;

  const { creation } = await beginUpload(company);

  expect(await creation.json()).toMatchObject({ code: 'storage_full' });
});

test('a disk that fills during an upload is named as the cause', async ({ company }) => {
  const upload = await beginUpload(company);
  await upload.sendAt(0);
  vi.spyOn(company.services.media.uploads, 'write').mockRejectedValueOnce(ERRORS.FILE_WRITE_ERROR);

  expect(await (await upload.sendAt(10)).json()).toMatchObject({ code: 'storage_full' });
});

test('a phone can finish sending a chunk that the disk had no room for', async ({ company }) => {
  const manager = await company.hire('management');
  const target = { id: randomUUID(), purpose: STAMP_UPLOAD };
  const bytes = Buffer.alloc(LARGEST_CHUNK_BYTES);
  await manager.send(createUploadRequest(target, bytes.length));
  vi.spyOn(company.services.media.uploads, 'write').mockRejectedValueOnce(ERRORS.FILE_WRITE_ERROR);

  const sending = openChunk(company, manager.accessToken, uploadChunkRequest(target.id, 0, bytes)).end(bytes);

  await expect.poll(() => sending.writableFinished).toBe(true);
});

test('what had arrived before the disk filled stays', async ({ company }) => {
  const upload = await beginUpload(company);
  await upload.sendAt(0);
  vi.spyOn(company.services.media.uploads, 'write').mockRejectedValueOnce(ERRORS.FILE_WRITE_ERROR);

  await upload.sendAt(10);

  expect(await upload.offset()).toBe('10');
});

test('finishing again removes the bytes that an interrupted finish left behind', async ({ company }) => {
  const { media: store } = company.services;
  const manager = await company.hire('management');
  vi.spyOn(store.uploads, 'remove').mockResolvedValueOnce();
  const mediaId = await manager.upload(STAMP_UPLOAD, undefined, await picture().jpeg().toBuffer());

  await manager.call(finishUpload, { mediaId });

  expect(await bytesReceived(store, mediaId)).toBeUndefined();
});
