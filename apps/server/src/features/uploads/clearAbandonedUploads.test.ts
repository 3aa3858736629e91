import { STAMP_UPLOAD } from '@studio/domain/company/endpoints';
import { expect, vi } from 'vitest';
import { beginUpload } from '../../../test/builders/uploads.ts';
import { test } from '../../../test/companyTest.ts';
import { picture } from '../../../test/pictures.ts';
import type { Company } from '../../../test/startCompany.ts';
import { clearAbandonedUploads } from './clearAbandonedUploads.ts';

async function sweepAfter(company: Company, days: number) {
  company.clock.advance({ days });
  await company.runJob(clearAbandonedUploads.name);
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
