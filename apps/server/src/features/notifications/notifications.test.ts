import { finishPreparation } from '@studio/domain/episodes/steps';
import {
  countUnread,
  listNotifications,
  markAllRead,
  markRead,
} from '@studio/domain/notifications/endpoints';
import { expect } from 'vitest';
import { addEpisode } from '../../../test/builders/episodes.ts';
import { callerAt } from '../../../test/caller.ts';
import { test } from '../../../test/companyTest.ts';
import type { Company } from '../../../test/startCompany.ts';

async function notifyPhotographer(company: Company) {
  const { episodeId, preparer, photographer } = await addEpisode(company);
  await preparer.call(finishPreparation, { episodeId });

  return { photographer, notice: { kind: 'stage_advanced', refId: episodeId } };
}

test('a notification is read in the language that the phone asks for', async ({ company }) => {
  const { photographer } = await notifyPhotographer(company);

  const { items } = await callerAt(company.url, photographer.accessToken, { 'accept-language': 'ar' }).call(
    listNotifications,
  );

  expect(items).toMatchObject([{ title: 'انتقلت إلى مرحلة التصوير' }]);
});

test('each feed has its own unread count', async ({ company }) => {
  const { photographer } = await notifyPhotographer(company);

  expect(await photographer.call(countUnread)).toEqual({ bell: 1, assistant: 0 });
});

test('a notification that was read no longer counts', async ({ company }) => {
  const { photographer, notice } = await notifyPhotographer(company);

  await photographer.call(markRead, notice);

  expect((await photographer.call(countUnread)).bell).toBe(0);
});

test("marking the assistant's feed as read leaves the bell", async ({ company }) => {
  const { photographer } = await notifyPhotographer(company);

  await photographer.call(markAllRead, { feed: 'assistant' });

  expect((await photographer.call(countUnread)).bell).toBe(1);
});

test("nobody marks another person's notification", async ({ company }) => {
  const { photographer, notice } = await notifyPhotographer(company);
  const manager = await company.hire('management');

  await manager.call(markRead, notice);

  expect((await photographer.call(countUnread)).bell).toBe(1);
});
