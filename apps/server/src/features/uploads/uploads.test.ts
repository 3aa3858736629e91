import { randomUUID } from 'node:crypto';
import { STAMP_UPLOAD } from '@studio/domain/company/endpoints';
import { finishUpload } from '@studio/domain/media/endpoints';
import { createUploadRequest, uploadChunkRequest, uploadOffsetRequest } from '@studio/domain/media/tus';
import { ERRORS } from '@tus/server';
import { sql } from 'kysely';
import { expect, vi } from 'vitest';
import { test } from '../../../test/companyTest.ts';
import { countLockWaits } from '../../../test/locks.ts';
import { picture } from '../../../test/pictures.ts';
import type { Company } from '../../../test/startCompany.ts';
import { bytesReceived } from '../../media/ownMedia.ts';
import { openUploadLocker } from '../../media/uploadLocker.ts';

const TEN_BYTES = Buffer.alloc(10);

async function beginUpload(company: Company) {
  const manager = await company.hire('management');
  const id = randomUUID();

  const creation = await manager.send(createUploadRequest({ id, purpose: STAMP_UPLOAD }, 100));
  return {
    id,
    creation,
    sendAt: (offset: number) => manager.send(uploadChunkRequest(id, offset, TEN_BYTES)),
    offset: async () => (await manager.send(uploadOffsetRequest(id))).headers.get('upload-offset'),
  };
}

async function sweepAfter(company: Company, days: number) {
  company.clock.advance({ days });
  await company.runJob('clear-abandoned-uploads');
}

test('an upload that has been silent for over a week is cleared', async ({ company }) => {
  const upload = await beginUpload(company);
  await upload.sendAt(0);

  await sweepAfter(company, 8);

  expect(await upload.offset()).toBeNull();
});

test('a slow upload is never cleared', async ({ company }) => {
  const upload = await beginUpload(company);

  for (const offset of [0, 10, 20]) {
    await upload.sendAt(offset);
    await sweepAfter(company, 6);
  }

  expect(await upload.offset()).toBe('30');
});

test('an upload that resumes while the sweep is clearing another is kept', async ({ company }) => {
  const uploads = [await beginUpload(company), await beginUpload(company)];
  let resumed;
  vi.spyOn(company.services.media, 'removeAll').mockImplementationOnce(async (clearedId) => {
    resumed = uploads.find((upload) => upload.id !== clearedId);
    await resumed.sendAt(0);
  });

  await sweepAfter(company, 8);

  expect(await resumed.offset()).toBe('10');
});

test('files that a sweep could not remove are removed by the next', async ({ company }) => {
  await beginUpload(company);
  const removeFiles = vi.spyOn(company.services.media, 'removeAll').mockRejectedValueOnce(new Error('Down'));
  await expect(sweepAfter(company, 8)).rejects.toThrow('Down');

  await sweepAfter(company, 0);

  expect(removeFiles).toHaveBeenCalledTimes(2);
});

test('a finished upload does not count as abandoned', async ({ company }) => {
  const manager = await company.hire('management');
  const imageId = await manager.upload(STAMP_UPLOAD, undefined, await picture().jpeg().toBuffer());

  await sweepAfter(company, 8);

  expect(await company.services.media.sizeOf(`${imageId}/full.webp`)).toBeGreaterThan(0);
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

test('a disk that fills during an upload is named, and what had arrived stays', async ({ company }) => {
  const upload = await beginUpload(company);
  await upload.sendAt(0);
  vi.spyOn(company.services.media.uploads, 'write').mockRejectedValueOnce(ERRORS.FILE_WRITE_ERROR);

  expect(await (await upload.sendAt(10)).json()).toMatchObject({ code: 'storage_full' });
  expect(await upload.offset()).toBe('10');
});

test("a second server process waits for an upload's lock", async ({ company }) => {
  const lockers = [1, 2].map(() => openUploadLocker(company.databaseUrl, company.runtime.log));
  const [first, second] = lockers.map((locker) => locker.newLock('one-upload'));
  const { signal } = new AbortController();

  await first.lock(signal, vi.fn());
  const secondTurn = second.lock(signal, vi.fn());

  await expect.poll(() => countLockWaits(company)).toBe(1);
  await first.unlock();
  await secondTurn;
  await second.unlock();
  await Promise.all(lockers.map((locker) => locker.close()));
});

test("a chunk is told to stop when its lock's connection is cut", async ({ company }) => {
  const locker = openUploadLocker(company.databaseUrl, company.runtime.log);
  const lock = locker.newLock('one-upload');
  const stopChunk = vi.fn();
  await lock.lock(new AbortController().signal, stopChunk);

  await sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and query like 'select pg_advisory_lock%'
  `.execute(company.db);

  await expect.poll(() => stopChunk).toHaveBeenCalled();
  await expect(lock.unlock()).rejects.toThrow();
  await locker.close();
});

test('finishing again removes the bytes that an interrupted finish left behind', async ({ company }) => {
  const { media: store } = company.services;
  const manager = await company.hire('management');
  vi.spyOn(store.uploads, 'remove').mockResolvedValueOnce();
  const mediaId = await manager.upload(STAMP_UPLOAD, undefined, await picture().jpeg().toBuffer());

  await manager.call(finishUpload, { mediaId });

  expect(await bytesReceived(store, mediaId)).toBeUndefined();
});
