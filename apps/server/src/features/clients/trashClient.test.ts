import { getClient, listClients, trashClient } from '@studio/domain/clients/endpoints';
import { listTrash, restoreFromTrash } from '@studio/domain/trash/endpoints';
import { describe, expect } from 'vitest';
import { addSubscriber } from '../../../test/builders/clientMoney.ts';
import { addClient } from '../../../test/builders/clients.ts';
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
