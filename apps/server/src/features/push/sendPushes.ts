import type { PushMessage } from '@studio/domain/push/endpoints';
import { sql } from 'kysely';
import type { ChangeContext, Context } from '../../context.ts';
import type { Database } from '../../database/connect.ts';
import { enqueue, type Job } from '../../jobs/job.ts';
import { MAX_PUSHES_AT_ONCE, type PushTicket } from '../../services/PushSender.ts';
import { liveTokens, noteFailure } from './tokens.ts';

// A push may hold 4,096 bytes in all, and a character can take four.
const MAX_TITLE_LENGTH = 150;
const MAX_BODY_LENGTH = 500;

interface WaitingPush {
  id: number;
  message: PushMessage;
}

async function waitingPushes(db: Database, pushIds: number[]): Promise<WaitingPush[]> {
  const rows = await liveTokens(db)
    .innerJoin('users', 'users.id', 'pushTokens.userId')
    .innerJoin('pushes', 'pushes.token', 'pushTokens.token')
    .innerJoin('notifications', 'notifications.id', 'pushes.notificationId')
    .select([
      'pushes.id',
      'pushes.token',
      'users.id as accountKey',
      'kind',
      'refId',
      sql<string>`left(case language when 'ar' then title_ar else title_en end, ${MAX_TITLE_LENGTH})`.as(
        'title',
      ),
      sql<string>`left(case language when 'ar' then body_ar else body_en end, ${MAX_BODY_LENGTH})`.as('body'),
    ])
    .whereRef('notifications.userId', '=', 'users.id')
    .where('pushes.id', 'in', pushIds)
    .where('pushes.sentAt', 'is', null)
    .orderBy('pushes.id')
    .execute();

  return rows.map(({ id, token, title, body, ...data }) => ({
    id,
    message: { to: token, title, body, data },
  }));
}

async function recordTicket(
  context: Context,
  { id, message }: WaitingPush,
  ticket: PushTicket,
): Promise<void> {
  const { db, now } = context;

  if (ticket.status === 'ok') {
    await db
      .updateTable('pushes')
      .set({ ticketId: ticket.ticketId, sentAt: now })
      .where('id', '=', id)
      .execute();
  } else {
    await noteFailure(context, message.to, ticket);
    await db.deleteFrom('pushes').where('id', '=', id).execute();
  }
}

/** A retry sends only the pushes that have no ticket yet. */
export const sendPushes: Job<{ pushIds: number[] }> = {
  name: 'send-pushes',
  timeLimitSeconds: 60,

  async run(context, { pushIds }) {
    const pushes = await waitingPushes(context.db, pushIds);
    if (pushes.length === 0) return;

    const tickets = await context.services.push.send(pushes.map((push) => push.message));

    for (const [index, push] of pushes.entries()) {
      const ticket = tickets[index];
      if (ticket && ticket.status !== 'busy') await recordTicket(context, push, ticket);
    }
    if (tickets.some((ticket) => ticket.status === 'busy')) throw new Error('The push service is busy.');
  },
};

/** Queues a push for each phone on which the notifications' recipients are signed in. */
export async function enqueuePushes(context: ChangeContext, pushIds: number[]): Promise<void> {
  for (let start = 0; start < pushIds.length; start += MAX_PUSHES_AT_ONCE) {
    await enqueue(context, sendPushes, { pushIds: pushIds.slice(start, start + MAX_PUSHES_AT_ONCE) });
  }
}
