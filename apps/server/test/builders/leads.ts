import type { IncomingMessage } from '../../src/services/MessageChannel.ts';
import type { Company } from '../startCompany.ts';

export const RANA = { name: 'Rana Aziz', address: 'rana@bakery.example' };

/** An email reaches the sales mailbox, from Rana unless another sender is given, and the server reads it. */
export async function receiveEmail(company: Company, email: Partial<IncomingMessage> = {}) {
  company.services.messageChannel.arrive({ from: RANA, text: 'How much are eight reels?', ...email });
  await company.runJob('receive-sales-mail');
}

/** A salesperson, and a lead who has just written for the first time. */
export async function addLead(company: Company, email: Partial<IncomingMessage> = {}) {
  const seller = await company.hire('sales', { name: 'Noor' });
  await receiveEmail(company, email);

  const { id } = await company.db
    .selectFrom('leads')
    .select('id')
    .where('email', '=', RANA.address)
    .executeTakeFirstOrThrow();
  return { seller, leadId: id };
}
