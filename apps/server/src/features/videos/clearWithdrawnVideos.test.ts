import { trashEpisode } from '@studio/domain/episodes/endpoints';
import { withdrawVideo } from '@studio/domain/videos/endpoints';
import { expect, vi } from 'vitest';
import { addEpisode } from '../../../test/builders/episodes.ts';
import { addVideo } from '../../../test/builders/videos.ts';
import { test } from '../../../test/companyTest.ts';
import type { Company } from '../../../test/startCompany.ts';
import { clearWithdrawnVideos } from './clearWithdrawnVideos.ts';

async function addVersion(company: Company) {
  const episode = await addEpisode(company, { stage: 'editing' });
  const { videoId } = await addVideo(company, episode);

  async function sweepAfter(days: number) {
    company.clock.advance({ days });
    await company.runJob(clearWithdrawnVideos.name);
  }

  return { ...episode, videoId, sweepAfter, removeFiles: vi.spyOn(company.services.media, 'removeAll') };
}

test("a withdrawn version's files are kept for 90 days", async ({ company }) => {
  const { editor, videoId, sweepAfter, removeFiles } = await addVersion(company);
  await editor.call(withdrawVideo, { videoId });

  await sweepAfter(90);

  expect(removeFiles).not.toHaveBeenCalled();
});

test("after 90 days a withdrawn version's files are removed, once", async ({ company }) => {
  const { editor, videoId, sweepAfter, removeFiles } = await addVersion(company);
  await editor.call(withdrawVideo, { videoId });

  await sweepAfter(91);
  await sweepAfter(1);

  expect(removeFiles).toHaveBeenCalledExactlyOnceWith(videoId);
});

test('the versions of an episode in the trash keep their files', async ({ company }) => {
  const { episodeId, sweepAfter, removeFiles } = await addVersion(company);
  const manager = await company.hire('management');
  await manager.call(trashEpisode, { id: episodeId, reason: 'Entered twice' });

  await sweepAfter(365);

  expect(removeFiles).not.toHaveBeenCalled();
});
