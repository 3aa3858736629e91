import type { AfterMessage } from './chat/sendMessages.ts';
import { answerFromClientChat, answerQuestion } from './quickQuestions/answerQuestion.ts';
import { trackSalesMessage } from './salesInbox/trackSalesMessage.ts';

/** Quick questions and the sales inbox build on chat, which knows of neither. They are joined here. */
export const afterMessage: AfterMessage = {
  client: answerFromClientChat,
  question: answerQuestion,
  sales: trackSalesMessage,
};
