import { randomUUID } from 'node:crypto';
import { createEpisodes, getEpisode, listEpisodes, updateEpisode } from '@studio/domain/episodes/endpoints';
import { expect } from 'vitest';
import { addClient } from '../../../test/builders/clients.ts';
import { addEpisode } from '../../../test/builders/episodes.ts';
import { test } from '../../../test/companyTest.ts';
import { noticeKindsOf } from '../../../test/notifications.ts';

const THURSDAY = '2027-01-14T12:00:00.000Z';

test('new episodes start in preparation, in the order of their titles', async ({ company }) => {
  const operations = await company.hire('operations');
  const client = await addClient(company);

  await operations.call(createEpisodes, { id: randomUUID(), clientId: client.id, titles: ['One', 'Two'] });

  expect((await operations.call(listEpisodes)).items).toMatchObject([
    { title: 'One', stage: 'prep', dueAt: '2027-01-12T07:00:00.000Z' },
    { title: 'Two', stage: 'prep', dueAt: '2027-01-12T07:00:00.000Z' },
  ]);
});

test('a retry returns the episodes that the first request created', async ({ company }) => {
  const operations = await company.hire('operations');
  const request = { id: randomUUID(), clientId: (await addClient(company)).id, titles: ['One', 'Two'] };

  const first = await operations.call(createEpisodes, request);

  expect(await operations.call(createEpisodes, request)).toEqual(first);
});

test("a new episode gets the client's last team", async ({ company }) => {
  const operations = await company.hire('operations');
  const { client, editor } = await addEpisode(company);

  const { episodeIds } = await operations.call(createEpisodes, {
    id: randomUUID(),
    clientId: client.id,
    titles: ['Next'],
  });

  expect((await operations.call(getEpisode, { episodeId: episodeIds[0] })).team.editor?.id).toBe(editor.id);
});

test('a seat takes only a person of its role', async ({ company }) => {
  const operations = await company.hire('operations');
  const { episodeId, photographer } = await addEpisode(company);

  await expect(
    operations.call(updateEpisode, { episodeId, team: { editor: photographer.id } }),
  ).rejects.toMatchObject({ code: 'wrong_role' });
});

test('a newly assigned person is told', async ({ company }) => {
  const operations = await company.hire('operations');
  const { episodeId } = await addEpisode(company);
  const newEditor = await company.hire('editor');

  await operations.call(updateEpisode, { episodeId, team: { editor: newEditor.id } });

  expect(await noticeKindsOf(newEditor)).toEqual(['assigned']);
});

test('changing one seat leaves the others', async ({ company }) => {
  const operations = await company.hire('operations');
  const { episodeId, publisher } = await addEpisode(company);

  await operations.call(updateEpisode, { episodeId, team: { editor: null } });

  expect((await operations.call(getEpisode, { episodeId })).team).toMatchObject({
    editor: null,
    publisher: { id: publisher.id },
  });
});

test('a changed deadline shows in the timeline', async ({ company }) => {
  const operations = await company.hire('operations');
  const { episodeId } = await addEpisode(company);

  await operations.call(updateEpisode, { episodeId, dueAt: THURSDAY });

  expect(await operations.call(getEpisode, { episodeId })).toMatchObject({
    dueAt: THURSDAY,
    events: [{ kind: 'deadline_changed', byName: operations.name, dueAt: THURSDAY }],
  });
});
