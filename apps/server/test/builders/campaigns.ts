import { randomUUID } from 'node:crypto';
import {
  createCampaign,
  getCampaign,
  setLeadCampaign,
  type CampaignFields,
} from '@studio/domain/campaigns/endpoints';
import { createLead } from '@studio/domain/salesInbox/endpoints';
import type { Company } from '../startCompany.ts';
import { dollars } from './clientMoney.ts';

/** Unless the details say otherwise, it runs through January and has spent $300 of $500. */
export async function addCampaign(company: Company, details: Partial<CampaignFields> = {}) {
  const marketer = await company.hire('marketing');
  const seller = await company.hire('sales');
  const fields: CampaignFields = {
    id: randomUUID(),
    name: 'Winter reels',
    platform: 'instagram',
    startsOn: '2027-01-01',
    endsOn: '2027-01-31',
    budget: dollars(500),
    spend: dollars(300),
    ...details,
  };
  const { id: campaignId } = await marketer.call(createCampaign, fields);

  async function bringLead(name = 'Babylon Fitness') {
    const { id: leadId } = await seller.call(createLead, { id: randomUUID(), name, phone: '+9647700000204' });
    await seller.call(setLeadCampaign, { leadId, campaignId });
    return leadId;
  }

  return {
    marketer,
    seller,
    campaignId,
    fields,
    bringLead,
    campaign: () => marketer.call(getCampaign, { campaignId }),
  };
}
