import { inTransaction, type ChangeContext } from '../../context.ts';
import { EVERY_MINUTE, type Job } from '../../jobs/job.ts';
import { idsOf, lockConversation, type LockedConversation } from '../chat/access.ts';
import { notify } from '../notifications/notify.ts';
import { announceLead, changeLead, whoAnswers } from './access.ts';
import { leadNotice } from './notices.ts';
import { findLead, hasWaitedTooLong } from './readLeads.ts';
import { NO_REMINDER } from './reminders.ts';

async function remindOfWait(context: ChangeContext, { id }: LockedConversation): Promise<void> {
  const { tx, now } = context;

  const wait = await tx
    .updateTable('leadWaits')
    .set({ remindedAt: now })
    .where('leadId', '=', id)
    .where('answeredAt', 'is', null)
    .where('remindedAt', 'is', null)
    .where(hasWaitedTooLong(now))
    .returning('id')
    .executeTakeFirst();
  if (!wait) return;

  const lead = await findLead(tx, context, id);
  await notify(context, await whoAnswers(tx, lead), leadNotice('sales_reminder', lead));
  await announceLead(tx, id);
}

/** Goes to whoever set it, unless they can no longer open the thread. */
async function remindToFollowUp(context: ChangeContext, { id, readers }: LockedConversation): Promise<void> {
  const { tx, now } = context;

  const due = await tx
    .selectFrom('leads')
    .select('remindUserId')
    .where('id', '=', id)
    .where('remindAt', '<=', now)
    .executeTakeFirst();
  if (!due) return;

  const lead = await findLead(tx, context, id);
  const setter = idsOf(readers).filter((readerId) => readerId === due.remindUserId);
  const people = setter.length > 0 ? setter : await whoAnswers(tx, lead);

  await changeLead(tx, id, NO_REMINDER);
  await notify(context, people, leadNotice('follow_up', lead, lead.remindNote));
}

export const remindSales: Job = {
  name: 'remind-sales',
  cron: EVERY_MINUTE,

  async run(context) {
    const { db, now } = context;

    const waitingTooLong = db
      .selectFrom('leadWaits')
      .select('leadId')
      .where('answeredAt', 'is', null)
      .where('remindedAt', 'is', null)
      .where(hasWaitedTooLong(now));
    const due = await db
      .selectFrom('leads')
      .leftJoin('clients', 'clients.id', 'leads.clientId')
      .select('leads.id')
      .where('leads.dismissedAt', 'is', null)
      .where('clients.deletedAt', 'is', null)
      .where((where) => where('leads.remindAt', '<=', now).or('leads.id', 'in', waitingTooLong))
      .execute();

    // Each step looks again under the lock, since a reply may have gone out meanwhile.
    for (const { id } of due) {
      await inTransaction(context, async (writing) => {
        const thread = await lockConversation(writing.tx, id);
        await remindOfWait(writing, thread);
        await remindToFollowUp(writing, thread);
      });
    }
  },
};
