import { getWorkload, listUploadedVideos } from '@studio/domain/workload/endpoints';
import { expect } from 'vitest';
import { addEpisode } from '../../../test/builders/episodes.ts';
import { addVideo } from '../../../test/builders/videos.ts';
import { test } from '../../../test/companyTest.ts';
import type { Company } from '../../../test/startCompany.ts';

async function editorWithUploads(company: Company, name: string, times: string[]) {
  const editor = await company.hire('editor', { name });
  const episode = await addEpisode(company, { stage: 'editing', editor });

  for (const uploadedAt of times) await addVideo(company, episode, { uploadedAt });
  return editor;
}

test("a day's workload goes by the company's midnight", async ({ company }) => {
  await editorWithUploads(company, 'A', ['2027-01-30T21:00Z', '2027-01-31T20:59Z', '2027-01-31T21:00Z']);
  await editorWithUploads(company, 'B', ['2027-01-30T20:59Z', '2027-01-30T22:00Z']);
  const operations = await company.hire('operations');

  const { editors } = await operations.call(getWorkload, { day: '2027-01-31' });

  expect(editors.map(({ name, uploaded }) => `${name} ${uploaded}`)).toEqual(['A 2', 'B 1']);
});

test('an editor sees only their own workload', async ({ company }) => {
  const editor = await editorWithUploads(company, 'A', []);
  await editorWithUploads(company, 'B', ['2027-01-10T06:00Z']);

  expect((await editor.call(getWorkload, { day: '2027-01-10' })).editors).toMatchObject([
    { name: 'A', uploaded: 0 },
  ]);
});

test.for([
  ['asc', [1, 2]],
  ['desc', [2, 1]],
] as const)('videos sort in %s order', async ([order, versions], { company }) => {
  const editor = await editorWithUploads(company, 'A', ['2027-01-10T05:00Z', '2027-01-10T06:00Z']);

  const { items } = await editor.call(listUploadedVideos, { editorId: editor.id, day: '2027-01-10', order });

  expect(items.map(({ version }) => version)).toEqual(versions);
});

test('due and overdue count only episodes that are in editing', async ({ company }) => {
  const editor = await company.hire('editor');
  await addEpisode(company, { editor, stage: 'editing', dueAt: '2027-01-10T15:00Z' });
  await addEpisode(company, { editor, stage: 'editing', dueAt: '2027-01-08T15:00Z' });
  await addEpisode(company, { editor, stage: 'filming', dueAt: '2027-01-10T05:00Z' });

  expect((await editor.call(getWorkload, { day: '2027-01-10' })).editors).toMatchObject([
    { due: 1, overdue: 1 },
  ]);
});

test("an editor cannot list a colleague's videos", async ({ company }) => {
  const editor = await company.hire('editor');
  const colleague = await company.hire('editor');

  await expect(
    editor.call(listUploadedVideos, { editorId: colleague.id, day: '2027-01-10' }),
  ).rejects.toMatchObject({ code: 'not_found' });
});

test("a trashed episode's videos do not count", async ({ company }) => {
  const editor = await editorWithUploads(company, 'A', ['2027-01-10T06:00Z']);

  await company.db.updateTable('episodes').set({ deletedAt: company.clock.now() }).execute();

  expect((await editor.call(getWorkload, { day: '2027-01-10' })).editors).toMatchObject([{ uploaded: 0 }]);
});

test.for([
  ['2027-01-10', ['A']],
  ['2027-01-09', []],
] as const)(
  'an editor who has left is listed only for a day of their uploads: %s',
  async ([day, names], { company }) => {
    const editor = await editorWithUploads(company, 'A', ['2027-01-10T06:00Z']);
    const operations = await company.hire('operations');

    await company.db.updateTable('users').set({ active: false }).where('id', '=', editor.id).execute();

    expect((await operations.call(getWorkload, { day })).editors.map(({ name }) => name)).toEqual(names);
  },
);
