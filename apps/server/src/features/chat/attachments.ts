import { CHAT_UPLOADS } from '@studio/domain/chat/message';
import { image } from '../../media/images.ts';
import type { MediaKind, MediaPurpose } from '../../media/purpose.ts';
import { voice } from '../../media/voice.ts';
import { requireVisibleConversation, visibleConversations } from './access.ts';

function chatPurpose(name: string, kind: MediaKind): MediaPurpose {
  return {
    name,
    kind,
    checkUpload: ({ tx, actor }, conversationId) => requireVisibleConversation(tx, actor, conversationId),

    // Deleting a message unlinks its file, which nobody can then fetch.
    async isVisible(db, actor, media) {
      const message = await visibleConversations(db, actor)
        .innerJoin('messages', 'messages.conversationId', 'conversations.id')
        .select('messages.id')
        .where('messages.mediaId', '=', media.id)
        .executeTakeFirst();
      return message !== undefined;
    },
  };
}

export const chatImage = chatPurpose(CHAT_UPLOADS.image, image);
export const chatVoice = chatPurpose(CHAT_UPLOADS.voice, voice);
