import { randomUUID } from 'node:crypto';
import type { PushMessage } from '@studio/domain/push/endpoints';
import type { PushSender } from '@studio/server/services/PushSender';
import type { FastifyInstance } from 'fastify';

const waitingByToken = new Map<string, PushMessage[]>();

/** Logs each push, and holds it for the development build or the preview to collect. */
export const localPushSender: PushSender = {
  async send(messages) {
    for (const message of messages) {
      console.log(`[push] ${message.title}: ${message.body}`);
      waitingByToken.get(message.to)?.push(message);
    }
    return messages.map(() => ({ status: 'ok', ticketId: randomUUID() }));
  },

  receipts: async (ticketIds) =>
    Object.fromEntries(ticketIds.map((ticketId) => [ticketId, { status: 'ok' }])),
};

export function serveLocalPushes(app: FastifyInstance): void {
  app.post<{ Params: { token: string } }>('/dev/pushes/:token', ({ params: { token } }) => {
    const waiting = waitingByToken.get(token) ?? [];
    waitingByToken.set(token, []);
    return waiting;
  });
}
