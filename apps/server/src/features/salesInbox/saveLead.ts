import type { InputOf } from '@studio/domain/api/endpoint';
import { foldForSearch } from '@studio/domain/language/search';
import type * as endpoints from '@studio/domain/salesInbox/endpoints';
import type { Lead } from '@studio/domain/salesInbox/lead';
import { recordAudit } from '../../audit/recordAudit.ts';
import type { WriteContext } from '../../context.ts';
import type { Tx } from '../../database/connect.ts';
import { onViolation } from '../../database/constraints.ts';
import { isRetry } from '../../database/isRetry.ts';
import { lockConversation } from '../chat/access.ts';
import { giveConversationToClient } from '../chat/openConversation.ts';
import { addMessage } from '../chat/writeMessage.ts';
import { createClient } from '../clients/saveClient.ts';
import { notify } from '../notifications/notify.ts';
import { requireRole } from '../people/directory.ts';
import { announceLead, changeLead, lockLead } from './access.ts';
import { leadNotice } from './notices.ts';
import { refusal } from './refusals.ts';
import { clientWithAddress, threadOfNewLead } from './startThread.ts';
import { startWaiting } from './waits.ts';

const explainTakenAddress = onViolation('lead_email_taken', refusal('address_taken'));

async function checkDetails(
  tx: Tx,
  { email, ownerId }: { email: string | null; ownerId: string | null },
): Promise<void> {
  if (ownerId) await requireRole(tx, ownerId, 'sales');
  if (email && (await clientWithAddress(tx, email))) throw refusal('address_taken');
}

async function lockLeadWithoutClient(context: WriteContext, leadId: string): Promise<Lead> {
  const lead = await lockLead(context, leadId);
  if (lead.clientId) throw refusal('already_a_client');
  return lead;
}

export async function createLead(
  context: WriteContext,
  input: InputOf<typeof endpoints.createLead>,
): Promise<{ id: string }> {
  const { tx, actor, now } = context;
  const { enquiry, ...details } = input;
  const { id, name } = details;
  if (await isRetry(context, input)) return { id };
  await checkDetails(tx, details);

  const ownerId = details.ownerId ?? (actor.role === 'sales' ? actor.id : null);
  await threadOfNewLead(context, { ...details, ownerId, source: 'by_hand' }).catch(explainTakenAddress);
  await startWaiting(tx, id, now);
  if (enquiry) {
    await addMessage(context, await lockConversation(tx, id), {
      id,
      outsideSender: name,
      type: 'text',
      body: enquiry,
    });
  }

  await recordAudit(context, 'lead_created', id, { name });
  if (ownerId) await notify(context, [ownerId], leadNotice('lead_assigned', details));
  await announceLead(tx, id);
  return { id };
}

export async function updateLead(
  context: WriteContext,
  { leadId, ...changes }: InputOf<typeof endpoints.updateLead>,
): Promise<void> {
  const { tx } = context;
  const { name, phone, email, owner } = await lockLeadWithoutClient(context, leadId);
  await checkDetails(tx, changes);

  await changeLead(tx, leadId, { ...changes, searchText: foldForSearch(changes.name) }).catch(
    explainTakenAddress,
  );

  await recordAudit(context, 'lead_changed', leadId, {
    from: { name, phone, email, ownerId: owner?.id },
    to: changes,
  });
  if (changes.ownerId && changes.ownerId !== owner?.id) {
    await notify(context, [changes.ownerId], leadNotice('lead_assigned', { id: leadId, name: changes.name }));
  }
}

export async function setLeadDismissed(
  context: WriteContext,
  { leadId, isDismissed }: InputOf<typeof endpoints.setLeadDismissed>,
): Promise<void> {
  const { name } = await lockLeadWithoutClient(context, leadId);

  await changeLead(context.tx, leadId, { dismissedAt: isDismissed ? context.now : null });
  await recordAudit(context, isDismissed ? 'lead_dismissed' : 'lead_restored', leadId, { name });
}

export async function makeClient(
  context: WriteContext,
  { leadId, ...client }: InputOf<typeof endpoints.makeClient>,
): Promise<{ id: string }> {
  const { tx } = context;
  const { id } = client;

  const lead = await lockLead(context, leadId);
  if (lead.clientId === id) return { id };
  if (lead.clientId) throw refusal('already_a_client');

  await createClient(context, { ...client, salespersonId: lead.owner?.id ?? null });
  await giveConversationToClient(tx, leadId, id);
  await changeLead(tx, leadId, { clientId: id, dismissedAt: null });

  await recordAudit(context, 'lead_became_client', leadId, { clientId: id });
  return { id };
}
