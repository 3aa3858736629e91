import { z } from 'zod';
import { endpoint } from '../api/endpoint.ts';
import { created, id, noInput, noOutput, searchText, shortText } from '../api/fields.ts';
import { pageOf, pageRequest } from '../api/paging.ts';
import { ALL_ROLES, STAFF_ROLES } from '../people/roles.ts';
import { conversation, conversationKind, conversationSummary } from './conversation.ts';

const MAX_GROUP_SIZE = 250;

const oneConversation = z.object({ conversationId: id });

const groupFields = {
  title: shortText,
  /** Besides the caller. */
  memberIds: z.array(id).min(1).max(MAX_GROUP_SIZE),
};

const inboxFilter = z.enum(['mine', 'unread', 'readable']);
export type InboxFilter = z.infer<typeof inboxFilter>;

export const listConversations = endpoint({
  method: 'GET',
  path: '/conversations',
  summary: "List the caller's inbox, or all that they may read, latest first. The search matches names",
  roles: ALL_ROLES,
  topics: ['inbox', 'messages', 'conversations', 'leads'],
  input: pageRequest.extend({
    filter: inboxFilter.default('mine'),
    search: searchText,
    kind: conversationKind.optional(),
    episodeId: id.optional(),
  }),
  output: pageOf(conversationSummary),
});

export const countUnreadConversations = endpoint({
  method: 'GET',
  path: '/conversations/unread',
  summary: "Count the conversations in the caller's inbox that hold something unread",
  roles: ALL_ROLES,
  topics: ['inbox', 'messages', 'conversations', 'leads'],
  input: noInput,
  output: z.object({ count: z.int() }),
});

export const listOnlineConversations = endpoint({
  method: 'GET',
  path: '/conversations/online',
  summary: "List the caller's conversations whose other side has the app open",
  roles: ALL_ROLES,
  topics: ['presence'],
  input: noInput,
  output: z.object({ conversationIds: z.array(id) }),
});

export const getConversation = endpoint({
  method: 'GET',
  path: '/conversations/:conversationId',
  summary: "Read a conversation's name and members",
  roles: ALL_ROLES,
  topics: ['conversations'],
  input: oneConversation,
  output: conversation,
});

export const openConversation = endpoint({
  method: 'PUT',
  path: '/conversations',
  summary: 'Find the one conversation of a kind with a colleague, a client or an episode, or else start it',
  roles: ALL_ROLES,
  topics: [],
  input: z.object({
    kind: conversationKind.extract(['direct', 'client', 'publisher', 'preparation']),
    /** The colleague's id, the client's or the episode's. */
    subjectId: id,
  }),
  output: created,
});

export const createGroup = endpoint({
  method: 'POST',
  path: '/groups',
  summary: 'Start a group chat with colleagues',
  roles: STAFF_ROLES,
  topics: ['conversations'],
  input: z.object({ id, ...groupFields }),
  output: created,
});

export const updateGroup = endpoint({
  method: 'PUT',
  path: '/groups/:conversationId',
  summary: "Change the name and members of one of the caller's groups",
  roles: STAFF_ROLES,
  topics: ['conversations'],
  input: oneConversation.extend(groupFields),
  output: noOutput,
});

export const leaveGroup = endpoint({
  method: 'POST',
  path: '/groups/:conversationId/leave',
  summary: 'Leave a group',
  roles: STAFF_ROLES,
  topics: ['conversations'],
  input: oneConversation,
  output: noOutput,
});
