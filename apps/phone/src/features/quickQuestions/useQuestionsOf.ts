import { MAX_PAGE_SIZE, type Page } from '@studio/domain/api/paging';
import type { Stage } from '@studio/domain/episodes/stages';
import {
  askQuestion,
  listQuestionTemplates,
  type QuestionTemplate,
} from '@studio/domain/quickQuestions/endpoints';
import type { UseQueryResult } from '@tanstack/react-query';
import { useMayCall } from '../../accounts/hooks.ts';
import { useRead } from '../../api/queries.ts';

/** Reads nothing for a person who may not ask. */
export function useQuestionsOf(stage: Stage): UseQueryResult<Page<QuestionTemplate>> {
  return useRead(listQuestionTemplates, useMayCall(askQuestion) ? { stage, limit: MAX_PAGE_SIZE } : null);
}
