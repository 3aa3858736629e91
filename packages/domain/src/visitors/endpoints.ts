import { z } from 'zod';
import { endpoint } from '../api/endpoint.ts';
import { created, day, flag, id, instant, noInput, noOutput, shortText } from '../api/fields.ts';
import { pageOf, pageRequest } from '../api/paging.ts';
import { mediaLink } from '../media/endpoints.ts';

export const VISITOR_PHOTO_UPLOAD = 'visitor_photo';

export const VISITOR_READERS = ['guard', 'sales', 'pr', 'operations', 'management'] as const;

const GATEKEEPERS = ['guard', 'management'] as const;

const oneVisitor = z.object({ visitorId: id });

const visitor = z.object({
  id,
  name: z.string(),
  photo: mediaLink.nullable(),
  inAt: instant,
  outAt: instant.nullable(),
  loggedByName: z.string(),
});

export type Visitor = z.infer<typeof visitor>;

export const listVisitors = endpoint({
  method: 'GET',
  path: '/visitors',
  summary: 'List visitors, latest first: those who came on a day, or those who are still inside',
  roles: VISITOR_READERS,
  topics: ['visitors'],
  input: pageRequest.extend({ day: day.optional(), inside: flag }),
  output: pageOf(visitor),
});

export const countVisitors = endpoint({
  method: 'GET',
  path: '/visitors/counts',
  summary: 'Count who is inside now, and who came today',
  roles: VISITOR_READERS,
  topics: ['visitors'],
  input: noInput,
  output: z.object({ inside: z.int(), today: z.int() }),
});

export const getVisitor = endpoint({
  method: 'GET',
  path: '/visitors/:visitorId',
  summary: 'Read one visit',
  roles: VISITOR_READERS,
  topics: ['visitors'],
  input: oneVisitor,
  output: visitor,
});

export const logVisitor = endpoint({
  method: 'POST',
  path: '/visitors',
  summary: 'Log a visitor, and tell sales and PR. The photo may be left out only without a working camera',
  roles: GATEKEEPERS,
  topics: ['visitors', 'hospitality'],
  input: z.object({
    id,
    name: shortText,
    photoId: id.optional(),
    hasNoCamera: z.boolean().default(false),
  }),
  output: created,
});

export const checkOutVisitor = endpoint({
  method: 'POST',
  path: '/visitors/:visitorId/check-out',
  summary: 'Record that a visitor has left. A second call keeps the first time',
  roles: GATEKEEPERS,
  topics: ['visitors'],
  input: oneVisitor,
  output: noOutput,
});

export const undoVisitorCheckOut = endpoint({
  method: 'POST',
  path: '/visitors/:visitorId/undo-check-out',
  summary: 'Take back a check-out that was made by mistake',
  roles: GATEKEEPERS,
  topics: ['visitors'],
  input: oneVisitor,
  output: noOutput,
});

export const renameVisitor = endpoint({
  method: 'PUT',
  path: '/visitors/:visitorId',
  summary: "Correct a visitor's name",
  roles: GATEKEEPERS,
  topics: ['visitors', 'hospitality'],
  input: oneVisitor.extend({ name: shortText }),
  output: noOutput,
});

export const removeVisitor = endpoint({
  method: 'POST',
  path: '/visitors/:visitorId/remove',
  summary: 'Remove a visitor who was logged by mistake',
  roles: GATEKEEPERS,
  topics: ['visitors', 'hospitality'],
  input: oneVisitor,
  output: noOutput,
});
