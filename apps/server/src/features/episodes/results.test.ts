import { getEpisode } from '@studio/domain/episodes/endpoints';
import { RESULTS_UPLOAD } from '@studio/domain/episodes/episode';
import { deliverResults } from '@studio/domain/episodes/steps';
import { expect } from 'vitest';
import { addEpisode } from '../../../test/builders/episodes.ts';
import { test } from '../../../test/companyTest.ts';
import { picture } from '../../../test/pictures.ts';
import type { Person } from '../../../test/startCompany.ts';

const chart = await picture().png().toBuffer();

async function deliver(publisher: Person, episodeId: string) {
  const imageId = await publisher.upload(RESULTS_UPLOAD, episodeId, chart);
  await publisher.call(deliverResults, { episodeId, imageId });
  return imageId;
}

test('the results image completes the episode', async ({ company }) => {
  const { episodeId, publisher, client } = await addEpisode(company, { stage: 'results' });

  const imageId = await deliver(publisher, episodeId);

  expect(await client.login.call(getEpisode, { episodeId })).toMatchObject({
    completedAt: company.clock.now(),
    resultsImage: { id: imageId },
  });
});

test('replacing the image keeps the day of completion', async ({ company }) => {
  const { episodeId, publisher } = await addEpisode(company, { stage: 'results' });
  const completedAt = company.clock.now();
  await deliver(publisher, episodeId);
  company.clock.advance({ months: 1 });

  const imageId = await deliver(publisher, episodeId);

  expect(await publisher.call(getEpisode, { episodeId })).toMatchObject({
    completedAt,
    resultsImage: { id: imageId },
  });
});

test("the episode's editor does not see the results image", async ({ company }) => {
  const { episodeId, publisher, editor } = await addEpisode(company, { stage: 'results' });

  await deliver(publisher, episodeId);

  expect((await editor.call(getEpisode, { episodeId })).resultsImage).toBeNull();
});

test('a client cannot upload results', async ({ company }) => {
  const { episodeId, client } = await addEpisode(company, { stage: 'results' });

  await expect(client.login.upload(RESULTS_UPLOAD, episodeId, chart)).rejects.toMatchObject({
    code: 'forbidden',
  });
});

test("one episode's image cannot be attached to another", async ({ company }) => {
  const { episodeId, publisher } = await addEpisode(company, { stage: 'results' });
  const other = await addEpisode(company, { stage: 'results', publisher });
  const imageId = await publisher.upload(RESULTS_UPLOAD, other.episodeId, chart);

  await expect(publisher.call(deliverResults, { episodeId, imageId })).rejects.toMatchObject({
    code: 'upload_missing',
  });
});
