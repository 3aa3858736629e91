import type { Lead } from '@studio/domain/salesInbox/lead';
import type { Updateable } from 'kysely';
import type { ChangeContext } from '../../context.ts';
import type { Tx } from '../../database/connect.ts';
import type { DB } from '../../database/tables.ts';
import { announce } from '../../live/announce.ts';
import { lockConversation } from '../chat/access.ts';
import { staffOrManagement } from '../people/directory.ts';
import { findLead } from './readLeads.ts';

/** Sales and management reach every lead. Its conversation's lock guards the lead and its waits too. */
export async function lockLead(context: ChangeContext, leadId: string): Promise<Lead> {
  await lockConversation(context.tx, leadId);
  return findLead(context.tx, context, leadId);
}

/** Marketing is told too, since its campaigns and its sales report count leads. */
export function announceLead(tx: Tx, leadId: string): Promise<void> {
  return announce(tx, { topic: 'leads', about: { leadId } }, { roles: ['sales', 'marketing', 'management'] });
}

export async function changeLead(tx: Tx, leadId: string, changes: Updateable<DB['leads']>): Promise<void> {
  await tx.updateTable('leads').set(changes).where('id', '=', leadId).execute();
  await announceLead(tx, leadId);
}

/** Its owner, or else all of sales, or else management, since operations cannot read the sales inbox. */
export async function whoAnswers(tx: Tx, { owner }: Lead): Promise<string[]> {
  return owner ? [owner.id] : staffOrManagement(tx, 'sales');
}
