import { getEpisode, updateEpisode } from '@studio/domain/episodes/endpoints';
import { RESULTS_UPLOAD } from '@studio/domain/episodes/episode';
import { deliverResults } from '@studio/domain/episodes/steps';
import { setLoginActive } from '@studio/domain/people/endpoints';
import sharp from 'sharp';
import { expect } from 'vitest';
import { addEpisode } from '../../test/builders/episodes.ts';
import { test } from '../../test/companyTest.ts';
import { picture } from '../../test/pictures.ts';
import type { Company } from '../../test/startCompany.ts';

async function addResultsImage(company: Company, source = picture()) {
  const { episodeId, publisher } = await addEpisode(company, { stage: 'results' });
  const imageId = await publisher.upload(RESULTS_UPLOAD, episodeId, await source.jpeg().toBuffer());
  await publisher.call(deliverResults, { episodeId, imageId });

  const { resultsImage } = await publisher.call(getEpisode, { episodeId });
  return { episodeId, imageId, publisher, link: `${company.url}${resultsImage?.path}` };
}

async function metadataAt(url: string) {
  return sharp(await (await fetch(url)).bytes()).metadata();
}

test('an image gets a thumbnail', async ({ company }) => {
  const { link } = await addResultsImage(company);

  expect(await metadataAt(`${link}/thumbnail.webp`)).toMatchObject({ width: 480, height: 360 });
});

test('an image loses its location', async ({ company }) => {
  const { link } = await addResultsImage(
    company,
    picture().withExif({ IFD3: { GPSLatitude: '33/1 18/1 54/1' } }),
  );

  expect((await metadataAt(`${link}/full.webp`)).exif).toBeUndefined();
});

test('a photo taken sideways is stored upright', async ({ company }) => {
  const { link } = await addResultsImage(company, picture().withMetadata({ orientation: 6 }));

  expect(await metadataAt(`${link}/full.webp`)).toMatchObject({ width: 1200, height: 1600 });
});

test('a range of a file can be fetched', async ({ company }) => {
  const { link } = await addResultsImage(company);

  const response = await fetch(`${link}/full.webp`, { headers: { range: 'bytes=8-11' } });

  expect(await response.text()).toBe('WEBP');
});

test('a range past the end is refused', async ({ company }) => {
  const { link } = await addResultsImage(company);

  const response = await fetch(`${link}/full.webp`, { headers: { range: 'bytes=99999999-' } });

  expect(response.status).toBe(416);
});

test("one image's link does not open another", async ({ company }) => {
  const first = await addResultsImage(company);
  const second = await addResultsImage(company);

  const response = await fetch(`${first.link.replace(first.imageId, second.imageId)}/full.webp`);

  expect(response.status).toBe(401);
});

test("a file name cannot climb out of its media's folder", async ({ company }) => {
  const first = await addResultsImage(company);
  const second = await addResultsImage(company);

  const response = await fetch(`${first.link}/..%2F${second.imageId}%2Ffull.webp`);

  expect(response.status).toBe(404);
});

test('a link stops working after two days', async ({ company }) => {
  const { link } = await addResultsImage(company);

  company.clock.advance({ days: 2 });

  expect((await fetch(`${link}/full.webp`)).status).toBe(401);
});

test('a link stops working when its holder is deactivated', async ({ company }) => {
  const { link, publisher } = await addResultsImage(company);
  const manager = await company.hire('management');

  await manager.call(setLoginActive, { userId: publisher.id, active: false });

  expect((await fetch(`${link}/full.webp`)).status).toBe(401);
});

test('a link stops working when its holder leaves the episode', async ({ company }) => {
  const { link, episodeId } = await addResultsImage(company);
  const operations = await company.hire('operations');

  await operations.call(updateEpisode, { episodeId, team: { publisher: null } });

  expect((await fetch(`${link}/full.webp`)).status).toBe(404);
});
