import type { Page, PageRequest } from '@studio/domain/api/paging';
import type { OpenQuestion } from '@studio/domain/quickQuestions/endpoints';
import type { RequestContext } from '../../context.ts';
import { fetchPage } from '../../database/paging.ts';
import { visibleEpisodes } from '../episodes/access.ts';

export function listOpenQuestions(
  { db, actor }: RequestContext,
  page: PageRequest,
): Promise<Page<OpenQuestion>> {
  const questions = visibleEpisodes(db, actor)
    .innerJoin('quickQuestions', 'quickQuestions.episodeId', 'episodes.id')
    .innerJoin('clients', 'clients.id', 'episodes.clientId')
    .select([
      'quickQuestions.id',
      'quickQuestions.text',
      'quickQuestions.department',
      'quickQuestions.askedAt',
    ])
    .select(['clients.name as clientName', 'episodes.title as episodeTitle'])
    .where('quickQuestions.answeredAt', 'is', null)
    .where('clients.deletedAt', 'is', null);

  return fetchPage(questions, page, ['quickQuestions.askedAt', 'quickQuestions.id']);
}
