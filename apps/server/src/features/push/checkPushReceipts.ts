import { addTime } from '@studio/domain/time/calendar';
import type { NotNull } from 'kysely';
import type { Context } from '../../context.ts';
import type { Job } from '../../jobs/job.ts';
import { MAX_PUSHES_AT_ONCE } from '../../services/PushSender.ts';
import { noteFailure } from './tokens.ts';

const RECEIPT_READY_MINUTES = 15;
const RECEIPT_KEPT_HOURS = 24;

/** Gives the last id that it looked at, or undefined when there was nothing left. */
async function checkBatch(context: Context, afterId: number): Promise<number | undefined> {
  const { db, now, services } = context;

  const pushes = await db
    .selectFrom('pushes')
    .select(['id', 'token', 'ticketId'])
    .$narrowType<{ ticketId: NotNull }>()
    .where('id', '>', afterId)
    .where('sentAt', '<=', addTime(now, { minutes: -RECEIPT_READY_MINUTES }))
    .orderBy('id')
    .limit(MAX_PUSHES_AT_ONCE)
    .execute();
  if (pushes.length === 0) return undefined;

  const receipts = await services.push.receipts(pushes.map((push) => push.ticketId));

  for (const { id, token, ticketId } of pushes) {
    const receipt = receipts[ticketId];
    if (!receipt) continue;

    if (receipt.status !== 'ok') await noteFailure(context, token, receipt);
    await db.deleteFrom('pushes').where('id', '=', id).execute();
  }
  return pushes.at(-1)?.id;
}

/** Apple and Google often report an uninstalled app only in the receipt. */
export const checkPushReceipts: Job = {
  name: 'check-push-receipts',
  cron: `*/${RECEIPT_READY_MINUTES} * * * *`,

  async run(context) {
    await context.db
      .deleteFrom('pushes')
      .where('queuedAt', '<', addTime(context.now, { hours: -RECEIPT_KEPT_HOURS }))
      .execute();

    let lastId: number | undefined = 0;
    while (lastId !== undefined) lastId = await checkBatch(context, lastId);
  },
};
