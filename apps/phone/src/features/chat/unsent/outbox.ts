import type { Message } from '@studio/domain/chat/message';
import type { StoreApi } from 'zustand';
import { accountStorageKey } from '../../../accounts/savedAccounts.ts';
import type { Api } from '../../../api/api.ts';
import { ApiError, Unreachable } from '../../../api/http.ts';

const FIRST_RETRY_MS = 500;
const LONGEST_RETRY_MS = 15_000;

export interface QueuedMessage extends Pick<Message, 'id' | 'type' | 'body' | 'createdAt'> {
  conversationId: string;
  /** Its file is kept on the phone under the message's id. */
  fileSize?: number;
  voiceSeconds?: number;
  /** Set once trying again by itself would not help. The reason is the server's, where it gave one. */
  failure?: { reason?: string };
}

/** Oldest first. */
export type Outbox = StoreApi<{ queue: QueuedMessage[] }>;

export function outboxKeyOf(accountId: string): string {
  return accountStorageKey(accountId, 'outbox');
}

export function removeFromOutbox(outbox: Outbox, id: string): void {
  outbox.setState(({ queue }) => ({ queue: queue.filter((message) => message.id !== id) }));
}

export function setFailure(outbox: Outbox, id: string, failure: QueuedMessage['failure']): void {
  outbox.setState(({ queue }) => ({
    queue: queue.map((message) => (message.id === id ? { ...message, failure } : message)),
  }));
}

/** A sign-in that has ended counts too, since the message can go once the person has signed in again. */
function isTemporary(error: unknown): boolean {
  return (
    error instanceof Unreachable ||
    (error instanceof ApiError && (error.status >= 500 || error.status === 401))
  );
}

/**
 * Sends each conversation's messages one at a time, so that they arrive in order, until the function that
 * it returns is called. A slow photo in one conversation holds up no other.
 */
export function runOutbox(
  outbox: Outbox,
  connection: Api['connection'],
  deliver: (message: QueuedMessage) => Promise<void>,
): () => void {
  const sending = new Set<string>();
  const awaitingRetry = new Set<string>();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let isStopped = false;

  function sendWhatIsNext(): void {
    for (const message of outbox.getState().queue) {
      const { conversationId, failure } = message;
      if (!failure && !sending.has(conversationId) && !awaitingRetry.has(conversationId))
        void attempt(message);
    }
  }

  function retryNow(): void {
    awaitingRetry.clear();
    sendWhatIsNext();
  }

  function retryLater(conversationId: string): void {
    awaitingRetry.add(conversationId);
    clearTimeout(retryTimer);
    retryTimer = setTimeout(retryNow, Math.min(FIRST_RETRY_MS * 2 ** failures, LONGEST_RETRY_MS));
    failures += 1;
  }

  async function attempt(message: QueuedMessage): Promise<void> {
    sending.add(message.conversationId);
    const [outcome] = await Promise.allSettled([deliver(message)]);
    sending.delete(message.conversationId);
    if (isStopped) return;

    if (outcome.status === 'fulfilled') {
      failures = 0;
      removeFromOutbox(outbox, message.id);
    } else if (isTemporary(outcome.reason)) {
      retryLater(message.conversationId);
    } else {
      const reason = outcome.reason instanceof ApiError ? outcome.reason.message : undefined;
      setFailure(outbox, message.id, { reason });
    }
  }

  const stopWatchingOutbox = outbox.subscribe(sendWhatIsNext);
  const stopWatchingConnection = connection.subscribe((now, before) => {
    if (now.isOnline && !before.isOnline) retryNow();
  });
  sendWhatIsNext();

  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
    stopWatchingOutbox();
    stopWatchingConnection();
  };
}
