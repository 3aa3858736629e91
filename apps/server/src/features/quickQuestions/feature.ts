import * as endpoints from '@studio/domain/quickQuestions/endpoints';
import type { Feature } from '../../feature.ts';
import { route, writeRoute } from '../../http/route.ts';
import { askQuestion } from './askQuestion.ts';
import { listOpenQuestions } from './listOpenQuestions.ts';
import { listQuestionTemplates, removeQuestionTemplate, saveQuestionTemplate } from './templates.ts';

export const quickQuestions: Feature = {
  routes: [
    route(endpoints.listQuestionTemplates, listQuestionTemplates),
    writeRoute(endpoints.saveQuestionTemplate, saveQuestionTemplate),
    writeRoute(endpoints.removeQuestionTemplate, removeQuestionTemplate),
    writeRoute(endpoints.askQuestion, askQuestion),
    route(endpoints.listOpenQuestions, listOpenQuestions),
  ],
};
