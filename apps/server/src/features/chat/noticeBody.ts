import { previewOf, type Message } from '@studio/domain/chat/message';
import { inBothLanguages, isolateIn, type Bilingual } from '@studio/domain/language/language';

/** A message as a notification quotes it: in its own direction, whatever the reader's language. */
export function noticeBodyOf(message: Pick<Message, 'type' | 'body' | 'deletedAt'>): Bilingual {
  const preview = previewOf(message);
  return inBothLanguages((language) => isolateIn(language, preview[language]));
}
