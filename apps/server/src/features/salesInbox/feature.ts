import * as endpoints from '@studio/domain/salesInbox/endpoints';
import * as monitoring from '@studio/domain/salesInbox/monitoring';
import type { Feature } from '../../feature.ts';
import { route, writeRoute } from '../../http/route.ts';
import { emailReply, retryEmail } from './emailReply.ts';
import { getResponseTimes, getSalesInboxSettings, updateSalesInboxSettings } from './monitoring.ts';
import { findLead, listLeads } from './readLeads.ts';
import { receiveMail } from './receiveMail.ts';
import { cancelLeadReminder, setLeadReminder } from './reminders.ts';
import { remindSales } from './remindSales.ts';
import { createLead, makeClient, setLeadDismissed, updateLead } from './saveLead.ts';
import { openSalesThread } from './startThread.ts';

export const salesInbox: Feature = {
  routes: [
    route(endpoints.listLeads, listLeads),
    route(endpoints.getLead, (context, { leadId }) => findLead(context.db, context, leadId)),
    writeRoute(endpoints.createLead, createLead),
    writeRoute(endpoints.updateLead, updateLead),
    writeRoute(endpoints.setLeadDismissed, setLeadDismissed),
    writeRoute(endpoints.setLeadReminder, setLeadReminder),
    writeRoute(endpoints.cancelLeadReminder, cancelLeadReminder),
    writeRoute(endpoints.makeClient, makeClient),
    writeRoute(endpoints.openSalesThread, openSalesThread),
    writeRoute(endpoints.retryEmail, retryEmail),
    route(monitoring.getResponseTimes, getResponseTimes),
    route(monitoring.getSalesInboxSettings, getSalesInboxSettings),
    writeRoute(monitoring.updateSalesInboxSettings, updateSalesInboxSettings),
  ],
  jobs: [emailReply, receiveMail, remindSales],
};
