import { getEpisode, listEpisodes } from '@studio/domain/episodes/endpoints';
import {
  finishPromotion,
  setPromotionBudget,
  startPromotion,
  stopPromotion,
} from '@studio/domain/episodes/steps';
import { expect } from 'vitest';
import { addEpisode } from '../../../test/builders/episodes.ts';
import { test } from '../../../test/companyTest.ts';
import { noticeKindsOf } from '../../../test/notifications.ts';

test("the budget shows in the client's list", async ({ company }) => {
  const { episodeId, publisher, client } = await addEpisode(company, { stage: 'promotion' });
  const budget = { amount: 7550, currency: 'USD' } as const;

  await publisher.call(setPromotionBudget, { episodeId, budget });

  expect((await client.login.call(listEpisodes)).items).toMatchObject([{ promoBudget: budget }]);
});

test('a stopped promotion can be restarted', async ({ company }) => {
  const { episodeId, publisher } = await addEpisode(company, { stage: 'promotion', promoState: 'stopped' });

  await publisher.call(startPromotion, { episodeId });

  expect((await publisher.call(getEpisode, { episodeId })).promoState).toBe('running');
});

test('a promotion that never started cannot be stopped', async ({ company }) => {
  const { episodeId, publisher } = await addEpisode(company, { stage: 'promotion' });

  await expect(publisher.call(stopPromotion, { episodeId })).rejects.toMatchObject({
    code: 'promotion_not_running',
  });
});

test('promotion starts only in its own stage', async ({ company }) => {
  const { episodeId, publisher } = await addEpisode(company, { stage: 'publishing' });

  await expect(publisher.call(startPromotion, { episodeId })).rejects.toMatchObject({ code: 'wrong_stage' });
});

test('the client is told when promotion stops', async ({ company }) => {
  const { episodeId, publisher, client } = await addEpisode(company, {
    stage: 'promotion',
    promoState: 'running',
  });

  await publisher.call(stopPromotion, { episodeId });

  expect(await noticeKindsOf(client.login)).toEqual(['promotion_stopped']);
});

test('finishing the stage stops a running promotion', async ({ company }) => {
  const { episodeId, publisher } = await addEpisode(company, { stage: 'promotion', promoState: 'running' });

  await publisher.call(finishPromotion, { episodeId });

  expect(await publisher.call(getEpisode, { episodeId })).toMatchObject({
    stage: 'results',
    promoState: 'stopped',
  });
});

test('the stage can be finished without promoting', async ({ company }) => {
  const { episodeId, publisher } = await addEpisode(company, { stage: 'promotion' });

  await publisher.call(finishPromotion, { episodeId });

  expect(await publisher.call(getEpisode, { episodeId })).toMatchObject({
    stage: 'results',
    promoState: 'off',
  });
});
