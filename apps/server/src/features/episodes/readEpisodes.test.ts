import { randomUUID } from 'node:crypto';
import { countEpisodes, createEpisodes, getEpisode, listEpisodes } from '@studio/domain/episodes/endpoints';
import { setLoginActive } from '@studio/domain/people/endpoints';
import { expect } from 'vitest';
import { addClient } from '../../../test/builders/clients.ts';
import { addEpisode } from '../../../test/builders/episodes.ts';
import { test } from '../../../test/companyTest.ts';
import type { Person } from '../../../test/startCompany.ts';

const YESTERDAY = '2027-01-09T07:00:00.000Z';

async function titlesSeenBy(person: Person, filters = {}) {
  const { items } = await person.call(listEpisodes, filters);
  return items.map((episode) => episode.title);
}

test('a client lists only their own episodes', async ({ company }) => {
  const { client } = await addEpisode(company, { title: 'Mine' });
  await addEpisode(company, { title: 'Theirs' });

  expect(await titlesSeenBy(client.login)).toEqual(['Mine']);
});

test('an editor lists only the episodes that they are on', async ({ company }) => {
  const { editor, client } = await addEpisode(company, { title: 'Mine' });
  await addEpisode(company, { title: 'Theirs', client });

  expect(await titlesSeenBy(editor)).toEqual(['Mine']);
});

test("a client cannot open another client's episode", async ({ company }) => {
  const { episodeId } = await addEpisode(company);
  const { login } = await addClient(company);

  await expect(login.call(getEpisode, { episodeId })).rejects.toMatchObject({ code: 'not_found' });
});

test('overdue work sorts first', async ({ company }) => {
  await addEpisode(company, { title: 'On time' });
  await addEpisode(company, { title: 'Late', dueAt: YESTERDAY });

  expect(await titlesSeenBy(await company.hire('operations'))).toEqual(['Late', 'On time']);
});

test('the overdue filter leaves out what is on time or complete', async ({ company }) => {
  await addEpisode(company, { title: 'On time' });
  await addEpisode(company, { title: 'Late', dueAt: YESTERDAY });
  await addEpisode(company, {
    title: 'Complete',
    dueAt: YESTERDAY,
    stage: 'results',
    completedAt: YESTERDAY,
  });

  expect(await titlesSeenBy(await company.hire('operations'), { overdue: true })).toEqual(['Late']);
});

test("search matches the client's name too", async ({ company }) => {
  await addEpisode(company, { title: 'Tour', client: await addClient(company, { name: 'Mansour Motors' }) });
  await addEpisode(company, { title: 'Menu' });

  expect(await titlesSeenBy(await company.hire('operations'), { search: 'MOTORS' })).toEqual(['Tour']);
});

test('a percent sign in a search is only a percent sign', async ({ company }) => {
  await addEpisode(company, { title: '50% off' });
  await addEpisode(company, { title: 'Menu' });

  expect(await titlesSeenBy(await company.hire('operations'), { search: '%' })).toEqual(['50% off']);
});

test("a leaver's open work shows as unassigned", async ({ company }) => {
  const manager = await company.hire('management');
  const { editor } = await addEpisode(company, { title: 'Still to edit' });
  await addEpisode(company, { title: 'Edited', stage: 'publishing', editor });

  await manager.call(setLoginActive, { userId: editor.id, active: false });

  expect(await titlesSeenBy(manager, { unassigned: true })).toEqual(['Still to edit']);
});

test('pages neither skip nor repeat episodes that share a deadline', async ({ company }) => {
  const operations = await company.hire('operations');
  await operations.call(createEpisodes, {
    id: randomUUID(),
    clientId: (await addClient(company)).id,
    titles: ['A', 'B', 'C', 'D'],
  });

  const first = await operations.call(listEpisodes, { limit: 2 });
  const second = await operations.call(listEpisodes, { limit: 2, cursor: first.nextCursor });

  expect(second).toMatchObject({ items: [{ title: 'C' }, { title: 'D' }], nextCursor: null });
});

test('counts cover only what the caller may see', async ({ company }) => {
  const { client } = await addEpisode(company, { stage: 'editing', dueAt: YESTERDAY });
  await addEpisode(company, { dueAt: YESTERDAY, editorId: null });

  expect(await client.login.call(countEpisodes)).toEqual({
    byStage: { editing: 1 },
    overdue: 1,
    unassigned: 0,
  });
});
