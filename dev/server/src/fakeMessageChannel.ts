import { randomUUID } from 'node:crypto';
import type {
  IncomingMessage,
  MessageChannel,
  OutgoingMessage,
} from '@studio/server/services/MessageChannel';

export interface FakeMessageChannel extends MessageChannel {
  sent: OutgoingMessage[];
  /** While this is set, every send fails with it. */
  sendError?: Error;
  /** Puts a message in the mailbox, where the server's next look finds it. */
  arrive(message: Pick<IncomingMessage, 'from' | 'text'> & Partial<IncomingMessage>): void;
}

/** A mailbox in memory. Nothing leaves the machine. */
export function fakeMessageChannel(onSent?: (message: OutgoingMessage) => void): FakeMessageChannel {
  const mailbox: { message: IncomingMessage; cursor: string }[] = [];

  const channel: FakeMessageChannel = {
    sent: [],

    messageIdFor: (recordId) => `<${recordId}@studio.example>`,

    async send(message) {
      if (channel.sendError) throw channel.sendError;

      channel.sent.push(message);
      onSent?.(message);
    },

    arrive(message) {
      const cursor = randomUUID();
      const defaults = { subject: '', attachmentNames: [], references: [], isAutomatic: false };
      mailbox.push({
        cursor,
        message: { ...defaults, messageId: `<${cursor}@outside.example>`, ...message },
      });
    },

    async *receive(cursor) {
      yield* mailbox.slice(mailbox.findIndex((delivery) => delivery.cursor === cursor) + 1);
    },
  };
  return channel;
}
