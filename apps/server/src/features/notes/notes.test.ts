import { randomUUID } from 'node:crypto';
import { addNote, editNote, listNotes, trashNote } from '@studio/domain/notes/endpoints';
import { listTrash, restoreFromTrash } from '@studio/domain/trash/endpoints';
import { expect } from 'vitest';
import { addEpisode } from '../../../test/builders/episodes.ts';
import { test } from '../../../test/companyTest.ts';
import type { Company } from '../../../test/startCompany.ts';

const text = 'Film before noon.';
const reason = 'Out of date';

async function withClientNote(company: Company) {
  const author = await company.hire('operations');
  const episode = await addEpisode(company);
  const clientId = episode.client.id;
  const { id } = await author.call(addNote, { id: randomUUID(), clientId, text });
  return {
    ...episode,
    author,
    clientId,
    id,
    notes: async () => (await author.call(listNotes, { clientId })).items,
  };
}

test("assigned staff read the client's notes on their episode, with author and time", async ({ company }) => {
  const { author, editor, clientId, episodeId } = await withClientNote(company);

  expect((await editor.call(listNotes, { clientId, episodeId })).items).toMatchObject([
    { text, authorName: author.name, createdAt: company.clock.now() },
  ]);
});

test('staff who do not work for the client cannot read its notes', async ({ company }) => {
  const { clientId } = await withClientNote(company);
  const { editor } = await addEpisode(company);

  await expect(editor.call(listNotes, { clientId })).rejects.toMatchObject({ code: 'not_found' });
});

test("a note on an episode is hidden from the team of the client's other episode", async ({ company }) => {
  const { client, episodeId, editor } = await addEpisode(company);
  const other = await addEpisode(company, { client });
  const clientId = client.id;
  await editor.call(addNote, { id: randomUUID(), clientId, episodeId, text });

  expect((await other.editor.call(listNotes, { clientId })).items).toEqual([]);
  await expect(other.editor.call(listNotes, { clientId, episodeId })).rejects.toMatchObject({
    code: 'not_found',
  });
});

test('an edited note says so', async ({ company }) => {
  const { author, id, notes } = await withClientNote(company);

  await author.call(editNote, { id, text: 'Film after noon.' });

  expect(await notes()).toMatchObject([{ text: 'Film after noon.', editedAt: company.clock.now() }]);
});

test.for([editNote, trashNote])('only the author may $method $path', async (endpoint, { company }) => {
  const { id } = await withClientNote(company);
  const manager = await company.hire('management');

  await expect(manager.call(endpoint, { id, text, reason })).rejects.toMatchObject({ code: 'not_found' });
});

test('a deleted note is gone until management restores it', async ({ company }) => {
  const { author, id, notes } = await withClientNote(company);
  const manager = await company.hire('management');

  await author.call(trashNote, { id, reason });
  expect(await notes()).toEqual([]);

  await manager.call(restoreFromTrash, { id });
  expect(await notes()).toMatchObject([{ text }]);
});

test("a deleted note is outside accounts' trash", async ({ company }) => {
  const { author, id } = await withClientNote(company);
  const accounts = await company.hire('accounts');

  await author.call(trashNote, { id, reason });

  expect((await accounts.call(listTrash, { bin: 'management' })).items).toEqual([]);
  await expect(accounts.call(restoreFromTrash, { id })).rejects.toMatchObject({ code: 'not_found' });
});
