import { z } from 'zod';
import { endpoint } from '../api/endpoint.ts';
import { named, noInput, noOutput } from '../api/fields.ts';

const MAX_REMINDER_MINUTES = 24 * 60;
const MAX_DAYS = 366;

const responseTimes = z.object({
  replies: z.int(),
  /** Null when there was no reply. */
  medianMinutes: z.number().nullable(),
  slowestMinutes: z.number().nullable(),
  waitingNow: z.int(),
});
export type ResponseTimes = z.infer<typeof responseTimes>;

const settings = z.object({ reminderMinutes: z.int().min(1).max(MAX_REMINDER_MINUTES) });

export const getResponseTimes = endpoint({
  method: 'GET',
  path: '/sales-inbox/response-times',
  summary: 'Read how fast leads were answered over the last days, today included, in all and by each person',
  roles: ['management'],
  topics: ['leads'],
  input: z.object({ days: z.coerce.number<number>().int().min(1).max(MAX_DAYS) }),
  output: z.object({ everyone: responseTimes, people: z.array(responseTimes.extend(named.shape)) }),
});

export const getSalesInboxSettings = endpoint({
  method: 'GET',
  path: '/sales-inbox/settings',
  summary: 'Read how long a lead waits before the automatic reminder',
  roles: ['sales', 'management'],
  topics: ['leads'],
  input: noInput,
  output: settings,
});

export const updateSalesInboxSettings = endpoint({
  method: 'PUT',
  path: '/sales-inbox/settings',
  summary: 'Change how long a lead waits before the automatic reminder',
  roles: ['management'],
  topics: ['leads'],
  input: settings,
  output: noOutput,
});
