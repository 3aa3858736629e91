import type { PushMessage } from '@studio/domain/push/endpoints';
import type { PushFailure } from '../src/services/PushSender.ts';

/** Keeps what it sends. A token that a test puts in `failures` fails that way, in tickets and in receipts. */
export function fakePushSender() {
  const sent: PushMessage[] = [];
  const failures = new Map<string, PushFailure['status']>();
  const outcomeFor = (token: string) => ({
    status: failures.get(token) ?? ('ok' as const),
    reason: 'Test',
    ticketId: token,
  });

  return {
    sent,
    failures,

    async send(messages: PushMessage[]) {
      sent.push(...messages.filter((message) => !failures.has(message.to)));
      return messages.map((message) => outcomeFor(message.to));
    },

    receipts: async (ticketIds: string[]) =>
      Object.fromEntries(ticketIds.map((ticketId) => [ticketId, outcomeFor(ticketId)])),
  };
}
