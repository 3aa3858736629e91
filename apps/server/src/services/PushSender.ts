import type { PushMessage } from '@studio/domain/push/endpoints';

export const MAX_PUSHES_AT_ONCE = 100;

/** `dead`: the token will never work again. `busy`: try later. `failed`: trying again would not help. */
export interface PushFailure {
  status: 'dead' | 'busy' | 'failed';
  reason: string;
}

export type PushTicket = { status: 'ok'; ticketId: string } | PushFailure;
type PushReceipt = { status: 'ok' } | PushFailure;

/** Both calls take up to `MAX_PUSHES_AT_ONCE`, and throw when the service cannot be reached. */
export interface PushSender {
  /** Gives one ticket for each message, in order. */
  send(messages: PushMessage[]): Promise<PushTicket[]>;
  /** A ticket whose receipt is not ready is left out. */
  receipts(ticketIds: string[]): Promise<Record<string, PushReceipt>>;
}
