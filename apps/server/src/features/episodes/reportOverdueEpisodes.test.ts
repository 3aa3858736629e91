import { postponePublishing } from '@studio/domain/episodes/steps';
import { expect } from 'vitest';
import { addEpisode } from '../../../test/builders/episodes.ts';
import { test } from '../../../test/companyTest.ts';
import { noticeKindsOf } from '../../../test/notifications.ts';
import { reportOverdueEpisodes } from './reportOverdueEpisodes.ts';

const YESTERDAY = '2027-01-09T07:00:00.000Z';

test('nobody is told before the deadline', async ({ company }) => {
  const { preparer } = await addEpisode(company);

  await company.runJob(reportOverdueEpisodes.name);

  expect(await noticeKindsOf(preparer)).toEqual([]);
});

test('a passed deadline is reported once', async ({ company }) => {
  const { preparer } = await addEpisode(company, { dueAt: YESTERDAY });

  await company.runJob(reportOverdueEpisodes.name);
  await company.runJob(reportOverdueEpisodes.name);

  expect(await noticeKindsOf(preparer)).toEqual(['overdue']);
});

test('a new deadline that passes is reported again', async ({ company }) => {
  const operations = await company.hire('operations');
  const { episodeId, publisher } = await addEpisode(company, { stage: 'publishing', dueAt: YESTERDAY });
  await company.runJob(reportOverdueEpisodes.name);
  await publisher.call(postponePublishing, { episodeId, dueAt: '2027-01-11T07:00:00Z' });

  company.clock.advance({ days: 2 });
  await company.runJob(reportOverdueEpisodes.name);

  expect(await noticeKindsOf(operations)).toEqual(['overdue', 'overdue']);
});
