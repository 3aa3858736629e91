import { z } from 'zod';
import { endpoint } from '../api/endpoint.ts';
import { created, id, instant, noOutput, shortText } from '../api/fields.ts';
import { pageOf, pageRequest } from '../api/paging.ts';
import { stage } from '../episodes/episode.ts';
import { SEATS } from '../episodes/stages.ts';

const MAX_DETAILS_LENGTH = 1000;
const OVERSEERS = ['operations', 'management'] as const;

export const QUESTION_DEPARTMENTS = [...SEATS, 'designer', 'operations', 'sales', 'accounts'] as const;
const department = z.enum(QUESTION_DEPARTMENTS);
export type QuestionDepartment = z.infer<typeof department>;

const template = z.object({ id, stage, department, textEn: shortText, textAr: shortText });
export type QuestionTemplate = z.infer<typeof template>;

const openQuestion = z.object({
  /** Also the id of its conversation. */
  id,
  text: z.string(),
  department,
  clientName: z.string(),
  episodeTitle: z.string(),
  askedAt: instant,
});
export type OpenQuestion = z.infer<typeof openQuestion>;

export const listQuestionTemplates = endpoint({
  method: 'GET',
  path: '/question-templates',
  summary: 'List the quick questions that a client can pick, by stage',
  roles: ['client', ...OVERSEERS],
  topics: ['questionTemplates'],
  input: pageRequest.extend({ stage: stage.optional() }),
  output: pageOf(template),
});

export const saveQuestionTemplate = endpoint({
  method: 'PUT',
  path: '/question-templates/:id',
  summary: 'Add a quick question, or change the one with this id',
  roles: OVERSEERS,
  topics: ['questionTemplates'],
  input: template,
  output: created,
});

export const removeQuestionTemplate = endpoint({
  method: 'POST',
  path: '/question-templates/:id/remove',
  summary: 'Stop offering a quick question',
  roles: OVERSEERS,
  topics: ['questionTemplates'],
  input: z.object({ id }),
  output: noOutput,
});

export const askQuestion = endpoint({
  method: 'POST',
  path: '/episodes/:episodeId/questions',
  summary: "Ask one of the quick questions of the episode's stage",
  roles: ['client'],
  topics: ['messages'],
  input: z.object({
    id,
    episodeId: id,
    templateId: id,
    details: z.string().trim().max(MAX_DETAILS_LENGTH).default(''),
  }),
  output: z.object({ clientChatId: id }),
});

export const listOpenQuestions = endpoint({
  method: 'GET',
  path: '/questions',
  summary: 'List the quick questions that nobody has answered, oldest first',
  roles: OVERSEERS,
  topics: ['messages'],
  input: pageRequest,
  output: pageOf(openQuestion),
});
