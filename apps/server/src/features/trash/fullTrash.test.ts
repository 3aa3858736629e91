import { getClient, listClients, trashClient } from '@studio/domain/clients/endpoints';
import { trashDesignTask } from '@studio/domain/designTasks/endpoints';
import { getEpisode, trashEpisode } from '@studio/domain/episodes/endpoints';
import { listTrash, restoreFromTrash } from '@studio/domain/trash/endpoints';
import { describe, expect } from 'vitest';
import { addSubscriber } from '../../../test/builders/clientMoney.ts';
import { addClient } from '../../../test/builders/clients.ts';
import { addDesignTask } from '../../../test/builders/designTasks.ts';
import { addEpisode } from '../../../test/builders/episodes.ts';
import { test } from '../../../test/companyTest.ts';

const reason = 'Entered twice';

describe('a client', () => {
  test('leaves the list for the trash, with the reason', async ({ company }) => {
    const manager = await company.hire('management');
    const { id, name } = await addClient(company);

    await manager.call(trashClient, { id, reason });

    expect((await manager.call(listClients)).items).toEqual([]);
    expect((await manager.call(listTrash)).items).toMatchObject([
      { title: name, kindName: 'Client', reason },
    ]);
  });

  test('is signed out on being deleted', async ({ company }) => {
    const manager = await company.hire('management');
    const { id, login } = await addClient(company);

    await manager.call(trashClient, { id, reason });

    await expect(login.call(getClient, { clientId: id })).rejects.toMatchObject({ code: 'unauthenticated' });
  });

  test('gets back only the logins that were active', async ({ company }) => {
    const manager = await company.hire('management');
    const { id, login } = await addClient(company);
    await company.hire('client', { clientId: id, active: false });
    await manager.call(trashClient, { id, reason });

    await manager.call(restoreFromTrash, { id });

    const active = company.db
      .selectFrom('users')
      .select('id')
      .where('clientId', '=', id)
      .where('active', 'is', true);
    expect(await active.execute()).toEqual([{ id: login.id }]);
  });

  test('with a login is deleted only by management', async ({ company }) => {
    const operations = await company.hire('operations');
    const { id } = await addClient(company);

    await expect(operations.call(trashClient, { id, reason })).rejects.toMatchObject({ code: 'has_login' });
  });

  test('with money history cannot be deleted', async ({ company }) => {
    const manager = await company.hire('management');
    const { clientId: id } = await addSubscriber(company);

    await expect(manager.call(trashClient, { id, reason })).rejects.toMatchObject({
      code: 'has_money_history',
    });
  });

  test('with an episode cannot be deleted', async ({ company }) => {
    const manager = await company.hire('management');
    const { id } = (await addEpisode(company)).client;

    await expect(manager.call(trashClient, { id, reason })).rejects.toMatchObject({ code: 'has_work' });
  });
});

describe('an episode', () => {
  test('is gone for its team until it is restored', async ({ company }) => {
    const manager = await company.hire('management');
    const { episodeId, editor } = await addEpisode(company, { stage: 'editing' });

    await manager.call(trashEpisode, { id: episodeId, reason });
    await expect(editor.call(getEpisode, { episodeId })).rejects.toMatchObject({ code: 'not_found' });

    await manager.call(restoreFromTrash, { id: episodeId });
    expect((await editor.call(getEpisode, { episodeId })).stage).toBe('editing');
  });

  test('stops counting as a post of its contract', async ({ company }) => {
    const { operations, client, contractId, contract } = await addSubscriber(company);
    const { episodeId: id } = await addEpisode(company, { client, contractId, stage: 'results' });

    await operations.call(trashEpisode, { id, reason });

    expect((await contract()).postsDone).toBe(0);
  });

  test('cannot be deleted while its promotion runs', async ({ company }) => {
    const operations = await company.hire('operations');
    const { episodeId: id } = await addEpisode(company, { stage: 'promotion', promoState: 'running' });

    await expect(operations.call(trashEpisode, { id, reason })).rejects.toMatchObject({
      code: 'still_promoted',
    });
  });

  test('cannot be restored before its client', async ({ company }) => {
    const manager = await company.hire('management');
    const { episodeId: id, client } = await addEpisode(company);
    await manager.call(trashEpisode, { id, reason });
    await manager.call(trashClient, { id: client.id, reason });

    await expect(manager.call(restoreFromTrash, { id })).rejects.toMatchObject({ code: 'client_in_trash' });
  });

  test('is not for accounts to restore', async ({ company }) => {
    const operations = await company.hire('operations');
    const accounts = await company.hire('accounts');
    const { episodeId: id } = await addEpisode(company);
    await operations.call(trashEpisode, { id, reason });

    await expect(accounts.call(restoreFromTrash, { id })).rejects.toMatchObject({ code: 'not_found' });
  });
});

test('a design task is not restored while its client is in the trash', async ({ company }) => {
  const manager = await company.hire('management');
  const { id, details } = await addDesignTask(company);
  await manager.call(trashDesignTask, { id, reason });
  await manager.call(trashEpisode, { id: details.episodeId, reason });
  await manager.call(trashClient, { id: details.clientId, reason });

  await expect(manager.call(restoreFromTrash, { id })).rejects.toMatchObject({ code: 'client_in_trash' });
});
