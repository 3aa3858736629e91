import { randomUUID } from 'node:crypto';
import { trashEpisode } from '@studio/domain/episodes/endpoints';
import * as steps from '@studio/domain/episodes/steps';
import { requestEdit } from '@studio/domain/videos/editRequests';
import { approveVideo } from '@studio/domain/videos/endpoints';
import { expect } from 'vitest';
import { addEpisode } from '../../../test/builders/episodes.ts';
import { addVideo } from '../../../test/builders/videos.ts';
import { test } from '../../../test/companyTest.ts';
import { readReport } from '../../../test/reports.ts';
import type { Company } from '../../../test/startCompany.ts';

async function publishAt(company: Company, time: string) {
  const { episodeId, publisher } = await addEpisode(company, { stage: 'publishing' });
  company.clock.set(time);
  await publisher.call(steps.publish, { episodeId, postUrl: 'https://www.instagram.com/reel/abc' });
  return episodeId;
}

test("an episode counts in the company's month in which it was published", async ({ company }) => {
  await publishAt(company, '2027-01-31T20:59Z');
  await publishAt(company, '2027-01-31T21:00Z');
  await publishAt(company, '2027-02-10T09:00Z');

  const { trend } = await readReport(company, 'production', '2027-02');

  expect(trend).toEqual({
    '2026-09': 0,
    '2026-10': 0,
    '2026-11': 0,
    '2026-12': 0,
    '2027-01': 1,
    '2027-02': 2,
  });
});

test('a deleted episode does not count', async ({ company }) => {
  const operations = await company.hire('operations');
  await operations.call(trashEpisode, {
    id: await publishAt(company, '2027-01-12T09:00Z'),
    reason: 'A trial run',
  });

  expect((await readReport(company, 'production')).trend['2027-01']).toBe(0);
});

test("a stage's time runs from the end of the stage before", async ({ company }) => {
  const { episodeId, preparer, photographer } = await addEpisode(company);
  company.clock.advance({ hours: 5 });
  await preparer.call(steps.finishPreparation, { episodeId });
  company.clock.advance({ hours: 2 });
  await photographer.call(steps.startFilming, { episodeId });
  await photographer.call(steps.endFilming, { episodeId });

  const { breakdowns } = await readReport(company, 'production');

  expect(breakdowns['Mean time in each stage']).toEqual({ Preparation: 300, Filming: 120 });
});

test('a stage is late only when it ended after its deadline', async ({ company }) => {
  const onTime = await addEpisode(company);
  const late = await addEpisode(company);
  company.clock.set(onTime.dueAt);
  await onTime.preparer.call(steps.finishPreparation, { episodeId: onTime.episodeId });
  company.clock.advance({ minutes: 1 });
  await late.preparer.call(steps.finishPreparation, { episodeId: late.episodeId });

  expect((await readReport(company, 'production')).breakdowns['Lateness by stage']).toEqual({
    Preparation: 50,
  });
});

test('several edit requests on one version are one round', async ({ company }) => {
  const episode = await addEpisode(company, { stage: 'editing' });
  const { videoId } = await addVideo(company, episode, { state: 'released' });
  const { login } = episode.client;
  await login.call(requestEdit, { id: randomUUID(), videoId, text: 'Louder music' });
  await login.call(requestEdit, { id: randomUUID(), videoId, text: 'A larger logo' });
  await login.call(approveVideo, { videoId });

  expect((await readReport(company, 'production')).figures['Edit rounds an episode']).toBe(1_0);
});

test('a month without work has no lateness to report', async ({ company }) => {
  expect((await readReport(company, 'production')).figures['Stages that ended late']).toBeNull();
});
