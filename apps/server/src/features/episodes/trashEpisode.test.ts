import { trashClient } from '@studio/domain/clients/endpoints';
import { getEpisode, trashEpisode } from '@studio/domain/episodes/endpoints';
import { restoreFromTrash } from '@studio/domain/trash/endpoints';
import { describe, expect } from 'vitest';
import { addSubscriber } from '../../../test/builders/clientMoney.ts';
import { addEpisode } from '../../../test/builders/episodes.ts';
import { test } from '../../../test/companyTest.ts';

const reason = 'Entered twice';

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
