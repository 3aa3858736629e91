import { z } from 'zod';
import { id, instant } from '../api/fields.ts';
import { untranslated, type Bilingual } from '../language/language.ts';
import { mediaLink } from '../media/endpoints.ts';

const PREVIEW_LENGTH = 140;

/** The `refId` of each of these uploads is the conversation's id. */
export const CHAT_UPLOADS = { image: 'chat_image', voice: 'chat_voice' } as const;

export const messageType = z.enum(['text', 'image', 'voice']);

export const message = z.object({
  id,
  /** Orders the messages of one conversation. It may skip numbers. */
  position: z.int(),
  /** Null for a sender who has no login. */
  senderId: id.nullable(),
  senderName: z.string(),
  type: messageType,
  body: z.string(),
  quote: z.string().nullable(),
  media: mediaLink.nullable(),
  voiceSeconds: z.int().nullable(),
  emailState: z.enum(['received', 'queued', 'sent', 'failed']).nullable(),
  createdAt: instant,
  editedAt: instant.nullable(),
  deletedAt: instant.nullable(),
});
export type Message = z.infer<typeof message>;

/** An email cannot be changed once it is on its way, so its text here stays as it was sent. */
export function isEditable({
  type,
  emailState,
  deletedAt,
}: Pick<Message, 'type' | 'emailState' | 'deletedAt'>): boolean {
  return type === 'text' && !deletedAt && (emailState === null || emailState === 'failed');
}

/** One line that stands for a message in a list or a notification. */
export function previewOf({
  type,
  body,
  deletedAt,
}: Pick<Message, 'type' | 'body' | 'deletedAt'>): Bilingual {
  if (deletedAt) return { en: 'Message deleted', ar: 'رسالة محذوفة' };
  if (type === 'image') return { en: 'Photo', ar: 'صورة' };
  if (type === 'voice') return { en: 'Voice message', ar: 'رسالة صوتية' };

  const letters = Array.from(body.replace(/\s+/g, ' '));
  const line = letters.slice(0, PREVIEW_LENGTH).join('') + (letters.length > PREVIEW_LENGTH ? '…' : '');
  return untranslated(line);
}
