import * as endpoints from '@studio/domain/chat/endpoints';
import * as messages from '@studio/domain/chat/messageEndpoints';
import { sharingTransactions } from '../../database/sharingTransactions.ts';
import type { Feature } from '../../feature.ts';
import { route, writeRoute } from '../../http/route.ts';
import { chatImage, chatVoice } from './attachments.ts';
import { deleteMessage, editMessage } from './changeMessage.ts';
import { createGroup, leaveGroup, updateGroup } from './groups.ts';
import { markConversationRead } from './markConversationRead.ts';
import { openConversation } from './openConversation.ts';
import { listOnlineConversations } from './presence.ts';
import { countUnreadConversations, getConversation, listConversations } from './readConversations.ts';
import { listMessages } from './readMessages.ts';
import { sendMessages, type AfterMessage, type Sending } from './sendMessages.ts';

export function chat(afterMessage: AfterMessage): Feature {
  const send = sharingTransactions((tx, conversationId, sendings: Sending[]) =>
    sendMessages(tx, conversationId, sendings, afterMessage),
  );

  return {
    routes: [
      route(endpoints.listConversations, listConversations),
      route(endpoints.countUnreadConversations, countUnreadConversations),
      route(endpoints.listOnlineConversations, listOnlineConversations),
      route(endpoints.getConversation, getConversation),
      writeRoute(endpoints.openConversation, openConversation),
      writeRoute(endpoints.createGroup, createGroup),
      writeRoute(endpoints.updateGroup, updateGroup),
      writeRoute(endpoints.leaveGroup, leaveGroup),
      route(messages.listMessages, listMessages),
      route(messages.sendMessage, ({ db, ...sender }, input) =>
        send(db, input.conversationId, { sender, input }),
      ),
      writeRoute(messages.editMessage, editMessage),
      writeRoute(messages.deleteMessage, deleteMessage),
      writeRoute(messages.markConversationRead, markConversationRead),
    ],
    mediaPurposes: [chatImage, chatVoice],
  };
}
