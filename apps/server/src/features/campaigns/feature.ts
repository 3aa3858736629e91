import * as endpoints from '@studio/domain/campaigns/endpoints';
import type { Feature } from '../../feature.ts';
import { route, writeRoute } from '../../http/route.ts';
import { findCampaign } from './access.ts';
import { campaignOfLead, setLeadCampaign } from './leadCampaign.ts';
import { listCampaignLeads, listCampaigns } from './readCampaigns.ts';
import { createCampaign, updateCampaign } from './saveCampaign.ts';
import { trashCampaign, trashedCampaign } from './trashCampaign.ts';

export const campaigns: Feature = {
  routes: [
    route(endpoints.listCampaigns, listCampaigns),
    route(endpoints.getCampaign, ({ db }, { campaignId }) => findCampaign(db, campaignId)),
    route(endpoints.listCampaignLeads, listCampaignLeads),
    route(endpoints.getLeadCampaign, ({ db }, { leadId }) => campaignOfLead(db, leadId)),
    writeRoute(endpoints.createCampaign, createCampaign),
    writeRoute(endpoints.updateCampaign, updateCampaign),
    writeRoute(endpoints.trashCampaign, trashCampaign),
    writeRoute(endpoints.setLeadCampaign, setLeadCampaign),
  ],
  trashKinds: [trashedCampaign],
};
