import type { Page, PageRequest } from '@studio/domain/api/paging';
import type { OpenQuestion } from '@studio/domain/quickQuestions/endpoints';
import { sql, type SqlBool } from 'kysely';
import type { RequestContext } from '../../context.ts';
import { fetchPage } from '../../database/paging.ts';
import { visibleEpisodes } from '../episodes/access.ts';

/** A client withdraws a question by deleting its message, which has the question's own id. */
export const isOpenQuestion = sql<SqlBool>`quick_questions.answered_at is null and exists (
  select from messages where messages.id = quick_questions.id and messages.deleted_at is null
)`;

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
    .where(isOpenQuestion)
    .where('clients.deletedAt', 'is', null);

  return fetchPage(questions, page, ['quickQuestions.askedAt', 'quickQuestions.id']);
}
