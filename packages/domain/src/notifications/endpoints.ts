import { z } from 'zod';
import { endpoint } from '../api/endpoint.ts';
import { id, instant, noInput, noOutput } from '../api/fields.ts';
import { pageOf, pageRequest } from '../api/paging.ts';
import { ALL_ROLES } from '../people/roles.ts';

const feed = z.enum(['bell', 'assistant']);
export type Feed = z.infer<typeof feed>;

const notification = z.object({
  id,
  kind: z.string(),
  refId: id,
  title: z.string(),
  body: z.string(),
  createdAt: instant,
  readAt: instant.nullable(),
});
export type Notification = z.infer<typeof notification>;

export const listNotifications = endpoint({
  method: 'GET',
  path: '/notifications',
  summary: "List one of the caller's feeds, newest first",
  roles: ALL_ROLES,
  topics: ['notifications'],
  input: pageRequest.extend({ feed: feed.default('bell') }),
  output: pageOf(notification),
});

export const countUnread = endpoint({
  method: 'GET',
  path: '/notifications/unread',
  summary: 'Count what is unread in each feed',
  roles: ALL_ROLES,
  topics: ['notifications'],
  input: noInput,
  output: z.record(feed, z.int()),
});

export const markRead = endpoint({
  method: 'POST',
  path: '/notifications/read',
  summary: 'Mark the notifications of one kind about one record as read',
  roles: ALL_ROLES,
  topics: ['notifications'],
  input: z.object({ kind: z.string().max(60), refId: id }),
  output: noOutput,
});

export const markAllRead = endpoint({
  method: 'POST',
  path: '/notifications/read-all',
  summary: 'Mark a whole feed as read',
  roles: ALL_ROLES,
  topics: ['notifications'],
  input: z.object({ feed }),
  output: noOutput,
});
