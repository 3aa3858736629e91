import { z } from 'zod';
import { endpoint } from '../api/endpoint.ts';
import { explained, id, noOutput } from '../api/fields.ts';
import { pageRequest } from '../api/paging.ts';
import { MAX_VOICE_SECONDS } from '../attachments/voice.ts';
import { ALL_ROLES } from '../people/roles.ts';
import { message, messageType } from './message.ts';

export const MAX_MESSAGE_LENGTH = 4000;

const oneConversation = z.object({ conversationId: id });
const oneMessage = z.object({ messageId: id });
const body = z.string().trim().max(MAX_MESSAGE_LENGTH);
const counter = z.coerce.number<number>().pipe(z.int32().min(0));

const messagePage = z.object({
  /** Newest first. */
  items: z.array(message),
  hasMore: z.boolean(),
  /** The conversation's revision when this was read. */
  revision: z.int(),
  /** How far the caller has read. */
  readPosition: z.int(),
  /** How far the other side has read. */
  seenPosition: z.int(),
});
export type MessagePage = z.infer<typeof messagePage>;

export const listMessages = endpoint({
  method: 'GET',
  path: '/conversations/:conversationId/messages',
  summary: 'List the newest messages, those before a position, or those added or changed after a revision',
  roles: ALL_ROLES,
  topics: ['messages', 'seenMarks'],
  input: oneConversation.extend({
    limit: pageRequest.shape.limit,
    before: counter.optional(),
    changedAfter: counter.optional(),
  }),
  output: messagePage,
});

export const sendMessage = endpoint({
  method: 'POST',
  path: '/conversations/:conversationId/messages',
  summary: 'Send a message. An id that is sent again gives the first message back',
  roles: ALL_ROLES,
  topics: ['messages'],
  input: oneConversation
    .extend({
      id,
      type: messageType.default('text'),
      body: body.default(''),
      mediaId: id.optional(),
      voiceSeconds: z.int().min(1).max(MAX_VOICE_SECONDS).optional(),
    })
    .refine(
      (sent) => sent.type !== 'text' || sent.body !== '',
      explained({ en: 'Write a message.', ar: 'اكتب رسالة.' }, 'body'),
    )
    .refine(
      (sent) => (sent.type === 'text') === (sent.mediaId === undefined),
      explained(
        {
          en: 'A photo or a voice message needs a file, and a text message takes none.',
          ar: 'الصورة والرسالة الصوتية تحتاجان إلى ملف، والرسالة النصية لا تقبل ملفاً.',
        },
        'mediaId',
      ),
    ),
  output: message,
});

export const editMessage = endpoint({
  method: 'PUT',
  path: '/messages/:messageId',
  summary: "Change the text of one of the caller's own messages",
  roles: ALL_ROLES,
  topics: ['messages'],
  input: oneMessage.extend({ body: body.min(1) }),
  output: noOutput,
});

export const deleteMessage = endpoint({
  method: 'POST',
  path: '/messages/:messageId/delete',
  summary: "Delete one of the caller's own messages for everyone",
  roles: ALL_ROLES,
  topics: ['messages'],
  input: oneMessage,
  output: noOutput,
});

export const markConversationRead = endpoint({
  method: 'POST',
  path: '/conversations/:conversationId/read',
  summary: 'Mark the messages up to a position as read',
  roles: ALL_ROLES,
  topics: ['inbox'],
  input: oneConversation.extend({ position: z.int32().min(0) }),
  output: noOutput,
});
