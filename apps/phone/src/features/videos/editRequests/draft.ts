import { explained, longText } from '@studio/domain/api/fields';
import { SAYS_NOTHING, saysSomething } from '@studio/domain/videos/editRequests';
import { z } from 'zod';
import { attachment } from '../../attachments/attachment.ts';

const STILL_RECORDING = explained({ en: 'Finish the recording first.', ar: 'أنهِ التسجيل أولاً.' }, 'text');

/** An edit request whose files are still on the phone. */
export const draft = z
  .object({
    text: longText,
    atSeconds: z.number().nullable(),
    images: z.array(attachment),
    voice: attachment.extend({ seconds: z.number() }).nullable(),
    isRecording: z.boolean(),
  })
  .refine(({ isRecording }) => !isRecording, STILL_RECORDING)
  .refine(saysSomething, SAYS_NOTHING);
export type Draft = z.infer<typeof draft>;
