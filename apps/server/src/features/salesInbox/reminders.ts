import type { InputOf } from '@studio/domain/api/endpoint';
import type * as endpoints from '@studio/domain/salesInbox/endpoints';
import type { WriteContext } from '../../context.ts';
import { requireFuture } from '../../http/requireFuture.ts';
import { changeLead, lockLead } from './access.ts';

export const NO_REMINDER = { remindAt: null, remindNote: '', remindUserId: null };

export async function setLeadReminder(
  context: WriteContext,
  { leadId, remindAt, note }: InputOf<typeof endpoints.setLeadReminder>,
): Promise<void> {
  await lockLead(context, leadId);
  requireFuture(remindAt, context.now, 'remindAt');

  await changeLead(context.tx, leadId, { remindAt, remindNote: note, remindUserId: context.actor.id });
}

export async function cancelLeadReminder(
  context: WriteContext,
  { leadId }: { leadId: string },
): Promise<void> {
  await lockLead(context, leadId);
  await changeLead(context.tx, leadId, NO_REMINDER);
}
