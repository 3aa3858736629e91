import { trashClient } from '@studio/domain/clients/endpoints';
import * as endpoints from '@studio/domain/designTasks/endpoints';
import { trashDesignTask } from '@studio/domain/designTasks/endpoints';
import { trashEpisode } from '@studio/domain/episodes/endpoints';
import { restoreFromTrash } from '@studio/domain/trash/endpoints';
import { expect } from 'vitest';
import { addDesignTask } from '../../../test/builders/designTasks.ts';
import { test } from '../../../test/companyTest.ts';

const reason = 'Entered twice';

test('a design task is not restored while its client is in the trash', async ({ company }) => {
  const manager = await company.hire('management');
  const { id, details } = await addDesignTask(company);
  await manager.call(trashDesignTask, { id, reason });
  await manager.call(trashEpisode, { id: details.episodeId, reason });
  await manager.call(trashClient, { id: details.clientId, reason });

  await expect(manager.call(restoreFromTrash, { id })).rejects.toMatchObject({ code: 'client_in_trash' });
});

test('a deleted task is gone until management restores it', async ({ company }) => {
  const { id, requester, designer } = await addDesignTask(company);
  const manager = await company.hire('management');

  await requester.call(endpoints.trashDesignTask, { id, reason });
  expect((await designer.call(endpoints.listDesignTasks)).items).toEqual([]);

  await manager.call(restoreFromTrash, { id });
  expect((await designer.call(endpoints.listDesignTasks)).items).toMatchObject([{ id }]);
});
