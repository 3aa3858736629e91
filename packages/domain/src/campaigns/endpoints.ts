import { z } from 'zod';
import { endpoint } from '../api/endpoint.ts';
import {
  created,
  day,
  explained,
  flag,
  id,
  instant,
  named,
  noOutput,
  searchText,
  shortText,
} from '../api/fields.ts';
import { pageOf, pageRequest } from '../api/paging.ts';
import { positiveMoney, zeroOrMoreMoney } from '../money/money.ts';
import { deletion } from '../trash/endpoints.ts';
import { campaign } from './campaign.ts';

const KEEPERS = ['marketing', 'management'] as const;
const SELLERS = ['sales', 'management'] as const;
export const CAMPAIGN_READERS = [...KEEPERS, 'sales'] as const;

const ENDS_TOO_EARLY = explained(
  { en: 'Choose the first day or a later one.', ar: 'اختر يوم البداية أو يوماً بعده.' },
  'endsOn',
);
const OTHER_CURRENCY = explained(
  { en: "Enter the spend in the budget's currency.", ar: 'أدخل المصروف بعملة الميزانية.' },
  'spend',
);

const campaignFields = z
  .object({
    id,
    name: shortText,
    platform: campaign.shape.platform,
    startsOn: day,
    endsOn: day,
    budget: positiveMoney,
    /** The total so far, as the platform reports it. It may pass the budget. */
    spend: zeroOrMoreMoney.nullable().default(null),
  })
  .refine(({ startsOn, endsOn }) => endsOn >= startsOn, ENDS_TOO_EARLY)
  .refine(({ budget, spend }) => !spend || spend.currency === budget.currency, OTHER_CURRENCY);
export type CampaignFields = z.infer<typeof campaignFields>;

const campaignLead = named.extend({ createdAt: instant, isClient: z.boolean() });
export type CampaignLead = z.infer<typeof campaignLead>;

export const listCampaigns = endpoint({
  method: 'GET',
  path: '/campaigns',
  summary: "List the studio's own campaigns, those that end last first",
  roles: CAMPAIGN_READERS,
  topics: ['campaigns', 'leads'],
  input: pageRequest.extend({ search: searchText, live: flag }),
  output: pageOf(campaign),
});

export const getCampaign = endpoint({
  method: 'GET',
  path: '/campaigns/:campaignId',
  summary: 'Read one campaign',
  roles: CAMPAIGN_READERS,
  topics: ['campaigns', 'leads'],
  input: z.object({ campaignId: id }),
  output: campaign,
});

export const listCampaignLeads = endpoint({
  method: 'GET',
  path: '/campaigns/:campaignId/leads',
  summary: 'List the names of the leads that a campaign brought, latest first',
  roles: CAMPAIGN_READERS,
  topics: ['leads'],
  input: pageRequest.extend({ campaignId: id }),
  output: pageOf(campaignLead),
});

export const createCampaign = endpoint({
  method: 'POST',
  path: '/campaigns',
  summary: 'Add a campaign',
  roles: KEEPERS,
  topics: ['campaigns'],
  input: campaignFields,
  output: created,
});

export const updateCampaign = endpoint({
  method: 'PUT',
  path: '/campaigns/:id',
  summary: 'Change a campaign, or bring its spend up to date',
  roles: KEEPERS,
  topics: ['campaigns'],
  input: campaignFields,
  output: noOutput,
});

export const trashCampaign = endpoint({
  method: 'POST',
  path: '/campaigns/:id/trash',
  summary: "Move a campaign to management's trash",
  roles: KEEPERS,
  topics: ['campaigns', 'trash'],
  input: deletion,
  output: noOutput,
});

export const getLeadCampaign = endpoint({
  method: 'GET',
  path: '/leads/:leadId/campaign',
  summary: 'Read which campaign brought a lead',
  roles: SELLERS,
  topics: ['campaigns', 'leads'],
  input: z.object({ leadId: id }),
  output: z.object({ campaign: named.nullable(), wasAlreadyClient: z.boolean() }),
});

export const setLeadCampaign = endpoint({
  method: 'PUT',
  path: '/leads/:leadId/campaign',
  summary: 'Say which campaign brought a lead, or that none did',
  roles: SELLERS,
  topics: ['leads'],
  input: z.object({ leadId: id, campaignId: id.nullable() }),
  output: noOutput,
});
