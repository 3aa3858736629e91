import { z } from 'zod';
import { endpoint } from '../api/endpoint.ts';
import { flag, id, longText, noInput, noOutput } from '../api/fields.ts';
import { pageOf, pageRequest } from '../api/paging.ts';
import { span, year } from '../api/spanField.ts';
import { HR_ROLES, PAY_ROLES } from '../employment/employment.ts';
import { money, positiveMoney } from '../money/money.ts';
import { STAFF_ROLES } from '../people/roles.ts';
import { place } from '../places/place.ts';
import { deletionReason } from '../trash/endpoints.ts';
import { REQUEST_KINDS, staffRequest, verdict } from './request.ts';

const MAX_ADJUSTMENT_DAYS = 365;

const oneRequest = z.object({ requestId: id });
const note = longText.default('');

export const requestLeave = endpoint({
  method: 'POST',
  path: '/requests/leave',
  summary: "Ask for leave, and get the assistant's verdict",
  roles: STAFF_ROLES,
  topics: ['requests'],
  input: span.safeExtend({ id, note }),
  output: staffRequest,
});

export const requestAdvance = endpoint({
  method: 'POST',
  path: '/requests/advance',
  summary: "Ask for an advance, and get the assistant's verdict",
  roles: STAFF_ROLES,
  topics: ['requests'],
  input: z.object({ id, advance: positiveMoney, note }),
  output: staffRequest,
});

export const requestException = endpoint({
  method: 'POST',
  path: '/requests/zone-exception',
  summary: "Ask to be checked in from outside every zone, and get the assistant's verdict",
  roles: STAFF_ROLES,
  topics: ['requests', 'attendance'],
  input: z.object({ id, place: place.nullable().default(null), note: longText.min(1) }),
  output: staffRequest,
});

export const enterPastLeave = endpoint({
  method: 'POST',
  path: '/requests/past-leave',
  summary: 'Record leave that has already begun',
  roles: HR_ROLES,
  topics: ['requests'],
  input: span.safeExtend({ id, userId: id, note: longText.min(1) }),
  output: staffRequest,
});

export const listRequests = endpoint({
  method: 'GET',
  path: '/requests',
  summary: 'List requests, latest first. Most staff see only their own',
  roles: STAFF_ROLES,
  topics: ['requests', 'payroll'],
  input: pageRequest.extend({
    userId: id.optional(),
    kind: z.enum(REQUEST_KINDS).optional(),
    verdict: verdict.optional(),
    toPayOut: flag,
  }),
  output: pageOf(staffRequest),
});

export const getRequest = endpoint({
  method: 'GET',
  path: '/requests/:requestId',
  summary: "Read one request, and whether its person's last day of work has passed",
  roles: STAFF_ROLES,
  topics: ['requests', 'payroll'],
  input: oneRequest,
  output: staffRequest.extend({ hasLeft: z.boolean() }),
});

export const decideRequest = endpoint({
  method: 'POST',
  path: '/requests/:requestId/decision',
  summary: 'Approve or reject a referred request',
  roles: ['management'],
  topics: ['requests', 'attendance'],
  input: oneRequest.extend({ verdict: verdict.extract(['approved', 'rejected']), note }),
  output: noOutput,
});

export const reopenRequest = endpoint({
  method: 'POST',
  path: '/requests/:requestId/reopen',
  summary: 'Take a rejection back, so that the request waits for a decision again',
  roles: ['management'],
  topics: ['requests'],
  input: oneRequest,
  output: noOutput,
});

export const cancelRequest = endpoint({
  method: 'POST',
  path: '/requests/:requestId/cancel',
  summary: 'Cancel a request',
  roles: STAFF_ROLES,
  topics: ['requests'],
  input: oneRequest.extend({ reason: deletionReason }),
  output: noOutput,
});

export const payOutAdvance = endpoint({
  method: 'POST',
  path: '/requests/:requestId/pay-out',
  summary: 'Record that an approved advance was handed over',
  roles: PAY_ROLES,
  topics: ['requests'],
  input: oneRequest,
  output: noOutput,
});

export const getAdvanceLimit = endpoint({
  method: 'GET',
  path: '/advance-limit',
  summary: 'Read the largest advance that the assistant may approve for the caller. Null without a salary',
  roles: STAFF_ROLES,
  topics: ['payroll'],
  input: noInput,
  output: z.object({ limit: money.nullable() }),
});

export const getLeaveBalance = endpoint({
  method: 'GET',
  path: '/leave-balances/:userId/:year',
  summary: "Read a person's leave balance. Most staff may read only their own",
  roles: STAFF_ROLES,
  topics: ['requests', 'attendance', 'company'],
  input: z.object({ userId: id, year }),
  output: z.object({ allowance: z.int(), taken: z.int(), balance: z.int() }),
});

export const adjustLeaveBalance = endpoint({
  method: 'POST',
  path: '/leave-balances/:userId/:year',
  summary: "Add days to a person's leave balance, or take some away",
  roles: HR_ROLES,
  topics: ['requests'],
  input: z.object({
    id,
    userId: id,
    year,
    change: z.enum(['add', 'remove']),
    days: z.int().min(1).max(MAX_ADJUSTMENT_DAYS),
    reason: longText.min(1),
  }),
  output: noOutput,
});
