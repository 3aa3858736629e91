import { z } from 'zod';
import { endpoint } from '../api/endpoint.ts';
import { created, flag, id, instant, named, noOutput, shortText } from '../api/fields.ts';
import { pageOf, pageRequest } from '../api/paging.ts';
import { STAFF_ROLES } from '../people/roles.ts';
import { deletion } from '../trash/endpoints.ts';

export const MAX_PROTOCOL_STEPS = 30;
export const PROTOCOL_KEEPERS = ['hr', 'management'] as const;

/** The `refId` of each of these notifications is a protocol task's id. */
export type ProtocolNoticeKind =
  'protocol_task_assigned' | 'protocol_task_changed' | 'protocol_task_overdue' | 'protocol_task_done';

const protocolStep = z.object({ id, text: z.string(), doneAt: instant.nullable() });
export type ProtocolStep = z.infer<typeof protocolStep>;

const protocolTask = z.object({
  id,
  title: z.string(),
  /** Null once the person has left. */
  assignee: named.nullable(),
  dueAt: instant,
  completedAt: instant.nullable(),
  steps: z.array(protocolStep),
});
export type ProtocolTask = z.infer<typeof protocolTask>;

const taskFields = z.object({
  id,
  title: shortText,
  assigneeId: id,
  dueAt: instant,
  steps: z
    .array(z.object({ id, text: shortText }))
    .min(1)
    .max(MAX_PROTOCOL_STEPS)
    .refine((steps) => new Set(steps.map((step) => step.id)).size === steps.length),
});
export type ProtocolTaskFields = z.infer<typeof taskFields>;

export const listProtocolTasks = endpoint({
  method: 'GET',
  path: '/protocol-tasks',
  summary: "List open tasks, soonest due first, or done ones, latest first. Only HR sees other people's",
  roles: STAFF_ROLES,
  topics: ['protocolTasks', 'people'],
  input: pageRequest.extend({ mine: flag, done: flag }),
  output: pageOf(protocolTask),
});

export const getProtocolTask = endpoint({
  method: 'GET',
  path: '/protocol-tasks/:taskId',
  summary: 'Read one protocol task with its checklist',
  roles: STAFF_ROLES,
  topics: ['protocolTasks', 'people'],
  input: z.object({ taskId: id }),
  output: protocolTask,
});

export const createProtocolTask = endpoint({
  method: 'POST',
  path: '/protocol-tasks',
  summary: 'Give a member of staff a procedure to follow',
  roles: PROTOCOL_KEEPERS,
  topics: ['protocolTasks'],
  input: taskFields,
  output: created,
});

export const updateProtocolTask = endpoint({
  method: 'PUT',
  path: '/protocol-tasks/:id',
  summary: 'Change a protocol task. A step that keeps its id keeps its tick',
  roles: PROTOCOL_KEEPERS,
  topics: ['protocolTasks'],
  input: taskFields,
  output: noOutput,
});

export const tickProtocolStep = endpoint({
  method: 'PUT',
  path: '/protocol-tasks/:taskId/steps/:stepId',
  summary: 'Tick a step or take its tick away. The last tick completes the task',
  roles: STAFF_ROLES,
  topics: ['protocolTasks'],
  input: z.object({ taskId: id, stepId: id, isDone: z.boolean() }),
  output: noOutput,
});

export const trashProtocolTask = endpoint({
  method: 'POST',
  path: '/protocol-tasks/:id/trash',
  summary: "Move a protocol task to management's trash",
  roles: PROTOCOL_KEEPERS,
  topics: ['protocolTasks', 'trash'],
  input: deletion,
  output: noOutput,
});
