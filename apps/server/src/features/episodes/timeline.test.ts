import { getEpisode } from '@studio/domain/episodes/endpoints';
import { endFilming, finishPreparation, finishPromotion, startFilming } from '@studio/domain/episodes/steps';
import { expect } from 'vitest';
import { addEpisode } from '../../../test/builders/episodes.ts';
import { test } from '../../../test/companyTest.ts';
import { noticeKindsOf } from '../../../test/notifications.ts';

test('finishing a stage opens the next one with its own deadline', async ({ company }) => {
  const { episodeId, preparer } = await addEpisode(company);
  company.clock.set('2027-01-14T10:00+03:00');

  await preparer.call(finishPreparation, { episodeId });

  expect(await preparer.call(getEpisode, { episodeId })).toMatchObject({
    stage: 'filming',
    dueAt: '2027-01-17T07:00:00.000Z',
  });
});

test('the timeline keeps who finished a stage, when, and their note', async ({ company }) => {
  const { episodeId, preparer, client } = await addEpisode(company);

  await preparer.call(finishPreparation, { episodeId, note: 'Script agreed' });

  expect((await client.login.call(getEpisode, { episodeId })).events).toMatchObject([
    {
      stage: 'prep',
      kind: 'finished',
      byName: preparer.name,
      at: company.clock.now(),
      note: 'Script agreed',
    },
  ]);
});

test('a double tap moves one stage', async ({ company }) => {
  const { episodeId, preparer } = await addEpisode(company);

  await Promise.allSettled([
    preparer.call(finishPreparation, { episodeId }),
    preparer.call(finishPreparation, { episodeId }),
  ]);

  expect((await preparer.call(getEpisode, { episodeId })).stage).toBe('filming');
});

test('not even management skips a stage', async ({ company }) => {
  const manager = await company.hire('management');
  const { episodeId } = await addEpisode(company);

  await expect(manager.call(finishPromotion, { episodeId })).rejects.toMatchObject({ code: 'wrong_stage' });
});

test("a preparer cannot finish a colleague's episode", async ({ company }) => {
  const { episodeId } = await addEpisode(company);
  const colleague = await company.hire('preparer');

  await expect(colleague.call(finishPreparation, { episodeId })).rejects.toMatchObject({ code: 'not_found' });
});

test('filming cannot end before it starts', async ({ company }) => {
  const { episodeId, photographer } = await addEpisode(company, { stage: 'filming' });

  await expect(photographer.call(endFilming, { episodeId })).rejects.toMatchObject({
    code: 'filming_not_started',
  });
});

test('the end of filming leads to editing', async ({ company }) => {
  const { episodeId, photographer } = await addEpisode(company, { stage: 'filming' });

  await photographer.call(startFilming, { episodeId });
  await photographer.call(endFilming, { episodeId });

  expect((await photographer.call(getEpisode, { episodeId })).stage).toBe('editing');
});

test("the next stage's owner is told", async ({ company }) => {
  const { episodeId, preparer, photographer } = await addEpisode(company);

  await preparer.call(finishPreparation, { episodeId });

  expect(await noticeKindsOf(photographer)).toEqual(['stage_advanced']);
});

test('operations is told when the next seat is empty', async ({ company }) => {
  const operations = await company.hire('operations');
  const { episodeId, preparer } = await addEpisode(company, { photographerId: null });

  await preparer.call(finishPreparation, { episodeId });

  expect(await noticeKindsOf(operations)).toEqual(['stage_advanced']);
});

test('a step is written to the audit log', async ({ company }) => {
  const { episodeId, preparer } = await addEpisode(company);

  await preparer.call(finishPreparation, { episodeId });

  expect(await company.db.selectFrom('auditLog').selectAll().execute()).toMatchObject([
    {
      action: 'stage_advanced',
      actorId: preparer.id,
      refId: episodeId,
      details: { from: 'prep', to: 'filming' },
    },
  ]);
});
