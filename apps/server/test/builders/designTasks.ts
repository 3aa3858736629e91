import { randomUUID } from 'node:crypto';
import { requestDesign } from '@studio/domain/designTasks/endpoints';
import { addTime } from '@studio/domain/time/calendar';
import type { Company } from '../startCompany.ts';
import { addEpisode } from './episodes.ts';

/** A task that an episode's publisher asked for, due in two hours. */
export async function addDesignTask(company: Company) {
  const { publisher: requester, client, episodeId } = await addEpisode(company, { stage: 'publishing' });
  const designer = await company.hire('designer');
  const details = {
    id: randomUUID(),
    clientId: client.id,
    episodeId,
    title: 'Reel cover',
    brief: 'Warm colours, with the logo.',
    designerId: designer.id,
    dueAt: addTime(company.clock.now(), { hours: 2 }),
  };

  await requester.call(requestDesign, details);
  return { id: details.id, details, requester, designer };
}
