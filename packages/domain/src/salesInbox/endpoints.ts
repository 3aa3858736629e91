import { z } from 'zod';
import { endpoint } from '../api/endpoint.ts';
import { created, explained, id, instant, longText, noOutput, searchText } from '../api/fields.ts';
import { pageOf, pageRequest } from '../api/paging.ts';
import { createClient } from '../clients/endpoints.ts';
import { lead, leadSummary } from './lead.ts';

const MAX_REMINDER_NOTE_LENGTH = 200;
const SELLERS = ['sales', 'management'] as const;

const oneLead = z.object({ leadId: id });
const { name, phone, email } = createClient.input.shape;

const leadFields = {
  name,
  phone: phone.nullable().default(null),
  email,
  ownerId: id.nullable().default(null),
};

const NO_CONTACT = explained(
  { en: 'Enter a phone number or an email address.', ar: 'أدخل رقم هاتف أو بريداً إلكترونياً.' },
  'phone',
);

function hasContact(details: { phone: string | null; email: string | null }): boolean {
  return details.phone !== null || details.email !== null;
}

export const LEAD_FILTERS = ['all', 'unanswered', 'mine', 'followUps', 'dismissed'] as const;
export type LeadFilter = (typeof LEAD_FILTERS)[number];

export const listLeads = endpoint({
  method: 'GET',
  path: '/leads',
  summary: 'List sales threads: the unanswered and follow-ups most pressing first, and others latest first',
  roles: SELLERS,
  topics: ['leads', 'messages', 'clients'],
  input: pageRequest.extend({ filter: z.enum(LEAD_FILTERS).default('all'), search: searchText }),
  output: pageOf(leadSummary),
});

export const getLead = endpoint({
  method: 'GET',
  path: '/leads/:leadId',
  summary: 'Read one lead',
  roles: SELLERS,
  topics: ['leads', 'clients'],
  input: oneLead,
  output: lead,
});

export const createLead = endpoint({
  method: 'POST',
  path: '/leads',
  summary: 'Add a lead by hand, with what they asked',
  roles: SELLERS,
  topics: ['leads'],
  input: z.object({ id, ...leadFields, enquiry: longText.default('') }).refine(hasContact, NO_CONTACT),
  output: created,
});

export const updateLead = endpoint({
  method: 'PUT',
  path: '/leads/:leadId',
  summary: 'Change the details or the owner of a lead that is not yet a client',
  roles: SELLERS,
  topics: ['leads', 'conversations'],
  input: oneLead.extend(leadFields).refine(hasContact, NO_CONTACT),
  output: noOutput,
});

export const setLeadDismissed = endpoint({
  method: 'PUT',
  path: '/leads/:leadId/dismissed',
  summary: 'Set aside what is not a real lead, or bring it back. Writing again brings it back too',
  roles: SELLERS,
  topics: ['leads'],
  input: oneLead.extend({ isDismissed: z.boolean() }),
  output: noOutput,
});

export const setLeadReminder = endpoint({
  method: 'PUT',
  path: '/leads/:leadId/reminder',
  summary: 'Set the time to follow a lead up',
  roles: SELLERS,
  topics: ['leads'],
  input: oneLead.extend({
    remindAt: instant,
    note: z.string().trim().max(MAX_REMINDER_NOTE_LENGTH).default(''),
  }),
  output: noOutput,
});

export const cancelLeadReminder = endpoint({
  method: 'POST',
  path: '/leads/:leadId/reminder/cancel',
  summary: 'Cancel the reminder that was set by hand',
  roles: SELLERS,
  topics: ['leads'],
  input: oneLead,
  output: noOutput,
});

export const makeClient = endpoint({
  method: 'POST',
  path: '/leads/:leadId/client',
  summary: "Turn a lead into a client of the lead's owner. `id` is the new client's",
  roles: SELLERS,
  topics: ['leads', 'clients', 'conversations'],
  input: oneLead.extend({ id, name, phone, email }),
  output: created,
});

export const openSalesThread = endpoint({
  method: 'PUT',
  path: '/clients/:clientId/sales-thread',
  summary: "Find a client's sales thread, or else start it",
  roles: ['client', ...SELLERS],
  topics: [],
  input: z.object({ clientId: id }),
  output: created,
});

export const retryEmail = endpoint({
  method: 'POST',
  path: '/messages/:messageId/retry',
  summary: 'Try again to email a reply that could not be sent',
  roles: SELLERS,
  topics: ['messages'],
  input: z.object({ messageId: id }),
  output: noOutput,
});
