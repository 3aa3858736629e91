import type { Instant } from '@studio/domain/time/calendar';

export interface Attachment {
  fileName: string;
  content: Buffer;
}

export interface OutgoingMessage {
  /** Stays the same when a send is repeated, so that the recipient's mailbox can drop the copy. */
  messageId: string;
  to: string;
  senderName: string;
  subject: string;
  text: string;
  attachments: Attachment[];
  /** The thread so far, oldest first. The last is the message being answered. */
  references: string[];
  /** No person wrote it, so nothing should answer it automatically. */
  isAutomatic: boolean;
}

export interface IncomingMessage {
  messageId: string;
  from: { address: string; name: string };
  subject: string;
  text: string;
  attachmentNames: string[];
  references: string[];
  /** An out-of-office reply, a bounce or a mailing list. */
  isAutomatic: boolean;
}

interface Delivery {
  message: IncomingMessage;
  /** Hand this to `receive` to go on after this message. */
  cursor: string;
}

/** The other side said no for good, so trying again will not help. */
export class MessageRejected extends Error {}

/** Carries messages to and from people who are outside the app. */
export interface MessageChannel {
  /** The id by which one of our records is known outside. */
  messageIdFor(recordId: string): string;
  send(message: OutgoingMessage): Promise<void>;
  /** What has arrived after the cursor and since that day, oldest first. A message may come twice. */
  receive(cursor: string | null, since: Instant): AsyncIterable<Delivery>;
}
