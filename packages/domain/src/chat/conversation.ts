import { z } from 'zod';
import { id, instant, named } from '../api/fields.ts';
import { ALL_ROLES } from '../people/roles.ts';
import { message } from './message.ts';

export const conversationKind = z.enum([
  'direct',
  'group',
  'question',
  'client',
  'publisher',
  'preparation',
  'sales',
]);
export type ConversationKind = z.infer<typeof conversationKind>;

const heading = z.object({
  id,
  kind: conversationKind,
  /** Of the colleague, the group, the client or the lead. */
  name: z.string(),
  episodeTitle: z.string().nullable(),
});
export type ConversationHeading = z.infer<typeof heading>;

export const lastMessage = message.pick({
  senderId: true,
  senderName: true,
  type: true,
  body: true,
  emailState: true,
  deletedAt: true,
});

export const conversationSummary = heading.extend({
  activeAt: instant,
  lastMessage: lastMessage.nullable(),
  /** Stops counting at 100. */
  unreadCount: z.int(),
  /** For staff: a quick question or a lead that nobody has answered. */
  isUnanswered: z.boolean(),
});
export type ConversationSummary = z.infer<typeof conversationSummary>;

export const conversation = heading.extend({
  /** Of a direct chat or a group. Who is in the other kinds follows from their client and episode. */
  members: z.array(named.extend({ role: z.enum(ALL_ROLES) })),
});
export type Conversation = z.infer<typeof conversation>;
