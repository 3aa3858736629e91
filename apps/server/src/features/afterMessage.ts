import type { AfterMessage } from './chat/sendMessage.ts';
import { tellRecipients } from './chat/tellRecipients.ts';
import { answerFromClientChat, answerQuestion } from './quickQuestions/answerQuestion.ts';
import { trackSalesMessage } from './salesInbox/trackSalesMessage.ts';

/** Quick questions and the sales inbox build on chat, which knows of neither. They are joined here. */
export const afterMessage: AfterMessage = {
  direct: tellRecipients,
  group: tellRecipients,
  publisher: tellRecipients,
  preparation: tellRecipients,
  question: answerQuestion,
  sales: trackSalesMessage,

  async client(context, conversation, message) {
    await answerFromClientChat(context, conversation);
    await tellRecipients(context, conversation, message);
  },
};
