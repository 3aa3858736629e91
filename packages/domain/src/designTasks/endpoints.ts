import { z } from 'zod';
import { endpoint } from '../api/endpoint.ts';
import { created, id, instant, longText, noOutput, shortText } from '../api/fields.ts';
import { pageOf, pageRequest } from '../api/paging.ts';
import { deletion } from '../trash/endpoints.ts';
import { designTask, designTaskSummary, designView, MAX_DESIGN_IMAGES } from './designTask.ts';

const REQUESTERS = ['operations', 'publisher', 'marketing', 'management'] as const;
const READERS = ['designer', ...REQUESTERS] as const;

const oneTask = z.object({ id });
const imageIds = z.array(id).max(MAX_DESIGN_IMAGES);

const taskDetails = oneTask.extend({
  clientId: id,
  episodeId: id.nullable().default(null),
  title: shortText,
  brief: longText.min(1),
  designerId: id,
  dueAt: instant,
  imageIds: imageIds.default([]),
});

export const listDesignTasks = endpoint({
  method: 'GET',
  path: '/design-tasks',
  summary: 'List design tasks by deadline. Accepted ones come latest first',
  roles: READERS,
  topics: ['designTasks'],
  input: pageRequest.extend({ view: designView.optional(), episodeId: id.optional() }),
  output: pageOf(designTaskSummary),
});

export const getDesignTask = endpoint({
  method: 'GET',
  path: '/design-tasks/:id',
  summary: 'Read a design task with its deliveries',
  roles: READERS,
  topics: ['designTasks'],
  input: oneTask,
  output: designTask,
});

export const requestDesign = endpoint({
  method: 'POST',
  path: '/design-tasks',
  summary: 'Give a designer a brief',
  roles: REQUESTERS,
  topics: ['designTasks'],
  input: taskDetails,
  output: created,
});

export const updateDesignTask = endpoint({
  method: 'PUT',
  path: '/design-tasks/:id',
  summary: 'Change a task that has not been accepted',
  roles: REQUESTERS,
  topics: ['designTasks'],
  input: taskDetails,
  output: noOutput,
});

export const deliverDesign = endpoint({
  method: 'POST',
  path: '/design-tasks/:id/deliver',
  summary: 'Deliver the work. Until it is accepted, a new delivery can follow',
  roles: ['designer', 'management'],
  topics: ['designTasks'],
  input: oneTask.extend({ imageIds: imageIds.min(1), note: longText.default('') }),
  output: noOutput,
});

export const acceptDesign = endpoint({
  method: 'POST',
  path: '/design-tasks/:id/accept',
  summary: 'Accept the delivered work',
  roles: REQUESTERS,
  topics: ['designTasks'],
  input: oneTask,
  output: noOutput,
});

export const returnDesign = endpoint({
  method: 'POST',
  path: '/design-tasks/:id/return',
  summary: 'Send delivered or accepted work back, saying what to change',
  roles: REQUESTERS,
  topics: ['designTasks'],
  input: oneTask.extend({ note: longText.min(1) }),
  output: noOutput,
});

export const trashDesignTask = endpoint({
  method: 'POST',
  path: '/design-tasks/:id/trash',
  summary: "Move a design task to management's trash",
  roles: REQUESTERS,
  topics: ['designTasks', 'trash'],
  input: deletion,
  output: noOutput,
});
