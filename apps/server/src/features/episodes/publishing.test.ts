import { getEpisode } from '@studio/domain/episodes/endpoints';
import { correctPostLink, postponePublishing, publish } from '@studio/domain/episodes/steps';
import { expect } from 'vitest';
import { addEpisode } from '../../../test/builders/episodes.ts';
import { test } from '../../../test/companyTest.ts';
import { noticeKindsOf } from '../../../test/notifications.ts';

const TUESDAY = '2027-01-12T15:00:00.000Z';
const POST = 'https://social.example/reel/1';

test('publishing leads to promotion', async ({ company }) => {
  const { episodeId, publisher } = await addEpisode(company, { stage: 'publishing' });

  await publisher.call(publish, { episodeId, postUrl: POST });

  expect((await publisher.call(getEpisode, { episodeId })).stage).toBe('promotion');
});

test("publishing keeps the post's link, without stray spaces", async ({ company }) => {
  const { episodeId, publisher } = await addEpisode(company, { stage: 'publishing' });

  await publisher.call(publish, { episodeId, postUrl: ` ${POST} ` });

  expect((await publisher.call(getEpisode, { episodeId })).postUrl).toBe(POST);
});

test('the person who took a step is not told of it', async ({ company }) => {
  const { episodeId, publisher } = await addEpisode(company, { stage: 'publishing' });

  await publisher.call(publish, { episodeId, postUrl: POST });

  expect(await noticeKindsOf(publisher)).toEqual([]);
});

test("a post's link can be corrected later", async ({ company }) => {
  const { episodeId, publisher } = await addEpisode(company, {
    stage: 'results',
    postUrl: 'https://social.example/wrong',
  });

  await publisher.call(correctPostLink, { episodeId, postUrl: POST });

  expect((await publisher.call(getEpisode, { episodeId })).postUrl).toBe(POST);
});

test('postponing moves the deadline within the stage', async ({ company }) => {
  const { episodeId, publisher } = await addEpisode(company, { stage: 'publishing' });

  await publisher.call(postponePublishing, { episodeId, dueAt: TUESDAY });

  expect(await publisher.call(getEpisode, { episodeId })).toMatchObject({
    stage: 'publishing',
    dueAt: TUESDAY,
  });
});

test('the publisher is alerted even to their own postponement', async ({ company }) => {
  const { episodeId, publisher } = await addEpisode(company, { stage: 'publishing' });

  await publisher.call(postponePublishing, { episodeId, dueAt: TUESDAY });

  expect(await noticeKindsOf(publisher)).toEqual(['publishing_postponed']);
});

test('a postponement must be later than the deadline', async ({ company }) => {
  const { episodeId, publisher, dueAt } = await addEpisode(company, { stage: 'publishing' });

  await expect(publisher.call(postponePublishing, { episodeId, dueAt })).rejects.toMatchObject({
    code: 'date_not_later',
  });
});

test('a postponement must be in the future', async ({ company }) => {
  const { episodeId, publisher } = await addEpisode(company, { stage: 'publishing' });
  company.clock.advance({ weeks: 1 });

  await expect(publisher.call(postponePublishing, { episodeId, dueAt: TUESDAY })).rejects.toMatchObject({
    code: 'date_in_past',
    fields: { dueAt: 'Choose a time in the future.' },
  });
});

test('only an episode in publishing can be postponed', async ({ company }) => {
  const { episodeId, publisher } = await addEpisode(company, { stage: 'editing' });

  await expect(publisher.call(postponePublishing, { episodeId, dueAt: TUESDAY })).rejects.toMatchObject({
    code: 'wrong_stage',
  });
});
